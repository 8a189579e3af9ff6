import { StyleSheet } from 'react-native';

import { IconButton, Inline, Row, RowGroup, SectionTitle, Stack } from '@/components';
import type { Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePagedList, useValueQuery } from '@/core/queries';
import { formatSeason, useIsUnsentPlot } from '@/features/vineyard';
import { spacing } from '@/theme';

import { APPEARANCE } from '../appearance';
import { yieldsQuery } from '../lots/lots.api';
import { formatYield } from '../lots/YieldList';
import { plotSamplesQuery } from '../ripeness/ripeness.api';
import { formatSugar } from '../ripeness/sugar-format';
import { CopperRow } from '../sprays/CopperList';
import { copperTotalsQuery, getSprayTitle, spraysQuery } from '../sprays/sprays.api';

const ROWS = {
  spray: {
    titleKey: 'sprays.plural',
    addKey: 'sprays.record',
    listRoute: 'SprayRegister',
    formRoute: 'SprayForm',
  },
  sample: {
    titleKey: 'ripeness.title',
    addKey: 'ripeness.addSample',
    listRoute: 'PlotRipeness',
    formRoute: 'SampleForm',
  },
  lot: { titleKey: 'lots.title', addKey: 'lots.record', listRoute: 'Lots', formRoute: 'LotForm' },
} as const;

/** The plot's sprays, copper, ripeness and harvest, each with its latest figure. */
export function PlotRecords({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const plotId = plot.id;
  const options = { isEnabled: !useIsUnsentPlot(plotId) };
  const spray = usePagedList(spraysQuery, { plotId }, options).data?.[0];
  const copper = useValueQuery(copperTotalsQuery, { plotId }, options).data?.[0];
  const sample = usePagedList(plotSamplesQuery, plotId, options).data?.[0];
  const harvest = useValueQuery(yieldsQuery, { plotId }, options).data?.[0]?.seasons[0];

  return (
    <>
      <SectionTitle title={t('lots.plotSection')} />
      <RowGroup>
        <RecordsRow
          plot={plot}
          kind="spray"
          subtitle={
            spray && joinDetails(formatter.formatDate(spray.date, 'medium'), getSprayTitle(spray))
          }
        />
        {copper && copper.totalKgPerHa > 0 && (
          <CopperRow total={copper} title={t('copper.sevenSeasons')} />
        )}
        <RecordsRow
          plot={plot}
          kind="sample"
          subtitle={
            sample &&
            joinDetails(
              formatter.formatDate(sample.date, 'medium'),
              formatSugar(sample.sugar, sample.sugarUnit, formatter),
            )
          }
        />
        <RecordsRow
          plot={plot}
          kind="lot"
          subtitle={
            harvest &&
            joinDetails(
              formatSeason(harvest.seasonStart),
              formatYield(harvest.tonnesPerHa, formatter),
            )
          }
        />
      </RowGroup>
    </>
  );
}

function RecordsRow({
  plot,
  kind,
  subtitle,
}: {
  plot: Plot;
  kind: keyof typeof ROWS;
  subtitle?: string;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { titleKey, addKey, listRoute, formRoute } = ROWS[kind];
  const { icon, color } = APPEARANCE[kind];
  const params = { plotId: plot.id };
  return (
    <Inline gap="none" style={styles.row}>
      <Stack fills>
        <Row
          icon={icon}
          iconColor={color}
          title={t(titleKey)}
          subtitle={subtitle}
          trailing={null}
          onPress={() => navigation.navigate(listRoute, params)}
        />
      </Stack>
      {!plot.archived && (
        <IconButton
          icon="add"
          label={t(addKey)}
          onPress={() => navigation.navigate(formRoute, params)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.md } });
