import { getCalendars } from 'expo-localization';
import { View } from 'react-native';

import { Button, Card, IconButton, Inline, Text, Touchable } from '@/components';
import type { Task } from '@/core/api';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, sizes, spacing, useTheme } from '@/theme';

import { type CalendarMode, listCalendarWeeks, shiftPeriod } from '../task-calendar';
import { isOpen } from '../task-status';

const MAX_DOT_COUNT = 3;
/** expo-localization numbers the weekdays from 1 for Sunday. */
const MONDAY = 2;

interface TaskCalendarProps {
  mode: CalendarMode;
  selectedDate: string;
  tasks: Task[];
  onSelect(date: string): void;
}

export function TaskCalendar({ mode, selectedDate, tasks, onSelect }: TaskCalendarProps) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const weeks = listCalendarWeeks(
    selectedDate,
    mode,
    (getCalendars()[0].firstWeekday ?? MONDAY) - 1,
  );
  const openCounts = new Map<string, number>();
  tasks
    .filter(isOpen)
    .forEach(({ dueDate }) => openCounts.set(dueDate, (openCounts.get(dueDate) ?? 0) + 1));

  return (
    <Card style={styles.card}>
      <Inline gap="none">
        <Text variant="bodyStrong" style={styles.period}>
          {formatter.formatDate(selectedDate, 'monthAndYear')}
        </Text>
        {selectedDate !== today && (
          <Button variant="text" label={t('dates.today')} onPress={() => onSelect(today)} />
        )}
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t(`tasks.calendar.previous.${mode}`)}
          onPress={() => onSelect(shiftPeriod(selectedDate, mode, -1))}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t(`tasks.calendar.next.${mode}`)}
          onPress={() => onSelect(shiftPeriod(selectedDate, mode, 1))}
        />
      </Inline>
      {mode === 'month' && (
        <Inline aria-hidden gap="none">
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="caption"
              color="textSubtle"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.weekday}
            >
              {formatter.formatDate(date, 'shortWeekday')}
            </Text>
          ))}
        </Inline>
      )}
      {weeks.map((week) => (
        <Inline key={week[0]} gap="none">
          {week.map((date) => (
            <CalendarDay
              key={date}
              date={date}
              today={today}
              openCount={openCounts.get(date) ?? 0}
              showsWeekday={mode === 'week'}
              isSelected={date === selectedDate}
              isOutsidePeriod={mode === 'month' && date.slice(0, 7) !== selectedDate.slice(0, 7)}
              onPress={() => onSelect(date)}
            />
          ))}
        </Inline>
      ))}
    </Card>
  );
}

interface CalendarDayProps {
  date: string;
  today: string;
  openCount: number;
  showsWeekday: boolean;
  isSelected: boolean;
  isOutsidePeriod: boolean;
  onPress(): void;
}

function CalendarDay({
  date,
  today,
  openCount,
  showsWeekday,
  isSelected,
  isOutsidePeriod,
  onPress,
}: CalendarDayProps) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const selectedColor = isSelected ? 'onPrimary' : undefined;
  const dotColor = colors[selectedColor ?? (date < today ? 'error' : 'primary')];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatter.formatDate(date, 'withWeekday')}, ${t('tasks.openCount', { count: openCount })}`}
      onPress={onPress}
      style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
    >
      {showsWeekday && (
        <Text variant="caption" color={selectedColor ?? 'textSubtle'} maxFontSizeMultiplier={1.1}>
          {formatter.formatDate(date, 'shortWeekday')}
        </Text>
      )}
      <Text
        variant={isOutsidePeriod ? 'body' : 'rowTitle'}
        color={selectedColor ?? (isOutsidePeriod ? 'textSubtle' : 'text')}
        maxFontSizeMultiplier={1.3}
      >
        {Number(date.slice(8))}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(openCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: dotColor }]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, padding: spacing.sm, paddingTop: 0 },
  period: { flex: 1, paddingLeft: spacing.sm },
  weekday: { flex: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
    borderRadius: radius.input,
  },
  today: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: 5, marginTop: 3 },
  dot: { width: 5, borderRadius: radius.pill },
}));
