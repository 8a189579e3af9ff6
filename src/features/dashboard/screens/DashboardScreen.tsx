import {
  ChipBar,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
  Skeleton,
  TileGrid,
} from '@/components';
import { Extensions, useExtensions } from '@/core/features';
import { useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { useUser } from '@/store';

import { DashboardHero } from '../components/DashboardHero';
import { dashboardQuery } from '../dashboard.api';

function getPartOfDay(instant: number) {
  const hour = new Date(instant).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 19 ? 'afternoon' : 'evening';
}

export function DashboardScreen() {
  const t = useTranslate();
  const result = useValueQuery(dashboardQuery, undefined);
  const firstName = useUser()?.displayName.split(' ')[0] ?? '';
  const hasActions = useExtensions('dashboardAction').length > 0;

  return (
    <Screen greeting={t(`dashboard.greeting.${getPartOfDay(useNow())}`)} title={firstName}>
      <ScrollContent onRefresh={result.refetch}>
        <QueryView
          result={result}
          skeleton={<Skeleton blockHeights={[148]} tileCount={4} rowCount={2} />}
        >
          {(dashboard) => (
            <>
              <DashboardHero dashboard={dashboard} />
              <TileGrid>
                <Extensions point="dashboardTile" props={{ dashboard }} />
              </TileGrid>
              {hasActions && <SectionTitle title={t('dashboard.quickActions')} />}
              <ChipBar>
                <Extensions point="dashboardAction" props={{}} />
              </ChipBar>
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
