import { StyleSheet } from 'react-native';

import { Badge, Inline, Row, RowGroup, SectionTitle, Skeleton, Stack } from '@/components';
import type { ExplainedRisk, Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { useSensorFormatter } from '@/features/iot';
import { formatRain } from '@/features/vineyard';
import { useIsOffline } from '@/store';
import { spacing, useIsNarrowLayout } from '@/theme';

import { PlanSprayButton } from './PlanSprayButton';
import type { AdviceProps, AdviceTopic } from '../advice-topics';
import { adviceQuery } from '../agronomy.api';
import { LEVEL_COLORS, RISK_ICONS, isRaised, sortByUrgency } from '../risks';
import { findBestWindow, formatWindow, listOpenWindows } from '../spray-windows';

interface HeadlineProps extends AdviceProps {
  onPress(): void;
}

/** One headline per topic. A failed load shows nothing: the weather beside it reports it. */
export function AdviceSummary({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { data: advice, error, updatedAt } = useValueQuery(adviceQuery, plot.id);
  if (!advice) {
    return !error && <Skeleton rowCount={3} />;
  }

  const buildProps = (topic: AdviceTopic): HeadlineProps => ({
    plot,
    advice,
    onPress: () => navigation.navigate('PlotAdvice', { plotId: plot.id, topic }),
  });
  const age = (isOffline || error !== null) && formatter.formatAge(updatedAt, now);
  return (
    <>
      <SectionTitle title={joinDetails(t('advice.title'), age)} />
      <RowGroup>
        <RiskHeadline {...buildProps('risks')} />
        <SprayHeadline {...buildProps('spraying')} />
        <WaterHeadline {...buildProps('water')} />
      </RowGroup>
    </>
  );
}

/** Explains the most urgent risk, and names any other raised one. */
function RiskHeadline({ advice, onPress }: HeadlineProps) {
  const t = useTranslate();
  const describeRisk = ({ level, message }: ExplainedRisk) =>
    level === 'low' ? t('risks.noneRaised') : message;
  return sortByUrgency(advice.risks)
    .filter((risk, index) => index === 0 || isRaised(risk))
    .map((risk, index) => (
      <Row
        key={risk.kind}
        icon={isRaised(risk) ? RISK_ICONS[risk.kind] : 'shield-outline'}
        iconColor={LEVEL_COLORS[risk.level]}
        title={t(isRaised(risk) ? `risks.kinds.${risk.kind}` : 'risks.all')}
        subtitle={index === 0 ? describeRisk(risk) : undefined}
        trailing={null}
        badge={<Badge color={LEVEL_COLORS[risk.level]} label={t(`risks.levels.${risk.level}`)} />}
        onPress={onPress}
      />
    ));
}

function SprayHeadline({ plot, advice, onPress }: HeadlineProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const bestWindow = findBestWindow(listOpenWindows(advice.sprayWindows, useNow()));
  const emptyKey = advice.sprayWindows ? 'sprayWindows.none' : 'weather.noData';
  const isNarrow = useIsNarrowLayout();
  const hasButton = bestWindow !== undefined && !isNarrow;
  return (
    <Inline gap="none" style={hasButton && styles.withButton}>
      <Stack fills>
        <Row
          icon="mdi:spray"
          iconColor="sensor"
          title={t('sprayWindows.best')}
          subtitle={bestWindow ? formatWindow(bestWindow, formatter) : t(emptyKey)}
          trailing={hasButton ? null : undefined}
          onPress={onPress}
        />
      </Stack>
      {hasButton && <PlanSprayButton plot={plot} sprayWindow={bestWindow} />}
    </Inline>
  );
}

function WaterHeadline({ advice: { waterBalance, soilMoisture }, onPress }: HeadlineProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const sensorFormatter = useSensorFormatter();
  const [probe] = soilMoisture;
  const deficitMm = waterBalance?.deficitMm ?? null;
  const emptyKey = waterBalance ? 'water.outOfSeason' : 'weather.noData';
  return (
    <Row
      icon="water-outline"
      iconColor="transport"
      title={t('water.title')}
      subtitle={joinDetails(
        deficitMm === null
          ? t(emptyKey)
          : t('water.deficitOf', { amount: formatRain(deficitMm, formatter) }),
        probe && t('water.soilAt', { value: sensorFormatter.formatValue(probe.value, probe.unit) }),
      )}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ withButton: { paddingRight: spacing.lg } });
