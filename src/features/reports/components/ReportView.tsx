import {
  Card,
  ChartCard,
  FiguresCard,
  Inline,
  ProgressBar,
  Stack,
  Text,
  TimeSeriesChart,
} from '@/components';
import { joinDetails } from '@/core/format';

import { ReportTable } from './ReportTable';
import type {
  ChartBlock,
  RankingBlock,
  ReportBlock,
  ReportContent,
} from '../content/report-content';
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
          <Inline>
            <Stack fills>
              <Text>{bar.label}</Text>
            </Stack>
            <Text variant="captionStrong">{bar.text}</Text>
          </Inline>
          <ProgressBar fraction={getBarFraction(bar, bars)} color={color} />
        </Stack>
      ))}
    </Card>
  );
}

function Block({ block }: { block: ReportBlock }) {
  switch (block.kind) {
    case 'chart':
      return <Chart {...block} />;
    case 'ranking':
      return <Ranking {...block} />;
    case 'table':
      return <ReportTable {...block} />;
  }
}

export function ReportView({ headline, figures, blocks, notes }: ReportContent) {
  return (
    <>
      <FiguresCard headline={headline} figures={figures} />
      {blocks.map((block, index) => block && <Block key={index} block={block} />)}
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
