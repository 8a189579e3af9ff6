import { useMutation } from '@tanstack/react-query';

import { announceSuccess, showSnackbar, useIsOffline } from '@/store';

import { describeError } from '../i18n';
import type { Topic } from '../queries/definitions';
import { refetchTopics } from '../queries/invalidation';

interface OnlineActionOptions {
  /** The action stays running until the queries of these topics are refetched. */
  topics?: Topic[];
  /** Shown in a snackbar on success. */
  message?: string;
}

export interface OnlineAction<Input, Result> {
  /** For buttons: shows a failure in a snackbar, and resolves to whether the action succeeded. */
  run(input: Input): Promise<boolean>;
  /** For forms: rejects with an `ApiError`. */
  submit(input: Input): Promise<Result>;
  isRunning: boolean;
  /** Disable the control and show `OfflineNotice` while this is true. */
  isOffline: boolean;
}

/** For actions that need the server's answer and are therefore never queued. */
export function useOnlineAction<Result, Input = void>(
  sendAction: (input: Input) => Promise<Result>,
  { topics = [], message }: OnlineActionOptions = {},
): OnlineAction<Input, Result> {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => sendAction(input),
    async onSuccess() {
      await refetchTopics(topics);
      announceSuccess(message);
    },
  });

  async function run(input: Input): Promise<boolean> {
    try {
      await mutateAsync(input);
      return true;
    } catch (error) {
      showSnackbar(describeError(error));
      return false;
    }
  }

  return { run, submit: mutateAsync, isRunning: isPending, isOffline: useIsOffline() };
}
