import type { TaskType } from '@/core/api';
import type { ColorName, IconName } from '@/theme';

export const TYPE_APPEARANCE: Record<TaskType, { icon: IconName; color: ColorName }> = {
  pruning: { icon: 'cut-outline', color: 'primary' },
  spraying: { icon: 'water-outline', color: 'sensor' },
  harvest: { icon: 'mdi:fruit-grapes-outline', color: 'ripening' },
  other: { icon: 'construct-outline', color: 'textMuted' },
};
