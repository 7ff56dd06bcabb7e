import { startTransition, useActionState } from 'react';

import { describeFailure } from '@/lib/text/failures';

type Action = () => Promise<unknown>;

/** Runs a user's action, and keeps the message of its failure for the page to show. */
export function useAsyncAction() {
  const [failureMessage, dispatchAction, isBusy] = useActionState(
    (_: string | undefined, action: Action) =>
      action().then(() => undefined, describeFailure),
    undefined,
  );
  return {
    runAction: (action: Action) =>
      startTransition(() => dispatchAction(action)),
    isBusy,
    failureMessage: isBusy ? undefined : failureMessage,
  };
}
