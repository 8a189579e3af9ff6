import {
  Card,
  Columns,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components';
import type { Plot } from '@/core/api';
import { addDays } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import {
  getDefaultSeasonStart,
  PlotLoader,
  WeatherCredit,
  WeatherStatusNotice,
} from '@/features/vineyard';

import { forecastChecksQuery, forecastQuery } from '../agronomy.api';
import { ForecastCheckRow, StageForecastRow } from '../components/ForecastRows';
import { NextMilestoneCard } from '../components/NextMilestoneCard';
import { CHECK_LEAD_DAY_COUNT, listStages } from '../forecast';

export function PlotForecastScreen() {
  const t = useTranslate();
  return <PlotLoader title={t('forecast.title')}>{(plot) => <Forecast plot={plot} />}</PlotLoader>;
}

function Forecast({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const result = useValueQuery(forecastQuery, plot.id);
  return (
    <Screen isWide title={t('forecast.title')} subtitle={plot.name}>
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[124]} rowCount={4} />}>
          {(forecast) => (
            <>
              <WeatherStatusNotice weather={forecast} />
              <Columns
                start={
                  <>
                    <NextMilestoneCard forecast={forecast} />
                    <RowGroup>
                      {listStages(forecast).map((stage) => (
                        <StageForecastRow key={stage.bbch} stage={stage} />
                      ))}
                    </RowGroup>
                    <Text variant="caption" color="textSubtle">
                      {t('forecast.explanation')}
                    </Text>
                  </>
                }
                end={<ForecastChecks plot={plot} today={forecast.asOf} />}
              />
              <WeatherCredit />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function ForecastChecks({ plot, today }: { plot: Plot; today: string }) {
  const t = useTranslate();
  // The models run from midwinter to midwinter, whatever the plot's own `seasonStart` is.
  const seasonEnd = addDays(getDefaultSeasonStart(plot.lat, today), -1);
  const seasonStart = getDefaultSeasonStart(plot.lat, seasonEnd);
  const result = useValueQuery(forecastChecksQuery, { plotId: plot.id, seasonStart, seasonEnd });

  return (
    <>
      <SectionTitle title={t('forecast.checksTitle')} />
      <QueryView isCompact result={result} skeleton={<Skeleton rowCount={3} />}>
        {(checks) =>
          checks.length === 0 ? (
            <Card>
              <Text color="textMuted">{t('forecast.noChecks')}</Text>
            </Card>
          ) : (
            <>
              <RowGroup>
                {checks.map((check) => (
                  <ForecastCheckRow key={check.bbch} check={check} />
                ))}
              </RowGroup>
              <Text variant="caption" color="textSubtle">
                {t('forecast.checksExplanation', { dayCount: CHECK_LEAD_DAY_COUNT })}
              </Text>
            </>
          )
        }
      </QueryView>
    </>
  );
}
