import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components';

/** Buttons that share a row, and wrap when their labels need the space. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Inline wraps align="stretch">
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
