import { createCourse } from '@/lib/analysis/course/course';
import { appendPosition, EMPTY_TRACK } from '@/web/spectator/track';

export const SERVER_START_TIME = Date.UTC(2030, 5, 1, 8);
/** The rider's clock is 2 hours fast. */
const RIDER_START_TIME = SERVER_START_TIME + 7_200_000;

export const COURSE = createCourse([
  { lat: 45, lon: 6, altM: null },
  { lat: 45.09, lon: 6, altM: null },
]);
export const EVENT = {
  revision: 1,
  lengthM: COURSE.lengthM,
  restStops: [{ name: 'Bridge', distanceM: 250 }],
};

/** A rider at 10 m/s, with a position every 10 s. */
export const createPosition = (index, overrides = {}) => ({
  index,
  t: RIDER_START_TIME + index * 10_000,
  lat: 45 + index / 10_000,
  lon: 6,
  speedMps: 10,
  courseDistanceM: index * 100,
  isOffCourse: false,
  isPaused: false,
  pace: { recentSpeedMps: 10, terrainEffort: null },
  ...overrides,
});

export const createPositions = (count, overrides = {}) =>
  Array.from({ length: count }, (_, index) => createPosition(index, overrides));

export const createFeed = (position, overrides = {}) => ({
  isOpen: true,
  liveState: 'live',
  position,
  positionCount: position ? position.index + 1 : 0,
  sentAt: RIDER_START_TIME,
  updatedAt: SERVER_START_TIME,
  ...overrides,
});

export const buildTrack = (positions) =>
  positions.reduce(
    (track, position) => appendPosition(track, position, EVENT.restStops),
    EMPTY_TRACK,
  );
