import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Inline, Text } from '@/components';
import type { Page } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { showSnackbar, useIsOffline } from '@/store';
import { useIsNarrowLayout } from '@/theme';

import { usePublishPage, useUnpublishPage } from '../hooks/use-page-actions';
import type { PageFormState } from '../hooks/use-page-form';
import { shareLink } from '../link-actions';
import { listQueuedEdits } from '../queued-edits';

interface PageActionsProps {
  state: PageFormState;
  /** Called when a save ends with an error in the form. */
  onInvalid(): void;
}

/** The editor's two main buttons, which follow the state of the page. */
export function PageActions({ state, onInvalid }: PageActionsProps) {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { page, hasUnsavedEdits, form } = state;
  const hasChanges = hasUnsavedEdits || form.isSubmitting || page?.hasUnpublishedChanges;

  return (
    <>
      <Inline gap="sm" align="stretch">
        {page?.publicUrl && !hasChanges ? (
          <PublishedPageButtons page={page} url={page.publicUrl} />
        ) : (
          <EditedPageButtons state={state} onInvalid={onInvalid} />
        )}
      </Inline>
      {isOffline && (
        <Text variant="caption" color="textSubtle" align="center">
          {t('pages.needsConnection')}
        </Text>
      )}
    </>
  );
}

function PublishedPageButtons({ page, url }: { page: Page; url: string }) {
  const t = useTranslate();
  const { confirmUnpublish, isRunning, isOffline } = useUnpublishPage();
  const isNarrow = useIsNarrowLayout();
  return (
    <>
      <Button
        variant="secondary"
        label={t('pages.unpublish')}
        isBusy={isRunning}
        isDisabled={isOffline}
        onPress={() => confirmUnpublish(page)}
        style={styles.button}
      />
      <Button
        icon={isNarrow ? undefined : 'share-outline'}
        label={t('website.shareLink')}
        onPress={() => shareLink(url)}
        style={styles.button}
      />
    </>
  );
}

function EditedPageButtons({ state: { page, saveEdits }, onInvalid }: PageActionsProps) {
  const t = useTranslate();
  const publishPage = usePublishPage();
  const isNarrow = useIsNarrowLayout();
  const [runningAction, setRunningAction] = useState<'save' | 'publish'>();

  async function runAction(action: 'save' | 'publish'): Promise<void> {
    Keyboard.dismiss();
    setRunningAction(action);
    const pageId = await saveEdits();
    if (pageId === undefined) {
      onInvalid();
    } else if (action === 'publish') {
      await publishPage.run(pageId);
    } else if (listQueuedEdits(pageId).length === 0) {
      showSnackbar(t(page?.status === 'published' ? 'pages.savedPrivately' : 'pages.saved'));
    }
    setRunningAction(undefined);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('actions.save')}
        isBusy={runningAction === 'save'}
        isDisabled={runningAction === 'publish'}
        onPress={() => runAction('save')}
        style={styles.button}
      />
      <Button
        icon={isNarrow ? undefined : 'globe-outline'}
        label={t('pages.publish')}
        isBusy={runningAction === 'publish'}
        isDisabled={publishPage.isOffline || page?.deleted || runningAction === 'save'}
        onPress={() => runAction('publish')}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
