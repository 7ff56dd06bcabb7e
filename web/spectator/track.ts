import { COURSE_RADIUS_M } from '@/lib/analysis/course/course';
import type { LivePosition } from '@/lib/contracts/feed';
import type { LatLon } from '@/types/track';

export const MAX_LINE_POINT_COUNT = 120;
const MAX_POSITION_GAP_MS = 120_000;
const MIN_MOVING_SPEED_MPS = 1;
/** Faster progress than this is a shortcut, so the stops in between were never passed. */
const MAX_PROGRESS_SPEED_MPS = 40;

/** All that the page needs from past positions. Times are on the rider's clock. */
export interface Track {
  /** Lines that no longer change, so the map draws each of them once. */
  closedLines: LatLon[][];
  openLine: LatLon[];
  lastPosition: LivePosition | null;
  stationarySince: number | null;
  /** By the stop's `distanceM`. */
  stopPassTimes: Partial<Record<number, number>>;
}

export const EMPTY_TRACK: Track = {
  closedLines: [],
  openLine: [],
  lastPosition: null,
  stationarySince: null,
  stopPassTimes: {},
};

export function getCoordinates({ lat, lon }: LivePosition): LatLon | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function isStationary({ speedMps, isPaused }: LivePosition): boolean {
  return isPaused || (speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS);
}

/** False if the rider's way between the two positions is unknown. */
function areContinuous(from: LivePosition, to: LivePosition): boolean {
  return (
    to.index === from.index + 1 &&
    (to.t - from.t <= MAX_POSITION_GAP_MS ||
      Math.abs(to.courseDistanceM - from.courseDistanceM) <= COURSE_RADIUS_M)
  );
}

function findPassTime(from: LivePosition, to: LivePosition, distanceM: number) {
  const progressM = to.courseDistanceM - from.courseDistanceM;
  const intervalMs = to.t - from.t;
  const isPassed =
    from.courseDistanceM < distanceM &&
    distanceM <= to.courseDistanceM &&
    progressM <= (MAX_PROGRESS_SPEED_MPS * intervalMs) / 1000;
  return isPassed
    ? from.t + (intervalMs * (distanceM - from.courseDistanceM)) / progressM
    : null;
}

/** Returns `track` itself if it already reaches `position.index`. */
export function appendPosition(
  track: Track,
  position: LivePosition,
  restStops: { distanceM: number }[],
): Track {
  const previous = track.lastPosition;
  if (previous && position.index <= previous.index) return track;

  let { closedLines, openLine, stopPassTimes } = track;
  const point = getCoordinates(position);
  const isContinuous = previous !== null && areContinuous(previous, position);
  const isJoined = isContinuous && point !== null;
  if (!isJoined || openLine.length >= MAX_LINE_POINT_COUNT) {
    if (openLine.length > 0) closedLines = [...closedLines, openLine];
    openLine = isJoined ? openLine.slice(-1) : [];
  }

  for (const { distanceM } of restStops) {
    const passTime = isContinuous
      ? findPassTime(previous, position, distanceM)
      : null;
    if (passTime !== null)
      stopPassTimes = { ...stopPassTimes, [distanceM]: passTime };
  }

  return {
    closedLines,
    openLine: point ? [...openLine, point] : openLine,
    lastPosition: position,
    stationarySince: isStationary(position)
      ? ((isContinuous ? track.stationarySince : null) ?? position.t)
      : null,
    stopPassTimes,
  };
}
