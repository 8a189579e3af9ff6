import { Icon, Inline, Stack, Text, Touchable } from '@/components';
import { copyText } from '@/core/copy-text';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, sizes, spacing } from '@/theme';

export function CopyableValue({ label, value }: { label: string; value: string }) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.box}>
      <Inline>
        <Text variant="overline" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Touchable
          aria-label={`${t('iot.setup.copy')}: ${label}`}
          onPress={() => copyText(value)}
          style={styles.button}
        >
          <Icon name="copy-outline" size={16} color="primary" />
          <Text variant="bodyStrong" color="primary">
            {t('iot.setup.copy')}
          </Text>
        </Touchable>
      </Inline>
      <Text selectable variant="code">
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
