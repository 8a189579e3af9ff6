import { StatTile } from '@/components';
import type { TransportSummary } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { type Translate, useTranslate } from '@/core/i18n';
import { ActionTile, type DashboardProps, HeroFigure } from '@/features/dashboard';

import { TRUCK_ICON } from '../trips/trip-appearance';

function describeDay(
  t: Translate,
  { plannedTodayCount, completedTodayCount }: TransportSummary,
): string {
  if (plannedTodayCount > 0) {
    return t('trips.toStartToday', { count: plannedTodayCount });
  }
  return completedTodayCount > 0
    ? t('trips.completedToday', { count: completedTodayCount })
    : t('trips.noneToStart');
}

export function TransportHero({ dashboard: { transport } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    transport && (
      <HeroFigure
        label={t('trips.onTheRoadNow')}
        value={formatter.formatNumber(transport.activeTripCount)}
        caption={describeDay(t, transport)}
      />
    )
  );
}

export function TripsTile({ dashboard: { transport } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    transport && (
      <StatTile
        icon={TRUCK_ICON}
        color="transport"
        label={t('trips.activeTrips')}
        value={formatter.formatNumber(transport.activeTripCount)}
        caption={
          transport.activeTripCount > 0
            ? t('trips.stopsDone', {
                done: transport.completedStopCount,
                count: transport.activeStopCount,
              })
            : describeDay(t, transport)
        }
        onPress={() =>
          navigation.navigate('Trips', { view: transport.activeTripCount > 0 ? 'map' : 'list' })
        }
      />
    )
  );
}

export function PlanTripAction() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      color="transport"
      icon={TRUCK_ICON}
      label={t('planning.newTrip')}
      onPress={() => navigation.navigate('TripForm')}
    />
  );
}
