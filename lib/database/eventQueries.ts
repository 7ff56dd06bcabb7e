import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';

import { createCourse } from '@/lib/analysis/course/course';
import { decodeCourse } from '@/lib/contracts/courseCodec';
import type { EventEntry } from '@/lib/contracts/entry';
import type { CyclingEvent } from '@/lib/contracts/event';
import type { Transaction } from '@/lib/database/database';
import {
  activeRides,
  eventEntries,
  eventRides,
  events,
  queuedPositions,
  rides,
  type EntryRow,
  type EventRideRow,
} from '@/lib/database/schema';
import type { Course } from '@/types/course';
import type { EntryState, EventDetails, EventRideState } from '@/types/live';

export interface StoredEventRide extends EventRideRow {
  /** The rider discarded or deleted the ride. */
  isDeleted: boolean;
}

export interface StoredEntry extends EntryRow {
  event: EventDetails;
  /** Oldest first. */
  rides: StoredEventRide[];
}

export const isRideOpen = ({ state }: EventRideRow) =>
  state === 'starting' || state === 'sharing';

export const getPositionCount = ({ lastPosition }: EventRideRow) =>
  lastPosition ? lastPosition.index + 1 : 0;

export async function selectEntries(tx: Transaction): Promise<StoredEntry[]> {
  const entryRows = await tx
    .select({ row: eventEntries, event: events.details })
    .from(eventEntries)
    .innerJoin(events, eq(events.code, eventEntries.eventCode));
  const rideRows = await tx
    .select({ row: eventRides, activeId: activeRides.id, finishedId: rides.id })
    .from(eventRides)
    .leftJoin(activeRides, eq(activeRides.id, eventRides.rideId))
    .leftJoin(rides, eq(rides.id, eventRides.rideId))
    .orderBy(eventRides.sequence);
  const storedRides = rideRows.map(({ row, activeId, finishedId }) => ({
    ...row,
    isDeleted: activeId === null && finishedId === null,
  }));
  return entryRows.map(({ row, event }) => ({
    ...row,
    event,
    rides: storedRides.filter(({ entryId }) => entryId === row.id),
  }));
}

export type CourseKey = Pick<EventDetails, 'id' | 'code' | 'courseVersion'>;

let cachedCourse: { key: string; course: Course } | undefined;

/** Keeps the last course, because a ride needs the same one for every position. */
export async function selectCourse(
  tx: Transaction,
  { id, code, courseVersion }: CourseKey,
): Promise<Course> {
  // The organiser's form chooses `id`, so only `code` is unique on the server.
  const key = `${code}/${id}/${courseVersion}`;
  if (cachedCourse?.key !== key) {
    const [row] = await tx.select().from(events).where(eq(events.code, code));
    cachedCourse = {
      key: `${code}/${id}/${row.details.courseVersion}`,
      course: createCourse(decodeCourse(row.course)),
    };
  }
  return cachedCourse.course;
}

export async function saveEvent(
  tx: Transaction,
  { course, ...details }: CyclingEvent,
) {
  await tx
    .insert(events)
    .values({ code: details.code, details, course })
    .onConflictDoUpdate({ target: events.code, set: { details, course } });
}

/** Replaces the event's stored entry, unless that is the same one and still active. */
export async function insertEntry(
  tx: Transaction,
  entry: EventEntry,
  polledAt: number,
) {
  const { id, eventCode } = entry;
  await tx
    .delete(eventEntries)
    .where(
      and(
        eq(eventEntries.eventCode, eventCode),
        or(ne(eventEntries.id, id), ne(eventEntries.state, 'active')),
      ),
    );
  await tx
    .insert(eventEntries)
    .values({
      id,
      eventCode,
      entry,
      state: 'active',
      isTeamRefused: false,
      polledAt,
    })
    .onConflictDoNothing();
}

export async function updateEntry(
  tx: Transaction,
  entryId: string,
  changes: Partial<EntryRow>,
  condition?: SQL,
) {
  await tx
    .update(eventEntries)
    .set(changes)
    .where(and(eq(eventEntries.id, entryId), condition));
}

export async function updateEventRide(
  tx: Transaction,
  rideId: string,
  changes: Partial<EventRideRow>,
) {
  await tx.update(eventRides).set(changes).where(eq(eventRides.rideId, rideId));
}

/** Ends the uploads of the rides that match `condition`, and drops their queues. */
export async function closeEventRides(
  tx: Transaction,
  condition: SQL | undefined,
  state: EventRideState,
) {
  const rideIds = tx
    .select({ rideId: eventRides.rideId })
    .from(eventRides)
    .where(condition);
  await tx
    .delete(queuedPositions)
    .where(inArray(queuedPositions.rideId, rideIds));
  await tx.update(eventRides).set({ state }).where(condition);
}

/** Stores the server's copy of an entry, which also tells whether another ride has taken over. */
export async function saveServerEntry(tx: Transaction, entry: EventEntry) {
  await updateEntry(tx, entry.id, { entry });
  const isSuperseded = and(
    eq(eventRides.entryId, entry.id),
    eq(eventRides.state, 'sharing'),
    ne(eventRides.rideId, entry.ride?.id ?? ''),
  );
  await closeEventRides(tx, isSuperseded, 'superseded');
}

/** Drops everything that was waiting to be sent for the entry. */
export async function closeEntry(
  tx: Transaction,
  entryId: string,
  state: Exclude<EntryState, 'active'>,
) {
  await updateEntry(tx, entryId, {
    state,
    pendingRevokeId: null,
    pendingModeChange: null,
  });
  await tx.delete(eventRides).where(eq(eventRides.entryId, entryId));
}
