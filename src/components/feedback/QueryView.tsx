import type { ReactNode } from 'react';

import { type ApiError, UNREACHABLE_CODE } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter, useNow } from '@/core/format';
import { describeRefusal, useTranslate } from '@/core/i18n';
import type { QueryResult } from '@/core/queries';
import { useIsOffline } from '@/store';

import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Inline } from '../layout/Stack';

function MissingRecordState({ message }: { message: string }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      color="textMuted"
      title={t('states.missingTitle')}
      message={message}
    >
      <Button variant="secondary" label={t('states.goBack')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

interface ErrorStateProps {
  error: ApiError;
  onRetry(): void;
  /** One line instead of an illustration, for a section of a screen. */
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const t = useTranslate();
  const appearance =
    error.code === UNREACHABLE_CODE
      ? ({
          icon: 'cloud-offline-outline',
          color: 'warning',
          title: t('states.offlineTitle'),
          message: t('states.offlineMessage'),
        } as const)
      : ({
          icon: 'alert-circle-outline',
          color: 'error',
          title: t('states.errorTitle'),
          message: describeRefusal(error),
        } as const);
  if (isCompact) {
    return (
      <Notice
        {...appearance}
        action={<Button variant="text" label={t('actions.retry')} onPress={onRetry} />}
      />
    );
  }
  if (error.code === 'not_found') {
    return <MissingRecordState message={appearance.message} />;
  }
  return (
    <EmptyState {...appearance}>
      <Button variant="secondary" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Says how old cached content is, while it cannot be refreshed. */
export function CacheAge({ result }: { result: QueryResult<unknown> }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow();
  const isOffline = useIsOffline();
  if (result.updatedAt === 0 || !(isOffline || result.error)) {
    return null;
  }
  return (
    <Inline gap="xs" justify="center">
      <Icon name="time-outline" size={14} color="textSubtle" />
      <Text variant="caption" color="textSubtle">
        {t('states.updated', { age: formatter.formatAge(result.updatedAt, now) })}
      </Text>
    </Inline>
  );
}

interface QueryViewProps<Data> {
  result: QueryResult<Data>;
  skeleton?: ReactNode;
  /** For a section of a screen: a one-line error and no cache age. */
  isCompact?: boolean;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of a query, and cached data whenever there is any. */
export function QueryView<Data>({
  result,
  skeleton = <Skeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>) {
  if (result.data === undefined) {
    return result.error ? (
      <ErrorState error={result.error} onRetry={result.refetch} isCompact={isCompact} />
    ) : (
      skeleton
    );
  }
  return (
    <>
      {!isCompact && <CacheAge result={result} />}
      {children(result.data)}
    </>
  );
}
