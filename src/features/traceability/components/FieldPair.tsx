import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components';

/** Two short fields side by side, or stacked where they do not fit. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  return (
    <Inline wraps align="flex-start">
      {children.map((field, index) => (
        <View key={index} style={styles.field}>
          {field}
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
