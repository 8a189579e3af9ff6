import { SectionTitle, StatTile, TileGrid } from '@/components';
import type { Dashboard } from '@/core/api';
import { useAppNavigation, useExtensions } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { listDetailTiles } from '../detail-tiles';

/** Two rows, which leaves "Needs attention" in view on a 390 x 844 screen. */
export const MAIN_TILE_COUNT = 4;

export function MainTiles({ dashboard }: { dashboard: Dashboard }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const moduleTiles = useExtensions('dashboardTile').slice(0, MAIN_TILE_COUNT);
  const detailTiles = listDetailTiles(dashboard, t).slice(0, MAIN_TILE_COUNT - moduleTiles.length);
  return (
    <TileGrid>
      {moduleTiles.map((Tile, index) => (
        <Tile key={index} dashboard={dashboard} />
      ))}
      {detailTiles.map(({ count, route, ...tile }) => (
        <StatTile
          key={tile.label}
          {...tile}
          value={formatter.formatNumber(count)}
          onPress={() => navigation.navigate(...route)}
        />
      ))}
    </TileGrid>
  );
}

export function RemainingTiles({ dashboard }: { dashboard: Dashboard }) {
  const t = useTranslate();
  const tiles = useExtensions('dashboardTile').slice(MAIN_TILE_COUNT);
  return (
    tiles.length > 0 && (
      <>
        <SectionTitle title={t('dashboard.moreFigures')} />
        <TileGrid>
          {tiles.map((Tile, index) => (
            <Tile key={index} dashboard={dashboard} />
          ))}
        </TileGrid>
      </>
    )
  );
}
