import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { ChartSeries } from './chart-types';
import { Text } from '../base/Text';
import { Card } from '../layout/Card';
import { Inline, Stack } from '../layout/Stack';

interface ChartCardProps {
  title: string;
  /** The headline value. */
  value?: string;
  /** The unit of the headline and of the value axis. */
  unit?: string;
  caption?: string;
  /** A badge or a control beside the headline. */
  accessory?: ReactNode;
  legend?: Omit<ChartSeries, 'values'>[];
  children: ReactNode;
}

export function ChartCard({
  title,
  value,
  unit,
  caption,
  accessory,
  legend,
  children,
}: ChartCardProps) {
  const { colors } = useTheme();
  return (
    <Card>
      <Inline wraps gap="xs" justify="space-between">
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text role="heading" variant="overline" color="textSubtle">
            {title}
          </Text>
          {value !== undefined && (
            <Inline gap="xs" align="baseline">
              <Text variant="title">{value}</Text>
              <Text variant="bodyStrong" color="textSubtle">
                {unit}
              </Text>
            </Inline>
          )}
          {caption !== undefined && (
            <Text variant="caption" color="textSubtle">
              {caption}
            </Text>
          )}
        </Stack>
        {accessory}
      </Inline>
      {children}
      {legend && (
        <Inline wraps style={{ rowGap: 0 }}>
          {legend.map(({ label, color, style }) => (
            <Inline key={label} gap="xs">
              <Svg aria-hidden width={12} height={8}>
                <Path
                  d="M0 4H12"
                  stroke={colors[color]}
                  strokeWidth={style === 'thin' ? 1.5 : 3}
                  strokeDasharray={style === 'dashed' ? '5 2' : undefined}
                />
              </Svg>
              <Text variant="caption" color={color}>
                {label}
              </Text>
            </Inline>
          ))}
        </Inline>
      )}
    </Card>
  );
}
