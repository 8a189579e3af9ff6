import { useController } from 'react-hook-form';
import * as z from 'zod';

import { FormLoader, FormScreen, Notice, NumberField } from '@/components';
import type { Lot } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { translate, useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import {
  formatLoad,
  getWriteTarget,
  type StopProps,
  tripQuery,
  TRUCK_ICON,
} from '@/features/transport';

import { LotPicker, StopPicker } from '../allocations/AllocationPickers';
import { allocationMutations, getUnallocatedWeight } from '../allocations/allocations.api';
import { EarlyHarvestNotice } from '../early-harvest/EarlyHarvestNotice';
import { lotQuery } from '../lots/lots.api';
import { weightSchema } from '../lots/lots.schema';

const allocationSchema = z
  .object({
    lot: z.custom<Lot | null>().pipe(z.custom<Lot>(Boolean)),
    destination: z.custom<StopProps | null>().pipe(z.custom<StopProps>(Boolean)),
    weightKg: weightSchema,
  })
  .refine(({ lot, destination }) => !destination.stop.lots?.some(({ lotId }) => lotId === lot.id), {
    path: ['destination'],
    error: () => translate('errors.already_allocated'),
  })
  .refine(
    ({ lot, destination, weightKg }) =>
      weightKg <= getUnallocatedWeight(lot, destination.stop.kind),
    { path: ['weightKg'], error: () => translate('errors.exceeds_lot') },
  );

interface AllocationFormProps {
  lot: Lot | null;
  destination: StopProps | null;
}

export function LotAllocationFormScreen() {
  const t = useTranslate();
  const { lotId, tripId, stopId } = useRouteParams<'LotAllocationForm'>();
  const lotResult = useRecord(lotQuery, lotId);
  const tripResult = useRecord(tripQuery, tripId);
  const trip = tripResult.data;
  const stop = trip?.stops.find(({ id }) => id === stopId);
  const form = (
    <AllocationForm
      lot={lotResult.data ?? null}
      destination={trip && stop ? { trip, stop } : null}
    />
  );
  return lotId || tripId ? (
    <FormLoader<unknown> title={t('allocations.assignLot')} result={lotId ? lotResult : tripResult}>
      {() => form}
    </FormLoader>
  ) : (
    form
  );
}

function findAvailableWeight({ lot, destination }: AllocationFormProps): number | null {
  return lot && getUnallocatedWeight(lot, destination?.stop.kind ?? 'delivery');
}

function AllocationForm(initial: AllocationFormProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const add = useWrite(allocationMutations.add);
  const form = useAppForm({
    schema: allocationSchema,
    defaultValues: {
      ...initial,
      weightKg: formatter.formatNumberInput(findAvailableWeight(initial) || null),
    },
    onSubmit: ({ lot, destination: { trip, stop }, weightKg }) =>
      add.submit({
        ...getWriteTarget(trip),
        input: {
          allocationId: generateId(),
          lotId: lot.id,
          code: lot.code,
          stopId: stop.id,
          weightKg,
        },
        message: t('allocations.assigned'),
      }),
  });
  const { control } = form;
  const lot = useController({ control, name: 'lot' });
  const destination = useController({ control, name: 'destination' });
  const availableKg = findAvailableWeight({
    lot: lot.field.value,
    destination: destination.field.value,
  });

  const changeField = (field: { onChange(value: unknown): void }, value: Lot | StopProps) => {
    field.onChange(value);
    // A weight that the user typed is kept.
    if (form.getValues('weightKg') === formatter.formatNumberInput(availableKg || null)) {
      form.setValue(
        'weightKg',
        formatter.formatNumberInput(findAvailableWeight(form.getValues()) || null),
      );
    }
  };

  return (
    <FormScreen
      form={form}
      title={t('allocations.assignLot')}
      submitLabel={t('allocations.assign')}
    >
      <LotPicker
        value={lot.field.value}
        error={lot.fieldState.error?.message}
        kind={destination.field.value?.stop.kind ?? 'delivery'}
        onChange={(value) => changeField(lot.field, value)}
      />
      {lot.field.value && <EarlyHarvestNotice harvest={lot.field.value} />}
      <StopPicker
        value={destination.field.value}
        error={destination.fieldState.error?.message}
        onChange={(value) => changeField(destination.field, value)}
      />
      <NumberField
        control={control}
        name="weightKg"
        label={t('fields.lot_allocation.weightKg')}
        suffix="kg"
        hint={
          availableKg === null
            ? undefined
            : t('allocations.available', { weight: formatLoad(formatter, availableKg) })
        }
      />
      <Notice color="transport" icon={TRUCK_ICON} message={t('allocations.explanation')} />
    </FormScreen>
  );
}
