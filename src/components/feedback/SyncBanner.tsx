import { useRoute } from '@react-navigation/native';

import { useAppNavigation } from '@/core/features';
import { type Translate, useTranslate } from '@/core/i18n';
import { type QueuedWrite, usePendingChanges, useSyncStatus } from '@/core/offline';
import { useIsOffline } from '@/store';
import { createStyles, radius, spacing } from '@/theme';

import { Badge } from '../base/Badge';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

function describeSyncState(
  t: Translate,
  isOffline: boolean,
  changes: QueuedWrite[],
): string | null {
  const refusedCount = changes.filter((write) => write.refusal).length;
  if (refusedCount > 0) {
    const refusalText = t('sync.refused', { count: refusedCount });
    return isOffline ? `${t('sync.offline')} ${refusalText}` : refusalText;
  }
  if (isOffline) {
    return changes.length > 0
      ? t('sync.offlineWithChanges', { count: changes.length })
      : t('sync.offline');
  }
  // A write that is sent at its first attempt shows no banner.
  return changes.some((write) => write.madeOffline || write.serverErrorCount > 0)
    ? t('sync.sending', { count: changes.length })
    : null;
}

export function SyncBanner() {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnPendingChanges = useRoute().name === 'PendingChanges';
  const isOffline = useIsOffline();
  const changes = usePendingChanges();
  const message = describeSyncState(t, isOffline, changes);
  if (!message) {
    return null;
  }

  const hasRefusal = changes.some((write) => write.refusal);
  const canOpen = !isOnPendingChanges && navigation.canNavigate('PendingChanges');
  const onlineIcon = hasRefusal ? 'alert-circle-outline' : 'cloud-upload-outline';
  return (
    <Touchable
      aria-live="polite"
      disabled={!canOpen}
      hitSlop={4}
      onPress={() => navigation.navigate('PendingChanges')}
      style={[styles.banner, hasRefusal && styles.refused]}
    >
      <Icon name={isOffline ? 'cloud-offline-outline' : onlineIcon} size={18} color="background" />
      <Text variant="caption" color="background" style={styles.message}>
        {message}
      </Text>
      {canOpen && <Icon name="chevron-forward" size={16} color="background" />}
    </Touchable>
  );
}

/** Marks a record that has unsent changes; otherwise renders `children`. */
export function SyncBadge({
  recordId,
  children,
}: {
  recordId: string;
  children?: React.ReactNode;
}) {
  const t = useTranslate();
  const status = useSyncStatus(recordId);
  if (status === 'synced') {
    return children;
  }
  return status === 'refused' ? (
    <Badge icon="alert-circle-outline" color="error" label={t('sync.notAccepted')} />
  ) : (
    <Badge icon="time-outline" color="warning" label={t('sync.notSent')} />
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.text,
  },
  refused: { backgroundColor: colors.error },
  message: { flex: 1 },
}));
