import { useWatch } from 'react-hook-form';

import { Avatar, Button, SelectField } from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import type { AppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useCollection, useValueQuery } from '@/core/queries';

import type { TripInput, TripValues } from './planning.schema';
import { usePrefill } from '../components/use-prefill';
import {
  CURRENT_FLEET,
  currentTripIdsQuery,
  driversQuery,
  toVehicleOption,
  vehiclesQuery,
} from '../fleet/fleet.api';
import { formatLoad } from '../trips/trip-appearance';

function getSoleId([first, second]: { id: string }[] = []): string {
  return first && !second ? first.id : '';
}

/** Offers the active vehicles and drivers, and always the selected ones. A sole one is preselected. */
export function AssignmentFields({ form }: { form: AppForm<TripInput, TripValues> }) {
  const { control } = form;
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [vehicleId, driverId] = useWatch({ control, name: ['vehicleId', 'driverId'] });
  const tripIds = useValueQuery(currentTripIdsQuery, undefined).data ?? {};
  const isOffered = ({ id, active }: { id: string; active: boolean }) =>
    active || id === vehicleId || id === driverId;
  const vehicles = useCollection(vehiclesQuery, CURRENT_FLEET).data?.filter(isOffered);
  const drivers = useCollection(driversQuery, CURRENT_FLEET).data?.filter(isOffered);
  usePrefill(form, 'vehicleId', vehicleId || getSoleId(vehicles));
  usePrefill(form, 'driverId', driverId || getSoleId(drivers));
  const describeAvailability = (id: string) => (id in tripIds ? t('fleet.onTheRoad') : undefined);

  const vehicleOptions = (vehicles ?? []).map((vehicle) => ({
    ...toVehicleOption(vehicle),
    description: joinDetails(
      vehicle.kind,
      vehicle.capacityKg > 0 && formatLoad(formatter, vehicle.capacityKg),
      describeAvailability(vehicle.id),
    ),
  }));
  const driverOptions = (drivers ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
    description: describeAvailability(id),
    leading: <Avatar name={name} />,
  }));

  return (
    <>
      <SelectField
        control={control}
        name="vehicleId"
        label={t('fields.trip.vehicleId')}
        options={vehicleOptions}
      />
      {vehicles?.length === 0 && (
        <Button
          variant="text"
          icon="add"
          label={t('fleet.vehicle.add')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      )}
      <SelectField
        control={control}
        name="driverId"
        label={t('fields.trip.driverId')}
        options={driverOptions}
      />
      {drivers?.length === 0 && (
        <Button
          variant="text"
          icon="add"
          label={t('fleet.driver.add')}
          onPress={() => navigation.navigate('DriverForm')}
        />
      )}
    </>
  );
}
