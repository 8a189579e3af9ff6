import { type Page, publishPage, unpublishPage } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction, useWrite } from '@/core/offline';
import { requestConfirmation } from '@/store';

import { waitForQueuedEdits } from '../queued-edits';
import { pageMutations } from '../website.api';

export function usePublishPage() {
  const t = useTranslate();
  return useOnlineAction(
    async (pageId: string) => {
      await waitForQueuedEdits(pageId);
      return publishPage(pageId);
    },
    { topics: ['page'], message: t('pages.published') },
  );
}

export function useUnpublishPage() {
  const t = useTranslate();
  const { run, isRunning, isOffline } = useOnlineAction((pageId: string) => unpublishPage(pageId), {
    topics: ['page'],
    message: t('pages.unpublished'),
  });

  async function confirmUnpublish({ id, title }: Page): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('pages.unpublishTitle', { title }),
      message: t('pages.unpublishMessage'),
      confirmLabel: t('pages.unpublish'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(id);
    }
  }

  return { confirmUnpublish, isRunning, isOffline };
}

export function useRestorePage(): (page: Page) => Promise<boolean> {
  const t = useTranslate();
  const { enqueue } = useWrite(pageMutations.update);
  return ({ id, title }) =>
    enqueue({
      recordId: id,
      label: title,
      input: { deleted: false },
      message: t('pages.restored'),
    });
}

/** Asks first for a published page, because Undo restores it only as a draft. */
export function useDeletePage(): (page: Page) => Promise<boolean> {
  const t = useTranslate();
  const { enqueue } = useWrite(pageMutations.remove);
  const restorePage = useRestorePage();

  return async (page) => {
    const isConfirmed =
      page.status === 'draft' ||
      (await requestConfirmation({
        title: t('pages.deleteTitle', { title: page.title }),
        message: t('pages.deleteMessage'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }));
    return (
      isConfirmed &&
      enqueue({
        recordId: page.id,
        label: page.title,
        input: null,
        message: t('pages.deleted'),
        onUndo: () => void restorePage(page),
      })
    );
  };
}
