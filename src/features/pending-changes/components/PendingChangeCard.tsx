import { StyleSheet } from 'react-native';

import { Button, Card, IconBox, Inline, Notice, Stack, Text } from '@/components';
import type { Refusal } from '@/core/api';
import { Extensions, useAppNavigation, useEntityPresentation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { describeRefusal, isTranslationKey, translate, useTranslate } from '@/core/i18n';
import {
  discardWrite,
  findMutation,
  findOrphanedWrites,
  type QueuedWrite,
  retryWrite,
  useIsStalled,
} from '@/core/offline';
import { requestConfirmation, showSnackbar, useCompanyStore } from '@/store';

function translateIfDefined(key: string): string | undefined {
  return isTranslationKey(key) ? translate(key) : undefined;
}

function reportStorageFailure(): void {
  showSnackbar(translate('errors.storage_failed'));
}

async function confirmDiscard(write: QueuedWrite): Promise<void> {
  const count = findOrphanedWrites(write).length;
  const isConfirmed = await requestConfirmation({
    title: translate('pendingChanges.discardTitle'),
    message:
      count > 0
        ? translate('pendingChanges.discardWithDependents', { count })
        : translate('pendingChanges.discardMessage'),
    confirmLabel: translate('actions.discard'),
    isDestructive: true,
  });
  if (isConfirmed) {
    await discardWrite(write).catch(reportStorageFailure);
  }
}

export function PendingChangeCard({ write }: { write: QueuedWrite }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const isStalled = useIsStalled(write);
  const { icon, color } = useEntityPresentation(write.entity);
  const { companies, selectedCompanyId } = useCompanyStore();
  const isInSelectedCompany = write.companyId === selectedCompanyId;
  const companyName = companies?.find(({ id }) => id === write.companyId)?.name;

  return (
    <Card>
      <Inline>
        <IconBox name={icon} color={color} />
        <Stack gap="none" fills>
          <Text variant="rowTitle" numberOfLines={2}>
            {write.label}
          </Text>
          <Text variant="caption" color="textSubtle">
            {joinDetails(
              translateIfDefined(`entities.${write.entity}`),
              findMutation(write.mutationName)?.describe(write.input),
              formatter.formatDateTime(write.occurredAt),
              !isInSelectedCompany && companyName,
            )}
          </Text>
        </Stack>
      </Inline>
      {isStalled && (
        <>
          <Notice color="warning" message={t('pendingChanges.stalled')} />
          <Button
            variant="destructive"
            label={t('actions.discard')}
            onPress={() => confirmDiscard(write)}
          />
        </>
      )}
      {write.refusal && (
        <RefusalActions write={write} refusal={write.refusal} canEdit={isInSelectedCompany} />
      )}
    </Card>
  );
}

function RefusalActions({
  write,
  refusal,
  canEdit,
}: {
  write: QueuedWrite;
  refusal: Refusal;
  canEdit: boolean;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const editRoute = findMutation(write.mutationName)?.getEditRoute?.(write.recordId);
  return (
    <>
      <Notice
        title={translateIfDefined(`fields.${write.entity}.${refusal.fieldErrors[0]?.field}`)}
        message={describeRefusal(refusal)}
      />
      <Extensions point="refusedWriteAction" props={{ write }} />
      <Inline wraps gap="sm">
        {canEdit && editRoute && navigation.canNavigate(editRoute[0]) && (
          <Button
            label={t('actions.edit')}
            onPress={() => navigation.navigate(...editRoute)}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          label={t('actions.retry')}
          onPress={() => retryWrite(write).catch(reportStorageFailure)}
          style={styles.action}
        />
        <Button
          variant="destructive"
          label={t('actions.discard')}
          onPress={() => confirmDiscard(write)}
          style={styles.action}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
