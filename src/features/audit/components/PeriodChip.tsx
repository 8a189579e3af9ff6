import { useState } from 'react';
import * as z from 'zod';

import { Button, Chip, DateField, OptionSheet, Sheet } from '@/components';
import { addDays, useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { translate, useTranslate } from '@/core/i18n';

import { type DateRange, type Period, PRESET_DAY_COUNTS } from '../audit-filter';

const PERIOD_CHOICES = ['any', 'today', 'week', 'month', 'custom'] as const;

type PeriodChoice = (typeof PERIOD_CHOICES)[number];

const dateRangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => translate('audit.rangeOrder'),
  });

interface PeriodChipProps {
  period: Period | null;
  onChange(period: Period | null): void;
}

export function PeriodChip({ period, onChange }: PeriodChipProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<'choices' | 'range'>();
  const range = typeof period === 'string' ? null : period;
  const presetChoice = typeof period === 'string' ? period : 'any';
  const closeSheet = () => setOpenSheet(undefined);

  const selectChoice = (choice: PeriodChoice) => {
    if (choice === 'custom') {
      setOpenSheet('range');
    } else {
      onChange(choice === 'any' ? null : choice);
    }
  };

  return (
    <>
      <Chip
        hasOptions
        isSelected={period !== null}
        label={
          range
            ? `${formatter.formatDate(range.from)} – ${formatter.formatDate(range.to)}`
            : t(`audit.periods.${presetChoice}`)
        }
        onPress={() => setOpenSheet('choices')}
      />
      <OptionSheet<PeriodChoice>
        isOpen={openSheet === 'choices'}
        onClose={closeSheet}
        title={t('audit.period')}
        options={PERIOD_CHOICES.map((value) => ({ value, label: t(`audit.periods.${value}`) }))}
        selectedValues={[range ? 'custom' : presetChoice]}
        onSelect={selectChoice}
      />
      <Sheet isOpen={openSheet === 'range'} onClose={closeSheet} title={t('audit.periods.custom')}>
        <DateRangeForm
          range={range}
          onSubmit={(selectedRange) => {
            closeSheet();
            onChange(selectedRange);
          }}
        />
      </Sheet>
    </>
  );
}

function DateRangeForm({
  range,
  onSubmit,
}: {
  range: DateRange | null;
  onSubmit(range: DateRange): void;
}) {
  const t = useTranslate();
  const today = useToday();
  const { control, submit } = useAppForm({
    schema: dateRangeSchema,
    defaultValues: range ?? { from: addDays(today, 1 - PRESET_DAY_COUNTS.week), to: today },
    onSubmit: async (values) => onSubmit(values),
  });
  return (
    <>
      <DateField control={control} name="from" label={t('audit.firstDay')} />
      <DateField control={control} name="to" label={t('audit.lastDay')} />
      <Button label={t('audit.showChanges')} onPress={submit} />
    </>
  );
}
