import { type Control, useWatch } from 'react-hook-form';

import { Notice } from '@/components';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';

import type { TripInput, TripValues } from './planning.schema';
import { getPeakLoadKg, schedulesOverlap } from './trip-checks';
import { describeExpiry } from '../fleet/document-expiry';
import { CURRENT_FLEET, driversQuery, vehiclesQuery } from '../fleet/fleet.api';
import { formatLoad, formatTimeRange } from '../trips/trip-appearance';
import { getTripTitle } from '../trips/trip-state';
import { adjacentTripsQuery } from '../trips/trips.queries';

interface PlanWarningsProps {
  control: Control<TripInput, unknown, TripValues>;
  tripId: string;
}

/** Hints about the plan. None of them prevents saving. */
export function PlanWarnings({ control, tripId }: PlanWarningsProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [vehicleId, driverId, plannedDate, plannedStartTime, plannedEndTime, stops] = useWatch({
    control,
    name: ['vehicleId', 'driverId', 'plannedDate', 'plannedStartTime', 'plannedEndTime', 'stops'],
  });
  const vehicle = useCollection(vehiclesQuery, CURRENT_FLEET).data?.find(
    ({ id }) => id === vehicleId,
  );
  const driver = useCollection(driversQuery, CURRENT_FLEET).data?.find(({ id }) => id === driverId);
  const adjacentTrips =
    useCollection(adjacentTripsQuery, plannedDate, { isEnabled: plannedStartTime !== null }).data ??
    [];

  const peakLoadKg = getPeakLoadKg(stops);
  const overlappingTrips = adjacentTrips.filter(
    (trip) =>
      trip.id !== tripId &&
      (trip.vehicleId === vehicleId || trip.driverId === driverId) &&
      schedulesOverlap(trip, { plannedDate, plannedStartTime, plannedEndTime }),
  );
  const expiries = [vehicle, driver].map(
    (record) => record && describeExpiry(t, formatter, record, plannedDate),
  );

  return (
    <>
      {vehicle && vehicle.capacityKg > 0 && peakLoadKg > vehicle.capacityKg && (
        <Notice
          color="warning"
          icon="mdi:weight-kilogram"
          title={t('planning.overloadTitle')}
          message={t('planning.overloadMessage', {
            load: formatLoad(formatter, peakLoadKg),
            plate: vehicle.plate,
            capacity: formatLoad(formatter, vehicle.capacityKg),
          })}
        />
      )}
      {overlappingTrips.map((trip) => (
        <Notice
          key={trip.id}
          color="warning"
          icon="time-outline"
          title={t('planning.overlapTitle', {
            name: trip.driverId === driverId ? trip.driverName : trip.vehiclePlate,
          })}
          message={joinDetails(
            getTripTitle(trip),
            formatTimeRange(t, formatter, trip.plannedStartTime, trip.plannedEndTime),
          )}
        />
      ))}
      {expiries.map(
        (expiry) =>
          expiry?.isExpired && (
            <Notice
              key={expiry.message}
              color="warning"
              title={t('planning.expiredTitle')}
              message={expiry.message}
            />
          ),
      )}
    </>
  );
}
