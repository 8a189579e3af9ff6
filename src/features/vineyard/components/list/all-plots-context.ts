import { createContext } from 'react';

import type { Plot } from '@/core/api';

/** The company's plots before filtering, for a badge that compares its plot with the others. */
export const AllPlotsContext = createContext<Plot[]>([]);
