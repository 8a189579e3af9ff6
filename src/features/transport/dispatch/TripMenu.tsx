import { useState } from 'react';

import { ActionMenu, ActionMenuItem } from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { requestConfirmation } from '@/store';

import { ReasonSheet } from '../components/ReasonSheet';
import { getTripTitle, isTripOpen, listOpenStops } from '../trips/trip-state';
import { getWriteTarget, tripMutations } from '../trips/trips.mutations';

const ABORT_REASONS = ['breakdown', 'accident', 'driverUnwell', 'roadClosed'] as const;

export function TripMenu({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const cancelTrip = useWrite(tripMutations.cancel);
  const abortTrip = useWrite(tripMutations.abort);
  const finishTrip = useWrite(tripMutations.finish);
  const [isAborting, setIsAborting] = useState(false);
  const target = getWriteTarget(trip);
  const openStopCount = listOpenStops(trip).length;
  const isPlanned = trip.status === 'planned';
  const isInProgress = trip.status === 'in_progress';

  const handleCancel = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('trips.cancelTitle'),
      message: t('trips.cancelMessage', { name: trip.driverName }),
      confirmLabel: t('trips.cancel'),
      cancelLabel: t('trips.keepTrip'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelTrip.enqueue({ ...target, input: null, message: t('trips.cancelled') });
    }
  };

  return (
    <>
      <ActionMenu title={getTripTitle(trip)} record={{ entity: 'trip', recordId: trip.id }}>
        {isTripOpen(trip) && (
          <ActionMenuItem
            icon="create-outline"
            label={t(isPlanned ? 'planning.editOrReassign' : 'planning.editTrip')}
            onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
          />
        )}
        <ActionMenuItem
          icon="copy-outline"
          label={t('planning.copyTrip')}
          onPress={() => navigation.navigate('TripForm', { copyOfTripId: trip.id })}
        />
        {isPlanned && (
          <ActionMenuItem
            isDestructive
            icon="close-circle-outline"
            label={t('trips.cancel')}
            onPress={handleCancel}
          />
        )}
        {isInProgress && openStopCount > 0 && (
          <ActionMenuItem
            isDestructive
            icon="construct-outline"
            label={t('trips.abort')}
            description={t('trips.abortHint')}
            onPress={() => setIsAborting(true)}
          />
        )}
        {isInProgress && openStopCount === 0 && (
          <ActionMenuItem
            icon="flag-outline"
            label={t('driving.finish')}
            onPress={() =>
              finishTrip.enqueue({ ...target, input: null, message: t('driving.finished') })
            }
          />
        )}
      </ActionMenu>
      <ReasonSheet
        isOpen={isAborting}
        onClose={() => setIsAborting(false)}
        title={t('trips.abort')}
        message={t('trips.abortMessage', { count: openStopCount })}
        quickReasons={ABORT_REASONS.map((reason) => t(`trips.abortReasons.${reason}`))}
        submitLabel={t('trips.abortConfirm')}
        onSubmit={(failReason) =>
          abortTrip.enqueue({ ...target, input: { failReason }, message: t('trips.endedEarly') })
        }
      />
    </>
  );
}
