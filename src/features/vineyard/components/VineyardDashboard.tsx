import { Chip, StatTile } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type DashboardProps, HeroFigure } from '@/features/dashboard';

export function VineyardHero({ dashboard: { vineyard } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    vineyard && (
      <HeroFigure
        label={t('vineyard.title')}
        value={`${formatter.formatNumber(vineyard.areaHa)} ha`}
        caption={t('vineyard.plotCount', { count: vineyard.plotCount })}
      />
    )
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
    <Chip
      icon="leaf-outline"
      label={t('vineyard.newPlot')}
      onPress={() => navigation.navigate('PlotForm')}
    />
  );
}
