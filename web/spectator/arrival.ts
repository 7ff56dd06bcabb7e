import { COURSE_RADIUS_M } from '@/lib/analysis/course/course';
import { estimateEtas } from '@/lib/analysis/course/eta';
import { toServerTime } from '@/lib/contracts/feed';
import type { Course } from '@/types/course';
import type { LiveRide } from '@/web/spectator/FeedFollower';
import type { RiderStatus } from '@/web/spectator/riderStatus';
import { isStationary } from '@/web/spectator/track';

/** Times are on the server's clock. */
export type Arrival =
  | { kind: 'unknown' | 'present' | 'notReached' }
  | { kind: 'passed' | 'finished' | 'lastSeen'; time: number | null }
  | { kind: 'expected'; paceTime: number | null; terrainTime: number | null };

/** When the rider reaches, or reached, the point at `targetDistanceM` along the course. */
export function getArrival(
  { feed, track, event }: LiveRide,
  { state, distanceM, positionTime }: RiderStatus,
  course: Course,
  targetDistanceM: number,
): Arrival {
  const { position } = feed;
  const remainingM = targetDistanceM - distanceM;
  const isAtTarget =
    Math.abs(remainingM) <= COURSE_RADIUS_M &&
    !!position &&
    !position.isOffCourse &&
    isStationary(position);
  if (targetDistanceM >= event.lengthM) {
    if (state === 'finished') return { kind: 'finished', time: positionTime };
  } else if (isAtTarget && feed.liveState === 'live') {
    // Indoors a phone gets no fixes, so a silent rider may still be at the stop.
    return state === 'stale'
      ? { kind: 'lastSeen', time: positionTime }
      : { kind: 'present' };
  } else if (remainingM <= 0) {
    const passTime = track.stopPassTimes[targetDistanceM];
    const time = passTime === undefined ? null : toServerTime(feed, passTime);
    return { kind: 'passed', time };
  }
  if (feed.liveState === 'finished') return { kind: 'notReached' };
  // The pace of a rider who is on the way to the start, or hidden off the course, predicts nothing.
  const isHiddenOffCourse = position?.lat === null && position.isOffCourse;
  if (!position || distanceM === 0 || isHiddenOffCourse)
    return { kind: 'unknown' };

  const { etaS, terrainEtaS } = estimateEtas(
    course,
    distanceM,
    targetDistanceM,
    position.pace,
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
