import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { NumberField } from '@/components';
import { useTranslate } from '@/core/i18n';
import type { TaskFieldsProps } from '@/features/tasks';

import { ProductMix } from './ProductMix';

export function TaskProductFields({ form: { control } }: TaskFieldsProps) {
  const t = useTranslate();
  const type = useWatch({ control, name: 'type' });
  const { fields, append, remove } = useFieldArray({ control, name: 'plannedProducts' });
  const { errors } = useFormState({ control, name: 'plannedProducts' });

  // An invalid dose blocks the form, so it stays visible after the type has changed.
  return (
    (type === 'spraying' || errors.plannedProducts !== undefined) && (
      <ProductMix
        title={t('fields.task.plannedProducts')}
        entries={fields}
        hint={fields.length === 0 ? t('products.plannedHint') : undefined}
        renderDoseField={(index, props) => (
          <NumberField {...props} control={control} name={`plannedProducts.${index}.dose`} />
        )}
        onAdd={(entry) => append(entry, { shouldFocus: false })}
        onRemove={remove}
      />
    )
  );
}
