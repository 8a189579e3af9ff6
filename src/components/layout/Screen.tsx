import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryResult } from '@/core/queries';
import { createStyles, sizes, spacing, useTheme } from '@/theme';

import { WideScreenContext } from './Columns';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Stack } from './Stack';
import { QueryView } from '../feedback/QueryView';
import { SyncBanner } from '../feedback/SyncBanner';

export interface ScreenProps extends ScreenHeaderProps {
  /** Controls that stay below the header, such as a search field or filters. */
  toolbar?: ReactNode;
  /** Uses a tablet's full width, for a stack screen with `Columns`. */
  isWide?: boolean;
  children: ReactNode;
}

/** The frame of a screen: safe areas, the sync banner and the header. */
export function Screen({
  toolbar,
  hasBackButton,
  isWide = false,
  children,
  ...header
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopLevel = use(BottomTabBarHeightContext) !== undefined;
  const usesFullWidth = useWindowDimensions().width >= sizes.tabletWidth && isWide;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Stack style={[contentWidthStyle, styles.header, usesFullWidth && styles.wide]}>
        <SyncBanner />
        <ScreenHeader {...header} hasBackButton={hasBackButton ?? !isTopLevel} />
        {toolbar}
      </Stack>
      <WideScreenContext value={usesFullWidth}>{children}</WideScreenContext>
    </View>
  );
}

/** Centers content and limits its width on a tablet. */
export const contentWidthStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  paddingHorizontal: spacing.lg,
} as const;

/** Returns the space that scrolling content needs to clear the tab bar or the home indicator. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + spacing.lg;
}

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const handleRefresh = async () => {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

export function ScrollContent({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        contentWidthStyle,
        styles.scrollContent,
        use(WideScreenContext) && styles.wide,
        { paddingBottom: useBottomClearance() },
      ]}
    >
      {children}
    </ScrollView>
  );
}

interface LoadingScreenProps {
  title: string;
  result: QueryResult<unknown>;
  skeleton: ReactNode;
}

/** Replaces a screen while `result` has no data, with a skeleton or the error. */
export function LoadingScreen({ title, result, skeleton }: LoadingScreenProps) {
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryView result={result} skeleton={skeleton}>
          {() => null}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

/** Returns the part of a `ScreenFooter`'s bottom padding that the open keyboard may cover. */
export function useKeyboardOverlap(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.md, 0);
}

/** A bar of main actions that stays at the bottom of a stack screen. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[useStyles().footer, { paddingBottom }]}>
      <Stack style={contentWidthStyle}>{children}</Stack>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingVertical: spacing.md },
  wide: { maxWidth: sizes.maxWideContentWidth },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
