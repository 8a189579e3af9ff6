import { EmptyState, RecordList, Row, Screen } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';

import { PlotThumbnail } from '../components/PlotThumbnail';
import { archivedPlotsQuery } from '../plots.api';
import { describePlot } from '../vineyard-format';

export function ArchivedPlotsScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const result = useCollection(archivedPlotsQuery, undefined);

  return (
    <Screen title={t('vineyard.archivedPlots')}>
      <RecordList
        result={result}
        items={result.data}
        renderItem={(plot) => (
          <Row
            leading={<PlotThumbnail plot={plot} size={44} />}
            title={plot.name}
            subtitle={describePlot(plot, formatter)}
            onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title={t('vineyard.noArchivedTitle')}
            message={t('vineyard.noArchivedMessage')}
          />
        }
      />
    </Screen>
  );
}
