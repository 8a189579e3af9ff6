import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { Button, Chip, Inline, Sheet, type SheetProps, Text, TextField } from '@/components';
import { useAppForm } from '@/core/forms';
import { translate, useTranslate } from '@/core/i18n';

const reasonSchema = z.object({
  failReason: z
    .string()
    .trim()
    .min(1, { error: () => translate('stops.reasonRequired') })
    .max(500),
});

interface ReasonFormProps {
  message: string;
  quickReasons: string[];
  submitLabel: string;
  /** Resolves to whether the reason was stored; the sheet then closes. */
  onSubmit(reason: string): Promise<boolean>;
  onClose(): void;
}

export function ReasonSheet({
  isOpen,
  title,
  ...form
}: ReasonFormProps & Pick<SheetProps, 'isOpen' | 'title'>) {
  return (
    <Sheet isOpen={isOpen} onClose={form.onClose} title={title}>
      <ReasonForm {...form} />
    </Sheet>
  );
}

function ReasonForm({ message, quickReasons, submitLabel, onSubmit, onClose }: ReasonFormProps) {
  const t = useTranslate();
  const form = useAppForm({
    schema: reasonSchema,
    defaultValues: { failReason: '' },
    onSubmit: ({ failReason }) => onSubmit(failReason),
  });
  const currentReason = useWatch({ control: form.control, name: 'failReason' });
  const submit = async () => (await form.submit()) && onClose();

  return (
    <>
      <Text color="textMuted">{message}</Text>
      <Inline wraps gap="sm" style={styles.reasons}>
        {quickReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => form.setValue('failReason', reason, { shouldValidate: true })}
          />
        ))}
      </Inline>
      <TextField
        control={form.control}
        name="failReason"
        label={t('fields.stop.failReason')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button
        isLarge
        variant="destructive"
        label={submitLabel}
        isBusy={form.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({ reasons: { rowGap: 0 } });
