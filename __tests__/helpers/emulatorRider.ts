import { randomUUID } from 'node:crypto';

import { signInAnonymously } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';

import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import type { Callable } from '@/lib/contracts/callable';
import type { EventEntry, ShareMode } from '@/lib/contracts/entry';
import { type LivePosition, POSITION_INTERVAL_MS } from '@/lib/contracts/feed';
import { getEntryPath } from '@/lib/contracts/paths';
import * as calls from '@/lib/contracts/riderCalls';
import { buildShareLink, parseShareLink } from '@/lib/contracts/shareLink';
import { callFunction } from '@/lib/firebase/callFunction';
import {
  type RidingEntry,
  writeFeed,
  writeHistory,
} from '@/lib/firebase/positionWrites';

export function createPosition(index: number, t = Date.now()): LivePosition {
  return {
    index,
    t,
    lat: 45 + index * 0.0007,
    lon: 6,
    speedMps: 8,
    courseDistanceM: index * 80,
    isOffCourse: false,
    isPaused: false,
    pace: { recentSpeedMps: 8, terrainEffort: 1 },
  };
}

export async function createGuest() {
  const clients = createEmulatorBackend().getClients();
  await signInAnonymously(clients.auth);
  return clients;
}

/** Positions here carry their index along the whole track already. */
const removeIndexOffset = (entry: EventEntry): RidingEntry => ({
  ...entry,
  ride: { ...entry.ride!, firstIndex: 0 },
});

let lastBib = 0;

/** A guest with a bib, who speaks the protocol without the app. */
export async function createRider(eventCode: string, claim = {}) {
  const { firestore, functions } = await createGuest();
  const input = { eventCode, bib: ++lastBib, ...claim };

  const rider = {
    entry: await callFunction(functions, calls.claimBib, input),
    positionCount: 0,
    /** How far the phone's clock is ahead of the server's. */
    clockOffsetMs: 0,

    getLink: () =>
      parseShareLink(
        new URL(buildShareLink('https://example.com', rider.entry)).hash,
      )!,

    call: (callable: Callable, overrides = {}): Promise<unknown> =>
      callFunction(functions, callable, {
        entryId: rider.entry.id,
        rideId: rider.entry.ride?.id,
        requestId: randomUUID(),
        ...overrides,
      }),

    async updateEntry(callable: Callable, overrides = {}) {
      rider.entry = (await rider.call(callable, overrides)) as EventEntry;
    },

    async reloadEntry() {
      const ref = doc(firestore, getEntryPath(rider.entry.id));
      rider.entry = (await getDoc(ref)).data() as EventEntry;
    },

    setShareMode: (shareMode: ShareMode, overrides = {}): Promise<void> =>
      rider.updateEntry(calls.setShareMode, { shareMode, ...overrides }),

    async startRide({
      rideId = `${randomUUID()}`,
      startedAgoMs = 0,
      ...input
    } = {}) {
      await rider.updateEntry(calls.startEventRide, {
        rideId,
        startedAgoMs,
        ...input,
      });
      rider.positionCount = rider.entry.ride!.firstIndex;
    },

    writeHistory: (positions: LivePosition[], entry: EventEntry) =>
      writeHistory(firestore, removeIndexOffset(entry), positions),

    writeFeed: (position: LivePosition, entry: EventEntry): Promise<void> =>
      writeFeed(firestore, removeIndexOffset(entry), {
        position,
        historyCount: rider.positionCount,
        sentAt: Date.now() + rider.clockOffsetMs,
      }),

    /** Sends the next `count` positions, of which the last is `ageMs` old. */
    async sendPositions(count: number, ageMs = 0) {
      const lastTime = Date.now() + rider.clockOffsetMs - ageMs;
      const positions = Array.from({ length: count }, (_, offset) =>
        createPosition(
          rider.positionCount++,
          lastTime - (count - 1 - offset) * POSITION_INTERVAL_MS,
        ),
      );
      await rider.writeHistory(positions, rider.entry);
      await rider.writeFeed(positions[count - 1], rider.entry);
      return positions;
    },
  };
  return rider;
}
