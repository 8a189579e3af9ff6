import { translate } from '@/core/i18n';
import { discardWrite, writeSender } from '@/core/offline';
import { refetchTopics } from '@/core/queries';
import { showSnackbar } from '@/store';

import { tripMutations } from '../trips/trips.mutations';

/**
 * Withdraws a Finish that the server refused because a manager had added a stop. In the queue it
 * would block that stop's result, without which no retry can succeed. Returns the function that stops.
 */
export function withdrawPrematureFinishes(): () => void {
  return writeSender.subscribe((write, outcome) => {
    if (
      write.mutationName === tripMutations.finish.name &&
      outcome.status === 'refused' &&
      outcome.error.code === 'stops_incomplete'
    ) {
      void refetchTopics(['trip']);
      discardWrite(write).then(
        () => showSnackbar(translate('errors.stops_incomplete')),
        () => showSnackbar(translate('errors.storage_failed')),
      );
    }
  });
}
