import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useModalCount = create(() => 0);

/** For a sheet or dialog that is open while it is mounted. Closes the keyboard of the screen below. */
export function useModalPresence(): void {
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    useModalCount.setState((count) => count + 1);
    return () => useModalCount.setState((count) => count - 1);
  }, []);
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

/** Keeps a screen reader out of `children` while a sheet or dialog in a portal covers them. */
export function ModalUnderlay({ children }: { children: ReactNode }) {
  const isCovered = useModalCount((count) => count > 0);
  const isHidden = useIsScreenReaderEnabled() && isCovered;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
