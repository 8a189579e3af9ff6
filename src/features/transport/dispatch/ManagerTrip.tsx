import { useState } from 'react';

import { Badge, Button, DetailRow, IconButton, RowGroup, SectionTitle } from '@/components';
import type { Trip } from '@/core/api';
import { Extensions, useAppNavigation, useEntityPresentation } from '@/core/features';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { ManagerStopActions } from './ManagerStopActions';
import { StopCard } from '../components/StopCard';
import { TripHero } from '../components/TripHero';
import { TripMapPreview } from '../components/TripMap';
import { TripNotices } from '../components/TripNotices';
import { usePositionAge } from '../live-map/use-position-age';
import { stopReportsQuery } from '../stop-reports/stop-reports.api';
import { StopReportCard } from '../stop-reports/StopReportCard';
import { callPhone } from '../trips/external-links';
import { formatDistance, formatTimeRange } from '../trips/trip-appearance';
import { isTripOpen, needsRetry } from '../trips/trip-state';
import { isOwnTrip } from '../trips/trips.queries';

interface ManagerTripProps {
  trip: Trip;
  initialStopId?: string;
  showsMap: boolean;
}

export function ManagerTrip({ trip, initialStopId, showsMap }: ManagerTripProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const reports = usePagedList(stopReportsQuery, { tripId: trip.id }).data ?? [];
  const resolvedReports = reports.filter(({ status }) => status !== 'pending');

  return (
    <>
      <ManagerHero trip={trip} />
      {isOwnTrip(trip) && isTripOpen(trip) && (
        <Button
          icon="mdi:steering"
          label={t('driving.driveThisTrip')}
          onPress={() => navigation.navigate('DriveTrip', { tripId: trip.id })}
        />
      )}
      <TripNotices trip={trip} />
      {reports
        .filter(({ status }) => status === 'pending')
        .map((report) => (
          <StopReportCard key={report.id} report={report} />
        ))}
      {showsMap && <TripMapPreview trip={trip} />}
      <StopSection trip={trip} initialStopId={initialStopId} />
      {resolvedReports.length > 0 && <SectionTitle title={t('stopReports.title')} />}
      {resolvedReports.map((report) => (
        <StopReportCard key={report.id} report={report} />
      ))}
      <PlanSection trip={trip} />
      <Extensions point="tripDetail" props={{ trip }} />
    </>
  );
}

function ManagerHero({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { ageText } = usePositionAge(trip.lastPosition);
  return (
    <TripHero
      trip={trip}
      badge={
        trip.locationAvailable ? (
          <Badge icon="navigate" color="heroAccent" label={ageText ?? t('liveMap.locating')} />
        ) : (
          <Badge color="onHeroMuted" label={t('liveMap.locationUnavailable')} />
        )
      }
      caption={joinDetails(
        trip.startedAt !== null &&
          t('trips.startedAt', { time: formatter.formatDateTime(trip.startedAt) }),
        trip.lastPosition && formatDistance(formatter, trip.distanceM),
        !trip.locationAvailable && ageText && t('liveMap.lastSeen', { age: ageText }),
      )}
    />
  );
}

function StopSection({ trip, initialStopId }: { trip: Trip; initialStopId?: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [expandedStopId, setExpandedStopId] = useState(initialStopId);
  const failedCount = trip.stops.filter(needsRetry).length;

  return (
    <>
      <SectionTitle title={t('fields.trip.stops')} />
      {trip.stops.map((stop) => (
        <StopCard
          key={stop.id}
          trip={trip}
          stop={stop}
          isExpanded={stop.id === expandedStopId}
          onToggle={() => setExpandedStopId(stop.id === expandedStopId ? undefined : stop.id)}
        >
          <ManagerStopActions trip={trip} stop={stop} />
        </StopCard>
      ))}
      {isTripOpen(trip) && (
        <Button
          variant="secondary"
          icon="add"
          label={t('stops.addStop')}
          onPress={() => navigation.navigate('StopForm', { tripId: trip.id })}
        />
      )}
      {failedCount > 0 && (
        <Button
          icon="repeat"
          label={t('planning.replanFailed', { count: failedCount })}
          onPress={() => navigation.navigate('TripForm', { retryOfTripId: trip.id })}
        />
      )}
    </>
  );
}

function PlanSection({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const { driverPhone, customerId, customerName } = trip;
  const customerRoute = useEntityPresentation('customer').getRoute?.(customerId ?? '');

  return (
    <>
      <SectionTitle title={t('trips.plan')} />
      <RowGroup>
        <DetailRow
          label={t('fields.trip.plannedDate')}
          value={joinDetails(
            formatter.formatDay(trip.plannedDate, today),
            formatTimeRange(t, formatter, trip.plannedStartTime, trip.plannedEndTime),
          )}
        />
        <DetailRow
          label={t('fields.trip.driverId')}
          value={trip.driverName}
          trailing={
            driverPhone !== null && (
              <IconButton
                icon="call-outline"
                label={t('trips.callDriver')}
                onPress={() => callPhone(driverPhone)}
              />
            )
          }
        />
        <DetailRow label={t('fields.trip.vehicleId')} value={trip.vehiclePlate} />
        {customerName !== null && (
          <DetailRow
            label={t('fields.trip.customerId')}
            value={customerName}
            trailing={
              customerRoute &&
              navigation.canNavigate(customerRoute[0]) && (
                <IconButton
                  icon="chevron-forward"
                  label={t('trips.openCustomer')}
                  onPress={() => navigation.navigate(...customerRoute)}
                />
              )
            }
          />
        )}
      </RowGroup>
    </>
  );
}
