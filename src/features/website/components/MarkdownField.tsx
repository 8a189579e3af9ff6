import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldFrame, Stack, Text, TextInput } from '@/components';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import type { MarkdownEditor } from '../hooks/use-markdown-editor';
import type { PageForm } from '../hooks/use-page-form';

const MIN_HEIGHT = 260;

/** The page's body. It grows with its text, so that only the screen around it scrolls. */
export function MarkdownField({ form, editor }: { form: PageForm; editor: MarkdownEditor }) {
  const t = useTranslate();
  const {
    field: { ref, value, onChange },
  } = useController({ control: form.control, name: 'bodyMd' });
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <FieldFrame isFocused={editor.isFocused}>
      <Stack gap="none" fills>
        <Text aria-hidden variant="caption" color="textSubtle" style={styles.label}>
          {t('fields.page.bodyMd')}
        </Text>
        <TextInput
          ref={ref}
          aria-label={t('fields.page.bodyMd')}
          value={value}
          onChangeText={onChange}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
          multiline
          scrollEnabled={false}
          placeholder={t('pageEditor.bodyPlaceholder')}
          style={[styles.input, { minHeight: Math.max(MIN_HEIGHT, contentHeight) }]}
          {...editor.inputProps}
        />
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 10, paddingHorizontal: 14 },
  input: {
    lineHeight: 24,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: 14,
    textAlignVertical: 'top',
  },
});
