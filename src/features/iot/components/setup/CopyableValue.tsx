import { setStringAsync } from 'expo-clipboard';

import { Icon, Inline, Stack, Text, Touchable } from '@/components';
import { useTranslate } from '@/core/i18n';
import { announceSuccess, showSnackbar } from '@/store';
import { createStyles, radius, sizes, spacing } from '@/theme';

export function CopyableValue({ label, value }: { label: string; value: string }) {
  const t = useTranslate();
  const styles = useStyles();
  const copyValue = async () => {
    const isCopied = await setStringAsync(value).catch(() => false);
    if (isCopied) {
      announceSuccess(t('iot.setup.copied'));
    } else {
      showSnackbar(t('iot.setup.copyFailed'));
    }
  };

  return (
    <Stack gap="none" style={styles.box}>
      <Inline>
        <Text variant="overline" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Touchable
          aria-label={`${t('iot.setup.copy')}: ${label}`}
          onPress={copyValue}
          style={styles.button}
        >
          <Icon name="copy-outline" size={16} color="primary" />
          <Text variant="bodyStrong" color="primary">
            {t('iot.setup.copy')}
          </Text>
        </Touchable>
      </Inline>
      <Text selectable variant="caption">
        {value}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  label: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
}));
