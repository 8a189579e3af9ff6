import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ActionMenu,
  ActionMenuItem,
  IconButton,
  ImportAction,
  Inline,
  RecordList,
  Screen,
  SegmentedControl,
  Stack,
} from '@/components';
import type { Plot } from '@/core/api';
import { Extensions, useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { sizes, spacing } from '@/theme';

import { AllPlotsContext } from '../components/list/all-plots-context';
import { NoPlotsState } from '../components/list/NoPlotsState';
import { PlotCard } from '../components/list/PlotCard';
import { PlotMap } from '../components/list/PlotMap';
import { usePlotFilters } from '../hooks/use-plot-filters';
import { usePlotList } from '../hooks/use-plots';
import { formatArea } from '../vineyard-format';

const NO_PLOTS: Plot[] = [];
const VIEWS = ['list', 'map'] as const;
type PlotView = (typeof VIEWS)[number];

export function PlotListScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isTablet = useWindowDimensions().width >= sizes.tabletWidth;
  const [view, setView] = useState<PlotView>('list');
  const result = usePlotList();
  const plots = result.data ?? NO_PLOTS;
  const { search, chips, exportItem, matchingPlots, activeFilter, filterKey } =
    usePlotFilters(plots);

  const hasPlots = plots.length > 0;
  const showsMap = matchingPlots.length > 0 && (isTablet || view === 'map');
  const areaHa = plots.reduce((sum, plot) => sum + plot.areaHa, 0);
  const summary = hasPlots
    ? joinDetails(t('vineyard.plotCount', { count: plots.length }), formatArea(areaHa, formatter))
    : t('vineyard.noPlots');

  return (
    <Screen
      title={t('vineyard.title')}
      subtitle={result.data && summary}
      actions={
        (hasPlots || result.error) && (
          <>
            {isTablet && <PlotListMenu exportItem={exportItem} />}
            {hasPlots && search.button}
            <IconButton
              variant="primary"
              icon="add"
              label={t('vineyard.addPlot')}
              onPress={() => navigation.navigate('PlotForm')}
            />
          </>
        )
      }
      toolbar={
        hasPlots && (
          <>
            {search.field}
            {!isTablet && (
              <Inline gap="sm">
                <Stack fills>
                  <SegmentedControl<PlotView>
                    options={VIEWS.map((value) => ({ value, label: t(`vineyard.views.${value}`) }))}
                    value={view}
                    onChange={setView}
                  />
                </Stack>
                <PlotListMenu exportItem={exportItem} />
              </Inline>
            )}
            {chips}
          </>
        )
      }
    >
      <AllPlotsContext value={plots}>
        <Inline fills gap="none" align="stretch">
          {(isTablet || !showsMap) && (
            <View style={showsMap ? styles.sideList : styles.list}>
              <RecordList
                variant="cards"
                result={result}
                items={matchingPlots}
                header={
                  matchingPlots.length > 0 && (
                    <Extensions point="plotListHeader" props={{ plots }} />
                  )
                }
                activeFilter={hasPlots && activeFilter}
                renderItem={(plot) => <PlotCard plot={plot} />}
                emptyState={<NoPlotsState />}
              />
            </View>
          )}
          {showsMap && <PlotMap plots={matchingPlots} filterKey={filterKey} />}
        </Inline>
      </AllPlotsContext>
    </Screen>
  );
}

function PlotListMenu({ exportItem }: { exportItem: ReactNode }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionMenu title={t('vineyard.title')}>
      <ActionMenuItem
        icon="podium-outline"
        label={t('comparison.title')}
        onPress={() => navigation.navigate('PlotComparison')}
      />
      <ImportAction variant="menuItem" resource="plots" />
      {exportItem}
      <ActionMenuItem
        icon="archive-outline"
        label={t('vineyard.archivedPlots')}
        onPress={() => navigation.navigate('ArchivedPlots')}
      />
    </ActionMenu>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  sideList: { width: 360, marginRight: -spacing.lg },
});
