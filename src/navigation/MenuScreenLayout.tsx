import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components';
import { type RouteTarget, useAppNavigation } from '@/core/features';
import { createStyles, sizes } from '@/theme';

import { NavigationMenu } from './NavigationMenu';
import { useMenu } from './use-menu';

/** Keeps a tablet's permanent menu beside a stack screen that the menu opens. */
export function MenuScreenLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const activeName = useRoute().name;
  const { drawerItems, isDrawerPermanent } = useMenu();

  const openScreen = (target: RouteTarget) => {
    const isSibling = drawerItems.some(({ name, tab }) => name === target[0] && !tab);
    return isSibling ? navigation.replace(...target) : navigation.navigate(...target);
  };

  return (
    <View style={styles.layout}>
      {isDrawerPermanent && (
        <View style={styles.menu}>
          <NavigationMenu activeName={activeName} onSelect={openScreen} />
        </View>
      )}
      <View style={styles.screen}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row' },
  menu: {
    width: sizes.drawerWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  screen: { flex: 1 },
}));
