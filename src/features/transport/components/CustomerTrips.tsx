import { useState } from 'react';

import { Button, QueryView, Row, RowGroup, SectionTitle, Skeleton } from '@/components';
import type { Customer } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { TripRow } from './TripRow';
import { tripsQuery } from '../trips/trips.queries';

const PREVIEW_COUNT = 5;

export function CustomerTrips({ customer }: { customer: Customer }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const result = usePagedList(tripsQuery, { period: 'all', customerId: customer.id });
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && (result.data?.length ?? 0) > PREVIEW_COUNT;
  const showMore = isTruncated ? () => setIsExpanded(true) : result.loadMore;

  return (
    <>
      <SectionTitle title={t('trips.title')} />
      <QueryView isCompact result={result} skeleton={<Skeleton rowCount={2} />}>
        {(trips) => (
          <RowGroup>
            <Row
              icon="add"
              title={t('planning.planTrip')}
              subtitle={trips.length === 0 ? t('trips.noneForCustomer') : undefined}
              isDisabled={customer.deleted}
              onPress={() => navigation.navigate('TripForm', { customerId: customer.id })}
            />
            {(isTruncated ? trips.slice(0, PREVIEW_COUNT) : trips).map((trip) => (
              <TripRow key={trip.id} trip={trip} showsDate />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {showMore && <Button variant="text" label={t('trips.showEarlier')} onPress={showMore} />}
    </>
  );
}
