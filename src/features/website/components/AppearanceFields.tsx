import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CheckMark, Icon, Inline, Stack, Text, TextField, Touchable } from '@/components';
import { SiteTheme } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, sizes, spacing, useTheme } from '@/theme';
import { SITE_ACCENTS, SITE_THEME_COLORS } from '@/theme/site-accents';

import { accentColorSchema, type SiteContent, type SiteValues } from '../website.schema';

/** The site's theme and accent color. */
export function AppearanceFields({
  control,
}: {
  control: Control<SiteValues, unknown, SiteContent>;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const { field: themeField } = useController({ control, name: 'theme' });
  const { field: accentField } = useController({ control, name: 'accentColor' });
  const accentColor = accentColorSchema.safeParse(accentField.value).data;

  return (
    <>
      <Inline role="radiogroup" aria-label={t('fields.site.theme')} align="stretch">
        {Object.values(SiteTheme).map((theme) => (
          <Touchable
            key={theme}
            role="radio"
            aria-label={t(`values.site.theme.${theme}`)}
            aria-checked={theme === themeField.value}
            onPress={() => themeField.onChange(theme)}
            style={[styles.theme, theme === themeField.value && styles.selectedTheme]}
          >
            <ThemeMiniature theme={theme} accentColor={accentColor ?? colors.textSubtle} />
            <Stack gap="none" style={styles.themeLabel}>
              <Inline gap="xs" justify="space-between">
                <Text variant="bodyStrong">{t(`values.site.theme.${theme}`)}</Text>
                <CheckMark isChecked={theme === themeField.value} />
              </Inline>
              <Text variant="caption" color="textSubtle">
                {t(`site.themeHints.${theme}`)}
              </Text>
            </Stack>
          </Touchable>
        ))}
      </Inline>
      <Inline role="radiogroup" aria-label={t('site.suggestedColors')} wraps gap="sm">
        {SITE_ACCENTS.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`site.accents.${name}`)}
            aria-checked={color === accentColor}
            onPress={() => accentField.onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === accentColor && <Icon name="checkmark" color="onHero" />}
          </Touchable>
        ))}
      </Inline>
      <TextField
        control={control}
        name="accentColor"
        label={t('fields.site.accentColor')}
        hint={t('site.accentHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

const MINIATURE_WIDTH = 150;

function ThemeMiniature({ theme, accentColor }: { theme: SiteTheme; accentColor: string }) {
  const { background, text } = SITE_THEME_COLORS[theme];
  const isCentered = theme === 'classic';
  const alignBar = (width: number) => ({
    width,
    x: isCentered ? (MINIATURE_WIDTH - width) / 2 : 12,
  });
  return (
    <View aria-hidden style={useStyles().miniature}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${MINIATURE_WIDTH} 100`}>
        <Rect width={MINIATURE_WIDTH} height={100} fill={background} />
        <Rect x={12} y={8} width={26} height={5} rx={2.5} fill={text} />
        {[92, 109, 126].map((x) => (
          <Rect key={x} x={x} y={9} width={12} height={3} rx={1.5} fill={text} opacity={0.4} />
        ))}
        <Rect y={21} width={MINIATURE_WIDTH} height={38} fill={accentColor} />
        <Rect {...alignBar(78)} y={32} height={isCentered ? 5 : 9} rx={2} fill={background} />
        <Rect {...alignBar(52)} y={45} height={3} rx={1.5} fill={background} opacity={0.7} />
        <Rect {...alignBar(112)} y={67} height={3} rx={1.5} fill={text} opacity={0.3} />
        <Rect {...alignBar(88)} y={74} height={3} rx={1.5} fill={text} opacity={0.3} />
        <Rect {...alignBar(34)} y={83} height={10} rx={isCentered ? 1 : 4} fill={accentColor} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  theme: {
    flex: 1,
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTheme: { borderColor: colors.primary },
  themeLabel: { padding: spacing.xs, paddingTop: spacing.sm },
  miniature: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radius.iconBox,
    borderWidth: 1,
    borderColor: colors.border,
  },
  swatch: {
    flexGrow: 1,
    flexBasis: '17%',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radius.input,
  },
}));
