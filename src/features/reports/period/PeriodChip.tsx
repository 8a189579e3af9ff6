import { useState } from 'react';
import { z } from 'zod';

import { Button, Chip, DateField, type Option, OptionSheet, Sheet } from '@/components';
import { countDaysBetween, useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';

import { formatPeriod, type Period, type PeriodPreset, resolvePreset } from './periods';

interface PeriodChipProps {
  /** `null` shows the chip as unselected. */
  period: Period | null;
  presets: PeriodPreset[];
  seasonStart?: string;
  maxDayCount?: number;
  onChange(period: Period): void;
}

export function PeriodChip({
  period,
  presets,
  seasonStart,
  maxDayCount,
  onChange,
}: PeriodChipProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const getPeriod = (preset: PeriodPreset) => resolvePreset(preset, today, seasonStart);

  const selectedPreset = presets.find((preset) => {
    const { from, to } = getPeriod(preset);
    return from === period?.from && to === period.to;
  });
  const customLabel = period ? formatPeriod(period, formatter) : t('reports.period.title');
  const options: Option<PeriodPreset | 'custom'>[] = [
    ...presets.map((preset) => ({
      value: preset,
      label: t(`reports.period.presets.${preset}`),
      description: formatPeriod(getPeriod(preset), formatter),
    })),
    { value: 'custom', label: t('reports.period.custom') },
  ];

  return (
    <>
      <Chip
        hasOptions
        icon="calendar-outline"
        isSelected={period !== null}
        label={selectedPreset ? t(`reports.period.presets.${selectedPreset}`) : customLabel}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet<PeriodPreset | 'custom'>
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        title={t('reports.period.title')}
        options={options}
        selectedValues={period ? [selectedPreset ?? 'custom'] : []}
        onSelect={(value) =>
          value === 'custom' ? setOpenSheet(value) : onChange(getPeriod(value))
        }
      />
      <Sheet
        isOpen={openSheet === 'custom'}
        onClose={closeSheet}
        title={t('reports.period.custom')}
      >
        <CustomPeriodForm
          period={period ?? getPeriod('last30Days')}
          maxDayCount={maxDayCount}
          onChange={(customPeriod) => {
            closeSheet();
            onChange(customPeriod);
          }}
        />
      </Sheet>
    </>
  );
}

function CustomPeriodForm({
  period,
  maxDayCount = Infinity,
  onChange,
}: Pick<PeriodChipProps, 'maxDayCount' | 'onChange'> & { period: Period }) {
  const t = useTranslate();
  const { control, submit } = useAppForm({
    schema: z
      .object({ from: z.string(), to: z.string() })
      .refine(({ from, to }) => from <= to, { path: ['to'], message: t('reports.period.reversed') })
      .refine(({ from, to }) => countDaysBetween(from, to) < maxDayCount, {
        path: ['to'],
        message: t('reports.period.tooLong', { limit: maxDayCount }),
      }),
    defaultValues: period,
    onSubmit: async (values) => onChange(values),
  });
  return (
    <>
      <DateField control={control} name="from" label={t('reports.period.firstDay')} />
      <DateField control={control} name="to" label={t('reports.period.lastDay')} />
      <Button label={t('reports.period.apply')} onPress={submit} />
    </>
  );
}
