import { useWatch } from 'react-hook-form';

import {
  Chip,
  ChipBar,
  ChipField,
  FormScreen,
  MoreDetails,
  NumberField,
  type Option,
  SelectField,
  TextField,
} from '@/components';
import { type Device, SpeedUnit } from '@/core/api';
import { compareNames, type Formatter, useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { useCompany } from '@/core/session';
import { useVehicleOptions } from '@/features/transport';
import { usePlotOptions } from '@/features/vineyard';

import { ThresholdFields } from './ThresholdFields';
import { listTypeOptions } from '../../device-appearance';
import { devicesQuery } from '../../devices.api';
import {
  DEFAULT_OFFLINE_TIMEOUT_MINUTES,
  type DeviceFormInput,
  type DeviceFormValues,
  deviceSchema,
} from '../../devices.schema';

const DEFAULT_TYPES_BY_SECTOR = {
  agriculture: 'soil',
  logistics: 'tracker',
  industry: 'machine',
} as const;

function buildDefaultValues(
  device: Partial<Device> & Pick<Device, 'type'>,
  formatter: Formatter,
): DeviceFormInput {
  return {
    type: device.type,
    name: device.name ?? '',
    linkId: device.linkId ?? null,
    groupName: device.groupName ?? '',
    thresholds: (device.thresholds ?? []).map(({ metric, unit, min, max }) => ({
      metric,
      unit: unit ?? '',
      min: formatter.formatNumberInput(min),
      max: formatter.formatNumberInput(max),
      isCustom: false,
    })),
    offlineTimeoutMinutes: String(device.offlineTimeoutMinutes ?? DEFAULT_OFFLINE_TIMEOUT_MINUTES),
    devEui: device.devEui ?? '',
    speedUnit: device.speedUnit ?? 'knots',
  };
}

/** Includes the current link when its plot or vehicle is archived or its module is off. */
function useLinkOptions({ linkId, linkName }: Partial<Device>): Option<string>[] {
  const options: Option<string>[] = [
    ...usePlotOptions().map(
      (option) => ({ ...option, icon: 'leaf-outline', color: 'primary' }) as const,
    ),
    ...useVehicleOptions().map(
      (option) => ({ ...option, icon: 'mdi:truck-outline', color: 'transport' }) as const,
    ),
  ];
  const isListed = options.some(({ value }) => value === linkId);
  return linkId && linkName && !isListed
    ? [{ value: linkId, label: linkName }, ...options]
    : options;
}

function useGroupNames(): string[] {
  const devices = useCollection(devicesQuery, { archived: false }).data;
  return [...new Set(devices?.flatMap(({ groupName }) => groupName ?? []))].sort(compareNames);
}

interface DeviceFormProps {
  /** Without `id`, the fields prefill a new device. */
  device: Partial<Device>;
  onSubmit(values: DeviceFormValues, changes: Partial<DeviceFormValues>): Promise<unknown>;
  onSaved?(): void;
}

export function DeviceForm({ device, onSubmit, onSaved }: DeviceFormProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const defaultType = DEFAULT_TYPES_BY_SECTOR[useCompany().sector];
  const linkOptions = useLinkOptions(device);
  const groupNames = useGroupNames();
  const form = useAppForm({
    schema: deviceSchema,
    defaultValues: buildDefaultValues({ type: defaultType, ...device }, formatter),
    onSubmit,
  });
  const { control } = form;
  const [type, groupName] = useWatch({ control, name: ['type', 'groupName'] });
  const isNew = device.id === undefined;

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'iot.newDevice' : 'iot.editDevice')}
      submitLabel={isNew ? t('iot.form.create') : undefined}
      requiresConnection={isNew}
      onSaved={onSaved}
    >
      <ChipField
        control={control}
        name="type"
        label={t('fields.device.type')}
        options={listTypeOptions(t)}
      />
      <TextField control={control} name="name" label={t('fields.device.name')} />
      {linkOptions.length > 0 && (
        <SelectField
          control={control}
          name="linkId"
          label={t('fields.device.linkId')}
          options={linkOptions}
          noneLabel={t('iot.form.noLink')}
        />
      )}
      <TextField
        control={control}
        name="groupName"
        label={t('fields.device.groupName')}
        placeholder={t('iot.form.groupPlaceholder')}
      />
      {groupNames.length > 0 && (
        <ChipBar>
          {groupNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === groupName}
              onPress={() =>
                form.setValue('groupName', name === groupName ? '' : name, { shouldDirty: true })
              }
            />
          ))}
        </ChipBar>
      )}
      <ThresholdFields control={control} series={device.series ?? []} />
      <MoreDetails isExpanded={!isNew}>
        <NumberField
          control={control}
          name="offlineTimeoutMinutes"
          label={t('fields.device.offlineTimeoutMinutes')}
          hint={t('iot.form.timeoutHint')}
          suffix={t('units.device.offlineTimeoutMinutes')}
          keyboardType="number-pad"
        />
        <TextField
          control={control}
          name="devEui"
          label={t('fields.device.devEui')}
          hint={t('iot.form.devEuiHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {type === 'tracker' && (
          <ChipField
            control={control}
            name="speedUnit"
            label={t('fields.device.speedUnit')}
            hint={t('iot.form.speedUnitHint')}
            options={Object.values(SpeedUnit).map((unit) => ({
              value: unit,
              label: t(`values.device.speedUnit.${unit}`),
            }))}
          />
        )}
      </MoreDetails>
    </FormScreen>
  );
}
