import { useState } from 'react';

import {
  ActionMenu,
  ActionMenuItem,
  DateField,
  FieldPair,
  FormLoader,
  FormScreen,
  MoreDetails,
  NumberField,
  TextField,
} from '@/components';
import type { Sample } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useDeleteRecord, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { SUGAR_SYMBOLS, usePlots } from '@/features/vineyard';

import { PlotField } from '../components/PlotField';
import { sampleMutations, sampleQuery, useSugarUnit } from '../ripeness/ripeness.api';
import { sampleSchema } from '../ripeness/ripeness.schema';

export function SampleFormScreen() {
  const t = useTranslate();
  const { sampleId, plotId } = useRouteParams<'SampleForm'>();
  const result = useRecord(sampleQuery, sampleId);
  return sampleId ? (
    <FormLoader title={t('ripeness.editSample')} result={result}>
      {(sample) => <SampleForm sample={sample} plotId={sample.plotId} />}
    </FormLoader>
  ) : (
    <SampleForm plotId={plotId} />
  );
}

function SampleForm({ sample, plotId = '' }: { sample?: Sample; plotId?: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const plots = usePlots();
  const companyUnit = useSugarUnit();
  const create = useWrite(sampleMutations.create);
  const update = useWrite(sampleMutations.update);
  const deleteRecord = useDeleteRecord(sampleMutations, t('ripeness.sampleDeleted'));
  // The field keeps the unit of its first value, also when the company's unit changes meanwhile.
  const [initialUnit] = useState(sample?.sugarUnit);
  const sugarUnit = initialUnit ?? companyUnit;
  const getLabel = (fields: Pick<Sample, 'plotId' | 'date'>) =>
    joinDetails(plots.get(fields.plotId)?.name, formatter.formatDate(fields.date));

  const form = useAppForm({
    schema: sampleSchema,
    defaultValues: {
      plotId,
      date: sample?.date ?? today,
      sugar: formatter.formatNumberInput(sample?.sugar),
      ph: formatter.formatNumberInput(sample?.ph),
      acidity: formatter.formatNumberInput(sample?.acidity),
      note: sample?.note ?? '',
    },
    onSubmit(values, changes) {
      const feedback = { label: getLabel(values), message: t('ripeness.sampleSaved') };
      return sample
        ? update.submit({ ...feedback, recordId: sample.id, input: { ...changes, sugarUnit } })
        : create.submit({ ...feedback, recordId: generateId(), input: { ...values, sugarUnit } });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(sample ? 'ripeness.editSample' : 'ripeness.addSample')}
      actions={
        sample && (
          <ActionMenu title={getLabel(sample)} record={{ entity: 'sample', recordId: sample.id }}>
            <ActionMenuItem
              icon="trash-outline"
              label={t('actions.delete')}
              isDestructive
              onPress={() => deleteRecord(sample.id, getLabel(sample))}
            />
          </ActionMenu>
        )
      }
    >
      <PlotField control={control} name="plotId" />
      <DateField control={control} name="date" label={t('fields.sample.date')} />
      <NumberField
        control={control}
        name="sugar"
        label={t('fields.sample.sugar')}
        suffix={SUGAR_SYMBOLS[sugarUnit]}
      />
      <FieldPair>
        <NumberField control={control} name="ph" label={t('fields.sample.ph')} />
        <NumberField
          control={control}
          name="acidity"
          label={t('fields.sample.acidity')}
          suffix="g/L"
          hint={t('ripeness.acidityHint')}
        />
      </FieldPair>
      <MoreDetails isExpanded={Boolean(sample?.note)}>
        <TextField control={control} name="note" label={t('fields.sample.note')} multiline />
      </MoreDetails>
    </FormScreen>
  );
}
