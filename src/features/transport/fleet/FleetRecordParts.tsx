import { ActionMenu, ActionMenuItem, Button, Notice } from '@/components';
import type { Driver, Vehicle } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type AnyMutation, useWrite } from '@/core/offline';
import { useValueQuery } from '@/core/queries';

import { describeExpiry } from './document-expiry';
import { currentTripIdsQuery, driverMutations, vehicleMutations } from './fleet.api';

interface FleetRecordProps {
  record: Vehicle | Driver;
}

function useCurrentTripId({ id }: Vehicle | Driver): string | undefined {
  return useValueQuery(currentTripIdsQuery, undefined).data?.[id] ?? undefined;
}

export function FleetRecordMenu({ record }: FleetRecordProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isVehicle = 'plate' in record;
  const entity = isVehicle ? 'vehicle' : 'driver';
  const mutations: Record<'update' | 'remove', AnyMutation> = isVehicle
    ? vehicleMutations
    : driverMutations;
  const archiveRecord = useWrite(mutations.remove);
  const updateRecord = useWrite(mutations.update);
  const isOnTheRoad = Boolean(useCurrentTripId(record));
  const target = { recordId: record.id, label: isVehicle ? record.plate : record.name };

  const handleRestore = () =>
    updateRecord.enqueue({
      ...target,
      input: { archived: false },
      message: t(`fleet.${entity}.restored`),
    });
  const handleArchive = async () => {
    if (
      await archiveRecord.enqueue({
        ...target,
        input: null,
        message: t(`fleet.${entity}.archived`),
        onUndo: handleRestore,
      })
    ) {
      navigation.goBack();
    }
  };

  return (
    <ActionMenu title={target.label} record={{ entity, recordId: record.id }}>
      {record.archived ? (
        <ActionMenuItem
          icon="arrow-undo-outline"
          label={t('fleet.restore')}
          onPress={handleRestore}
        />
      ) : (
        <ActionMenuItem
          isDestructive
          icon="archive-outline"
          label={t('fleet.archive')}
          description={t(isOnTheRoad ? 'fleet.archiveAfterTrip' : 'fleet.archiveHint')}
          isDisabled={isOnTheRoad}
          onPress={handleArchive}
        />
      )}
    </ActionMenu>
  );
}

export function FleetRecordNotices({ record }: FleetRecordProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const tripId = useCurrentTripId(record);
  const expiry = describeExpiry(t, useFormatter(), record, useToday());
  if (record.archived) {
    return <Notice color="textMuted" icon="archive-outline" message={t('fleet.archivedMessage')} />;
  }
  return (
    <>
      {tripId !== undefined && (
        <Notice
          color="transport"
          icon="navigate-outline"
          message={t('trips.onTheRoadNow')}
          action={
            <Button
              variant="text"
              label={t('trips.openTrip')}
              onPress={() => navigation.navigate('TripDetail', { tripId })}
            />
          }
        />
      )}
      {expiry && <Notice color={expiry.isExpired ? 'error' : 'warning'} message={expiry.message} />}
    </>
  );
}
