import { useRef, useState } from 'react';

import type { Trip } from '@/core/api';
import { useFormatter, useToday } from '@/core/format';
import { describeError, useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useCollection } from '@/core/queries';
import { usePlatform } from '@/platform';
import { requestConfirmation } from '@/store';

import { shareTripLocation } from '../sharing/location-sharing';
import { useLocationAccess } from '../sharing/use-location-access';
import { getWriteTarget, tripMutations } from '../trips/trips.mutations';
import { ownTripsQuery } from '../trips/trips.queries';

/** Online, `startTrip` waits for the server, so that a refusal shows before the driver departs. */
export function useStartTrip(trip: Trip) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const { location } = usePlatform();
  const { requestAccess } = useLocationAccess();
  const ownTrips = useCollection(ownTripsQuery, undefined).data;
  const startWriter = useWrite(tripMutations.start);
  const [isStarting, setIsStarting] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  // State updates too late to stop the second tap of a double tap.
  const isStartingRef = useRef(false);

  const confirmEarlyStart = () =>
    requestConfirmation({
      title: t('driving.earlyStartTitle'),
      message: t('driving.earlyStartMessage', {
        date: formatter.formatDate(trip.plannedDate, 'withWeekday'),
      }),
      confirmLabel: t('driving.startNow'),
    });

  async function submitStart(): Promise<void> {
    if (ownTrips?.some(({ status }) => status === 'in_progress')) {
      setRefusal(t('driving.finishOtherTrip'));
    } else if (trip.plannedDate <= today || (await confirmEarlyStart())) {
      const input = { locationAvailable: await requestAccess() };
      await startWriter.submit({ ...getWriteTarget(trip), input });
      await shareTripLocation(location, { ...trip, ...input });
    }
  }

  async function startTrip(): Promise<void> {
    if (isStartingRef.current) {
      return;
    }
    isStartingRef.current = true;
    setIsStarting(true);
    setRefusal(undefined);
    await submitStart().catch((error) => setRefusal(describeError(error)));
    setIsStarting(false);
    isStartingRef.current = false;
  }

  return { startTrip, isStarting, refusal };
}
