import { Avatar as PaperAvatar } from 'react-native-paper';

import { fontFamilies, getTint, useTheme } from '@/theme';

const AVATAR_COLORS = ['transport', 'ripening', 'sensor', 'warning', 'primary'] as const;

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([character]) => character);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** Decorative initials, in a color that is stable for `name`. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = useTheme().colors[AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? 'primary'];
  return (
    <PaperAvatar.Text
      aria-hidden
      size={size}
      label={getInitials(name)}
      color={color}
      maxFontSizeMultiplier={1.2}
      style={{ backgroundColor: getTint(color) }}
      labelStyle={{ fontFamily: fontFamilies.semibold, fontSize: Math.max(12, size * 0.35) }}
    />
  );
}
