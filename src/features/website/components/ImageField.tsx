import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  FieldFrame,
  type FieldProps,
  IconBox,
  IconButton,
  Stack,
  Text,
  Touchable,
} from '@/components';
import { useTranslate } from '@/core/i18n';
import { radius, spacing } from '@/theme';

import { ImagePickerSheet } from './ImagePickerSheet';
import { SiteImageView } from './SiteImageView';

const THUMBNAIL_SIZE = 44;

/** Holds the id of a library image, or `null`. */
export function ImageField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const t = useTranslate();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const actionText = t(field.value ? 'siteImages.change' : 'siteImages.choose');

  return (
    <>
      <FieldFrame error={fieldState.error?.message} hint={hint}>
        <Touchable
          aria-label={`${label}: ${actionText}`}
          onPress={() => setIsOpen(true)}
          style={styles.picker}
        >
          {field.value ? (
            <SiteImageView imageId={field.value} style={styles.thumbnail} />
          ) : (
            <IconBox name="image-outline" color="textSubtle" size={THUMBNAIL_SIZE} />
          )}
          <Stack gap="none" fills>
            <Text variant="caption" color="textSubtle">
              {label}
            </Text>
            <Text variant="input" color={field.value ? 'text' : 'textSubtle'}>
              {actionText}
            </Text>
          </Stack>
        </Touchable>
        {Boolean(field.value) && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('actions.clearField', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </FieldFrame>
      <ImagePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        onSelect={({ id }) => field.onChange(id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.iconBox },
});
