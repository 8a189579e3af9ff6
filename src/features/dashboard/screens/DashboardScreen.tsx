import { QueryView, Screen, ScrollContent, SectionTitle, Skeleton, TileGrid } from '@/components';
import type { Dashboard } from '@/core/api';
import { Extensions, useExtensions } from '@/core/features';
import { useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { useCompany } from '@/core/session';
import { useUser } from '@/store';

import { DashboardHero } from '../components/DashboardHero';
import { MAIN_TILE_COUNT, MainTiles, RemainingTiles } from '../components/DashboardTiles';
import { FirstSteps } from '../components/FirstSteps';
import { dashboardQuery } from '../dashboard.api';
import { useFirstStepsStore } from '../first-steps';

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

  return (
    <Screen
      greeting={t(`dashboard.greeting.${getPartOfDay(useNow())}`)}
      title={firstName}
      actions={<Extensions point="dashboardHeaderAction" props={{}} />}
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView
          result={result}
          skeleton={<Skeleton blockHeights={[148]} tileCount={MAIN_TILE_COUNT} rowCount={3} />}
        >
          {(dashboard) => <DashboardContent dashboard={dashboard} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function DashboardContent({ dashboard }: { dashboard: Dashboard }) {
  const t = useTranslate();
  const { membershipId } = useCompany();
  const hasActions = useExtensions('dashboardAction').length > 0;
  const areStepsHidden = useFirstStepsStore((state) =>
    state.hiddenMembershipIds.includes(membershipId),
  );
  const showsSteps = !areStepsHidden && dashboard.firstSteps.some((step) => !step.done);
  // In a new company the first steps replace the empty attention list.
  const showsAttention = dashboard.attention.length > 0 || !showsSteps;

  return (
    <>
      <DashboardHero dashboard={dashboard} />
      <MainTiles dashboard={dashboard} />
      {showsAttention && <Extensions point="dashboardAttention" props={{ dashboard }} />}
      {showsSteps && <FirstSteps steps={dashboard.firstSteps} />}
      {hasActions && <SectionTitle title={t('dashboard.quickActions')} />}
      <TileGrid>
        <Extensions point="dashboardAction" props={{}} />
      </TileGrid>
      <RemainingTiles dashboard={dashboard} />
    </>
  );
}
