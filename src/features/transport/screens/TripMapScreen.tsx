import { FormLoader, Screen } from '@/components';
import { useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useRecord } from '@/core/queries';

import { TripMap } from '../components/TripMap';
import { getTripTitle } from '../trips/trip-state';
import { tripQuery } from '../trips/trips.queries';

export function TripMapScreen() {
  const t = useTranslate();
  const result = useRecord(tripQuery, useRouteParams<'TripMap'>().tripId);
  return (
    <FormLoader title={t('trips.routeMap')} result={result}>
      {(trip) => (
        <Screen title={getTripTitle(trip)} subtitle={t('trips.routeMap')}>
          <TripMap trip={trip} />
        </Screen>
      )}
    </FormLoader>
  );
}
