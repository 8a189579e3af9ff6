import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormScreen,
  MoreDetails,
  NumberField,
  SegmentedControl,
  SelectField,
  TextField,
} from '@/components';
import { type NewTripStop, StopKind } from '@/core/api';
import { getFormatter } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { CustomerField } from '@/features/customers';
import { usePlotOptions, usePlots } from '@/features/vineyard';
import type { Coordinate } from '@/platform';
import { usePermission } from '@/store';

import { PinMap } from './PinMap';
import { type StopInput, stopSchema, type StopValues } from './planning.schema';
import { StopSources } from './StopSources';
import { TimeRangeFields } from './TimeRangeFields';
import { useCustomerLocation } from './use-customer-location';
import { usePrefill } from '../components/use-prefill';
import { formatCoordinate, parseCoordinate } from '../geo/coordinate-text';
import { stopSuggestionsQuery } from '../trips/trips.queries';

type StopFields = Omit<StopValues, 'coordinate'> & Coordinate;

function toStopInput(stop: NewTripStop | undefined): StopInput {
  return {
    kind: stop?.kind ?? 'delivery',
    address: stop?.address ?? '',
    coordinate: stop ? formatCoordinate(stop) : '',
    customerId: stop?.customerId ?? null,
    plotId: stop?.plotId ?? null,
    loadKg: getFormatter().formatNumberInput(stop?.loadKg),
    windowStartTime: stop?.windowStartTime ?? null,
    windowEndTime: stop?.windowEndTime ?? null,
    note: stop?.note ?? '',
  };
}

function hasDetails(stop: NewTripStop | undefined): boolean {
  return Boolean(stop?.windowStartTime ?? stop?.windowEndTime ?? stop?.plotId ?? stop?.note);
}

/** Returns where the company operates: the trip's stops, or else earlier stops, or else its plots. */
function useSurroundings(tripStops: Coordinate[]): Coordinate[] {
  const earlierStops = useValueQuery(stopSuggestionsQuery, '').data ?? [];
  const plots = [...usePlots().values()];
  return [tripStops, earlierStops].find((coordinates) => coordinates.length > 0) ?? plots;
}

interface StopFormProps {
  stop?: NewTripStop;
  tripStops: Coordinate[];
  /** The customer whose address fills the form while the stop names none of its own. */
  defaultCustomerId?: string | null;
  onSubmit(fields: StopFields, changes: Partial<StopFields>): Promise<unknown>;
}

export function StopForm({ stop, tripStops, defaultCustomerId, onSubmit }: StopFormProps) {
  const t = useTranslate();
  const hasCustomers = usePermission('manage_customers');
  const plotOptions = usePlotOptions();
  const surroundings = useSurroundings(tripStops);
  const form = useAppForm({
    schema: stopSchema,
    defaultValues: toStopInput(stop),
    onSubmit: ({ coordinate, ...values }, { coordinate: changedCoordinate, ...changes }) =>
      onSubmit({ ...values, ...coordinate }, { ...changes, ...changedCoordinate }),
  });
  const { control } = form;
  const values = useWatch({ control });
  const setField = (name: keyof StopInput, value: StopInput[keyof StopInput]) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const [showsDetails, setShowsDetails] = useState(hasDetails(stop));
  const fillForm = (source: NewTripStop) => {
    setShowsDetails(showsDetails || hasDetails(source));
    Object.entries(toStopInput(source)).forEach(([name, value]) =>
      setField(name as keyof StopInput, value),
    );
  };

  const { address, pin } = useCustomerLocation(values.customerId ?? defaultCustomerId);
  usePrefill(form, 'address', address);
  usePrefill(form, 'coordinate', pin && values.address === address ? formatCoordinate(pin) : '');

  return (
    <FormScreen
      form={form}
      title={t(stop ? 'stops.editStop' : 'stops.newStop')}
      submitLabel={t('stops.saveStop')}
    >
      <SegmentedControl
        options={Object.values(StopKind).map((value) => ({
          value,
          label: t(`values.stop.kind.${value}`),
        }))}
        value={values.kind ?? null}
        onChange={(kind) => setField('kind', kind)}
      />
      {!stop && <StopSources onSelect={fillForm} />}
      {hasCustomers && (
        <CustomerField
          control={control}
          name="customerId"
          label={t('fields.stop.customerId')}
          noneLabel={t('stops.tripCustomer')}
        />
      )}
      <TextField
        control={control}
        name="address"
        label={t('fields.stop.address')}
        autoCapitalize="words"
      />
      <PinMap
        pin={parseCoordinate(values.coordinate ?? '')}
        surroundings={surroundings}
        onChange={(pin) => setField('coordinate', formatCoordinate(pin))}
      />
      <TextField
        control={control}
        name="coordinate"
        label={t('stops.coordinates')}
        hint={t('stops.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <NumberField
        control={control}
        name="loadKg"
        label={t('fields.stop.loadKg')}
        suffix={t('units.stop.loadKg')}
      />
      <MoreDetails isExpanded={showsDetails}>
        <TimeRangeFields
          control={control}
          start={{ name: 'windowStartTime', label: t('fields.stop.windowStartTime') }}
          end={{ name: 'windowEndTime', label: t('fields.stop.windowEndTime') }}
        />
        {plotOptions.length > 0 && (
          <SelectField
            control={control}
            name="plotId"
            label={t('fields.stop.plotId')}
            options={plotOptions}
            noneLabel={t('stops.noPlot')}
          />
        )}
        <TextField multiline control={control} name="note" label={t('fields.stop.note')} />
      </MoreDetails>
    </FormScreen>
  );
}
