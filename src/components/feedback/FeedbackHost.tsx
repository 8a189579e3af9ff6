import { ScrollView, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal, Snackbar } from 'react-native-paper';

import { useTranslate } from '@/core/i18n';
import { type PendingConfirmation, type SnackbarMessage, useFeedbackStore } from '@/store';
import { createStyles, radius, spacing, typography, useScaledTextStyle } from '@/theme';

import { useAnnouncement } from './use-announcement';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Stack } from '../layout/Stack';
import { useModalPresence } from '../sheets/ModalUnderlay';

/** Clears the tab bar and a screen's footer. */
const SNACKBAR_OFFSET = 80;
const MAX_DIALOG_WIDTH = 400;

/** Renders the snackbar and the confirmation dialog that `feedback.store` requests. */
export function FeedbackHost() {
  const { snackbar, confirmation } = useFeedbackStore();
  return (
    <>
      {snackbar && (
        <Portal key={snackbar.key}>
          <FeedbackSnackbar snackbar={snackbar} />
        </Portal>
      )}
      {confirmation && (
        <Portal>
          <ConfirmationDialog confirmation={confirmation} />
        </Portal>
      )}
    </>
  );
}

function FeedbackSnackbar({ snackbar }: { snackbar: SnackbarMessage }) {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const labelStyle = useScaledTextStyle(typography.bodyStrong);
  useAnnouncement(snackbar.message);
  return (
    <Snackbar
      visible
      duration={snackbar.action ? 7000 : 4000}
      action={snackbar.action && { ...snackbar.action, labelStyle }}
      onDismiss={() =>
        useFeedbackStore.setState((state) =>
          state.snackbar === snackbar ? { snackbar: null } : {},
        )
      }
      wrapperStyle={[styles.snackbarWrapper, { bottom: SNACKBAR_OFFSET + keyboardHeight }]}
      style={styles.snackbar}
    >
      <Text color="background">{snackbar.message}</Text>
    </Snackbar>
  );
}

function ConfirmationDialog({ confirmation }: { confirmation: PendingConfirmation }) {
  const t = useTranslate();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  useModalPresence();
  useAnnouncement(confirmation.title);
  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('actions.close')}
      onDismiss={() => confirmation.resolve(false)}
      // On iOS, Paper applies `maxWidth` to an inner layer, which is then off center.
      contentContainerStyle={[styles.dialog, { width: Math.min(width * 0.88, MAX_DIALOG_WIDTH) }]}
    >
      <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0, maxHeight: height * 0.8 }}>
        <Stack role="alertdialog" aria-label={confirmation.title} style={styles.dialogContent}>
          <Text role="heading" variant="heading">
            {confirmation.title}
          </Text>
          <Text color="textMuted">{confirmation.message}</Text>
          <Button
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => confirmation.resolve(true)}
          />
          <Button
            variant="plain"
            label={confirmation.cancelLabel ?? t('actions.cancel')}
            onPress={() => confirmation.resolve(false)}
          />
        </Stack>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  snackbarWrapper: { alignSelf: 'center', maxWidth: 520 },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.input },
  dialog: { alignSelf: 'center', borderRadius: radius.sheet, backgroundColor: colors.surface },
  dialogContent: { padding: spacing.xl, paddingBottom: spacing.md },
}));
