import { TaskStatus, TaskType } from '@/core/api';
import type { Translate } from '@/core/i18n';
import type { ColorName, IconName } from '@/theme';

export const TYPE_APPEARANCE: Record<TaskType, { icon: IconName; color: ColorName }> = {
  pruning: { icon: 'cut-outline', color: 'primary' },
  spraying: { icon: 'water-outline', color: 'sensor' },
  harvest: { icon: 'mdi:fruit-grapes-outline', color: 'ripening' },
  other: { icon: 'construct-outline', color: 'textMuted' },
};

export const STATUS_COLORS: Record<TaskStatus, ColorName> = {
  planned: 'textMuted',
  in_progress: 'transport',
  done: 'success',
  cancelled: 'warning',
};

export function listTypeOptions(t: Translate) {
  return Object.values(TaskType).map((type) => ({
    value: type,
    label: t(`values.task.type.${type}`),
    ...TYPE_APPEARANCE[type],
  }));
}

export function listStatusOptions(t: Translate) {
  return Object.values(TaskStatus).map((status) => ({
    value: status,
    label: t(`values.task.status.${status}`),
  }));
}
