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
import { formatYield } from '../lots/yield-format';
import { plotSamplesQuery } from '../ripeness/ripeness.api';
import { formatSugar } from '../ripeness/sugar-format';
import { CopperRow } from '../sprays/CopperRow';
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
  const sprays = usePagedList(spraysQuery, { plotId }, options).data;
  const copper = useValueQuery(copperTotalsQuery, { plotId }, options).data?.[0];
  const samples = usePagedList(plotSamplesQuery, plotId, options).data;
  const yields = useValueQuery(yieldsQuery, { plotId }, options).data;

  return (
    <>
      <SectionTitle title={t('lots.plotSection')} />
      <RowGroup>
        <RecordsRow
          plot={plot}
          kind="spray"
          records={sprays}
          describeRecord={(spray) =>
            joinDetails(formatter.formatDate(spray.date, 'medium'), getSprayTitle(spray))
          }
        />
        {copper && copper.totalKgPerHa > 0 && (
          <CopperRow total={copper} title={t('copper.sevenSeasons')} />
        )}
        <RecordsRow
          plot={plot}
          kind="sample"
          records={samples}
          describeRecord={(sample) =>
            joinDetails(
              formatter.formatDate(sample.date, 'medium'),
              formatSugar(sample.sugar, sample.sugarUnit, formatter),
            )
          }
        />
        <RecordsRow
          plot={plot}
          kind="lot"
          records={yields?.flatMap(({ seasons }) => seasons)}
          describeRecord={(harvest) =>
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

interface RecordsRowProps<Item> {
  plot: Plot;
  kind: keyof typeof ROWS;
  /** Latest first; `undefined` until they have loaded. */
  records: Item[] | undefined;
  describeRecord(record: Item): string;
}

function RecordsRow<Item>({ plot, kind, records, describeRecord }: RecordsRowProps<Item>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { titleKey, addKey, listRoute, formRoute } = ROWS[kind];
  const { icon, color } = APPEARANCE[kind];
  const params = { plotId: plot.id };
  const subtitle = records?.[0] ? describeRecord(records[0]) : records && t('lots.nothingRecorded');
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
