import { useState } from 'react';

import { DateField, FormLoader, FormScreen, MoreDetails, TextField } from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, getOwnWrites, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { CustomerField } from '@/features/customers';
import { usePermission } from '@/store';

import { AssignmentFields } from '../planning/AssignmentFields';
import { DraftStopsField } from '../planning/DraftStopsField';
import { type TripInput, tripSchema } from '../planning/planning.schema';
import { PlanWarnings } from '../planning/PlanWarnings';
import { TimeRangeFields } from '../planning/TimeRangeFields';
import {
  buildCopyDraft,
  buildDraft,
  buildRetryDraft,
  omitCustomers,
} from '../planning/trip-drafts';
import { getWriteTarget, tripMutations } from '../trips/trips.mutations';
import { tripQuery } from '../trips/trips.queries';
import { getTripReferences } from '../trips/unsent-records';

export function TripFormScreen() {
  const t = useTranslate();
  const today = useToday();
  const { tripId, copyOfTripId, retryOfTripId, customerId } = useRouteParams<'TripForm'>();
  const sourceId = tripId ?? copyOfTripId ?? retryOfTripId;
  const result = useRecord(tripQuery, sourceId);
  if (!sourceId) {
    return <TripForm draft={buildDraft({ customerId, plannedDate: today })} />;
  }
  const buildDerivedDraft = retryOfTripId ? buildRetryDraft : buildCopyDraft;
  return (
    <FormLoader title={t('entities.trip')} result={result}>
      {(source) =>
        tripId ? (
          <TripForm trip={source} draft={buildDraft(source)} />
        ) : (
          <TripForm draft={buildDerivedDraft(source, today)} />
        )
      }
    </FormLoader>
  );
}

function hasRefusedCreate({ id }: Trip): boolean {
  return getOwnWrites().some((write) => write.recordId === id && write.isCreate && write.refusal);
}

/** The stops of a stored trip are changed one by one on its detail screen, not in this form. */
function TripForm({ trip, draft }: { trip?: Trip; draft: TripInput }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const hasCustomers = usePermission('manage_customers');
  const createTrip = useWrite(tripMutations.create);
  const updateTrip = useWrite(tripMutations.update);
  const [tripId] = useState(() => trip?.id ?? generateId());
  const [isStored] = useState(() => trip !== undefined && !hasRefusedCreate(trip));

  const form = useAppForm({
    schema: tripSchema,
    defaultValues: draft,
    onSubmit(values, changes) {
      const message = t('planning.saved');
      if (trip && isStored) {
        return updateTrip.submit({ ...getWriteTarget(trip), input: changes, message });
      }
      const label = joinDetails(
        getTripReferences(values).vehiclePlate,
        formatter.formatDate(values.plannedDate),
      );
      const input = hasCustomers ? values : omitCustomers(values);
      return createTrip.submit({ recordId: tripId, label, input, message });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(trip ? 'planning.editTrip' : 'planning.newTrip')}
      submitLabel={t('planning.saveTrip')}
      onSaved={trip ? undefined : () => navigation.replace('TripDetail', { tripId })}
    >
      {hasCustomers && (
        <CustomerField
          control={control}
          name="customerId"
          label={t('fields.trip.customerId')}
          noneLabel={t('planning.noCustomer')}
          fallbackName={trip?.customerName}
        />
      )}
      {trip?.status !== 'in_progress' && <AssignmentFields form={form} />}
      <DateField control={control} name="plannedDate" label={t('fields.trip.plannedDate')} />
      <TimeRangeFields
        control={control}
        start={{ name: 'plannedStartTime', label: t('fields.trip.plannedStartTime') }}
        end={{ name: 'plannedEndTime', label: t('fields.trip.plannedEndTime') }}
      />
      <PlanWarnings control={control} tripId={tripId} />
      {!isStored && <DraftStopsField control={control} />}
      <MoreDetails isExpanded={isStored || draft.note !== ''}>
        <TextField multiline control={control} name="note" label={t('fields.trip.note')} />
      </MoreDetails>
    </FormScreen>
  );
}
