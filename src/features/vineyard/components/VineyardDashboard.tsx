import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { OptionSheet, Sparkline, StatTile, Touchable } from '@/components';
import type { VineyardSummary } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import { ActionTile, type DashboardProps, HeroFigure } from '@/features/dashboard';

import { usePlot, usePlotOptions } from '../hooks/use-plots';
import { describeDaysAhead } from '../vineyard-format';
import { RecordStageSheet } from './phenology/RecordStageSheet';

const CURVE_WIDTH_FRACTION = 0.34;
const MAX_CURVE_WIDTH = 280;
const CURVE_HEIGHT = 76;

function describeSeason(vineyard: VineyardSummary, t: Translate): string {
  const { plotCount, seasonGdd, daysAhead, missingDayCount } = vineyard;
  if (plotCount === 0) {
    return t('vineyard.heroWithoutPlots');
  }
  if (seasonGdd === null) {
    return t('weather.noData');
  }
  return joinDetails(
    daysAhead === null
      ? t('vineyard.plotCount', { count: plotCount })
      : describeDaysAhead(daysAhead, t),
    missingDayCount > 0 && t('analysis.missingDayCount', { count: missingDayCount }),
  );
}

export function VineyardHero({ dashboard: { vineyard } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const curveWidth = Math.min(useWindowDimensions().width * CURVE_WIDTH_FRACTION, MAX_CURVE_WIDTH);
  if (!vineyard) {
    return null;
  }
  const { seasonGdd, gddCurve, previousGddCurve } = vineyard;
  return (
    <Touchable onPress={() => navigation.navigate(seasonGdd === null ? 'Plots' : 'PlotComparison')}>
      <HeroFigure
        label={t('vineyard.heroLabel')}
        value={seasonGdd === null ? '–' : formatter.formatNumber(seasonGdd, 0)}
        caption={describeSeason(vineyard, t)}
      >
        {gddCurve.length > 0 && (
          <Sparkline
            hasEndDot
            width={curveWidth}
            height={CURVE_HEIGHT}
            series={[
              { values: previousGddCurve, color: 'onHeroMuted', style: 'dashed' },
              { values: gddCurve, color: 'heroAccent' },
            ]}
          />
        )}
      </HeroFigure>
    </Touchable>
  );
}

export function PlotsTile({ dashboard: { vineyard } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    vineyard && (
      <StatTile
        icon="leaf-outline"
        label={t('vineyard.plots')}
        value={formatter.formatNumber(vineyard.plotCount)}
        caption={
          vineyard.plotCount > 0
            ? `${formatter.formatNumber(vineyard.areaHa)} ha`
            : t('vineyard.noPlots')
        }
        onPress={() => navigation.navigate('Plots')}
      />
    )
  );
}

export function AddPlotAction() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      icon="leaf-outline"
      label={t('vineyard.newPlot')}
      onPress={() => navigation.navigate('PlotForm')}
    />
  );
}

/** Asks for the plot, then opens the record sheet. */
export function RecordStageAction() {
  const t = useTranslate();
  const plotOptions = usePlotOptions();
  const [isChoosingPlot, setIsChoosingPlot] = useState(false);
  const [plotId, setPlotId] = useState<string>();
  const plot = usePlot(plotId).data;
  return (
    plotOptions.length > 0 && (
      <>
        <ActionTile
          icon="mdi:sprout-outline"
          color="ripening"
          label={t('phenology.recordStage')}
          onPress={() => setIsChoosingPlot(true)}
        />
        <OptionSheet
          isOpen={isChoosingPlot}
          onClose={() => setIsChoosingPlot(false)}
          title={t('entities.plot')}
          options={plotOptions}
          selectedValues={[]}
          onSelect={setPlotId}
        />
        {plot && <RecordStageSheet plot={plot} onClose={() => setPlotId(undefined)} />}
      </>
    )
  );
}
