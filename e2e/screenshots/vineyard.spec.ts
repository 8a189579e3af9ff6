import { captureScreen } from '../support/capture-screen';

captureScreen('plot-form', { path: '/plots/form' });
