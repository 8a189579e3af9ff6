import { useMemo } from 'react';

import { announceSuccess, showSnackbar } from '@/store';

import type { Identified, MutationDefinition } from './mutations';
import { enqueueWrite, submitWrite, type WriteRequest } from './write-queue';
import { describeError, translate } from '../i18n';

interface WriteFeedback {
  /** Shown in a snackbar once the change is saved. */
  message?: string;
  /** Adds Undo to the snackbar. */
  onUndo?(): void;
}

export interface Writer<Input> {
  /**
   * For one-tap actions: shows the change at once. Resolves to false, after telling the user,
   * when the device could not store it. A later refusal appears under Pending changes.
   */
  enqueue(request: WriteRequest<Input> & WriteFeedback): Promise<boolean>;
  /** For forms: waits for the server when online, and rejects with an `ApiError` on a refusal. */
  submit(request: WriteRequest<Input> & WriteFeedback): Promise<void>;
}

function announceWrite(message: string | undefined, onUndo: WriteFeedback['onUndo']): void {
  announceSuccess(message, onUndo && { label: translate('actions.undo'), onPress: onUndo });
}

/** The one path of every queueable write, online and offline. */
export function useWrite<Item extends Identified, Input>(
  mutation: MutationDefinition<Item, Input>,
): Writer<Input> {
  return useMemo(
    () => ({
      async enqueue(request) {
        try {
          await enqueueWrite(mutation, request);
        } catch (error) {
          showSnackbar(describeError(error));
          return false;
        }
        announceWrite(request.message, request.onUndo);
        return true;
      },
      async submit(request) {
        const status = await submitWrite(mutation, request);
        const messages = {
          acknowledged: request.message,
          deferred: translate('writes.savedOnDevice'),
          blocked: translate('writes.savedBehindRefusal'),
        };
        announceWrite(messages[status], request.onUndo);
      },
    }),
    [mutation],
  );
}
