import { Button, EmptyState, RecordList, Row, Screen } from '@/components';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { useRestorePage } from '../hooks/use-page-actions';
import { deletedPagesQuery } from '../website.api';

export function DeletedPagesScreen() {
  const t = useTranslate();
  const result = usePagedList(deletedPagesQuery, undefined);
  const restorePage = useRestorePage();

  return (
    <Screen title={t('pages.deletedTitle')}>
      <RecordList
        result={result}
        items={result.data}
        renderItem={(page) => (
          <Row
            icon="document-text-outline"
            iconColor="textMuted"
            title={page.title}
            subtitle={`/${page.slug}`}
            badge={
              <Button variant="text" label={t('pages.restore')} onPress={() => restorePage(page)} />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="trash-outline"
            color="textMuted"
            title={t('pages.deletedEmptyTitle')}
            message={t('pages.deletedEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
