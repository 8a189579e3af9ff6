import { Row } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';

export function SessionsRow() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Row
      icon="phone-portrait-outline"
      iconColor="transport"
      title={t('sessions.title')}
      subtitle={t('sessions.rowSubtitle')}
      onPress={() => navigation.navigate('Sessions')}
    />
  );
}
