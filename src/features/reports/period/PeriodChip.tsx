import { useState } from 'react';
import * as z from 'zod';

import { Button, Chip, DateField, type Option, OptionSheet, Sheet } from '@/components';
import { countDaysBetween, useFormatter, useToday } from '@/core/format';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';

import { formatPeriod, type Period, type PeriodPreset, resolvePreset } from './periods';

type PeriodChoice = PeriodPreset | 'any' | 'custom';

interface PeriodChipProps {
  /** `null` means all dates. */
  period: Period | null;
  presets: PeriodPreset[];
  seasonStart?: string;
  maxDayCount?: number;
  onChange(period: Period): void;
  /** Adds the option "All dates". */
  onClear?(): void;
}

export function PeriodChip({
  period,
  presets,
  seasonStart,
  maxDayCount,
  onChange,
  onClear,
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
  const customLabel = period ? formatPeriod(period, formatter) : t('reports.period.any');
  const options: Option<PeriodChoice>[] = [
    ...(onClear ? [{ value: 'any', label: t('reports.period.any') } as const] : []),
    ...presets.map((preset) => ({
      value: preset,
      label: t(`reports.period.presets.${preset}`),
      description: formatPeriod(getPeriod(preset), formatter),
    })),
    { value: 'custom', label: t('reports.period.custom') },
  ];

  const selectChoice = (choice: PeriodChoice) => {
    if (choice === 'any') {
      onClear?.();
    } else if (choice === 'custom') {
      setOpenSheet('custom');
    } else {
      onChange(getPeriod(choice));
    }
  };

  return (
    <>
      <Chip
        hasOptions
        icon="calendar-outline"
        isSelected={period !== null}
        label={selectedPreset ? t(`reports.period.presets.${selectedPreset}`) : customLabel}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet<PeriodChoice>
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        title={t('reports.period.title')}
        options={options}
        selectedValues={[period ? (selectedPreset ?? 'custom') : 'any']}
        onSelect={selectChoice}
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
