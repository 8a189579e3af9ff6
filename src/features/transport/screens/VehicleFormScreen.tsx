import {
  DateField,
  FormLoader,
  FormScreen,
  NumberField,
  SwitchField,
  TextField,
} from '@/components';
import type { Vehicle } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { vehicleMutations, vehicleQuery } from '../fleet/fleet.api';
import { vehicleSchema } from '../fleet/fleet.schema';
import { FleetRecordMenu, FleetRecordNotices } from '../fleet/FleetRecordParts';

export function VehicleFormScreen() {
  const t = useTranslate();
  const { vehicleId } = useRouteParams<'VehicleForm'>();
  const result = useRecord(vehicleQuery, vehicleId);
  return vehicleId ? (
    <FormLoader title={t('entities.vehicle')} result={result}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </FormLoader>
  ) : (
    <VehicleForm />
  );
}

function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const createVehicle = useWrite(vehicleMutations.create);
  const updateVehicle = useWrite(vehicleMutations.update);
  const form = useAppForm({
    schema: vehicleSchema,
    defaultValues: {
      plate: vehicle?.plate ?? '',
      kind: vehicle?.kind ?? '',
      capacityKg: formatter.formatNumberInput(vehicle?.capacityKg || null),
      inspectionExpiryDate: vehicle?.inspectionExpiryDate ?? null,
      active: vehicle?.active ?? true,
    },
    onSubmit(values, changes) {
      const feedback = { label: values.plate, message: t('fleet.vehicle.saved') };
      return vehicle
        ? updateVehicle.submit({ recordId: vehicle.id, input: changes, ...feedback })
        : createVehicle.submit({ recordId: generateId(), input: values, ...feedback });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={vehicle?.plate ?? t('fleet.vehicle.new')}
      subtitle={vehicle && t('entities.vehicle')}
      actions={vehicle && <FleetRecordMenu record={vehicle} />}
    >
      {vehicle && <FleetRecordNotices record={vehicle} />}
      <TextField
        control={control}
        name="plate"
        label={t('fields.vehicle.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="kind"
        label={t('fields.vehicle.kind')}
        placeholder={t('fleet.vehicle.kindExample')}
      />
      <NumberField
        control={control}
        name="capacityKg"
        label={t('fields.vehicle.capacityKg')}
        suffix={t('units.vehicle.capacityKg')}
        hint={t('fleet.vehicle.capacityHint')}
      />
      <DateField
        isOptional
        control={control}
        name="inspectionExpiryDate"
        label={t('fields.vehicle.inspectionExpiryDate')}
        hint={t('fleet.expiryHint')}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('fields.vehicle.active')}
        hint={t('fleet.activeHint')}
      />
    </FormScreen>
  );
}
