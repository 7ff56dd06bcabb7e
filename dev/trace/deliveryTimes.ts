import type { TraceEvent } from '@/dev/trace/parseTrace';

/** The longest run of future-dated locations that is recognised. */
const LOOKAHEAD_EVENT_COUNT = 30;

/**
 * The phone's clock at each event, which a trace does not record. It follows the timestamps, but never
 * runs backwards and ignores a location that is dated after later ones.
 */
export function computeDeliveryTimes(events: TraceEvent[]): number[] {
  const finalTimestamp =
    events.findLast((event) => event.type === 'location')?.timestamp ??
    Infinity;
  let now = -Infinity;

  return events.map(({ type, timestamp }, index) => {
    const previous = events[index - 1];
    const later =
      events[Math.min(index + LOOKAHEAD_EVENT_COUNT, events.length - 1)];
    if (type !== 'location' || !previous) {
      now = Math.max(now, timestamp);
    } else if (timestamp <= later.timestamp) {
      // Locations that never catch up with the phone's clock are on a clock of their own.
      const hasClockOffset =
        previous.type === 'location' &&
        timestamp <= finalTimestamp &&
        finalTimestamp < now;
      now = Math.max(
        now,
        hasClockOffset ? now + timestamp - previous.timestamp : timestamp,
      );
    }
    return now;
  });
}
