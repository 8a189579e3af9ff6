import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getTint, useTheme } from '@/theme';

/** A probe in the ground that transmits a trend. */
export function SensorIllustration() {
  const { sensor, surface } = useTheme().colors;
  const outline = {
    stroke: sensor,
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg aria-hidden width={160} height={160} fill="none">
      <Circle cx={80} cy={80} r={78} fill={getTint(sensor)} />
      <Path d="M36 128h88M54 140h52" {...outline} strokeDasharray="0.1 8" opacity={0.55} />
      <Path d="M72 106v28M88 106v28M80 64V46" {...outline} />
      <Rect x={48} y={64} width={64} height={42} rx={12} fill={surface} {...outline} />
      <Path d="M60 91l10-9 9 7 11-12 10 5" {...outline} />
      <Circle cx={80} cy={40} r={6} fill={surface} {...outline} />
      <Path d="M66 30a17 17 0 0 0 0 20M94 30a17 17 0 0 1 0 20" {...outline} />
      <Path d="M56 24a29 29 0 0 0 0 32M104 24a29 29 0 0 1 0 32" {...outline} opacity={0.4} />
    </Svg>
  );
}
