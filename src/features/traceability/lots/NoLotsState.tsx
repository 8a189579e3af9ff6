import { Button, EmptyState } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';

import { APPEARANCE } from '../appearance';

export function NoLotsState() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <EmptyState {...APPEARANCE.lot} title={t('lots.emptyTitle')} message={t('lots.emptyMessage')}>
      <Button icon="add" label={t('lots.record')} onPress={() => navigation.navigate('LotForm')} />
    </EmptyState>
  );
}
