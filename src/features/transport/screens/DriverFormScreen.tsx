import { useWatch } from 'react-hook-form';

import {
  Button,
  DateField,
  FormLoader,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
} from '@/components';
import type { Driver } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useCollection, useRecord } from '@/core/queries';
import { useMemberOptions } from '@/features/members';

import { usePrefill } from '../components/use-prefill';
import { CURRENT_FLEET, driverMutations, driverQuery, driversQuery } from '../fleet/fleet.api';
import { driverSchema } from '../fleet/fleet.schema';
import { FleetRecordMenu, FleetRecordNotices } from '../fleet/FleetRecordParts';

export function DriverFormScreen() {
  const t = useTranslate();
  const { driverId } = useRouteParams<'DriverForm'>();
  const result = useRecord(driverQuery, driverId);
  return driverId ? (
    <FormLoader title={t('entities.driver')} result={result}>
      {(driver) => <DriverForm driver={driver} />}
    </FormLoader>
  ) : (
    <DriverForm />
  );
}

/** Returns the members who can open Trips and are linked to no other driver. */
function useLinkableMembers(driver: Driver | undefined) {
  const drivers = useCollection(driversQuery, CURRENT_FLEET).data ?? [];
  const linkedIds = new Set(
    drivers.filter(({ id }) => id !== driver?.id).map(({ membershipId }) => membershipId),
  );
  return useMemberOptions(['driver', 'manager', 'admin'], driver?.membershipId).filter(
    ({ value }) => !linkedIds.has(value),
  );
}

function DriverForm({ driver }: { driver?: Driver }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canInvite = navigation.canNavigate('InviteMember');
  const memberOptions = useLinkableMembers(driver);
  const createDriver = useWrite(driverMutations.create);
  const updateDriver = useWrite(driverMutations.update);
  const form = useAppForm({
    schema: driverSchema,
    defaultValues: {
      membershipId: driver?.membershipId ?? '',
      name: driver?.name ?? '',
      phone: driver?.phone ?? '',
      licenceNo: driver?.licenceNo ?? '',
      licenceExpiryDate: driver?.licenceExpiryDate ?? null,
      active: driver?.active ?? true,
    },
    onSubmit(values, changes) {
      const feedback = { label: values.name, message: t('fleet.driver.saved') };
      return driver
        ? updateDriver.submit({ recordId: driver.id, input: changes, ...feedback })
        : createDriver.submit({ recordId: generateId(), input: values, ...feedback });
    },
  });
  const { control } = form;

  const membershipId = useWatch({ control, name: 'membershipId' });
  const memberName = memberOptions.find(({ value }) => value === membershipId)?.label ?? '';
  // An invited member is listed by e-mail address until the first sign-in.
  usePrefill(form, 'name', memberName.includes('@') ? '' : memberName);

  return (
    <FormScreen
      form={form}
      title={driver?.name ?? t('fleet.driver.new')}
      subtitle={driver && t('entities.driver')}
      actions={driver && <FleetRecordMenu record={driver} />}
    >
      {driver && <FleetRecordNotices record={driver} />}
      <SelectField
        control={control}
        name="membershipId"
        label={t('fields.driver.membershipId')}
        options={memberOptions}
        hint={canInvite ? undefined : t('fleet.driver.memberHint')}
      />
      {canInvite && !driver && (
        <Button
          variant="text"
          icon="person-add-outline"
          label={t('fleet.driver.invite')}
          onPress={() => navigation.navigate('InviteMember', { role: 'driver' })}
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t('fields.driver.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.driver.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="licenceNo"
        label={t('fields.driver.licenceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        isOptional
        control={control}
        name="licenceExpiryDate"
        label={t('fields.driver.licenceExpiryDate')}
        hint={t('fleet.expiryHint')}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('fields.driver.active')}
        hint={t('fleet.activeHint')}
      />
    </FormScreen>
  );
}
