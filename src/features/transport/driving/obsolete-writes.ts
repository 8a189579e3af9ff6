import { describeError, translate } from '@/core/i18n';
import { discardWrite, writeSender } from '@/core/offline';
import { refetchTopics } from '@/core/queries';
import { showSnackbar } from '@/store';

import { tripMutations } from '../trips/trips.mutations';

const { finish, sendPositions } = tripMutations;

/** The refusal codes that make a write obsolete, by mutation name. */
const OBSOLETE_CODES: Record<string, string[]> = {
  // A manager has ended the trip, or added a stop whose result would wait behind the Finish.
  [finish.name]: ['trip_completed', 'stops_incomplete'],
  // Positions wait for their Start, so these codes mean that the driver has discarded it.
  [sendPositions.name]: ['trip_not_started', 'trip_cancelled', 'not_found'],
};

/** Discards each refused write that is obsolete. Returns the function that unsubscribes. */
export function discardObsoleteWrites(): () => void {
  return writeSender.subscribe((write, outcome) => {
    if (
      outcome.status !== 'refused' ||
      !OBSOLETE_CODES[write.mutationName]?.includes(outcome.error.code)
    ) {
      return;
    }
    if (write.mutationName === finish.name) {
      void refetchTopics(['trip']);
      showSnackbar(describeError(outcome.error));
    }
    discardWrite(write).catch(() => showSnackbar(translate('errors.storage_failed')));
  });
}
