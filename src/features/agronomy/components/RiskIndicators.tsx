import { use, useMemo } from 'react';

import { Row, RowGroup } from '@/components';
import type { Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import {
  AllPlotsContext,
  PlotBadge,
  type PlotBadgeProps,
  PlotFilterChip,
  type PlotFilterProps,
} from '@/features/vineyard';

import { findDistinctRisk, listWidespreadRisks, RISK_ICONS, type WidespreadRisk } from '../risks';

/** Mildew pressure can last for weeks, so red is kept for a damaging frost. */
export function RiskBadge({ plot, variant }: PlotBadgeProps) {
  const t = useTranslate();
  const allPlots = use(AllPlotsContext);
  const risk = useMemo(() => findDistinctRisk(plot, allPlots), [plot, allPlots]);
  return (
    risk && (
      <PlotBadge
        variant={variant}
        icon={RISK_ICONS[risk.kind]}
        color={risk.kind === 'frost' && risk.level === 'high' ? 'error' : 'warning'}
        label={t(`risks.kinds.${risk.kind}`)}
      />
    )
  );
}

/** States once each risk that `RiskBadge` leaves off the plots. */
export function WidespreadRisks({ plots }: { plots: Plot[] }) {
  const risks = listWidespreadRisks(plots);
  return (
    risks.length > 0 && (
      <RowGroup>
        {risks.map((risk) => (
          <WidespreadRiskRow key={risk.kind} {...risk} plotCount={plots.length} />
        ))}
      </RowGroup>
    )
  );
}

/** Opens the advice of a plot with the highest level. */
function WidespreadRiskRow({
  kind,
  affectedPlots,
  plotCount,
}: WidespreadRisk & { plotCount: number }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const plot =
    affectedPlots.find(({ risks }) =>
      risks.some((risk) => risk.kind === kind && risk.level === 'high'),
    ) ?? affectedPlots[0];
  return (
    <Row
      icon={RISK_ICONS[kind]}
      iconColor="warning"
      title={t(`risks.kinds.${kind}`)}
      subtitle={
        affectedPlots.length === plotCount
          ? t('risks.onAllPlots')
          : t('risks.onMostPlots', { affectedCount: affectedPlots.length, plotCount })
      }
      onPress={plot && (() => navigation.navigate('PlotAdvice', { plotId: plot.id }))}
    />
  );
}

/** Hidden while it would match every plot. */
export function RiskFilter(props: PlotFilterProps) {
  const t = useTranslate();
  const id = 'at-risk';
  const isAtRisk = (plot: Plot) => plot.risks.length > 0;
  return (
    (props.selectedId === id || !props.plots.every(isAtRisk)) && (
      <PlotFilterChip {...props} id={id} label={t('risks.atRisk')} includesPlot={isAtRisk} />
    )
  );
}
