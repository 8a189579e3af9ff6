import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldPathByValue, FieldValues, PathValue } from 'react-hook-form';

import type { AppForm } from '@/core/forms';

/** Keeps the text field `name` equal to `suggestion` until it holds a value from elsewhere. */
export function usePrefill<Input extends FieldValues, Output extends FieldValues>(
  form: AppForm<Input, Output>,
  name: FieldPathByValue<Input, string>,
  suggestion: string,
): void {
  const prefilledRef = useRef('');
  const applySuggestion = useEffectEvent(() => {
    const value: string = form.getValues(name);
    if (value !== suggestion && ['', prefilledRef.current].includes(value)) {
      prefilledRef.current = suggestion;
      form.setValue(name, suggestion as PathValue<Input, typeof name>, {
        // An untouched form must close without asking, and an edit must reach the `PATCH`.
        shouldDirty: form.isDirty,
        shouldValidate: suggestion !== '',
      });
    }
  });
  useEffect(() => applySuggestion(), [suggestion]);
}
