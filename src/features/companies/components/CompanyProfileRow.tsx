import { Row } from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails } from '@/core/format';
import { useLanguage, useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';

import { getCountryName } from '../region-names';

export function CompanyProfileRow() {
  const t = useTranslate();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { sector, country } = useCompany();
  return (
    <Row
      icon="business-outline"
      iconColor="warning"
      title={t('companies.profileTitle')}
      subtitle={joinDetails(
        t(`values.company.sector.${sector}`),
        getCountryName(country, language),
      )}
      onPress={() => navigation.navigate('CompanyProfile')}
    />
  );
}
