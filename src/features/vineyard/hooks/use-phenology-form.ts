import { useState } from 'react';

import type { PhenologyRecord, Plot } from '@/core/api';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { requestConfirmation } from '@/store';

import { phenologyMutations } from '../phenology.api';
import { phenologySchema } from '../phenology.schema';
import { listSeasonRecords } from '../season';
import { formatStage, suggestNextStage } from '../stages';
import { useStageRecords } from './use-plots';

const DEFAULT_PERCENT = 50;

/** The form that records a stage on `plot`, or corrects `record`. */
export function usePhenologyForm(plot: Plot, record: PhenologyRecord | undefined) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const createRecord = useWrite(phenologyMutations.create);
  const updateRecord = useWrite(phenologyMutations.update);
  const [recordId] = useState(() => record?.id ?? generateId());
  const otherRecords = useStageRecords(plot).records.filter(({ id }) => id !== recordId);
  const seasonRecords = listSeasonRecords(otherRecords, plot, today);
  const suggestedStage = suggestNextStage(seasonRecords);

  const confirmLowerStage = async (bbch: number, date: string) => {
    const [latest] = listSeasonRecords(otherRecords, plot, date);
    if (!latest || bbch >= latest.bbch) {
      return true;
    }
    return requestConfirmation({
      title: t('phenology.lowerStageTitle'),
      message: t('phenology.lowerStageMessage', {
        stage: formatStage(bbch, t),
        latestStage: formatStage(latest.bbch, t),
        date: formatter.formatDate(latest.date),
      }),
      confirmLabel: t('phenology.save'),
      cancelLabel: t('forms.keepEditing'),
    });
  };

  const form = useAppForm({
    schema: phenologySchema,
    defaultValues: {
      bbch: record?.bbch ?? suggestedStage,
      date: record?.date ?? today,
      percent: String(record?.percent ?? DEFAULT_PERCENT),
      note: record?.note ?? '',
    },
    async onSubmit(values, changes) {
      const keepsObservation = values.bbch === record?.bbch && values.date === record.date;
      if (!keepsObservation && !(await confirmLowerStage(values.bbch, values.date))) {
        return false;
      }
      const request = { recordId, label: joinDetails(plot.name, formatStage(values.bbch, t)) };
      return record
        ? updateRecord.submit({ ...request, input: changes, message: t('phenology.corrected') })
        : createRecord.submit({
            ...request,
            input: { ...values, plotId: plot.id },
            message: t('phenology.recorded'),
          });
    },
  });

  return { form, recordId, suggestedStage, latestRecord: seasonRecords[0] };
}
