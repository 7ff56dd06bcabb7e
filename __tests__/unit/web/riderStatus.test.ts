import { getArrival } from '@/web/spectator/arrival';
import { describeStatus } from '@/web/spectator/describeStatus';
import { getRiderStatus } from '@/web/spectator/riderStatus';
import { appendPosition, MAX_LINE_POINT_COUNT } from '@/web/spectator/track';

import {
  buildTrack,
  COURSE,
  createFeed,
  createPosition,
  createPositions,
  EVENT,
  SERVER_START_TIME,
} from './spectatorData';

const HIDDEN = { lat: null, lon: null };
const STOPPED = { speedMps: 0, courseDistanceM: 200 };
const AT_FINISH = createPositions(1, { courseDistanceM: EVENT.lengthM - 20 });
const STOP_DISTANCE_M = EVENT.restStops[0].distanceM;

function deriveView(positions, { ageS = 0, liveState = 'live' } = {}) {
  const position = positions.at(-1) ?? null;
  const ride = {
    event: EVENT,
    feed: createFeed(position, { liveState }),
    track: buildTrack(positions),
    isConnected: true,
  };
  const status = getRiderStatus(
    ride,
    SERVER_START_TIME + (position?.index ?? 0) * 10_000 + ageS * 1000,
  );
  return {
    ...status,
    ...describeStatus(ride, status, 'metric'),
    stop: getArrival(ride, status, COURSE, STOP_DISTANCE_M),
    finish: getArrival(ride, status, COURSE, EVENT.lengthM),
  };
}

test.each([
  ['Rider has not started', [], { liveState: 'not_started' }],
  ['Started', [], {}],
  ['Riding', createPositions(2), { ageS: 60 }],
  ['Last update 1 min ago', createPositions(2), { ageS: 61 }],
  ['Last update 6 min ago', createPositions(40, STOPPED), { ageS: 419 }],
  ['Stopped', createPositions(2, STOPPED), {}],
  ['Stopped for 6 min', createPositions(40, STOPPED), {}],
  ['Paused', createPositions(1, { ...HIDDEN, isPaused: true }), {}],
  ['Off course', createPositions(1, { isOffCourse: true }), {}],
  ['Off course', createPositions(1, HIDDEN), {}],
  ['Finished', AT_FINISH, { liveState: 'finished', ageS: 9000 }],
  ['Finished early', [], { liveState: 'finished' }],
])('derives the title "%s"', (title, positions, options) => {
  expect(deriveView(positions, options).title).toBe(title);
});

test('shows 100 % only once the rider has finished', () => {
  expect(deriveView(AT_FINISH).percent).toBe(99);
  expect(deriveView(AT_FINISH, { liveState: 'finished' })).toMatchObject({
    percent: 100,
    finish: { kind: 'finished', time: SERVER_START_TIME },
  });
});

test('puts a rider with coordinates on the elevation profile', () => {
  const getProfileDistanceM = (fields) =>
    deriveView(createPositions(1, { courseDistanceM: 200, ...fields }))
      .profileDistanceM;
  expect(getProfileDistanceM({})).toBe(200);
  expect(getProfileDistanceM({ lat: null, lon: null })).toBeUndefined();
});

test('keeps a finish when the course has been lengthened since', () => {
  const positions = createPositions(1, {
    courseDistanceM: 200,
    courseLengthM: 220,
  });
  expect(deriveView(positions, { liveState: 'finished' })).toMatchObject({
    title: 'Finished',
    percent: 100,
    distanceM: 220,
    courseLengthM: 220,
    profileDistanceM: undefined,
    stop: { kind: 'notReached' },
    finish: { kind: 'finished', time: SERVER_START_TIME },
  });
});

test('keeps an early end when the course has been shortened since', () => {
  const positions = createPositions(1, {
    courseDistanceM: 12_000,
    courseLengthM: 20_000,
  });
  expect(deriveView(positions, { liveState: 'finished' })).toMatchObject({
    title: 'Finished early',
    percent: 60,
    detail: expect.stringMatching(/ended at 12.0\skm, 8.0\skm short/),
  });
});

