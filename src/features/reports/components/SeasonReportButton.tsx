import { IconButton } from '@/components';
import { type ExtensionPoints, useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';

export function SeasonReportButton({ plot, seasonStart }: ExtensionPoints['plotAnalysisAction']) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="share-outline"
      label={t('reports.vineyard.open')}
      onPress={() => navigation.navigate('VineyardReport', { plotId: plot.id, seasonStart })}
    />
  );
}
