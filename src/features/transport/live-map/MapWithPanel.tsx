import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, useWindowDimensions, View } from 'react-native';

import { SheetBackground, SheetHandle, useBottomClearance } from '@/components';
import { createStyles, radius, sizes, spacing } from '@/theme';

const SNAP_POINTS = ['48%', '78%'];

interface MapWithPanelProps<Item> {
  map: ReactNode;
  header: ReactNode;
  list: Pick<
    FlatListProps<Item>,
    'data' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
  >;
  /** A change lowers the sheet and scrolls its list to the top. */
  resetKey: string | undefined;
}

/** A map with a list: in a draggable sheet on a phone, and beside the map on a tablet. */
export function MapWithPanel<Item extends { id: string }>({
  map,
  header,
  list,
  resetKey,
}: MapWithPanelProps<Item>) {
  const styles = useStyles();
  const isTablet = useWindowDimensions().width >= sizes.tabletWidth;
  const contentStyle = { paddingHorizontal: spacing.lg, paddingBottom: useBottomClearance() };
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => {
    sheetRef.current?.snapToIndex(0);
  }, [resetKey]);

  if (isTablet) {
    return (
      <View style={styles.columns}>
        <View style={styles.sidePanel}>
          {header}
          <FlatList key={resetKey} {...list} contentContainerStyle={contentStyle} />
        </View>
        <View style={styles.sideMap}>{map}</View>
      </View>
    );
  }
  return (
    <>
      <View style={styles.map}>{map}</View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={SNAP_POINTS}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={styles.sheet}
      >
        {header}
        <BottomSheetFlatList key={resetKey} {...list} contentContainerStyle={contentStyle} />
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // Ends just behind the sheet's corners, so that a fitted region is centered in what is visible.
  map: { height: '55%' },
  sheet: { borderRadius: radius.sheet, boxShadow: `0 -4px 18px ${colors.shadow}` },
  columns: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  sidePanel: { width: 340, paddingTop: spacing.lg, backgroundColor: colors.surface },
  sideMap: { flex: 1 },
}));
