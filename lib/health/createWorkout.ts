import { mode, pairs, range } from 'd3-array';

import {
  createCleanTrackInSteps,
  type CleanTrack,
} from '@/lib/analysis/cleanTrack';
import type { Coroutine } from '@/lib/analysis/coroutine';
import {
  accumulateRows,
  createInterpolator,
  splitRuns,
} from '@/lib/analysis/numeric';
import type { Workout, WorkoutInterval } from '@/types/health';
import type { Fix } from '@/types/track';

/** Health Connect takes 1 MB in a record, and the route and the heart rate are one record each. */
export const MAX_SAMPLE_COUNT = 5000;
/** Health Connect takes 1,000 km in a record. A constant count lets each save overwrite every earlier record. */
const DISTANCE_INTERVAL_COUNT = 100;
/** Health Connect refuses a whole record for one reading above this. */
const MAX_HEART_RATE_BPM = 300;
const MIN_DURATION_MS = 1000;
/** A longer interval between two fixes is taken for a clock error. */
const MAX_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
/** Both libraries require an accuracy, and files have none. */
const DEFAULT_ACCURACY_M = 10;

const hasHeartRate = ({ hr }: Fix) => !!hr && hr <= MAX_HEART_RATE_BPM;

/** Evenly spaced items, with the first and the last. */
function limitSamples<Item>(items: Item[]): Item[] {
  if (items.length <= MAX_SAMPLE_COUNT) return items;
  const step = (items.length - 1) / (MAX_SAMPLE_COUNT - 1);
  return range(MAX_SAMPLE_COUNT).map(
    (index) => items[Math.round(index * step)],
  );
}

/** Strictly increasing times for the rows, on the clock that most fixes agree on. */
function computeTimes({ fixes }: CleanTrack): Float64Array {
  const offsetsMs = accumulateRows(fixes.length, (row) => {
    const intervalMs = fixes[row].t - fixes[row - 1].t;
    return intervalMs > 0 && intervalMs <= MAX_INTERVAL_MS ? intervalMs : 1000;
  });
  const startedAt = mode(fixes.map((fix, row) => fix.t - offsetsMs[row]));
  return offsetsMs.map((offsetMs) => startedAt + offsetMs);
}

/** `fixes` is the trimmed range. Null if it holds no riding. */
export function* createWorkoutInSteps(
  identity: Pick<Workout, 'rideId' | 'name' | 'version'>,
  fixes: readonly Fix[],
): Coroutine<Workout | null> {
  const track = yield* createCleanTrackInSteps(fixes);
  if (!track.distanceM.at(-1)) return null;
  const times = computeTimes(track);
  yield;
  const runs = splitRuns(
    range(times.length),
    (previousRow, row) => track.elapsedS[row] === track.elapsedS[previousRow],
  ).filter((run) => times[run.at(-1)!] - times[run[0]] >= MIN_DURATION_MS);
  if (runs.length === 0) return null;

  const boundaries = runs.flatMap((run) => [times[run[0]], times[run.at(-1)!]]);
  const startedAt = boundaries[0];
  // Health Connect refuses a location at the end time of its session.
  const endedAt = boundaries.pop()! + 1;
  const getDistanceM = createInterpolator(times, track.distanceM);
  const createInterval = (start: number, end: number): WorkoutInterval => ({
    startedAt: start,
    endedAt: end,
    distanceM: Math.max(0, getDistanceM(end) - getDistanceM(start)),
  });
  const intervalMs = (endedAt - startedAt) / DISTANCE_INTERVAL_COUNT;
  const rows = runs.flat();
  yield;

  return {
    ...identity,
    ...createInterval(startedAt, endedAt),
    segments: pairs([...boundaries, endedAt], createInterval).map(
      (interval, index) => ({ ...interval, isPause: index % 2 === 1 }),
    ),
    distances: pairs(
      range(DISTANCE_INTERVAL_COUNT + 1).map(
        (index) => startedAt + Math.round(index * intervalMs),
      ),
      createInterval,
    ),
    route: limitSamples(rows).map((row) => ({
      t: times[row],
      lat: track.fixes[row].lat,
      lon: track.fixes[row].lon,
      altM: Number.isNaN(track.altitudeM[row]) ? null : track.altitudeM[row],
      speedMps: track.speedMps[row],
      accuracyM: track.fixes[row].accuracyM ?? DEFAULT_ACCURACY_M,
    })),
    heartRates: limitSamples(
      rows.filter((row) => hasHeartRate(track.fixes[row])),
    ).map((row) => ({ t: times[row], bpm: track.fixes[row].hr! })),
  };
}
