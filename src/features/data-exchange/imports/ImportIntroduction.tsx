import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Stack, Text } from '@/components';
import { getTint, spacing, useTheme } from '@/theme';

/** A drawing of a spreadsheet and a map, above a heading. */
export function ImportIntroduction({ title, message }: { title: string; message: string }) {
  const { primary, onPrimary, surface, border, ripening } = useTheme().colors;
  return (
    <Stack
      align="center"
      gap="xs"
      style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}
    >
      <Svg aria-hidden width={180} height={144}>
        <Circle cx={90} cy={68} r={66} fill={getTint(primary)} />
        <G transform="rotate(9 118 62)">
          <Rect x={88} y={24} width={62} height={76} rx={9} fill={surface} stroke={border} />
          <Path
            d="M110 42l27-4l4 26l-27 8z"
            fill={getTint(ripening)}
            stroke={ripening}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </G>
        <G transform="rotate(-7 70 68)">
          <Rect x={34} y={24} width={72} height={88} rx={9} fill={surface} stroke={border} />
          <Rect x={43} y={34} width={54} height={11} rx={3.5} fill={primary} />
          <Path
            d="M46 57h14m9 0h25M46 70h14m9 0h18M46 83h14m9 0h25M46 96h14m9 0h14"
            stroke={primary}
            strokeOpacity={0.3}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
        <Circle cx={118} cy={104} r={20} fill={primary} stroke={surface} strokeWidth={3} />
        <Path
          d="M118 95v17m-7-7l7 7l7-7"
          fill="none"
          stroke={onPrimary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Stack>
  );
}
