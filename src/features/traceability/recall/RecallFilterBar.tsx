import { useState } from 'react';

import { Chip, ChipBar, DateTimePicker } from '@/components';
import type { GetRecallParams } from '@/core/api';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { describeBound } from './recall-text';
import { PlotChip } from '../components/PlotChip';
import { ProductChip } from '../products/ProductChip';

interface RecallFilterBarProps {
  filter: GetRecallParams;
  onChange(filter: GetRecallParams): void;
}

export function RecallFilterBar({ filter, onChange }: RecallFilterBarProps) {
  return (
    <ChipBar>
      <ProductChip
        value={filter.productId ?? null}
        onChange={(id) => onChange({ ...filter, productId: id ?? undefined })}
      />
      <PlotChip
        value={filter.plotId ?? null}
        onChange={(id) => onChange({ ...filter, plotId: id ?? undefined })}
      />
      <DateChip bound="from" filter={filter} onChange={onChange} />
      <DateChip bound="to" filter={filter} onChange={onChange} />
    </ChipBar>
  );
}

/** Pressing the chip while it has a date clears that date. */
function DateChip({ bound, filter, onChange }: RecallFilterBarProps & { bound: 'from' | 'to' }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const label = t(`recall.${bound}`);
  const setDate = (date?: string) => {
    setIsPicking(false);
    onChange({ ...filter, [bound]: date });
  };
  return (
    <>
      <Chip
        icon={filter[bound] ? 'close' : 'calendar-outline'}
        label={describeBound(bound, filter, t, formatter) ?? label}
        isSelected={filter[bound] !== undefined}
        onPress={() => (filter[bound] ? setDate() : setIsPicking(true))}
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          label={label}
          value={today}
          onConfirm={setDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
