import { FilterChip } from '@/components';
import { useTranslate } from '@/core/i18n';
import { usePlotOptions } from '@/features/vineyard';

export function PlotChip(props: { value: string | null; onChange(plotId: string | null): void }) {
  const t = useTranslate();
  return (
    <FilterChip
      {...props}
      label={t('entities.plot')}
      anyLabel={t('tasks.anyPlot')}
      options={usePlotOptions()}
    />
  );
}
