import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type FieldProps, Notice, TextField } from '@/components';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

interface EarlyHarvestFieldProps<Input extends FieldValues, Output> extends Pick<
  FieldProps<Input, Output>,
  'control' | 'name'
> {
  /** The end of the interval that contains the harvest, computed from cached records. */
  allowedFrom: string | null;
}

/** Appears for a harvest inside an interval, also when only the server reports that interval. */
export function EarlyHarvestField<Input extends FieldValues, Output>({
  allowedFrom,
  ...fieldProps
}: EarlyHarvestFieldProps<Input, Output>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { field, fieldState } = useController(fieldProps);
  const isEarly = allowedFrom !== null || fieldState.invalid;
  const [hasHeldText, setHasHeldText] = useState(false);
  if (field.value && !hasHeldText) {
    setHasHeldText(true);
  }

  return (
    <>
      {isEarly && (
        <Notice
          icon="flag-outline"
          title={t('earlyHarvest.title')}
          message={
            allowedFrom
              ? t('earlyHarvest.warning', { date: formatter.formatDate(allowedFrom, 'medium') })
              : t('errors.harvest_restricted')
          }
        />
      )}
      {(isEarly || hasHeldText) && (
        <TextField {...fieldProps} label={t('fields.lot.earlyHarvestReason')} multiline />
      )}
    </>
  );
}
