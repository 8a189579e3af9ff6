import type { Task } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { isOpen } from '@/features/tasks';

import { RestrictionNotice } from './PlotRestrictions';
import { describePlotStatus, forbidsEntry } from './restriction-text';
import { RestrictionLine } from './RestrictionLine';
import { isUnrecordedSpray } from './treatments';
import { usePlotStatus } from './use-plot-status';
import { EarlyHarvestNotice } from '../early-harvest/EarlyHarvestNotice';
import { useTaskSprayId } from '../sprays/sprays.api';

export function TaskRestrictionLine({ task }: { task: Task }) {
  const t = useTranslate();
  if (isOpen(task)) {
    return task.plotId !== null && <OpenTaskLine task={task} plotId={task.plotId} />;
  }
  if (task.flagged) {
    return <RestrictionLine icon="flag-outline" color="error" title={t('earlyHarvest.title')} />;
  }
  return isUnrecordedSpray(task) && <MissingRecordLine task={task} />;
}

/** The pre-harvest interval is shown on harvest tasks only. */
function OpenTaskLine({ task, plotId }: { task: Task; plotId: string }) {
  const status = usePlotStatus(plotId);
  const text = describePlotStatus(status, useTranslate(), useFormatter());
  const isRelevant =
    task.type === 'harvest' || status.result.data === undefined || forbidsEntry(status.restriction);
  return text && isRelevant && <RestrictionLine {...text} />;
}

function MissingRecordLine({ task }: { task: Task }) {
  const t = useTranslate();
  return (
    !useTaskSprayId(task) && (
      <RestrictionLine
        icon="alert-circle-outline"
        color="warning"
        title={t('sprays.recordMissing')}
      />
    )
  );
}

export function TaskRestrictionNotice({ task }: { task: Task }) {
  const navigation = useAppNavigation();
  return (
    <>
      {task.plotId !== null && (isOpen(task) || task.type === 'spraying') && (
        <RestrictionNotice plotId={task.plotId} />
      )}
      <EarlyHarvestNotice
        harvest={task}
        onEdit={() => navigation.navigate('TaskForm', { taskId: task.id })}
      />
    </>
  );
}
