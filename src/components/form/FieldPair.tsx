import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '@/theme';

import { Inline } from '../layout/Stack';

interface FieldPairProps {
  /** The width that each field needs at normal text size. */
  minWidth?: number;
  children: [ReactNode, ReactNode];
}

/** Two short fields side by side, or stacked where they do not fit. */
export function FieldPair({ minWidth = 150, children }: FieldPairProps) {
  const flexBasis = minWidth * useFontScale();
  return (
    <Inline wraps align="flex-start">
      {children.map((field, index) => (
        <View key={index} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          {field}
        </View>
      ))}
    </Inline>
  );
}
