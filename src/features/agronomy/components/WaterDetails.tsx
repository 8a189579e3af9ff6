import {
  ChartCard,
  type ChartSeries,
  EmptyState,
  Notice,
  Row,
  RowGroup,
  SectionTitle,
  Text,
} from '@/components';
import type { SoilMoisture, WaterBalance } from '@/core/api';
import { useAppNavigation, useEntityPresentation } from '@/core/features';
import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useSensorFormatter } from '@/features/iot';
import { DailyChart, formatRain } from '@/features/vineyard';

import type { AdviceProps } from '../advice-topics';
import { listCalendarDays } from '../water-days';

export function WaterDetails({ advice: { waterBalance, soilMoisture, today } }: AdviceProps) {
  const t = useTranslate();
  return (
    <>
      {waterBalance && <DeficitCard balance={waterBalance} today={today} />}
      {soilMoisture.length > 0 && <SoilProbes probes={soilMoisture} />}
      {waterBalance ? (
        <WaterUse balance={waterBalance} />
      ) : (
        <EmptyState
          icon="water-outline"
          color="transport"
          title={t('weather.noData')}
          message={t('advice.needsWeather')}
        />
      )}
    </>
  );
}

function DeficitCard({ balance, today }: { balance: WaterBalance; today: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { deficitMm, missingDayCount } = balance;
  if (deficitMm === null) {
    return <Notice color="textMuted" icon="moon-outline" message={t('water.outOfSeason')} />;
  }

  const days = listCalendarDays(balance.days);
  const series: ChartSeries[] = [
    {
      label: t('water.deficit'),
      values: days.map((day) => (day.date < today ? day.deficitMm : null)),
      color: 'transport',
      style: 'area',
    },
    {
      label: t('weather.sources.forecast'),
      values: days.map((day) => (day.date >= today ? day.deficitMm : null)),
      color: 'transport',
      style: 'dashed',
    },
  ];
  return (
    <ChartCard
      title={t('water.deficit')}
      value={formatter.formatNumber(deficitMm, 0)}
      unit="mm"
      caption={t('water.explanation')}
      legend={series}
    >
      {missingDayCount > 0 && (
        <Notice color="warning" message={t('analysis.missingDays', { count: missingDayCount })} />
      )}
      <DailyChart
        summary={t('water.chartSummary', { amount: formatRain(deficitMm, formatter) })}
        days={days}
        series={series}
        axisValues={[0]}
        formatValue={(value) => formatRain(value, formatter)}
      />
    </ChartCard>
  );
}

function WaterUse({ balance }: { balance: WaterBalance }) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    <>
      <SectionTitle title={t('water.use')} />
      <RowGroup>
        {(['last7Days', 'next7Days'] as const).map((period) => {
          const totals = balance[period];
          return (
            <Row
              key={period}
              title={t(`water.periods.${period}`)}
              subtitle={
                totals
                  ? t('water.rain', { amount: formatRain(totals.rainMm, formatter) })
                  : t('weather.noData')
              }
              trailing={
                totals && <Text variant="rowTitle">{formatRain(totals.useMm, formatter)}</Text>
              }
            />
          );
        })}
        <Row
          title={t('water.cropCoefficient')}
          subtitle={t('water.cropCoefficientHint')}
          trailing={
            <Text variant="rowTitle">{formatter.formatNumber(balance.cropCoefficient, 2, 2)}</Text>
          }
        />
      </RowGroup>
    </>
  );
}

function SoilProbes({ probes }: { probes: SoilMoisture[] }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const now = useNow();
  const navigation = useAppNavigation();
  const { getRoute } = useEntityPresentation('device');
  return (
    <>
      <SectionTitle title={t('water.soilMoisture')} />
      <RowGroup>
        {probes.map(({ deviceId, deviceName, metric, value, unit, ts }) => (
          <Row
            key={`${deviceId} ${metric}`}
            icon="water-outline"
            iconColor="sensor"
            title={deviceName}
            subtitle={formatter.formatAge(ts, now)}
            trailing={<Text variant="rowTitle">{sensorFormatter.formatValue(value, unit)}</Text>}
            onPress={getRoute && (() => navigation.navigate(...getRoute(deviceId)))}
          />
        ))}
      </RowGroup>
    </>
  );
}
