import { useState } from 'react';

import { ChartCard, Sheet, TimeSeriesChart, Touchable } from '@/components';
import type { CopperTotal } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { formatSeason } from '@/features/vineyard';

import { ProgressRow } from '../components/ProgressRow';
import { formatCopper } from '../products/product-format';

/** From this share of the limit on, one more average season would exceed it. */
const WARNING_FRACTION = 6 / 7;

/** A plot's total against the limit. It opens the amounts by season. */
export function CopperRow({ total, title }: { total: CopperTotal; title: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [showsSeasons, setShowsSeasons] = useState(false);
  const { totalKgPerHa, limitKgPerHa, seasons } = total;
  const fraction = totalKgPerHa / limitKgPerHa;
  const colorWithinLimit = fraction >= WARNING_FRACTION ? 'warning' : 'sensor';
  const color = fraction > 1 ? 'error' : colorWithinLimit;
  const totalText = t('copper.total', {
    total: formatter.formatNumber(totalKgPerHa, 2),
    limit: formatCopper(limitKgPerHa, formatter),
  });
  const marginText = t(fraction > 1 ? 'copper.overLimit' : 'copper.remaining', {
    amount: formatCopper(Math.abs(limitKgPerHa - totalKgPerHa), formatter),
  });
  const seasonNames = seasons.map(({ seasonStart }) => formatSeason(seasonStart));

  return (
    <>
      <Touchable onPress={() => setShowsSeasons(true)}>
        <ProgressRow
          title={title}
          value={totalText}
          fraction={fraction}
          color={color}
          caption={marginText}
          captionColor={color === 'sensor' ? 'textSubtle' : color}
        />
      </Touchable>
      <Sheet isOpen={showsSeasons} onClose={() => setShowsSeasons(false)} title={total.plotName}>
        <ChartCard
          title={t('copper.sevenSeasons')}
          value={formatter.formatNumber(totalKgPerHa, 2)}
          unit="kg/ha"
          caption={marginText}
        >
          <TimeSeriesChart
            summary={joinDetails(t('copper.sevenSeasons'), totalText)}
            series={[
              {
                label: t('fields.spray.copperKgPerHa'),
                values: seasons.map(({ kgPerHa }) => kgPerHa),
                color,
                style: 'bar',
              },
            ]}
            axisLabels={seasonNames.map((label, index) => ({ index, label }))}
            formatPoint={(index) => seasonNames[index] ?? ''}
            formatValue={(value) => formatCopper(value, formatter)}
          />
        </ChartCard>
      </Sheet>
    </>
  );
}
