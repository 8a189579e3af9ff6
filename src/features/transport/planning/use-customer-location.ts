import { normalizeText } from '@/core/format';
import { useRecord, useValueQuery } from '@/core/queries';
import { customerQuery, formatAddressLine } from '@/features/customers';
import type { Coordinate } from '@/platform';

import { stopSuggestionsQuery } from '../trips/trips.queries';

/** Returns a customer's address, and its pin when an earlier stop had that address. */
export function useCustomerLocation(customerId: string | null | undefined): {
  address: string;
  pin: Coordinate | undefined;
} {
  const address = formatAddressLine(useRecord(customerQuery, customerId).data?.address ?? '');
  const earlierStops = useValueQuery(stopSuggestionsQuery, address).data;
  const pin = earlierStops?.find((stop) => normalizeText(stop.address) === normalizeText(address));
  return { address, pin };
}
