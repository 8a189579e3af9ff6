import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { getHarvestDate, type TaskFieldsProps } from '@/features/tasks';

import { EarlyHarvestField } from './EarlyHarvestField';
import { findHarvestAllowedFrom } from '../restrictions/treatments';
import { usePlotStatusLookup } from '../restrictions/use-plot-status';

export function TaskHarvestFields({
  form: { control, setValue },
  occurrences,
  workDate,
}: TaskFieldsProps) {
  const getStatus = usePlotStatusLookup();
  const [type, status] = useWatch({ control, name: ['type', 'status'] });
  const intervalEnds = occurrences.flatMap(({ plotId, dueDate }) => {
    const date = getHarvestDate({ type, status, dueDate }, workDate);
    return (plotId && date && findHarvestAllowedFrom(getStatus(plotId).treatments, date)) || [];
  });
  const allowedFrom = intervalEnds.sort().at(-1) ?? null;
  useEffect(() => setValue('isEarlyHarvest', allowedFrom !== null), [allowedFrom, setValue]);

  return (
    type === 'harvest' && (
      <EarlyHarvestField control={control} name="earlyHarvestReason" allowedFrom={allowedFrom} />
    )
  );
}
