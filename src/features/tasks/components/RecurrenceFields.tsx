import { useWatch } from 'react-hook-form';

import { DateField, FieldPair, NumberField, RowGroup, SwitchRow } from '@/components';
import { addDays } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import type { TaskFormState } from '../tasks.schema';

export function buildRecurrenceDefaults(dueDate: string) {
  return { intervalDays: '7', repeatUntil: addDays(dueDate, 28) };
}

export function RecurrenceFields({
  form: { control, getValues, setValue },
}: {
  form: TaskFormState;
}) {
  const t = useTranslate();
  const repeats = useWatch({ control, name: 'repeats' });

  // Resetting also keeps an invalid value from blocking the form while its field is hidden.
  const toggleRecurrence = (isRepeating: boolean) => {
    const { intervalDays, repeatUntil } = buildRecurrenceDefaults(getValues('dueDate'));
    setValue('intervalDays', intervalDays);
    setValue('repeatUntil', repeatUntil);
    setValue('repeats', isRepeating, { shouldDirty: true });
  };

  return (
    <>
      <RowGroup>
        <SwitchRow title={t('tasks.repeat')} value={repeats} onChange={toggleRecurrence} />
      </RowGroup>
      {repeats && (
        <FieldPair>
          <NumberField
            control={control}
            name="intervalDays"
            label={t('tasks.repeatEvery')}
            suffix={t('tasks.repeatUnit')}
            keyboardType="number-pad"
          />
          <DateField control={control} name="repeatUntil" label={t('tasks.repeatUntil')} />
        </FieldPair>
      )}
    </>
  );
}
