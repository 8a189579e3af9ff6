import { useState } from 'react';

import {
  Button,
  Columns,
  IconButton,
  Notice,
  OptionSheet,
  QueryView,
  Screen,
  ScrollContent,
  SegmentedControl,
  Skeleton,
} from '@/components';
import type { Plot } from '@/core/api';
import { Extensions, useAppNavigation } from '@/core/features';
import { joinDetails, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';

import {
  ANALYSIS_PERIODS,
  type AnalysisPeriod,
  type AnalysisProps,
  listPeriodDays,
} from '../analysis-series';
import { ClimateIndices } from '../components/analysis/ClimateIndices';
import { GddCard } from '../components/analysis/GddCard';
import { RainCard } from '../components/analysis/RainCard';
import { StageChartCard } from '../components/analysis/StageChartCard';
import { TemperatureCard } from '../components/analysis/TemperatureCard';
import { PlotLoader } from '../components/PlotLoader';
import { WeatherCredit } from '../components/weather/WeatherCredit';
import { WeatherStatusNotice } from '../components/weather/WeatherStatusNotice';
import { formatSeason, getAnniversary, getSeasonStart, getYear } from '../season';
import { analysisQuery } from '../weather.api';

const SEASON_OPTION_COUNT = 6;

export function PlotAnalysisScreen() {
  const t = useTranslate();
  return <PlotLoader title={t('analysis.title')}>{(plot) => <Analysis plot={plot} />}</PlotLoader>;
}

function Analysis({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const currentStart = getSeasonStart(plot.seasonStart, useToday());
  /** The first day of the selected season, unless that is the current one. */
  const [earlierStart, setEarlierStart] = useState<string>();
  const [selectedPeriod, setSelectedPeriod] = useState<AnalysisPeriod>('season');
  const period = earlierStart ? 'season' : selectedPeriod;
  const result = useValueQuery(analysisQuery, { plotId: plot.id, date: earlierStart });
  const seasonStart = earlierStart ?? currentStart;

  return (
    <Screen
      isWide
      title={t('analysis.title')}
      subtitle={joinDetails(formatSeason(seasonStart), plot.name)}
      actions={
        <>
          <SeasonButton
            plot={plot}
            currentYear={getYear(currentStart)}
            value={seasonStart}
            onChange={(start) => setEarlierStart(start === currentStart ? undefined : start)}
          />
          <Extensions point="plotAnalysisAction" props={{ plot, seasonStart }} />
        </>
      }
      toolbar={
        !earlierStart && (
          <SegmentedControl<AnalysisPeriod>
            options={ANALYSIS_PERIODS.map((value) => ({
              value,
              label: t(`analysis.periods.${value}`),
            }))}
            value={period}
            onChange={setSelectedPeriod}
          />
        )
      }
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[290, 210]} rowCount={2} />}>
          {(analysis) => (
            <>
              <WeatherStatusNotice weather={analysis} />
              <Columns
                start={
                  <>
                    <GddCard analysis={analysis} period={period} />
                    <RainCard analysis={analysis} period={period} />
                    <StationNotice analysis={analysis} period={period} />
                    {!earlierStart && !plot.archived && (
                      <Extensions point="plotAdvice" props={{ plot }} />
                    )}
                    <TemperatureCard analysis={analysis} period={period} />
                  </>
                }
                end={
                  <>
                    <StageChartCard analysis={analysis} />
                    <ClimateIndices analysis={analysis} />
                    {!earlierStart && <Extensions point="plotAnalysis" props={{ plot, period }} />}
                    <Button
                      variant="secondary"
                      icon="podium-outline"
                      label={t('comparison.title')}
                      onPress={() => navigation.navigate('PlotComparison')}
                    />
                  </>
                }
              />
              <WeatherCredit />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function StationNotice(props: AnalysisProps) {
  const t = useTranslate();
  const count = listPeriodDays(props).filter(({ source }) => source === 'device').length;
  return (
    count > 0 && (
      <Notice color="sensor" icon="radio-outline" message={t('analysis.stationDays', { count })} />
    )
  );
}

interface SeasonButtonProps {
  plot: Plot;
  /** The year in which the current season started. */
  currentYear: number;
  /** The first day of the selected season. */
  value: string;
  onChange(seasonStart: string): void;
}

function SeasonButton({ plot, currentYear, value, onChange }: SeasonButtonProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const options = Array.from({ length: SEASON_OPTION_COUNT }, (_, index) => {
    const start = getAnniversary(plot.seasonStart, currentYear - index);
    return { value: start, label: t('vineyard.season', { season: formatSeason(start) }) };
  });
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('analysis.chooseSeason')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('analysis.chooseSeason')}
        options={options}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </>
  );
}
