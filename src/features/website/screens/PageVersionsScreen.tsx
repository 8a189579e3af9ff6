import { useState } from 'react';

import {
  Badge,
  Button,
  EmptyState,
  OfflineNotice,
  RecordList,
  Row,
  Screen,
  Sheet,
} from '@/components';
import { type PageVersion, restorePageVersion } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { usePagedList, useRecord } from '@/core/queries';
import { requestConfirmation } from '@/store';

import { InstantPreview } from '../components/InstantPreview';
import { waitForQueuedEdits } from '../queued-edits';
import { discardUnsavedEdits, useEditsKeyBuilder } from '../unsaved-edits.store';
import { pageQuery, pageVersionsQuery } from '../website.api';

export function PageVersionsScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const { pageId } = useRouteParams<'PageVersions'>();
  const page = useRecord(pageQuery, pageId).data;
  const result = usePagedList(pageVersionsQuery, pageId);
  const [openVersion, setOpenVersion] = useState<PageVersion>();

  return (
    <Screen title={t('pageVersions.title')} subtitle={page?.title}>
      <RecordList
        result={result}
        items={result.data}
        renderItem={(version) => (
          <Row
            icon="layers-outline"
            iconColor="ripening"
            title={t('pageVersions.name', { number: version.number })}
            subtitle={joinDetails(
              formatter.formatDateTime(version.publishedAt),
              version.publisherName,
            )}
            badge={
              page?.status === 'published' &&
              page.publishedVersion === version.number && (
                <Badge hasDot color="success" label={t('pageVersions.current')} />
              )
            }
            onPress={() => setOpenVersion(version)}
          />
        )}
        emptyState={
          <EmptyState
            icon="layers-outline"
            color="ripening"
            title={t('pageVersions.emptyTitle')}
            message={t('pageVersions.emptyMessage')}
          />
        }
      />
      {openVersion && (
        <VersionSheet version={openVersion} onClose={() => setOpenVersion(undefined)} />
      )}
    </Screen>
  );
}

function VersionSheet({ version, onClose }: { version: PageVersion; onClose(): void }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { pageId, number } = version;
  const editsKey = useEditsKeyBuilder()(pageId);
  const restoreVersion = useOnlineAction(
    async () => {
      await waitForQueuedEdits(pageId);
      await restorePageVersion(pageId, number);
      discardUnsavedEdits(editsKey);
    },
    { topics: ['page'], message: t('pageVersions.restored', { number }) },
  );

  const confirmRestore = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('pageVersions.restoreTitle', { number }),
      message: t('pageVersions.restoreMessage'),
      confirmLabel: t('pages.restore'),
    });
    if (isConfirmed && (await restoreVersion.run())) {
      onClose();
      navigation.goBack();
    }
  };

  return (
    <Sheet isOpen onClose={onClose} title={t('pageVersions.name', { number })}>
      <OfflineNotice />
      <Button
        icon="arrow-undo-outline"
        label={t('pageVersions.restore')}
        isBusy={restoreVersion.isRunning}
        isDisabled={restoreVersion.isOffline}
        onPress={confirmRestore}
      />
      <InstantPreview content={version} />
    </Sheet>
  );
}
