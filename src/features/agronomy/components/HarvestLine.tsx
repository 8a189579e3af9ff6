import { Icon, Inline, Text, Touchable } from '@/components';
import type { Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { useIsUnsentPlot } from '@/features/vineyard';
import { createStyles, sizes, spacing } from '@/theme';

import { forecastQuery } from '../agronomy.api';
import { formatRange, hasDates } from '../forecast';

/** The harvest window on the stage card. Without a date it still leads to the forecast. */
export function HarvestLine({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isEnabled = !useIsUnsentPlot(plot.id) && !plot.archived;
  const harvest = useValueQuery(forecastQuery, plot.id, { isEnabled }).data?.harvest;
  const datedKey =
    harvest?.basis === 'observed' ? 'forecast.harvestRecorded' : 'forecast.harvestExpected';

  return (
    isEnabled && (
      <Touchable
        onPress={() => navigation.navigate('PlotForecast', { plotId: plot.id })}
        style={styles.line}
      >
        <Inline wraps justify="space-between" style={styles.text}>
          <Text variant="caption" color="onHeroMuted">
            {t(hasDates(harvest) ? datedKey : 'forecast.title')}
          </Text>
          {hasDates(harvest) && (
            <Text variant="bodyStrong" color="onHero">
              {formatRange(harvest, formatter)}
            </Text>
          )}
        </Inline>
        <Icon name="chevron-forward" size={16} color="onHeroMuted" />
      </Touchable>
    )
  );
}

const useStyles = createStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.heroTrack,
  },
  text: { flex: 1, rowGap: 0, paddingVertical: spacing.sm },
}));
