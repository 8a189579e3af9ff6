import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { sizes, spacing, typography, useFontScale } from '@/theme';

import { Inline, Stack } from './Stack';
import { IconButton } from '../base/Button';
import { Text } from '../base/Text';

const MAX_TITLE_SCALE = 1.3;
/** The mean width of a character of the heading font, as a share of the font size. */
const CHARACTER_WIDTH = 0.55;
const MIN_TITLE_WIDTH = 120;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A line above the title. */
  greeting?: string;
  /** Round buttons at the end of the header. */
  actions?: ReactNode;
  /** Defaults to true on stack screens and to false on top-level screens. */
  hasBackButton?: boolean;
}

function estimateTitleWidth(title: string, fontSize: number): number {
  const longestWordLength = Math.max(...title.split(' ').map((word) => word.length));
  return Math.max(longestWordLength * CHARACTER_WIDTH * fontSize, MIN_TITLE_WIDTH);
}

/** The title moves below the buttons when they leave it too little room. */
export function ScreenHeader({
  title,
  subtitle,
  greeting,
  actions,
  hasBackButton,
}: ScreenHeaderProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  const variant = hasBackButton ? 'heading' : 'title';
  const backButtonWidth = hasBackButton ? sizes.touchTarget + spacing.md : 0;
  const availableWidth =
    useWindowDimensions().width - 2 * spacing.lg - backButtonWidth - actionsWidth - spacing.md;
  const fitsBesideButtons =
    estimateTitleWidth(title, typography[variant].fontSize) * useFontScale(MAX_TITLE_SCALE) <=
    availableWidth;

  const titles = (
    <Stack gap="none">
      {greeting !== undefined && <Text color="textSubtle">{greeting}</Text>}
      <Text
        role="heading"
        variant={variant}
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text
          variant="caption"
          color="textSubtle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </Stack>
  );

  return (
    <>
      <Inline>
        {hasBackButton && (
          <IconButton icon="chevron-back" label={t('actions.back')} onPress={navigation.goBack} />
        )}
        <Stack fills>{fitsBesideButtons && titles}</Stack>
        <Inline gap="sm" onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
          {actions}
        </Inline>
      </Inline>
      {!fitsBesideButtons && titles}
    </>
  );
}
