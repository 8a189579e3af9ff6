import { useEffect } from 'react';

import { FormLoader } from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { useDraftStopStore } from '../planning/draft-stop.store';
import { StopForm } from '../planning/StopForm';
import { getWriteTarget, stopMutations } from '../trips/trips.mutations';
import { tripQuery } from '../trips/trips.queries';

export function StopFormScreen() {
  const t = useTranslate();
  const { tripId, stopId } = useRouteParams<'StopForm'>();
  const result = useRecord(tripQuery, tripId);
  return tripId ? (
    <FormLoader title={t('entities.stop')} result={result}>
      {(trip) => <SavedTripStopForm trip={trip} stopId={stopId} />}
    </FormLoader>
  ) : (
    <DraftStopForm />
  );
}

function SavedTripStopForm({ trip, stopId }: { trip: Trip; stopId: string | undefined }) {
  const t = useTranslate();
  const addStop = useWrite(stopMutations.add);
  const updateStop = useWrite(stopMutations.update);
  const target = getWriteTarget(trip);
  return (
    <StopForm
      stop={trip.stops.find(({ id }) => id === stopId)}
      tripStops={trip.stops}
      onSubmit={(fields, changes) =>
        stopId
          ? updateStop.submit({
              ...target,
              input: { ...changes, stopId },
              message: t('stops.saved'),
            })
          : addStop.submit({
              ...target,
              input: { ...fields, id: generateId() },
              message: t('stops.added'),
            })
      }
    />
  );
}

function DraftStopForm() {
  const navigation = useAppNavigation();
  const { request } = useDraftStopStore();
  // A link can open this route with no trip form beneath it.
  useEffect(() => {
    if (!request) {
      navigation.replace('TripForm');
    }
  }, [request, navigation]);

  return (
    request && (
      <StopForm
        stop={request.stop}
        tripStops={request.tripStops}
        defaultCustomerId={request.defaultCustomerId}
        onSubmit={async (fields) =>
          request.onSave({ id: generateId(), ...request.stop, ...fields })
        }
      />
    )
  );
}
