import type { FieldValues } from 'react-hook-form';

import { DateField, FieldPair, type FieldProps } from '@/components';

interface TimeRangeFieldsProps<Input extends FieldValues, Output> {
  control: FieldProps<Input, Output>['control'];
  start: Pick<FieldProps<Input, Output>, 'name' | 'label'>;
  end: Pick<FieldProps<Input, Output>, 'name' | 'label'>;
}

export function TimeRangeFields<Input extends FieldValues, Output>({
  control,
  start,
  end,
}: TimeRangeFieldsProps<Input, Output>) {
  return (
    <FieldPair minWidth={136}>
      <DateField isOptional mode="time" control={control} {...start} />
      <DateField isOptional mode="time" control={control} {...end} />
    </FieldPair>
  );
}
