import * as z from 'zod';

import { Button, NumberField, Sheet, type SheetProps } from '@/components';
import { createNumberSchema, useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';

const schema = z.object({ value: createNumberSchema(z.number().int().min(0).max(65_535)) });

interface NumberSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  label: string;
  hint: string;
  onSubmit(value: number): void;
}

export function NumberSheet({ isOpen, title, ...props }: NumberSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title}>
      <NumberForm {...props} />
    </Sheet>
  );
}

function NumberForm({
  label,
  hint,
  onClose,
  onSubmit,
}: Omit<NumberSheetProps, 'isOpen' | 'title'>) {
  const t = useTranslate();
  const { control, submit } = useAppForm({
    schema,
    defaultValues: { value: '' },
    async onSubmit({ value }) {
      onClose();
      onSubmit(value);
    },
  });
  return (
    <>
      <NumberField
        control={control}
        name="value"
        label={label}
        hint={hint}
        keyboardType="number-pad"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t('actions.done')} onPress={submit} />
    </>
  );
}
