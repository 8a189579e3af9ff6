import Svg, { G, Path, Rect } from 'react-native-svg';

import { getTint, radius, useTheme } from '@/theme';

import { type ReportKind, REPORTS } from '../content/report-kinds';

const CHART_PATHS: Record<ReportKind, { path: string; strokeWidth: number }> = {
  vineyard: { path: 'M22 70C38 70 40 48 62 45', strokeWidth: 2.5 },
  sprays: { path: 'M23 48H61M23 58H50M23 68H38', strokeWidth: 5 },
  transport: { path: 'M24 70V58M33 70V50M42 70V61M51 70V46M60 70V54', strokeWidth: 5 },
  sensors: { path: 'M22 62Q27 42 32 58T42 58T52 56T62 52', strokeWidth: 2.5 },
};

/** A miniature of the report's first page. */
export function ReportThumbnail({ kind }: { kind: ReportKind }) {
  const { colors } = useTheme();
  const color = colors[REPORTS[kind].color];
  const { path, strokeWidth } = CHART_PATHS[kind];
  return (
    <Svg aria-hidden width={84} height={104}>
      <Rect width={84} height={104} rx={radius.input} fill={getTint(color)} />
      <G transform="rotate(-4 42 52)" fill="none" strokeLinecap="round">
        <Rect x={14} y={13} width={56} height={78} rx={6} fill={colors.surface} />
        <Rect x={20} y={19} width={44} height={11} rx={3} fill={color} />
        <Path
          d="M22 36H31M37 36H47M53 36H62M22 79H62M22 84H48"
          stroke={colors.border}
          strokeWidth={3}
        />
        <Path d={path} stroke={color} strokeWidth={strokeWidth} />
      </G>
    </Svg>
  );
}
