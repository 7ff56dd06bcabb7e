import { COURSE_RADIUS_M } from '@/lib/analysis/course/course';
import { clamp } from '@/lib/analysis/numeric';
import { isAtFinish, toServerTime } from '@/lib/contracts/feed';
import type { LatLon } from '@/types/track';
import type { LiveRide } from '@/web/spectator/FeedFollower';
import { getCoordinates, isStationary } from '@/web/spectator/track';

const MAX_FRESH_AGE_S = 60;

export type RiderState =
  | 'notStarted'
  | 'awaitingPosition'
  | 'riding'
  | 'stopped'
  | 'paused'
  | 'offCourse'
  | 'stale'
  | 'finished'
  | 'endedEarly';

export interface RiderStatus {
  state: RiderState;
  distanceM: number;
  /** A ride that has ended keeps the length that the course had then. */
  courseLengthM: number;
  /** Undefined until the rider has been seen, and for a ride that ended on a course of another length. */
  profileDistanceM?: number;
  /** Rounded down, so it is 100 only at the finish. */
  percent: number;
  /** Null unless it is current. */
  speedMps: number | null;
  /** The newest coordinates that the rider has shared. */
  coordinates: LatLon | null;
  areCoordinatesCurrent: boolean;
  /** The time of the newest position, on the server's clock. */
  positionTime: number;
  ageS: number;
  stationaryTimeS: number;
}

function getRiderState({ feed, event }: LiveRide, ageS: number): RiderState {
  const { position, liveState } = feed;
  if (liveState === 'not_started') return 'notStarted';
  if (liveState === 'finished')
    return position && isAtFinish(position, event) ? 'finished' : 'endedEarly';
  if (!position) return 'awaitingPosition';
  if (ageS > MAX_FRESH_AGE_S) return 'stale';
  if (position.isPaused) return 'paused';
  if (position.isOffCourse || !getCoordinates(position)) return 'offCourse';
  return isStationary(position) ? 'stopped' : 'riding';
}

export function getRiderStatus(ride: LiveRide, serverNow: number): RiderStatus {
  const { feed, track, event } = ride;
  const { position } = feed;
  const positionTime = toServerTime(feed, position?.t ?? feed.sentAt);
  const ageS = Math.max(0, serverNow - positionTime) / 1000;
  const state = getRiderState(ride, ageS);
  const courseLengthM =
    (feed.liveState === 'finished' && position?.courseLengthM) || event.lengthM;
  const distanceM =
    state === 'finished'
      ? courseLengthM
      : clamp(position?.courseDistanceM ?? 0, 0, courseLengthM);
  const isCurrent = ['riding', 'stopped', 'offCourse'].includes(state);
  const coordinates = position && getCoordinates(position);
  const lastCoordinates =
    coordinates ??
    track.openLine.at(-1) ??
    track.closedLines.at(-1)?.at(-1) ??
    null;
  const isSameLength =
    Math.abs(courseLengthM - event.lengthM) <= COURSE_RADIUS_M;
  // While positions are missing, the rider may have moved between two stops.
  const stationarySince =
    track.lastPosition?.index === position?.index
      ? track.stationarySince
      : null;

  return {
    state,
    distanceM,
    courseLengthM,
    profileDistanceM: lastCoordinates && isSameLength ? distanceM : undefined,
    percent: Math.floor(100 * (distanceM / courseLengthM)),
    speedMps: isCurrent ? position!.speedMps : null,
    coordinates: lastCoordinates,
    areCoordinatesCurrent: isCurrent && coordinates !== null,
    positionTime,
    ageS,
    stationaryTimeS:
      position && stationarySince !== null
        ? (position.t - stationarySince) / 1000
        : 0,
  };
}
