import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartScale } from './chart-scale';
import type { ChartSeries } from './chart-types';

const INSET = 5;

interface SparklineProps {
  series: Omit<ChartSeries, 'label'>[];
  width?: number;
  height?: number;
  /** Marks the last value of each solid series. */
  hasEndDot?: boolean;
}

/** A decorative trend without axes, light enough for list rows. It bridges gaps. */
export function Sparkline({ series, width = 64, height = 28, hasEndDot }: SparklineProps) {
  const { colors } = useTheme();
  const numbers = series.flatMap(({ values }) => values).filter((value) => value !== null);
  const [lowest, highest] = [Math.min(...numbers), Math.max(...numbers)];
  const margin = lowest === highest ? 1 : 0;
  const pointCount = Math.max(...series.map(({ values }) => values.length));
  const scale = new ChartScale(
    { minimum: lowest - margin, maximum: highest + margin, ticks: [] },
    pointCount,
    width - 2 * INSET,
    height - 2 * INSET,
  );

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-INSET} ${-INSET} ${width} ${height}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {series.flatMap(({ values, color, style }, seriesIndex) => {
        const points = values.flatMap((value, index) =>
          value === null ? [] : `${scale.getX(index)} ${scale.getY(value)}`,
        );
        const isDashed = style === 'dashed';
        return (
          points.length > 0 && [
            <Path
              key={`line ${seriesIndex}`}
              d={`M${points.join('L')}`}
              stroke={colors[color]}
              strokeWidth={isDashed ? 1.5 : 2.25}
              strokeDasharray={isDashed ? '2 5' : undefined}
            />,
            hasEndDot && !isDashed && (
              <Path
                key={`dot ${seriesIndex}`}
                d={`M${points.at(-1)}h0.1`}
                stroke={colors[color]}
                strokeWidth={9}
              />
            ),
          ]
        );
      })}
    </Svg>
  );
}
