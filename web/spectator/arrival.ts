import { COURSE_RADIUS_M } from '@/lib/analysis/course/course';
import { estimateEtas } from '@/lib/analysis/course/eta';
import { toServerTime } from '@/lib/contracts/feed';
import type { Course } from '@/types/course';
import type { LiveRide } from '@/web/spectator/FeedFollower';
import type { RiderStatus } from '@/web/spectator/riderStatus';

/** Times are on the server's clock. */
export type Arrival =
  | { kind: 'unknown' | 'present' | 'notReached' }
  | { kind: 'passed' | 'finished'; time: number | null }
  | { kind: 'expected'; paceTime: number | null; terrainTime: number | null };

/** When the rider reaches, or reached, the point at `targetDistanceM` along the course. */
export function getArrival(
  { feed, track, event }: LiveRide,
  { state, distanceM, positionTime }: RiderStatus,
  course: Course,
  targetDistanceM: number,
): Arrival {
  const remainingM = targetDistanceM - distanceM;
  if (targetDistanceM >= event.lengthM) {
    if (state === 'finished') return { kind: 'finished', time: positionTime };
  } else if (
    (state === 'stopped' || state === 'paused') &&
    Math.abs(remainingM) <= COURSE_RADIUS_M
  ) {
    return { kind: 'present' };
  } else if (remainingM <= 0) {
    const passTime = track.stopPassTimes[targetDistanceM];
    const time = passTime === undefined ? null : toServerTime(feed, passTime);
    return { kind: 'passed', time };
  }
  if (state === 'endedEarly') return { kind: 'notReached' };
  if (!feed.position) return { kind: 'unknown' };

  const { etaS, terrainEtaS } = estimateEtas(
    course,
    distanceM,
    targetDistanceM,
    feed.position.pace,
  );
  if (etaS === null && terrainEtaS === null) return { kind: 'unknown' };
  const toArrivalTime = (durationS: number | null) =>
    durationS === null ? null : positionTime + durationS * 1000;
  return {
    kind: 'expected',
    paceTime: toArrivalTime(etaS),
    terrainTime: toArrivalTime(terrainEtaS),
  };
}
