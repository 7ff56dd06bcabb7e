import {
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  type Firestore,
} from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type * as z from 'zod/mini';

import type { Callable } from '@/lib/contracts/callable';
import { feedSchema, type Feed } from '@/lib/contracts/feed';
import { getFeedPath } from '@/lib/contracts/paths';
import {
  authorizeSpectator,
  getMissedPositions,
  sendHeartbeat,
} from '@/lib/contracts/spectatorCalls';
import { callFunction } from '@/lib/firebase/callFunction';

/** A whole track is about 100 kB an hour, which a weak signal cannot carry within the default timeout. */
const TRACK_TIMEOUT_MS = 120_000;

export interface SpectatorClients {
  firestore: Firestore;
  functions: Functions;
}

export type SpectatorGateway = ReturnType<typeof createSpectatorGateway>;

export function createSpectatorGateway({
  firestore,
  functions,
}: SpectatorClients) {
  const bindCallable =
    <Input extends z.ZodMiniType, Output extends z.ZodMiniType>(
      callable: Callable<Input, Output>,
      timeoutMs?: number,
    ) =>
    (input: z.input<Input>) =>
      callFunction(functions, callable, input, timeoutMs);

  return {
    authorizeSpectator: bindCallable(authorizeSpectator, TRACK_TIMEOUT_MS),
    getMissedPositions: bindCallable(getMissedPositions, TRACK_TIMEOUT_MS),
    sendHeartbeat: bindCallable(sendHeartbeat),

    subscribeToFeed: (
      feedId: string,
      onFeed: (feed: Feed) => void,
      onError: () => void,
    ): (() => void) =>
      onSnapshot(
        doc(firestore, getFeedPath(feedId)),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, the cache reports a missing document. That is not a revoke.
          if (snapshot.metadata.fromCache) return;
          const feed = feedSchema.safeParse(
            snapshot.data() ?? { isOpen: false },
          );
          if (feed.success) onFeed(feed.data);
          else onError();
        },
        onError,
      ),

    /** Replaces a stream that may have died unnoticed, without waiting for the SDK's backoff. */
    async reconnectFeed(): Promise<void> {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
