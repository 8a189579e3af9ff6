import type { Plot, PlotAdvice } from '@/core/api';

export const ADVICE_TOPICS = ['risks', 'spraying', 'water'] as const;
export type AdviceTopic = (typeof ADVICE_TOPICS)[number];

export interface AdviceProps {
  plot: Plot;
  advice: PlotAdvice;
}
