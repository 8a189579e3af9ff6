import { Row } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePendingChanges } from '@/core/offline';

export function PendingChangesRow() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = usePendingChanges().length;
  return (
    <Row
      icon="cloud-upload-outline"
      iconColor={count > 0 ? 'warning' : 'sensor'}
      title={t('pendingChanges.title')}
      subtitle={count > 0 ? t('pendingChanges.count', { count }) : t('pendingChanges.emptyTitle')}
      onPress={() => navigation.navigate('PendingChanges')}
    />
  );
}
