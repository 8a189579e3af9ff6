import { ActionMenuItem, type RecordReference } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';

export function HistoryMenuItem({ entity, recordId }: RecordReference) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionMenuItem
      icon="time-outline"
      label={t('audit.history')}
      onPress={() => navigation.navigate('RecordHistory', { entity, recordId })}
    />
  );
}
