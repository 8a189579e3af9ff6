import { useState } from 'react';

import { Badge, Button, Notice, Text } from '@/components';
import type { Trip } from '@/core/api';
import { Extensions } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';

import { DriverStopList } from './DriverStopList';
import { useStartTrip } from './use-start-trip';
import { TripHero } from '../components/TripHero';
import { TripMapPreview, TripMapRow } from '../components/TripMap';
import { TripNotices } from '../components/TripNotices';
import { useIsSharingLocation } from '../sharing/sharing.store';
import { useLocationAccess } from '../sharing/use-location-access';
import { listOpenStops } from '../trips/trip-state';
import { getWriteTarget, tripMutations } from '../trips/trips.mutations';

/** A trip as its driver runs it. */
export function DriverTrip({ trip, initialStopId }: { trip: Trip; initialStopId?: string }) {
  const t = useTranslate();
  const { startTrip, isStarting, refusal } = useStartTrip(trip);
  const { enableSharing } = useLocationAccess();
  const isSharing = useIsSharingLocation(trip.id);
  // The server can still refuse the Start, so its stops stay closed until it has answered.
  const shownTrip: Trip = isStarting ? { ...trip, status: 'planned' } : trip;
  const isDriving = shownTrip.status === 'in_progress';

  return (
    <>
      <TripHero
        trip={shownTrip}
        badge={
          isSharing ? (
            <Badge icon="navigate" color="heroAccent" label={t('sharing.active')} />
          ) : (
            <Badge
              icon="mdi:map-marker-off-outline"
              color="onHeroMuted"
              label={t('sharing.inactive')}
            />
          )
        }
      />
      {isDriving && !isSharing && (
        <Notice
          color="warning"
          icon="mdi:map-marker-off-outline"
          message={t('sharing.inactiveMessage')}
          action={
            <Button
              variant="text"
              label={t('sharing.turnOn')}
              onPress={() => enableSharing(trip)}
            />
          }
        />
      )}
      <TripNotices trip={trip} />
      {!isDriving && <TripMapPreview trip={trip} />}
      {shownTrip.status === 'planned' && (
        <>
          {refusal !== undefined && <Notice title={t('driving.notStarted')} message={refusal} />}
          <Button
            isLarge
            icon="play"
            label={t('driving.start')}
            isBusy={isStarting}
            onPress={startTrip}
          />
        </>
      )}
      <DriverStopList trip={shownTrip} initialStopId={initialStopId} />
      {isDriving && (
        <>
          <FinishButton trip={trip} />
          <TripMapRow trip={trip} />
        </>
      )}
      <Extensions point="tripDetail" props={{ trip }} />
    </>
  );
}

function FinishButton({ trip }: { trip: Trip }) {
  const t = useTranslate();
  const finishTrip = useWrite(tripMutations.finish);
  const [isFinishing, setIsFinishing] = useState(false);
  const count = listOpenStops(trip).length;
  const handleFinish = async () => {
    setIsFinishing(true);
    await finishTrip.enqueue({
      ...getWriteTarget(trip),
      input: null,
      message: t('driving.finished'),
    });
    setIsFinishing(false);
  };
  return (
    <>
      <Button
        isLarge
        label={t('driving.finish')}
        isDisabled={count > 0}
        isBusy={isFinishing}
        onPress={handleFinish}
      />
      <Text variant="caption" color="textSubtle" align="center">
        {count > 0 ? t('driving.stopsToFinish', { count }) : t('driving.finishHint')}
      </Text>
    </>
  );
}
