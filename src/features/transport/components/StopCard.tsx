import type { ReactNode } from 'react';

import { Card, Icon, Row, RowGroup, Stack, Text, Touchable } from '@/components';
import type { Stop, Trip } from '@/core/api';
import { Extensions } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { createStyles, spacing } from '@/theme';

import { StopSymbol } from './MapMarkers';
import {
  describeStopStatus,
  formatLoad,
  formatTimeRange,
  STOP_COLORS,
} from '../trips/trip-appearance';

export interface StopProps {
  trip: Trip;
  stop: Stop;
}

interface StopCardProps extends StopProps {
  isExpanded: boolean;
  onToggle(): void;
  /** The buttons of the expanded card that precede its proofs. */
  leadingActions?: ReactNode;
  /** The buttons at the end of the expanded card. */
  children: ReactNode;
}

export function StopCard({
  trip,
  stop,
  isExpanded,
  onToggle,
  leadingActions,
  children,
}: StopCardProps) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const symbol = <StopSymbol seq={stop.seq} status={stop.status} />;
  const statusText = describeStopStatus(t, formatter, stop);
  const timeWindow = formatTimeRange(t, formatter, stop.windowStartTime, stop.windowEndTime);

  if (!isExpanded) {
    const detail = stop.completedAt === null ? timeWindow : (stop.failReason ?? stop.recipientName);
    return (
      <RowGroup>
        <Stack gap="none">
          <Row
            leading={symbol}
            title={stop.address}
            subtitle={joinDetails(statusText, detail)}
            onPress={onToggle}
          />
          <Extensions point="stopNotice" props={{ stop, isExpanded }} />
        </Stack>
      </RowGroup>
    );
  }

  const details = joinDetails(
    stop.customerName,
    stop.plotName !== stop.address && stop.plotName,
    stop.loadKg !== null && formatLoad(formatter, stop.loadKg),
    timeWindow,
    stop.completedAt !== null &&
      stop.arrivedAt !== null &&
      t('stops.arrivedAt', { time: formatter.formatTime(stop.arrivedAt) }),
    stop.recipientName &&
      t(stop.kind === 'pickup' ? 'stops.handedOverBy' : 'stops.receivedBy', {
        name: stop.recipientName,
      }),
  );
  return (
    <Card style={styles.expanded}>
      <Touchable aria-expanded hitSlop={spacing.sm} onPress={onToggle} style={styles.header}>
        {symbol}
        <Stack gap="none" fills>
          <Text variant="overline" color={STOP_COLORS[stop.status]}>
            {statusText}
          </Text>
          <Text variant="heading">{stop.address}</Text>
        </Stack>
        <Icon name="chevron-up" size={18} color="textMuted" />
      </Touchable>
      <Extensions point="stopNotice" props={{ stop, isExpanded }} />
      {Boolean(details || stop.note || stop.failReason) && (
        <Stack gap="xs">
          {stop.failReason !== null && (
            <Text variant="bodyStrong" color="error">
              {stop.failReason}
            </Text>
          )}
          {details !== '' && <Text color="textMuted">{details}</Text>}
          {stop.note !== null && <Text selectable>{stop.note}</Text>}
        </Stack>
      )}
      {leadingActions}
      <Extensions point="stopDetail" props={{ trip, stop }} />
      {children}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  expanded: { borderWidth: 2, borderColor: colors.primary, padding: spacing.lg - 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
