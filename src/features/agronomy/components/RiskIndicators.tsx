import { useTranslate } from '@/core/i18n';
import {
  PlotBadge,
  type PlotBadgeProps,
  PlotFilterChip,
  type PlotFilterProps,
} from '@/features/vineyard';

/** Mildew pressure can last for weeks, so red is kept for a damaging frost. */
export function RiskBadge(props: PlotBadgeProps) {
  const t = useTranslate();
  const [risk] = props.plot.risks;
  return (
    risk && (
      <PlotBadge
        {...props}
        icon={risk.kind === 'frost' ? 'snow-outline' : 'warning-outline'}
        color={risk.kind === 'frost' && risk.level === 'high' ? 'error' : 'warning'}
        label={t(`risks.badges.${risk.kind}`)}
      />
    )
  );
}

export function RiskFilter(props: PlotFilterProps) {
  const t = useTranslate();
  return (
    <PlotFilterChip
      {...props}
      id="at-risk"
      label={t('risks.atRisk')}
      includesPlot={(plot) => plot.risks.length > 0}
    />
  );
}
