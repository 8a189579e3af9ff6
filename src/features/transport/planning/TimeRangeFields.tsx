import type { FieldValues } from 'react-hook-form';

import { DateField, type FieldProps, Inline, Stack } from '@/components';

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
    <Inline align="flex-start">
      {[start, end].map((field) => (
        <Stack key={field.name} fills>
          <DateField isOptional mode="time" control={control} {...field} />
        </Stack>
      ))}
    </Inline>
  );
}