test('says where a ride ended short of the finish', () => {
  expect(
    deriveView(createPositions(2), { liveState: 'finished' }),
  ).toMatchObject({
    detail: expect.stringMatching(/ended at 0.1\skm, 9.9\skm short/),
    stop: { kind: 'notReached' },
    finish: { kind: 'notReached' },
  });
});

test('counts an arrival from the position’s time on the server’s clock, and hides a stale speed', () => {
  expect(deriveView(createPositions(2), { ageS: 300 })).toMatchObject({
    speedMps: null,
    areCoordinatesCurrent: false,
    stop: {
      kind: 'expected',
      paceTime: SERVER_START_TIME + 25_000,
      terrainTime: null,
    },
  });
});

test('interpolates when a stop was passed', () => {
  expect(deriveView(createPositions(9)).stop).toEqual({
    kind: 'passed',
    time: SERVER_START_TIME + 25_000,
  });
});

test.each([
  ['a shortcut', { courseDistanceM: 5000 }],
  [
    'an hour with no position',
    { courseDistanceM: 5000, t: createPosition(360).t },
  ],
])('gives no pass time across %s', (_, overrides) => {
  expect(
    deriveView([createPosition(0), createPosition(1, overrides)]).stop,
  ).toEqual({ kind: 'passed', time: null });
});

test('expects a rider who turned back, and finds one who waits at the stop', () => {
  const turnedBack = [
    ...createPositions(5),
    createPosition(5, { courseDistanceM: 100 }),
  ];
  expect(deriveView(turnedBack).stop.kind).toBe('expected');
  expect(deriveView(createPositions(2, STOPPED)).stop.kind).toBe('present');
});

test.each([
  ['on the way to the course', { ...HIDDEN, courseDistanceM: 0 }],
  ['waiting behind the start line', { speedMps: 0, courseDistanceM: 0 }],
  ['far from the course', { ...HIDDEN, isOffCourse: true }],
])('gives no arrival time for a rider who is %s', (_, overrides) => {
  expect(deriveView(createPositions(2, overrides))).toMatchObject({
    stop: { kind: 'unknown' },
    finish: { kind: 'unknown' },
  });
});

test('says when a silent rider was last seen at the stop, not that they passed it', () => {
  const positions = createPositions(2, { speedMps: 0, courseDistanceM: 280 });
  expect(deriveView(positions, { ageS: 600 }).stop).toEqual({
    kind: 'lastSeen',
    time: SERVER_START_TIME + 10_000,
  });
});

test('does not put a rider at the stop who left the course there and paused elsewhere', () => {
  const positions = createPositions(2, {
    ...STOPPED,
    ...HIDDEN,
    isPaused: true,
    isOffCourse: true,
  });
  expect(deriveView(positions).stop.kind).toBe('unknown');
});

test('does not join two distant stops into one', () => {
  const secondStop = createPosition(1, {
    speedMps: 0,
    courseDistanceM: 5000,
    t: createPosition(360).t,
  });
  expect(
    deriveView([createPosition(0, STOPPED), secondStop]).stationaryTimeS,
  ).toBe(0);
});

test('breaks the line at a position with no coordinates, and keeps the last known ones', () => {
  const positions = [...createPositions(2), createPosition(2, HIDDEN)];
  expect(deriveView(positions)).toMatchObject({
    coordinates: { lat: positions[1].lat },
    areCoordinatesCurrent: false,
  });
  const { closedLines, openLine } = buildTrack([
    ...positions,
    createPosition(3),
  ]);
  expect([...closedLines, openLine].map((line) => line.length)).toEqual([2, 1]);
});

test('changes only a bounded line for a position in hour 6', () => {
  const track = buildTrack(createPositions(2000));
  const nextTrack = appendPosition(track, createPosition(2000), []);
  expect(nextTrack.closedLines).toBe(track.closedLines);
  expect(nextTrack.openLine.length).toBeLessThanOrEqual(MAX_LINE_POINT_COUNT);
  expect(nextTrack.openLine[0]).toBe(track.closedLines.at(-1).at(-1));
});
