import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { describeIssue } from './field-schemas';
import { toApiError } from '../api';
import { describeFieldError, describeRefusal } from '../i18n';

interface AppFormOptions<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  /**
   * `changes` holds only the fields that the user edited, so that a `PATCH` does not overwrite
   * another user's edits. Reject to show the error, or resolve to `false` to keep the form open.
   */
  onSubmit(values: Output, changes: Partial<Output>): Promise<unknown>;
}

/** The part of a form that `FormScreen` needs. */
export interface FormSubmission {
  /** Validates and saves. Resolves to whether the form was saved. */
  submit(): Promise<boolean>;
  isDirty: boolean;
  isSubmitting: boolean;
  hasInvalidFields: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

export type AppForm<Input extends FieldValues, Output extends FieldValues> = UseFormReturn<
  Input,
  unknown,
  Output
> &
  FormSubmission;

export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const { dirtyFields, errors, isDirty, isSubmitting } = form.formState;
  // State updates too late to stop the second tap of a double tap.
  const isSubmittingRef = useRef(false);

  function showFailure(error: unknown): void {
    const refusal = toApiError(error);
    const fieldErrors = refusal.fieldErrors
      .map((fieldError) => ({
        path: fieldError.field.replace(/\[(\d+)]/g, '.$1') as Path<Input>,
        message: describeFieldError(fieldError),
      }))
      .filter(({ path }) => get(form.getValues(), path) !== undefined);
    fieldErrors.forEach(({ path, message }) =>
      form.setError(path, { message }, { shouldFocus: true }),
    );
    if (fieldErrors.length === 0) {
      form.setError('root', { message: describeRefusal(refusal) });
    }
  }

  async function submit(): Promise<boolean> {
    if (isSubmittingRef.current) {
      return false;
    }
    isSubmittingRef.current = true;
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      const changes = Object.fromEntries(
        Object.entries(values).filter(([name]) => get(dirtyFields, name)),
      ) as Partial<Output>;
      try {
        isSaved = (await onSubmit(values, changes)) !== false;
      } catch (error) {
        showFailure(error);
      }
    })();
    isSubmittingRef.current = false;
    return isSaved;
  }

  const hasInvalidFields = Object.keys(errors).some((name) => name !== 'root');
  return {
    ...form,
    submit,
    isDirty,
    isSubmitting,
    hasInvalidFields,
    errorMessage: errors.root?.message,
  };
}
