import { useState } from 'react';

import type { Task, TaskStatus } from '@/core/api';
import { useExtensions } from '@/core/features';
import { useFormatter } from '@/core/format';
import { type TranslationKey, useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';

import { getHarvestDate } from '../task-status';
import { taskMutations } from '../tasks.api';

const MESSAGE_KEYS: Record<TaskStatus, TranslationKey> = {
  planned: 'tasks.reopened',
  in_progress: 'tasks.started',
  done: 'tasks.markedDone',
  cancelled: 'tasks.cancelled',
};

export interface HarvestCheckProps {
  plotId: string;
  date: string;
  onConfirm(earlyHarvestReason?: string): void;
  onCancel(): void;
}

/**
 * `setStatus` is the one-tap action that changes the status of `task`, with Undo. The caller
 * renders `harvestCheck`, through which a harvest is confirmed first.
 */
export function useTaskStatus(task: Task) {
  const t = useTranslate();
  const formatter = useFormatter();
  const updateTask = useWrite(taskMutations.update);
  const [Check] = useExtensions('harvestCheck');
  const [checkProps, setCheckProps] = useState<HarvestCheckProps | null>(null);
  const record = { recordId: task.id, label: task.title };

  const saveStatus = (status: TaskStatus, earlyHarvestReason?: string) => {
    setCheckProps(null);
    void updateTask.enqueue({
      ...record,
      input: { status, earlyHarvestReason },
      message: t(MESSAGE_KEYS[status]),
      onUndo: () => updateTask.enqueue({ ...record, input: { status: task.status } }),
    });
  };

  const setStatus = (status: TaskStatus) => {
    const date = getHarvestDate({ ...task, status }, formatter.toDate(Date.now()));
    const hasReason = Boolean(task.earlyHarvestReason) && !task.flagged;
    if (Check && task.plotId && date && !hasReason) {
      setCheckProps({
        plotId: task.plotId,
        date,
        onConfirm: (reason) => saveStatus(status, reason),
        onCancel: () => setCheckProps(null),
      });
    } else {
      saveStatus(status);
    }
  };

  return { setStatus, harvestCheck: Check && checkProps && <Check {...checkProps} /> };
}
