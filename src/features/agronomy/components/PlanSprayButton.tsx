import { StyleSheet } from 'react-native';

import { Badge, Touchable } from '@/components';
import type { Plot, SprayWindow } from '@/core/api';
import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { sizes } from '@/theme';

import { useSuggestedTask } from '../hooks/use-suggested-task';
import { describeConditions, formatWindow } from '../spray-windows';

export function PlanSprayButton({ plot, sprayWindow }: { plot: Plot; sprayWindow: SprayWindow }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { startsAt, endsAt } = sprayWindow;
  // A stored text outlives "Today" and "Tomorrow".
  const formatInstant = (instant: number) =>
    `${formatter.formatDate(formatter.toDate(instant))}, ${formatter.formatTime(instant)}`;
  const { isPlanned, onPress } = useSuggestedTask(plot, {
    type: 'spraying',
    // The start of an open window moves with the clock, so the title names its end.
    title: t('sprayWindows.taskTitle', { end: formatInstant(endsAt) }),
    dueDate: formatter.toDate(Math.max(startsAt, useNow())),
    note: t('sprayWindows.taskNote', {
      start: formatInstant(startsAt),
      conditions: describeConditions(sprayWindow, formatter, t),
    }),
  });
  const label = t(isPlanned ? 'advice.planned' : 'advice.planIt');

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={formatWindow(sprayWindow, formatter)}
      onPress={onPress}
      style={styles.target}
    >
      <Badge icon={isPlanned ? 'checkmark' : 'add'} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
