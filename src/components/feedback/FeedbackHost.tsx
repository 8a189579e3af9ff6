import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { useTranslate } from '@/core/i18n';
import { useFeedbackStore } from '@/store';
import { createStyles, radius, spacing, typography } from '@/theme';

import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Stack } from '../layout/Stack';

/** Clears the tab bar and a screen's footer. */
const SNACKBAR_OFFSET = 80;

/** Renders the snackbar and the confirmation dialog that `feedback.store` requests. */
export function FeedbackHost() {
  const t = useTranslate();
  const styles = useStyles();
  const { snackbar, confirmation } = useFeedbackStore();

  return (
    <>
      {snackbar && (
        <Portal key={snackbar.key}>
          <Snackbar
            visible
            duration={snackbar.action ? 7000 : 4000}
            action={snackbar.action && { ...snackbar.action, labelStyle: typography.bodyStrong }}
            onDismiss={() =>
              useFeedbackStore.setState((state) =>
                state.snackbar === snackbar ? { snackbar: null } : {},
              )
            }
            wrapperStyle={styles.snackbarWrapper}
            style={styles.snackbar}
          >
            {snackbar.message}
          </Snackbar>
        </Portal>
      )}
      {confirmation && (
        <Portal>
          <Dialog visible onDismiss={() => confirmation.resolve(false)} style={styles.dialog}>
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
          </Dialog>
        </Portal>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  snackbarWrapper: { bottom: SNACKBAR_OFFSET, alignSelf: 'center', maxWidth: 520 },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.input },
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dialogContent: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
}));
