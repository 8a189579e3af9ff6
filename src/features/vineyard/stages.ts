/** The BBCH scale for grapevine (Lorenz et al. 1995). */

import type { PhenologyRecord } from '@/core/api';
import { joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';
import type { ColorName } from '@/theme';

export const PHASES = [
  { id: 'bud', color: 'textMuted', start: 0, stages: [0, 1, 3, 5, 7, 9] },
  { id: 'leaf', color: 'sensor', start: 10, stages: [11, 12, 13, 14, 15, 16, 17, 18, 19] },
  { id: 'cluster', color: 'transport', start: 50, stages: [53, 55, 57] },
  { id: 'flower', color: 'warning', start: 60, stages: [60, 61, 62, 63, 64, 65, 66, 67, 68, 69] },
  { id: 'fruit', color: 'primary', start: 70, stages: [71, 73, 75, 77, 79] },
  { id: 'ripening', color: 'ripening', start: 80, stages: [81, 83, 85, 89] },
] as const;

export type Phase = (typeof PHASES)[number];
export type NamedStage = Phase['stages'][number];

const BUDBURST = 9;
export const LAST_STAGE = 89;

const NAMED_STAGES: NamedStage[] = PHASES.flatMap((phase) => phase.stages);

export function isNamedStage(bbch: number): bbch is NamedStage {
  return NAMED_STAGES.some((stage) => stage === bbch);
}

/** Returns the highest named stage that is at most `bbch`. */
export function floorToNamedStage(bbch: number): NamedStage {
  return NAMED_STAGES.filter((stage) => stage <= bbch).at(-1) ?? 0;
}

export function getPhase(bbch: number): Phase {
  return PHASES.filter((phase) => phase.start <= bbch).at(-1) ?? PHASES[0];
}

export function getStageColor(bbch: number | undefined): ColorName {
  return bbch === undefined ? 'textSubtle' : getPhase(bbch).color;
}

/** Returns the fraction of the stages of `phase` that `bbch` has reached. */
export function getPhaseProgress(phase: Phase, bbch: number): number {
  return phase.stages.filter((stage) => stage <= bbch).length / phase.stages.length;
}

/** Returns the progress from dormancy to harvest, with equal weight for each phase. */
export function getSeasonProgress(bbch: number): number {
  return PHASES.reduce((sum, phase) => sum + getPhaseProgress(phase, bbch), 0) / PHASES.length;
}

export function formatStageCode(bbch: number): string {
  return String(bbch).padStart(2, '0');
}

/** The API accepts every code up to 89; one that the scale skips takes the name of its phase. */
export function getStageName(bbch: number, t: Translate): string {
  return isNamedStage(bbch) ? t(`stages.names.${bbch}`) : t(`stages.phases.${getPhase(bbch).id}`);
}

export function formatStage(bbch: number, t: Translate): string {
  return joinDetails(formatStageCode(bbch), getStageName(bbch, t));
}

/** Continues from the highest stage, since leaf and cluster stages alternate in time. */
export function suggestNextStage(seasonRecords: Pick<PhenologyRecord, 'bbch'>[]): number {
  if (seasonRecords.length === 0) {
    return BUDBURST;
  }
  const highestStage = Math.max(...seasonRecords.map((record) => record.bbch));
  return NAMED_STAGES.find((stage) => stage > highestStage) ?? LAST_STAGE;
}
