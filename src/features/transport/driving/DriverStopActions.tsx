import { useState } from 'react';

import { Button } from '@/components';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';

import { ButtonRow } from '../components/ButtonRow';
import { ReasonSheet } from '../components/ReasonSheet';
import type { StopProps } from '../components/StopCard';
import { callPhone, openNavigation } from '../trips/external-links';
import { getReopenedStatus, isStopCompleted, type StopResultChange } from '../trips/trip-state';
import { getWriteTarget, stopMutations } from '../trips/trips.mutations';

const QUICK_REASONS = {
  delivery: ['nobodyThere', 'closed', 'refused', 'wrongAddress', 'damaged', 'noAccess'],
  pickup: ['nobodyThere', 'closed', 'notReady', 'wrongAddress', 'noSpace', 'noAccess'],
} as const;

/** What the driver needs on the way to a stop. */
export function ApproachButtons({ trip, stop }: StopProps) {
  const t = useTranslate();
  const recordResult = useWrite(stopMutations.recordResult);
  const phone = stop.customerId ? stop.customerPhone : trip.customerPhone;
  const buildRequest = (status: 'pending' | 'arrived') => ({
    ...getWriteTarget(trip),
    input: { stopId: stop.id, status },
  });
  const recordArrival = () =>
    recordResult.enqueue({
      ...buildRequest('arrived'),
      message: t('driving.arrived', { seq: stop.seq }),
      onUndo: () => recordResult.enqueue(buildRequest('pending')),
    });

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('driving.navigate')}
          onPress={() => openNavigation(stop)}
        />
        {phone !== null && (
          <Button
            variant="secondary"
            icon="call-outline"
            label={t('driving.call')}
            onPress={() => callPhone(phone)}
          />
        )}
      </ButtonRow>
      {trip.status === 'in_progress' && stop.status === 'pending' && (
        <Button
          isLarge
          variant="secondary"
          icon="location-outline"
          label={t('driving.arrive')}
          onPress={recordArrival}
        />
      )}
    </>
  );
}

interface ResultButtonsProps extends StopProps {
  /** Called when the stop has been delivered or has failed. */
  onCompleted(): void;
}

export function ResultButtons({ trip, stop, onCompleted }: ResultButtonsProps) {
  const t = useTranslate();
  const recordResult = useWrite(stopMutations.recordResult);
  const [isFailing, setIsFailing] = useState(false);
  const target = getWriteTarget(trip);
  const { id: stopId, seq, kind } = stop;

  const setStatus = (status: 'pending' | 'arrived') =>
    recordResult.enqueue({ ...target, input: { stopId, status } });
  const reopenStop = () => setStatus(getReopenedStatus(stop));
  const completeStop = async (change: StopResultChange, message: string) => {
    const isStored = await recordResult.enqueue({
      ...target,
      input: { stopId, ...change },
      message,
      onUndo: reopenStop,
    });
    if (isStored) {
      onCompleted();
    }
    return isStored;
  };

  if (isStopCompleted(stop)) {
    return stop.status === 'failed' ? (
      <Button
        isLarge
        icon="refresh"
        label={t('driving.retryStop')}
        onPress={() => setStatus('pending')}
      />
    ) : (
      <Button
        isLarge
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('driving.undoResult')}
        onPress={reopenStop}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          isLarge
          variant="destructive"
          label={t('values.stop.status.failed')}
          onPress={() => setIsFailing(true)}
        />
        <Button
          isLarge
          icon="checkmark"
          label={t(kind === 'pickup' ? 'stops.collected' : 'values.stop.status.delivered')}
          onPress={() =>
            completeStop({ status: 'delivered' }, t(`driving.completed.${kind}`, { seq }))
          }
        />
      </ButtonRow>
      <ReasonSheet
        isOpen={isFailing}
        onClose={() => setIsFailing(false)}
        title={t('driving.failTitle')}
        message={stop.address}
        quickReasons={QUICK_REASONS[kind].map((reason) => t(`driving.reasons.${reason}`))}
        submitLabel={t('driving.markFailed')}
        onSubmit={(failReason) =>
          completeStop({ status: 'failed', failReason }, t('driving.failed', { seq }))
        }
      />
    </>
  );
}
