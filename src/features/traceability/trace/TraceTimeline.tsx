import { View } from 'react-native';

import { Card, IconBox, Inline, Stack, Text, Touchable } from '@/components';
import type { LotTrace } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { createStyles, sizes, spacing, useIsNarrowLayout } from '@/theme';

import { listTraceEvents, type TraceEvent } from './trace-events';

const NODE_SIZE = 36;

export function TraceTimeline({ trace }: { trace: LotTrace }) {
  const t = useTranslate();
  const styles = useStyles();
  const events = listTraceEvents(trace, t, useFormatter());
  return (
    <Card style={styles.card}>
      {events.map((event, index) => (
        <TimelineEntry key={event.key} event={event} isLast={index === events.length - 1} />
      ))}
    </Card>
  );
}

function TimelineEntry({
  event: { date, icon, color, title, lines, route },
  isLast,
}: {
  event: TraceEvent;
  isLast: boolean;
}) {
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      disabled={!route}
      onPress={() => route && navigation.navigate(...route)}
      style={styles.entry}
    >
      <Stack gap="none" align="center">
        <IconBox name={icon} color={color} size={NODE_SIZE} />
        {!isLast && <View style={styles.connector} />}
      </Stack>
      <Stack gap="none" fills style={styles.text}>
        <Inline wraps gap="sm" align="baseline" style={styles.heading}>
          <Text variant="bodyStrong" style={isNarrow ? styles.fullWidthTitle : styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textSubtle">
            {formatter.formatDate(date)}
          </Text>
        </Inline>
        {lines.map((line) => (
          <Text key={line} variant="caption" color={color === 'error' ? color : 'textSubtle'}>
            {line}
          </Text>
        ))}
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingBottom: spacing.xs },
  entry: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { paddingTop: 7, paddingBottom: spacing.md },
  heading: { rowGap: 0 },
  title: { flex: 1 },
  fullWidthTitle: { width: '100%' },
}));
