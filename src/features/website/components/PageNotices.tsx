import { Button, Notice } from '@/components';
import { describeRefusal, useTranslate } from '@/core/i18n';

import { useRestorePage } from '../hooks/use-page-actions';
import type { PageFormState } from '../hooks/use-page-form';

interface PageNoticesProps {
  state: PageFormState;
  /** Whether the unsaved edits come from an earlier visit to the editor. */
  hasRecoveredEdits: boolean;
  onDiscardEdits(): void;
}

export function PageNotices({
  state: { page, refusal },
  hasRecoveredEdits,
  onDiscardEdits,
}: PageNoticesProps) {
  const t = useTranslate();
  const restorePage = useRestorePage();
  return (
    <>
      {refusal && <Notice title={t('sync.notAccepted')} message={describeRefusal(refusal)} />}
      {page?.deleted && (
        <Notice
          color="warning"
          icon="trash-outline"
          message={t('pages.isDeleted')}
          action={
            <Button variant="text" label={t('pages.restore')} onPress={() => restorePage(page)} />
          }
        />
      )}
      {hasRecoveredEdits && (
        <Notice
          color="transport"
          icon="create-outline"
          message={t('pageEditor.editsRecovered')}
          action={<Button variant="text" label={t('actions.discard')} onPress={onDiscardEdits} />}
        />
      )}
    </>
  );
}
