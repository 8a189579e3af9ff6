import { StyleSheet } from 'react-native';

import { Avatar, Badge, Icon, IconBox, Stack, SyncBadge, Text, Touchable } from '@/components';
import type { Driver, Vehicle } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing, useIsNarrowLayout } from '@/theme';

import { describeExpiry } from './document-expiry';
import { formatLoad, TRUCK_ICON } from '../trips/trip-appearance';

interface FleetRowProps {
  record: Vehicle | Driver;
  isOnTheRoad: boolean;
  today: string;
}

export function FleetRow({ record, isOnTheRoad, today }: FleetRowProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const isVehicle = 'plate' in record;
  const expiry = !record.archived && describeExpiry(t, formatter, record, today);
  const details = isVehicle
    ? joinDetails(record.kind, record.capacityKg > 0 && formatLoad(formatter, record.capacityKg))
    : (record.phone ?? record.licenceNo);
  const openForm = () =>
    isVehicle
      ? navigation.navigate('VehicleForm', { vehicleId: record.id })
      : navigation.navigate('DriverForm', { driverId: record.id });
  const badge = (
    <SyncBadge recordId={record.id}>
      {isOnTheRoad && <Badge color="transport" label={t('fleet.onTheRoad')} />}
      {!isOnTheRoad && !record.active && <Badge color="textMuted" label={t('fleet.inactive')} />}
    </SyncBadge>
  );

  return (
    <Touchable onPress={openForm} style={styles.row}>
      {isVehicle ? (
        <IconBox name={TRUCK_ICON} color={record.active ? 'transport' : 'textSubtle'} />
      ) : (
        <Avatar name={record.name} />
      )}
      <Stack gap="none" align="flex-start" fills>
        <Text variant="rowTitle" numberOfLines={2}>
          {isVehicle ? record.plate : record.name}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="textSubtle">
            {details}
          </Text>
        )}
        {expiry && (
          <Text variant="captionStrong" color={expiry.isExpired ? 'error' : 'warning'}>
            {expiry.message}
          </Text>
        )}
        {isNarrow && badge}
      </Stack>
      {!isNarrow && badge}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
