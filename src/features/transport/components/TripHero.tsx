import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Inline, ProgressBar, Stack, Text } from '@/components';
import type { Trip } from '@/core/api';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import { getPathLengthM } from '../geo/distance';
import { getPeakLoadKg } from '../planning/trip-checks';
import { formatDistance, formatLoad, formatTimeRange } from '../trips/trip-appearance';
import { isStopCompleted } from '../trips/trip-state';

interface TripHeroProps {
  trip: Trip;
  /** The state of location sharing, shown while the trip is in progress. */
  badge: ReactNode;
  /** A line below the progress bar. */
  caption?: string;
}

/** The dark card that sums a trip up: its plan, its progress or its outcome. */
export function TripHero({ trip, badge, caption }: TripHeroProps) {
  const t = useTranslate();
  if (trip.status !== 'in_progress') {
    return <TripSummary trip={trip} />;
  }
  const count = trip.stops.length;
  const done = trip.stops.filter(isStopCompleted).length;
  return (
    <Card variant="hero">
      <Inline aria-live="polite" collapsable={false} wraps gap="sm" justify="space-between">
        <Text variant="heading" color="onHero">
          {t('trips.stopsDone', { done, count })}
        </Text>
        {badge}
      </Inline>
      <ProgressBar fraction={done / count} color="heroAccent" trackColor="heroTrack" />
      {caption !== undefined && (
        <Text variant="caption" color="onHeroMuted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

function TripSummary({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const { stops, startedAt, endedAt } = trip;
  const hasRun = startedAt !== null && endedAt !== null;
  const deliveredCount = stops.filter(({ status }) => status === 'delivered').length;
  const peakLoadKg = getPeakLoadKg(stops);

  return (
    <Card variant="hero">
      <Stack gap="none">
        <Text variant="overline" color="heroAccent">
          {t(`values.trip.status.${trip.status}`)}
        </Text>
        <Text variant="heading" color="onHero">
          {hasRun
            ? `${formatter.formatDateTime(startedAt)}–${formatter.formatTime(endedAt)}`
            : joinDetails(
                formatter.formatDay(trip.plannedDate, today),
                formatTimeRange(t, formatter, trip.plannedStartTime, trip.plannedEndTime),
              )}
        </Text>
      </Stack>
      {hasRun ? (
        <Inline wraps style={styles.figures}>
          <Figure label={t('trips.delivered')} value={`${deliveredCount}/${stops.length}`} />
          {trip.lastPosition && (
            <Figure label={t('trips.distance')} value={formatDistance(formatter, trip.distanceM)} />
          )}
          <Figure
            label={t('trips.duration')}
            value={formatter.formatDuration(endedAt - startedAt)}
          />
        </Inline>
      ) : (
        <Inline wraps style={styles.figures}>
          <Figure
            label={t(stops.length === 1 ? 'entities.stop' : 'fields.trip.stops')}
            value={formatter.formatNumber(stops.length)}
          />
          {peakLoadKg > 0 && (
            <Figure label={t('trips.peakLoad')} value={formatLoad(formatter, peakLoadKg)} />
          )}
          {stops.length > 1 && (
            <Figure
              label={t('trips.straightLine')}
              value={formatDistance(formatter, getPathLengthM(stops))}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack accessible gap="none" style={styles.figure}>
      <Text variant="heading" color="onHero">
        {value}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ figures: { marginTop: spacing.xs }, figure: { flexGrow: 1 } });
