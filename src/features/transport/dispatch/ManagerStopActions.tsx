import { StyleSheet } from 'react-native';

import { Button, IconButton, Inline } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { moveItem } from '@/core/move-item';
import { useWrite } from '@/core/offline';
import { requestConfirmation } from '@/store';

import type { StopProps } from '../components/StopCard';
import { isTripOpen, needsRetry } from '../trips/trip-state';
import { getWriteTarget, stopMutations } from '../trips/trips.mutations';

export function ManagerStopActions({ trip, stop }: StopProps) {
  if (needsRetry(stop)) {
    return <DismissFailureButton trip={trip} stop={stop} />;
  }
  return (
    stop.status === 'pending' && isTripOpen(trip) && <PendingStopActions trip={trip} stop={stop} />
  );
}

function DismissFailureButton({ trip, stop }: StopProps) {
  const t = useTranslate();
  const updateStop = useWrite(stopMutations.update);
  const buildRequest = (failureDismissed: boolean) => ({
    ...getWriteTarget(trip),
    input: { stopId: stop.id, failureDismissed },
  });
  return (
    <Button
      variant="secondary"
      label={t('stops.dismissFailure')}
      onPress={() =>
        updateStop.enqueue({
          ...buildRequest(true),
          message: t('stops.failureDismissed'),
          onUndo: () => updateStop.enqueue(buildRequest(false)),
        })
      }
    />
  );
}

function PendingStopActions({ trip, stop }: StopProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const reorderStops = useWrite(stopMutations.reorder);
  const removeStop = useWrite(stopMutations.remove);
  const target = getWriteTarget(trip);
  const { id: stopId, address } = stop;
  const pendingIds = trip.stops.filter(({ status }) => status === 'pending').map(({ id }) => id);
  const index = pendingIds.indexOf(stopId);

  // Only the two exchanged stops are sent, so that the driver's progress on others is no conflict.
  const handleMove = (offset: number) => {
    const stopIds = moveItem(pendingIds, index, offset).filter(
      (id, newIndex) => id !== pendingIds[newIndex],
    );
    return reorderStops.enqueue({ ...target, input: { stopIds } });
  };
  const handleRemove = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('stops.removeTitle'),
      message: t('stops.removeMessage', { address }),
      confirmLabel: t('stops.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeStop.enqueue({ ...target, input: { stopId }, message: t('stops.removed') });
    }
  };

  return (
    <Inline wraps gap="sm">
      <Button
        variant="secondary"
        label={t('actions.edit')}
        style={styles.edit}
        onPress={() => navigation.navigate('StopForm', { tripId: trip.id, stopId })}
      />
      <IconButton
        icon="arrow-up"
        label={t('stops.moveUp', { address })}
        isDisabled={index === 0}
        onPress={() => handleMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('stops.moveDown', { address })}
        isDisabled={index === pendingIds.length - 1}
        onPress={() => handleMove(1)}
      />
      <IconButton
        variant="destructive"
        icon="trash-outline"
        label={t('stops.remove', { address })}
        isDisabled={trip.stops.length === 1}
        onPress={handleRemove}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ edit: { flexGrow: 1 } });
