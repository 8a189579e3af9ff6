import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, spacing } from '@/theme';

import { useModalPresence } from './ModalUnderlay';
import { IconButton } from '../base/Button';
import { Text } from '../base/Text';
import { useAnnouncement } from '../feedback/use-announcement';
import { Inline, Stack } from '../layout/Stack';

const TALL_SNAP_POINTS = ['92%'];
const ANIMATION = { duration: 220 };

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Mounted only while the sheet is open, so their state resets on each opening. */
  children: ReactNode;
  /** Nearly full height; `children` then provide their own scrolling list. */
  isTall?: boolean;
}

/** A bottom sheet that stays above the keyboard and closes on Android's back button. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return (
    isOpen && (
      <Portal>
        <OpenSheet {...props} />
      </Portal>
    )
  );
}

function OpenSheet({ onClose, title, children, isTall }: Omit<SheetProps, 'isOpen'>) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useModalPresence();
  useAnnouncement(title);
  useBackButton(onClose);

  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];
  const content = (
    <>
      <Inline>
        <Text role="heading" variant="heading" style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </Inline>
      {children}
    </>
  );

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(120)}
      exiting={FadeOut.duration(120)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.frame, { marginTop: insets.top + spacing.lg }]}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            animationConfigs={ANIMATION}
            enablePanDownToClose
            enableDynamicSizing={!isTall}
            snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
            onClose={onClose}
          >
            {isTall ? (
              <Stack fills style={contentStyle}>
                {content}
              </Stack>
            ) : (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={contentStyle}
              >
                {content}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** The library's own background and handle announce themselves in English. */
export function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 600, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
