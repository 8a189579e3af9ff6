import {
  Button,
  EmptyState,
  IconButton,
  RecordList,
  Row,
  Screen,
  SyncBadge,
  useHeaderSearch,
} from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails, matchesSearch, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';

import { plotsQuery } from '../plots.api';

export function PlotListScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const result = useCollection(plotsQuery, undefined);
  const search = useHeaderSearch(t('vineyard.search'));
  const plotCount = result.data?.length ?? 0;
  const addPlot = () => navigation.navigate('PlotForm');

  return (
    <Screen
      title={t('vineyard.title')}
      subtitle={
        result.data &&
        t(plotCount > 0 ? 'vineyard.plotCount' : 'vineyard.noPlots', { count: plotCount })
      }
      actions={
        plotCount > 0 && (
          <>
            {search.button}
            <IconButton
              variant="primary"
              icon="add"
              label={t('vineyard.addPlot')}
              onPress={addPlot}
            />
          </>
        )
      }
      toolbar={search.field}
    >
      <RecordList
        result={result}
        items={result.data?.filter((plot) => matchesSearch(search.text, [plot.name, plot.variety]))}
        activeFilter={search.text !== '' && { search: search.text, onClear: search.clear }}
        renderItem={(plot) => (
          <Row
            icon="leaf-outline"
            title={plot.name}
            subtitle={joinDetails(plot.variety, `${formatter.formatNumber(plot.areaHa, 2)} ha`)}
            trailing={<SyncBadge recordId={plot.id} />}
            onPress={() => navigation.navigate('PlotForm', { plotId: plot.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="leaf-outline"
            title={t('vineyard.emptyTitle')}
            message={t('vineyard.emptyMessage')}
          >
            <Button icon="add" label={t('vineyard.addPlot')} onPress={addPlot} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
