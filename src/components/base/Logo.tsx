import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

export function Logo({ size = 44 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.brand} />
      <Path
        d="M11 37V23a13 13 0 0 1 26 0v14M18.5 37V23a5.5 5.5 0 0 1 11 0v14"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
