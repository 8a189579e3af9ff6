import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  DateField,
  FieldPair,
  FormLoader,
  FormScreen,
  MoreDetails,
  NumberField,
  TextField,
} from '@/components';
import type { Lot } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useEntityWrites, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { SUGAR_SYMBOLS, usePlots } from '@/features/vineyard';

import { PlotField } from '../components/PlotField';
import { EarlyHarvestField } from '../early-harvest/EarlyHarvestField';
import { lotMutations, lotQuery } from '../lots/lots.api';
import { lotSchema } from '../lots/lots.schema';
import { RestrictionNotice } from '../restrictions/PlotRestrictions';
import { findHarvestAllowedFrom } from '../restrictions/treatments';
import { usePlotStatusLookup } from '../restrictions/use-plot-status';
import { useSugarUnit } from '../ripeness/ripeness.api';

export function LotFormScreen() {
  const t = useTranslate();
  const { lotId, plotId, earlyHarvestReason } = useRouteParams<'LotForm'>();
  const result = useRecord(lotQuery, lotId);
  return lotId ? (
    <FormLoader title={t('lots.edit')} result={result}>
      {(lot) => <LotForm lot={lot} />}
    </FormLoader>
  ) : (
    <LotForm lot={{ plotId, earlyHarvestReason }} />
  );
}

function LotForm({ lot }: { lot: Partial<Lot> }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const plots = usePlots();
  const getStatus = usePlotStatusLookup();
  const companyUnit = useSugarUnit();
  const create = useWrite(lotMutations.create);
  const update = useWrite(lotMutations.update);
  const [lotId] = useState(() => lot.id ?? generateId());
  // The field keeps the unit of its first value, also when the company's unit changes meanwhile.
  const [initialUnit] = useState(lot.sugarUnit);
  const sugarUnit = initialUnit ?? companyUnit;
  const isNew = lot.id === undefined;
  const isRefused = useEntityWrites('lot').some(
    (write) => write.recordId === lotId && write.isCreate && write.refusal,
  );
  const findAllowedFrom = (plotId: string, date: string) =>
    findHarvestAllowedFrom(getStatus(plotId).treatments, date);

  const form = useAppForm({
    schema: lotSchema.refine(
      (values) =>
        values.earlyHarvestReason !== null || findAllowedFrom(values.plotId, values.date) === null,
      { path: ['earlyHarvestReason'], error: t('fieldErrors.required') },
    ),
    defaultValues: {
      plotId: lot.plotId ?? '',
      date: lot.date ?? today,
      weightKg: formatter.formatNumberInput(lot.weightKg),
      sugar: formatter.formatNumberInput(lot.sugar),
      earlyHarvestReason: lot.earlyHarvestReason ?? '',
      code: lot.code ?? '',
      note: lot.note ?? '',
    },
    onSubmit(values, changes) {
      const request = {
        recordId: lotId,
        label: values.code ?? plots.get(values.plotId)?.name ?? '',
        message: t('lots.saved'),
      };
      // Saving a flagged lot confirms its reason for the interval that applies now.
      const confirmation = lot.flagged && { earlyHarvestReason: values.earlyHarvestReason };
      return isNew
        ? create.submit({ ...request, input: { ...values, sugarUnit } })
        : update.submit({ ...request, input: { ...changes, ...confirmation, sugarUnit } });
    },
  });
  const { control } = form;
  const [plotId, date] = useWatch({ control, name: ['plotId', 'date'] });
  const isStoredHarvest = plotId === lot.plotId && date === lot.date;
  const allowedFrom =
    findAllowedFrom(plotId, date) ?? ((isStoredHarvest && lot.harvestAllowedFrom) || null);

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'lots.record' : 'lots.edit')}
      subtitle={lot.code}
      submitLabel={t('lots.save')}
      onSaved={isNew ? () => navigation.replace('LotDetail', { lotId }) : undefined}
    >
      <PlotField control={control} name="plotId" />
      <DateField control={control} name="date" label={t('fields.lot.date')} />
      {isNew && plotId !== '' && date === today && allowedFrom === null && (
        <RestrictionNotice plotId={plotId} />
      )}
      <EarlyHarvestField control={control} name="earlyHarvestReason" allowedFrom={allowedFrom} />
      <FieldPair>
        <NumberField
          control={control}
          name="weightKg"
          label={t('fields.lot.weightKg')}
          suffix="kg"
        />
        <NumberField
          control={control}
          name="sugar"
          label={t('fields.lot.sugar')}
          suffix={SUGAR_SYMBOLS[sugarUnit]}
        />
      </FieldPair>
      <MoreDetails isExpanded={!isNew}>
        {(isNew || isRefused) && (
          <TextField
            control={control}
            name="code"
            label={t('fields.lot.code')}
            hint={t('lots.codeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <TextField control={control} name="note" label={t('fields.lot.note')} multiline />
      </MoreDetails>
    </FormScreen>
  );
}
