import { translate } from '@/core/i18n';
import { discardWrite, writeSender } from '@/core/offline';
import { refetchTopics } from '@/core/queries';
import { showSnackbar } from '@/store';

import { tripMutations } from '../trips/trips.mutations';

const OBSOLETE_FINISH_CODES = [
  // A manager added a stop, whose result would wait behind the refused Finish.
  'stops_incomplete',
  // A manager has already finished or aborted the trip.
  'trip_completed',
] as const;

/** Discards each refused Finish that no retry can complete. Returns the function that unsubscribes. */
export function discardObsoleteFinishes(): () => void {
  return writeSender.subscribe((write, outcome) => {
    if (write.mutationName !== tripMutations.finish.name || outcome.status !== 'refused') {
      return;
    }
    const code = OBSOLETE_FINISH_CODES.find((candidate) => candidate === outcome.error.code);
    if (code) {
      void refetchTopics(['trip']);
      discardWrite(write).then(
        () => showSnackbar(translate(`errors.${code}`)),
        () => showSnackbar(translate('errors.storage_failed')),
      );
    }
  });
}
