import { captureScreen } from '../support/capture-screen';

captureScreen('dashboard', {
  path: '/dashboard',
  states: ['loading', 'empty', 'error', 'offline'],
});
