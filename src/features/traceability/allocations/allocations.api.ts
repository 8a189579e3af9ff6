/** Allocations are writes to their trip, so that they stay in order with the trip's other writes. */

import {
  createLotAllocation,
  deleteLotAllocation,
  type Lot,
  type StopKind,
  type StopLot,
  type Trip,
} from '@/core/api';
import { joinDetails } from '@/core/format';
import { translate } from '@/core/i18n';
import { defineMutation } from '@/core/offline';
import { changeStop } from '@/features/transport';

interface AllocationInput extends StopLot {
  stopId: string;
}

/** Pickups and deliveries each count up to the lot's weight. */
export function getUnallocatedWeight({ weightKg, allocated }: Lot, kind: StopKind): number {
  const allocatedKg = allocated?.[`${kind}Kg`] ?? 0;
  return Math.max(Math.round((weightKg - allocatedKg) * 1000) / 1000, 0);
}

/** Replaces the allocation in its stop, whose load is the sum of its lots. */
function replaceAllocation(
  trip: Trip,
  { stopId, allocationId }: AllocationInput,
  replacement: StopLot[],
): Trip {
  return changeStop(trip, stopId, (stop) => {
    const lots = [
      ...(stop.lots ?? []).filter((lot) => lot.allocationId !== allocationId),
      ...replacement,
    ];
    return { lots, loadKg: lots.reduce((sum, lot) => sum + lot.weightKg, 0) || null };
  });
}

export const allocationMutations = {
  add: defineMutation<Trip, AllocationInput>({
    name: 'trip.addLot',
    entity: 'trip',
    send: (_, { allocationId, lotId, stopId, weightKg }, options) =>
      createLotAllocation({ id: allocationId, lotId, stopId, weightKg }, options),
    applyChange: (trip, input) => replaceAllocation(trip, input, [input]),
    describe: ({ code }) => joinDetails(translate('allocations.assigned'), code),
  }),
  remove: defineMutation<Trip, AllocationInput>({
    name: 'trip.removeLot',
    entity: 'trip',
    send: (_, { allocationId }, options) => deleteLotAllocation(allocationId, options),
    applyChange: (trip, input) => replaceAllocation(trip, input, []),
    describe: ({ code }) => joinDetails(translate('allocations.removed'), code),
  }),
};
