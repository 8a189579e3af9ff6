import { useState } from 'react';

import { Icon, Row, RowGroup, Stack, useDebouncedValue } from '@/components';
import type { Trip } from '@/core/api';
import { useTranslate } from '@/core/i18n';

import { ApproachButtons, ResultButtons } from './DriverStopActions';
import { StopSymbol } from '../components/MapMarkers';
import { StopCard } from '../components/StopCard';
import { countStops, findNextStop, isStopCompleted, isTripOpen } from '../trips/trip-state';

/** A result moves other buttons under the thumb, where the second tap of a double tap would land. */
const TAP_GUARD_MS = 400;

/** The next stop is expanded, and several completed stops fold into one row to keep it in view. */
export function DriverStopList({ trip, initialStopId }: { trip: Trip; initialStopId?: string }) {
  const t = useTranslate();
  /** `undefined` follows the next stop, and `null` collapses all. */
  const [selectedStopId, setSelectedStopId] = useState<string | null | undefined>(initialStopId);
  const [showsCompleted, setShowsCompleted] = useState(false);
  const statuses = trip.stops.map(({ status }) => status).join();
  const ignoresTaps = useDebouncedValue(statuses, TAP_GUARD_MS) !== statuses;
  const isDriving = trip.status === 'in_progress';
  const expandedStopId =
    selectedStopId === undefined && isDriving ? findNextStop(trip)?.id : selectedStopId;
  const { completedStopCount: completedCount, failedStopCount: failedCount } = countStops(trip);
  const isFoldable = isDriving && completedCount > 2;
  const visibleStops = trip.stops.filter(
    (stop) => !isFoldable || showsCompleted || !isStopCompleted(stop),
  );

  return (
    <Stack onStartShouldSetResponderCapture={() => ignoresTaps}>
      {isFoldable && (
        <RowGroup>
          <Row
            leading={<StopSymbol seq={completedCount} status="delivered" />}
            title={t('driving.completedStops', { count: completedCount })}
            subtitle={failedCount > 0 ? t('trips.failedCount', { count: failedCount }) : undefined}
            trailing={
              <Icon
                name={showsCompleted ? 'chevron-up' : 'chevron-down'}
                size={18}
                color="textMuted"
              />
            }
            onPress={() => setShowsCompleted(!showsCompleted)}
          />
        </RowGroup>
      )}
      {visibleStops.map((stop) => (
        <StopCard
          key={stop.id}
          trip={trip}
          stop={stop}
          isExpanded={stop.id === expandedStopId}
          onToggle={() => setSelectedStopId(stop.id === expandedStopId ? null : stop.id)}
          leadingActions={isTripOpen(trip) && <ApproachButtons trip={trip} stop={stop} />}
        >
          {isDriving && (
            <ResultButtons
              trip={trip}
              stop={stop}
              onCompleted={() => setSelectedStopId(undefined)}
            />
          )}
        </StopCard>
      ))}
    </Stack>
  );
}
