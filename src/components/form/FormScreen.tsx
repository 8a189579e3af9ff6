import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useAppNavigation } from '@/core/features';
import type { FormSubmission } from '@/core/forms';
import { translate, useTranslate } from '@/core/i18n';
import type { QueryResult } from '@/core/queries';
import { requestConfirmation, useIsOffline } from '@/store';
import { spacing } from '@/theme';

import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Notice, OfflineNotice } from '../feedback/Notice';
import { Skeleton } from '../feedback/Skeleton';
import {
  contentWidthStyle,
  LoadingScreen,
  Screen,
  ScreenFooter,
  type ScreenProps,
  useKeyboardOverlap,
} from '../layout/Screen';

/** Room for the focused field's error above the footer, which rides on the keyboard. */
const FIELD_MESSAGE_HEIGHT = 34;

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: translate('forms.discardTitle'),
    message: translate('forms.discardMessage'),
    confirmLabel: translate('actions.discard'),
    cancelLabel: translate('forms.keepEditing'),
    isDestructive: true,
  });
}

interface FormScreenProps extends ScreenProps {
  form: FormSubmission;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Disables saving while offline and says why. */
  requiresConnection?: boolean;
  /** Runs after a successful save. Defaults to going back. */
  onSaved?(): void;
}

/** A form that stays clear of the keyboard and asks before discarding edits. */
export function FormScreen({
  form,
  submitLabel,
  requiresConnection,
  onSaved,
  children,
  ...screen
}: FormScreenProps) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { goBack } = useAppNavigation();
  const isOffline = useIsOffline();
  const isSavedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOverlap = useKeyboardOverlap();

  // A submitted write is already on its way, so the form can no longer offer to discard it.
  usePreventRemove(form.isDirty || form.isSubmitting, async ({ data }) => {
    if (isSavedRef.current || (!form.isSubmitting && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  const saveForm = async () => {
    if (await form.submit()) {
      isSavedRef.current = true;
      (onSaved ?? goBack)();
    }
  };

  return (
    <Screen {...screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - keyboardOverlap + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentWidthStyle, { gap: spacing.md, paddingBottom: spacing.xxl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: keyboardOverlap }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          {requiresConnection && <OfflineNotice />}
          {form.errorMessage !== undefined && <Notice message={form.errorMessage} />}
          {/* An invalid picker takes no focus, so it can be outside the visible area. */}
          {form.hasInvalidFields && (
            <Text variant="caption" color="error" align="center">
              {t('forms.checkFields')}
            </Text>
          )}
          <Button
            label={submitLabel ?? t('actions.save')}
            isBusy={form.isSubmitting}
            isDisabled={requiresConnection && isOffline}
            onPress={saveForm}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

interface FormLoaderProps<Item> {
  title: string;
  result: QueryResult<Item>;
  children(record: Item): ReactNode;
}

/** Renders a form once its record has loaded, and keeps it open if the record later disappears. */
export function FormLoader<Item>({ title, result, children }: FormLoaderProps<Item>) {
  const [firstRecord, setFirstRecord] = useState(result.data);
  if (firstRecord === undefined && result.data !== undefined) {
    setFirstRecord(result.data);
  }
  const record = result.data ?? firstRecord;
  if (record !== undefined) {
    return children(record);
  }
  return (
    <LoadingScreen
      title={title}
      result={result}
      skeleton={<Skeleton blockHeights={[60, 60, 60, 60]} rowCount={0} />}
    />
  );
}

/** Hides rarely used fields behind "More details". Set `isExpanded` when one has a value or an error. */
export function MoreDetails({
  isExpanded,
  children,
}: {
  isExpanded?: boolean;
  children: ReactNode;
}) {
  const t = useTranslate();
  const [wasOpened, setWasOpened] = useState(isExpanded);
  return isExpanded || wasOpened ? (
    children
  ) : (
    <Button
      variant="text"
      icon="chevron-down"
      label={t('forms.moreDetails')}
      onPress={() => setWasOpened(true)}
    />
  );
}
