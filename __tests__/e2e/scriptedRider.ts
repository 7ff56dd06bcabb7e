import { randomUUID } from 'node:crypto';

import {
  arrayUnion,
  doc,
  serverTimestamp,
  Timestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';

import { createEmulatorBackend } from '@/dev/firebase/createEmulatorBackend';
import { createCourse, getCoursePointAt } from '@/lib/analysis/course/course';
import { decodeCourse } from '@/lib/contracts/courseCodec';
import { toHistoryChunks } from '@/lib/contracts/history';
import { getFeedPath } from '@/lib/contracts/paths';
import * as riderCalls from '@/lib/contracts/riderCalls';
import { buildShareLink } from '@/lib/contracts/shareLink';
import { callFunction } from '@/lib/firebase/callFunction';
import { signInAnonymously } from 'firebase/auth';

/** A rider without the app, who sends exactly the positions that a test gives. */
export async function createScriptedRider(event, siteUrl: string, claim = {}) {
  const { auth, firestore, functions } = createEmulatorBackend().getClients();
  const course = createCourse(decodeCourse(event.course));
  await signInAnonymously(auth);
  let entry = await callFunction(functions, riderCalls.claimBib, {
    eventCode: event.code,
    bib: 214,
    ...claim,
  });
  let positionCount = 0;

  async function updateEntry(callable, input = {}) {
    entry = await callFunction(functions, callable, {
      entryId: entry.id,
      rideId: entry.ride?.id,
      requestId: randomUUID(),
      ...input,
    });
  }

  function createPosition({ courseDistanceM = 0, ageS = 0, ...overrides }) {
    const { lat, lon } = getCoursePointAt(course, courseDistanceM);
    return {
      index: positionCount++,
      t: Date.now() - ageS * 1000,
      lat,
      lon,
      speedMps: 8,
      courseDistanceM,
      isOffCourse: false,
      isPaused: false,
      pace: { recentSpeedMps: 8, terrainEffort: 1 },
      ...overrides,
    };
  }

  return {
    getEntry: () => entry,
    getLink: () => buildShareLink(siteUrl, entry),
    setShareMode: (shareMode, team?) =>
      updateEntry(riderCalls.setShareMode, { shareMode, team }),
    revokeShareKey: () => updateEntry(riderCalls.revokeShareKey),
    finishRide: () => updateEntry(riderCalls.finishEventRide),
    eraseTrack: () => updateEntry(riderCalls.eraseRideTrack),
    leaveEvent: () => updateEntry(riderCalls.leaveEvent),
    async startRide() {
      await updateEntry(riderCalls.startEventRide, {
        rideId: randomUUID(),
        startedAgoMs: 0,
      });
      positionCount = entry.ride.firstIndex;
    },
    /** Each argument holds `courseDistanceM`, `ageS` or other fields of a LivePosition. */
    async sendPositions(...partialPositions) {
      const positions = partialPositions.map(createPosition);
      const batch = writeBatch(firestore);
      for (const { path, ...chunk } of toHistoryChunks(
        entry.id,
        entry.ride.id,
        positions,
      )) {
        batch.set(
          doc(firestore, path),
          {
            ...chunk,
            positions: arrayUnion(...chunk.positions),
            expiresAt: Timestamp.fromMillis(entry.ride.expiresAt),
          },
          { merge: true },
        );
      }
      await batch.commit();
      await updateDoc(doc(firestore, getFeedPath(entry.feedId)), {
        rideId: entry.ride.id,
        position: positions.at(-1),
        positionCount,
        sentAt: Date.now(),
        updatedAt: serverTimestamp(),
      });
    },
  };
}
