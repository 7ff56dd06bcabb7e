import { signInAnonymously } from 'firebase/auth';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type * as z from 'zod/mini';

import type { Callable } from '@/lib/contracts/callable';
import { entrySchema } from '@/lib/contracts/entry';
import { eventSchema } from '@/lib/contracts/event';
import { CallError } from '@/lib/contracts/failures';
import type { LivePosition } from '@/lib/contracts/feed';
import { ENTRIES_PATH, getEventPath } from '@/lib/contracts/paths';
import { callFunction } from '@/lib/firebase/callFunction';
import {
  writeFeed,
  writeHistory,
  type RidingEntry,
} from '@/lib/firebase/positionWrites';
import { throwUnreachable } from '@/lib/firebase/requests';
import type { Adapters } from '@/types/services';

export type EventClient = ReturnType<typeof createEventClient>;

/** Every request that the app makes for an event. None is queued or retried here. */
export function createEventClient({
  backend,
  clock,
}: Pick<Adapters, 'backend' | 'clock'>) {
  function getClients() {
    if (!backend) throw new Error('Events need a backend, which is null');
    return backend.getClients();
  }

  async function getUser() {
    const { auth } = getClients();
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function fetchOwnEntries(...filters: QueryConstraint[]) {
    const user = await getUser();
    if (!user) throw new CallError('unauthenticated');
    const { docs } = await getDocs(
      query(
        collection(getClients().firestore, ENTRIES_PATH),
        where('uid', '==', user.uid),
        ...filters,
      ),
    ).catch(throwUnreachable);
    return docs.map((snapshot) => entrySchema.parse(snapshot.data()));
  }

  return {
    getClients,
    getUser,
    fetchOwnEntries,

    /** Creates an anonymous user unless there is a user. */
    async ensureUser() {
      if (!(await getUser()))
        await signInAnonymously(getClients().auth).catch(throwUnreachable);
    },

    callFunction: <Input extends z.ZodMiniType, Output extends z.ZodMiniType>(
      callable: Callable<Input, Output>,
      input: z.input<Input>,
    ) => callFunction(getClients().functions, callable, input),

    async fetchEvent(code: string) {
      const snapshot = await getDoc(
        doc(getClients().firestore, getEventPath(code)),
      ).catch(throwUnreachable);
      return snapshot.exists() ? eventSchema.parse(snapshot.data()) : null;
    },

    fetchOwnEntry: async (eventCode: string) =>
      (await fetchOwnEntries(where('eventCode', '==', eventCode))).at(0) ??
      null,

    writeFeed: (
      entry: RidingEntry,
      position: LivePosition,
      historyCount: number,
    ) =>
      writeFeed(getClients().firestore, entry, {
        position,
        historyCount,
        sentAt: clock.now(),
      }),

    writeHistory: (entry: RidingEntry, positions: LivePosition[]) =>
      writeHistory(getClients().firestore, entry, positions),
  };
}
