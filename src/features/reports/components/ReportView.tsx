import { use } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  ChartCard,
  FiguresCard,
  Inline,
  ProgressBar,
  Stack,
  Text,
  TimeSeriesChart,
  WideScreenContext,
} from '@/components';
import { joinDetails } from '@/core/format';

import { ReportTable } from './ReportTable';
import type { ChartBlock, RankingBlock, ReportContent } from '../content/report-content';
import { getBarFraction } from '../document/charts';

function Chart({ title, headline, unit, caption, ...chart }: ChartBlock) {
  const hasLegend = chart.series.length > 1;
  return (
    <ChartCard
      title={title}
      value={headline}
      unit={unit}
      caption={caption}
      legend={hasLegend ? chart.series : undefined}
    >
      <TimeSeriesChart
        {...chart}
        height={130}
        summary={joinDetails(title, `${headline} ${unit}`)}
      />
    </ChartCard>
  );
}

function Ranking({ title, bars, color }: RankingBlock) {
  return (
    <Card>
      <Text role="heading" variant="overline" color="textSubtle">
        {title}
      </Text>
      {bars.map((bar, index) => (
        <Stack key={index} accessible gap="xs">
          <Inline wraps justify="space-between" style={styles.barTexts}>
            <Text>{bar.label}</Text>
            <Text variant="captionStrong">{bar.text}</Text>
          </Inline>
          <ProgressBar fraction={getBarFraction(bar, bars)} color={color} />
        </Stack>
      ))}
    </Card>
  );
}

/** Two cards share a line on a wide screen. */
function CardGrid({ blocks }: { blocks: (ChartBlock | RankingBlock)[] }) {
  const isWide = use(WideScreenContext);
  return (
    <Inline wraps align="flex-start">
      {blocks.map((block, index) => (
        <Stack key={index} style={isWide ? styles.halfCard : styles.fullCard}>
          {block.kind === 'chart' ? <Chart {...block} /> : <Ranking {...block} />}
        </Stack>
      ))}
    </Inline>
  );
}

export function ReportView({ headline, figures, blocks, notes }: ReportContent) {
  const presentBlocks = blocks.filter((block) => block !== false);
  const cards = presentBlocks.filter((block) => block.kind !== 'table');
  const tables = presentBlocks.filter((block) => block.kind === 'table');
  return (
    <>
      <FiguresCard headline={headline} figures={figures} />
      {cards.length > 0 && <CardGrid blocks={cards} />}
      {tables.map((table) => (
        <ReportTable key={table.title} {...table} />
      ))}
      {notes.map(
        (note) =>
          note !== false && (
            <Text key={note} variant="caption" color="textSubtle">
              {note}
            </Text>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  barTexts: { rowGap: 0 },
  halfCard: { flexGrow: 1, width: '45%' },
  fullCard: { width: '100%' },
});
