import { cross, sort } from 'd3-array';

import { getDistanceM } from '@/lib/analysis/geometry';
import type { RideTrace } from '@/lib/analysis/log/rideTrace';
import { findPasses, type Pass } from '@/lib/analysis/matching/passes';
import { clamp, createWindowDelta } from '@/lib/analysis/numeric';
import type { SegmentGeometry } from '@/types/log';
import type { DistanceRange } from '@/types/map';

export const CLIMB_MATCH_RADIUS_M = 50;
/** Besides the match radius at each end, the ridden length may differ from the climb's by this share. */
const MAX_LENGTH_ERROR_SHARE = 0.1;
/** A smaller offset from an end is position error, and not a turn short of it. */
const POSITION_ERROR_M = 15;

export interface ClimbAttempt extends DistanceRange {
  /** Whole seconds, so that times that read the same rank the same. */
  durationS: number;
  avgSpeedMps: number;
}

type PassPair = [start: Pass, end: Pass];

const getRiddenLengthM = ([start, end]: PassPair) =>
  end.distanceM - start.distanceM;

/** Passes of the two ends that are about the climb's length apart, the closest fit first. */
function findPassPairs(
  { line }: RideTrace,
  climb: SegmentGeometry,
): PassPair[] {
  const getLengthErrorM = (pair: PassPair) =>
    Math.abs(getRiddenLengthM(pair) - climb.lengthM);
  const maxErrorM =
    2 * CLIMB_MATCH_RADIUS_M + MAX_LENGTH_ERROR_SHARE * climb.lengthM;
  return sort(
    cross(
      findPasses(line, climb.start, CLIMB_MATCH_RADIUS_M),
      findPasses(line, climb.end, CLIMB_MATCH_RADIUS_M),
    ).filter((pair) => getLengthErrorM(pair) <= maxErrorM),
    (pair) => getLengthErrorM(pair) + pair[0].offsetM + pair[1].offsetM,
  );
}

/** The ride's own climbs with both ends in the match radius, whichever road joins them. */
function findDetectedPairs(
  { climbs }: RideTrace,
  climb: SegmentGeometry,
): PassPair[] {
  return climbs
    .map(({ start, end, startDistanceM, lengthM }): PassPair => [
      { distanceM: startDistanceM, offsetM: getDistanceM(start, climb.start) },
      {
        distanceM: startDistanceM + lengthM,
        offsetM: getDistanceM(end, climb.end),
      },
    ])
    .filter((pair) =>
      pair.every(({ offsetM }) => offsetM <= CLIMB_MATCH_RADIUS_M),
    );
}

function measureAttempt(
  { track }: RideTrace,
  climb: SegmentGeometry,
  pair: PassPair,
): ClimbAttempt {
  const [start, end] = pair;
  const getClockS = createWindowDelta(track.distanceM, track.clockS);
  const getMovingS = createWindowDelta(track.distanceM, track.movingS);
  // Position error decides on which side of an end a wait falls, so a wait near one never counts.
  const innerStartM = start.distanceM + CLIMB_MATCH_RADIUS_M;
  const innerEndM = end.distanceM - CLIMB_MATCH_RADIUS_M;
  const riddenS =
    getMovingS(start.distanceM, innerStartM) +
    getClockS(innerStartM, innerEndM) +
    getMovingS(innerEndM, end.distanceM);

  // Turning short of an end must not shorten the time: the rest is added at the same pace.
  const riddenM = getRiddenLengthM(pair);
  const getShortfallM = (pass: Pass) =>
    pass.offsetM > POSITION_ERROR_M ? pass.offsetM : 0;
  const missingM = clamp(
    climb.lengthM - riddenM,
    0,
    getShortfallM(start) + getShortfallM(end),
  );
  const durationS = Math.max(1, Math.round(riddenS * (1 + missingM / riddenM)));
  return {
    startDistanceM: start.distanceM,
    endDistanceM: end.distanceM,
    durationS,
    avgSpeedMps: climb.lengthM / durationS,
  };
}

/** Each time that the ride went from the start of `climb` to its end. Attempts never overlap. */
export function findClimbAttempts(
  trace: RideTrace,
  climb: SegmentGeometry,
): ClimbAttempt[] {
  const attempts: ClimbAttempt[] = [];
  for (const pair of [
    ...findPassPairs(trace, climb),
    ...findDetectedPairs(trace, climb),
  ]) {
    const hasOverlap = attempts.some(
      ({ startDistanceM, endDistanceM }) =>
        Math.min(endDistanceM, pair[1].distanceM) -
          Math.max(startDistanceM, pair[0].distanceM) >
        0,
    );
    if (!hasOverlap) attempts.push(measureAttempt(trace, climb, pair));
  }
  return sort(attempts, (attempt) => attempt.startDistanceM);
}
