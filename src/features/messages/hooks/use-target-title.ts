import type { CommentTargetType } from '@/core/api';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';
import { deviceQuery } from '@/features/iot';
import { taskQuery } from '@/features/tasks';
import { getTripTitle, tripQuery } from '@/features/transport';

import type { ThreadTarget } from '../messages.api';

/** Names the record that a thread belongs to. */
export function useTargetTitle({ targetType, targetId }: ThreadTarget) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const getId = (type: CommentTargetType) => (type === targetType ? targetId : null);
  const task = useRecord(taskQuery, getId('task')).data;
  const trip = useRecord(tripQuery, getId('trip')).data;
  const device = useRecord(deviceQuery, getId('device')).data;
  const date = task?.dueDate ?? trip?.plannedDate;

  return {
    title: trip ? getTripTitle(trip) : (task?.title ?? device?.name ?? t('comments.title')),
    subtitle: joinDetails(
      t(`values.comment.targetType.${targetType}`),
      date && formatter.formatDay(date, today),
      trip?.vehiclePlate,
    ),
  };
}
