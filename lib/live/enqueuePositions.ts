import { CONTINUE_WINDOW_MS } from '@/lib/contracts/entry';
import { isAtFinish } from '@/lib/contracts/feed';
import type { Transaction } from '@/lib/database/database';
import {
  selectEntries,
  updateEventRide,
  type StoredEntry,
} from '@/lib/database/eventQueries';
import {
  activeRides,
  eventRides,
  queuedPositions,
  type ActiveRideRow,
  type EventRideRow,
} from '@/lib/database/schema';
import { findMilestones } from '@/lib/live/milestones';
import { isRideSampled, type RideSampler } from '@/lib/live/rideSampler';
import { isPaused } from '@/lib/recording/timeline';
import type { EventDetails } from '@/types/live';

/** The only way for a ride to get a queue. The server later confirms `resumeDistanceM`. */
function insertEventRide(
  tx: Transaction,
  entry: StoredEntry,
  { id, startedAt }: ActiveRideRow,
) {
  const previous = entry.rides.findLast(
    (ride) => ride.lastPosition && !ride.isDeleted,
  )?.lastPosition;
  const isRecent = !!previous && startedAt - previous.t <= CONTINUE_WINDOW_MS;
  const isRepeat = isRecent && isAtFinish(previous, entry.event);
  const resumeDistanceM =
    isRecent && !isRepeat ? previous.courseDistanceM : null;
  return tx
    .insert(eventRides)
    .values({
      rideId: id,
      entryId: entry.id,
      startedAt,
      state: 'starting',
      resumeDistanceM,
      isRepeat,
      notifiedDistanceM: 0,
    })
    .returning()
    .get();
}

interface QueueContext {
  now: number;
  sampleRide: RideSampler['sampleRide'];
}

async function enqueueRidePositions(
  tx: Transaction,
  event: EventDetails,
  ride: EventRideRow,
  {
    activeRide,
    now,
    sampleRide,
  }: QueueContext & { activeRide?: ActiveRideRow },
) {
  const { rideId } = ride;
  const isStopped = activeRide?.id !== rideId;
  const activeStatus =
    activeRide && isPaused(activeRide) ? 'paused' : 'recording';
  const rideStatus = isStopped ? 'finished' : activeStatus;
  const { positions, isComplete, checkpoint } = await sampleRide(
    tx,
    event,
    ride,
    { rideStatus, now },
  );
  for (const position of positions) {
    await tx
      .insert(queuedPositions)
      .values({ rideId, positionIndex: position.index, position });
  }

  const lastPosition = positions.at(-1) ?? ride.lastPosition;
  const endReason = isComplete ? 'completed' : isStopped ? 'stopped' : null;
  const { messages, notifiedDistanceM } = findMilestones(
    event,
    { ...ride, endReason },
    positions,
  );
  await updateEventRide(tx, rideId, {
    checkpoint,
    lastPosition,
    endReason,
    notifiedDistanceM,
    // The server never learns of a repeat that did not set off.
    ...(ride.isRepeat && endReason && !lastPosition && { state: 'uploaded' }),
  });
  return { messages, lastPosition };
}

/**
 * Brings the queue up to date with the stored fixes. Positions and the checkpoint that follows them commit
 * together, so a kill neither loses nor repeats one.
 */
export async function enqueuePositions(tx: Transaction, context: QueueContext) {
  const activeRide = await tx.select().from(activeRides).get();
  const notifications: { entryId: string; message: string }[] = [];
  let lastPositionAt = context.now;

  for (const entry of await selectEntries(tx)) {
    if (entry.state !== 'active') continue;
    const addNotification = (message: string) =>
      notifications.push({ entryId: entry.id, message });
    const rides: EventRideRow[] = entry.rides.filter(isRideSampled);
    if (
      activeRide?.eventEntryId === entry.id &&
      !entry.rides.some(({ rideId }) => rideId === activeRide.id)
    ) {
      rides.push(await insertEventRide(tx, entry, activeRide));
      addNotification(`Your ride in ${entry.event.name} has started.`);
    }
    for (const ride of rides) {
      const { messages, lastPosition } = await enqueueRidePositions(
        tx,
        entry.event,
        ride,
        { ...context, activeRide },
      );
      messages.forEach(addNotification);
      lastPositionAt = lastPosition?.t ?? -Infinity;
    }
  }
  return { notifications, lastPositionAt };
}
