/** The actions here hand a new token to `onChange` and return nothing, so no cache holds it. */

import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Notice,
  OfflineNotice,
  QueryView,
  Skeleton,
  Stack,
  Text,
} from '@/components';
import {
  type Device,
  revokeIntegrationToken,
  rotateDeviceToken,
  rotateIntegrationToken,
} from '@/core/api';
import { useFormatter } from '@/core/format';
import { translate, type TranslationKey, useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useValueQuery } from '@/core/queries';
import { requestConfirmation } from '@/store';

import { CopyableValue } from './CopyableValue';
import { integrationQuery } from '../../devices.api';

interface TokenProps {
  /** Known only on the screen that created it. */
  token: string | undefined;
  onChange(token: string | undefined): void;
}

function confirmTokenAction(
  action: 'replace' | 'revoke',
  messageKey: TranslationKey,
): Promise<boolean> {
  return requestConfirmation({
    title: translate(`iot.token.${action}Title`),
    message: translate(messageKey),
    confirmLabel: translate(`iot.token.${action}`),
    isDestructive: true,
  });
}

export function DeviceTokenCard({ device, token, onChange }: TokenProps & { device: Device }) {
  const t = useTranslate();
  const rotation = useOnlineAction(
    async () => onChange((await rotateDeviceToken(device.id)).token),
    { topics: ['device'] },
  );
  const replaceToken = async () =>
    (await confirmTokenAction('replace', 'iot.token.deviceWarning')) && rotation.run();

  return token ? (
    <NewTokenCard label={t('iot.token.device')} token={token} />
  ) : (
    <StoredTokenCard label={t('iot.token.device')} issuedAt={device.credentialIssuedAt}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('iot.token.replace')}
        isBusy={rotation.isRunning}
        isDisabled={rotation.isOffline}
        onPress={replaceToken}
      />
    </StoredTokenCard>
  );
}

export function IntegrationTokenCard({ token, onChange }: TokenProps) {
  const t = useTranslate();
  const result = useValueQuery(integrationQuery, undefined);
  const rotation = useOnlineAction(async () => onChange((await rotateIntegrationToken()).token), {
    topics: ['integration'],
  });
  const revocation = useOnlineAction(() => revokeIntegrationToken(), {
    topics: ['integration'],
    message: t('iot.token.revoked'),
  });
  const replaceToken = async () =>
    (await confirmTokenAction('replace', 'iot.token.integrationWarning')) && rotation.run();
  const revokeToken = async () =>
    (await confirmTokenAction('revoke', 'iot.token.integrationWarning')) && revocation.run();
  const rotationState = { isBusy: rotation.isRunning, isDisabled: rotation.isOffline };
  const label = t('entities.integration');

  if (token) {
    return <NewTokenCard label={label} token={token} />;
  }
  return (
    <QueryView isCompact result={result} skeleton={<Skeleton blockHeights={[160]} rowCount={0} />}>
      {({ issuedAt }) => (
        <StoredTokenCard
          label={label}
          issuedAt={issuedAt}
          description={t('iot.token.integrationDescription')}
        >
          {issuedAt === null ? (
            <Button
              icon="key-outline"
              label={t('iot.token.create')}
              {...rotationState}
              onPress={rotation.run}
            />
          ) : (
            <>
              <Button
                variant="secondary"
                icon="refresh"
                label={t('iot.token.replace')}
                {...rotationState}
                onPress={replaceToken}
              />
              <Button
                variant="destructive"
                label={t('iot.token.revoke')}
                isBusy={revocation.isRunning}
                isDisabled={revocation.isOffline}
                onPress={revokeToken}
              />
            </>
          )}
        </StoredTokenCard>
      )}
    </QueryView>
  );
}

function NewTokenCard({ label, token }: { label: string; token: string }) {
  const t = useTranslate();
  return (
    <Card>
      <CopyableValue label={label} value={token} />
      <Notice color="warning" icon="key-outline" message={t('iot.token.shownOnce')} />
    </Card>
  );
}

interface StoredTokenCardProps {
  label: string;
  issuedAt: number | null;
  description?: string;
  /** The buttons. */
  children: ReactNode;
}

function StoredTokenCard({ label, issuedAt, description, children }: StoredTokenCardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const issueNote =
    issuedAt !== null &&
    t('iot.token.hidden', { date: formatter.formatDate(formatter.toDate(issuedAt), 'medium') });
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="rowTitle">{label}</Text>
        <Text variant="caption" color="textSubtle">
          {[description, issueNote].filter(Boolean).join(' ')}
        </Text>
      </Stack>
      <OfflineNotice />
      {children}
    </Card>
  );
}
