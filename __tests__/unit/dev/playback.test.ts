import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { openNodeConnection } from '@/dev/node/openNodeConnection';
import { generateLocations } from '@/dev/routes/generateLocations';
import { createDevice } from '@/dev/simulator/createDevice';
import { Playback } from '@/dev/simulator/Playback';
import { convertFixesToEvents, createSchedule } from '@/dev/simulator/schedule';
import { World } from '@/dev/simulator/World';
import { replayTrace } from '@/dev/trace/replayTrace';
import { createCourse, getCoursePointAt } from '@/lib/analysis/course/course';
import { getDistanceM } from '@/lib/analysis/geometry';
import { computeRideReport } from '@/lib/analysis/rideReport';
import { toFix } from '@/lib/recording/toFix';

const FILE_START = Date.UTC(2015, 4, 31);
const SIMULATED_START = Date.UTC(2026, 5, 14);
const HOUR_MS = 3_600_000;

const FIXES = generateLocations({
  seed: 1,
  durationS: 120,
  startTimestamp: FILE_START,
}).map(toFix);

const COURSE = createCourse([
  { lat: -16.8, lon: 179.997, altM: null },
  { lat: -16.8, lon: -179.997, altM: null },
]);

const shiftFix = (fix, offsetMs) => ({ ...fix, t: fix.t + offsetMs });
const shiftToSimulatedTime = (fixes) =>
  fixes.map((fix) => shiftFix(fix, SIMULATED_START - FILE_START));
const insertPause = (pauseIndex, durationMs) =>
  FIXES.map((fix, index) => ({
    ...shiftFix(fix, index < pauseIndex ? 0 : durationMs),
    isAfterPause: index === pauseIndex,
  }));

/** Passing the state and connection of an earlier call simulates a kill. */
function launchApp(events, state = {}, connection = openNodeConnection()) {
  const world = new World({ nowMs: SIMULATED_START, ...state });
  const { services, location } = createDevice(world, {
    openConnection: () => connection,
    createId: randomUUID,
    RouteMap: () => null,
    backend: null,
  });
  const { recorder, rides } = services;
  const playback = new Playback(
    world,
    location,
    {
      recorder,
      events: {
        listJoinedEvents: async () => [{ entry: { id: 'entry' } }],
        getCourse: async () => COURSE,
      },
    },
    createSchedule(events),
  );

  async function playToEnd() {
    while (playback.getStatus().phase === 'riding')
      await playback.advanceTime(100);
  }
  async function finishRide() {
    await playToEnd();
    return rides.loadFixes(await recorder.finishRide());
  }
  return {
    world,
    location,
    recorder,
    rides,
    playback,
    connection,
    playToEnd,
    finishRide,
  };
}

async function startRide(events, state) {
  const app = launchApp(events, state);
  await app.recorder.startRide();
  return app;
}

test('reports the start position once a second until the ride starts', async () => {
  const { location, playback } = launchApp(convertFixesToEvents(FIXES));
  const watcher = jest.fn();
  await location.watchLocation(watcher);
  for (let tick = 0; tick < 30; tick++) await playback.advanceTime(100);
  expect(watcher).toHaveBeenCalledTimes(3);
  expect(watcher.mock.lastCall[0].coords).toMatchObject({
    latitude: FIXES[0].lat,
    speed: 0,
  });
});

test("stores a file's fixes and pauses unchanged, at any rate and for any pause length", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 1, max: FIXES.length - 1 }),
      fc.constantFrom(0, 45_000, 30 * HOUR_MS),
      async (playbackRate, pauseIndex, pauseMs) => {
        const fixes = insertPause(pauseIndex, pauseMs);
        const app = await startRide(convertFixesToEvents(fixes), {
          playbackRate,
        });
        expect(await app.finishRide()).toEqual(shiftToSimulatedTime(fixes));
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('gives the report of the file itself when values are missing or an altitude is 0', async () => {
  const fixes = FIXES.map((fix, index) => ({
    ...fix,
    altM: index < 60 ? null : 0,
    speedMps: null,
    accuracyM: null,
  }));
  const app = await startRide(convertFixesToEvents(fixes));
  const setup = { riderWeightKg: 70, bikeWeightKg: 9, bikeType: 'road' };
  expect(computeRideReport(await app.finishRide(), setup)).toEqual(
    computeRideReport(fixes, setup),
  );
});

test.each([
  [[0], -9000],
  [[50], 3],
  [[50], -3],
  [[50, 51, 52], 3],
  [[119], 9000],
])('fixes %j, wrong by %i h, do not change the duration', (indexes, errorH) => {
  const fixes = FIXES.map((fix, index) =>
    shiftFix(fix, indexes.includes(index) ? errorH * HOUR_MS : 0),
  );
  const { steps } = createSchedule(convertFixesToEvents(fixes));
  expect([118_000, 119_000]).toContain(steps.at(-1).offsetMs);
});

test('stores the same fixes as replayTrace for repeated, swapped and future-dated events', async () => {
  const events = convertFixesToEvents(insertPause(90, 20_000));
  events.splice(60, 2, events[61], events[60]);
  events.splice(40, 0, events[10], events[39]);
  events[20] = { ...events[20], timestamp: FILE_START + HOUR_MS };
  const app = await startRide(events, { playbackRate: 200 });
  expect(await app.finishRide()).toEqual(
    shiftToSimulatedTime(await replayTrace(events)),
  );
});

test('holds the clock at the end, and starts the next ride from the beginning', async () => {
  const app = await startRide(convertFixesToEvents(FIXES));
  await app.playToEnd();
  await app.playback.advanceTime(60_000);
  expect(app.world.state.nowMs).toBe(SIMULATED_START + 119_000);
  const firstFixes = await app.finishRide();

  await app.recorder.startRide();
  expect(await app.finishRide()).toEqual(
    firstFixes.map((fix) => shiftFix(fix, 119_000)),
  );
});

test('continues through the background task after a kill while locked', async () => {
  const events = convertFixesToEvents(FIXES);
  const { playback, world, connection } = await startRide(events, {
    isLocked: true,
  });
  await playback.advanceTime(1000);
  const relaunchedApp = launchApp(events, world.state, connection);
  expect(await relaunchedApp.finishRide()).toEqual(shiftToSimulatedTime(FIXES));
});

test.each([
  ['fair', FIXES.length],
  ['poor', 0],
  ['none', 0],
])('GPS quality %s stores %i fixes', async (gpsQuality, fixCount) => {
  const app = await startRide(convertFixesToEvents(FIXES), { gpsQuality });
  await app.playToEnd();
  expect(app.recorder.getActiveRide().fixCount).toBe(fixCount);
});

test('fails writes only while storage is full', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startRide(convertFixesToEvents(FIXES));
  app.world.update({ isStorageFull: true });
  await app.playback.advanceTime(1000);
  expect(app.recorder.getActiveRide()).toMatchObject({
    fixCount: 0,
    hasWriteFailure: true,
  });

  app.world.update({ isStorageFull: false });
  expect(await app.finishRide()).toHaveLength(FIXES.length);
  warn.mockRestore();
});

test('rejects a trace without locations', () => {
  expect(() => createSchedule([{ type: 'start', timestamp: 0 }])).toThrow(
    'no "location" event',
  );
});

describe('an event ride', () => {
  const events = convertFixesToEvents(FIXES);
  const getOffsetM = (fix, distanceM) =>
    getDistanceM(fix, getCoursePointAt(COURSE, distanceM));

  async function startEventRide() {
    const app = launchApp(events, { playbackRate: 200 });
    await app.recorder.startRide({ eventEntryId: 'entry' });
    await app.playback.advanceTime(3000);
    // Lets the uploader end its transaction before another app takes the connection.
    await new Promise(setImmediate);
    return app;
  }

  test('plays at no more than 10×', async () => {
    const { world } = await startEventRide();
    expect(world.state.nowMs).toBe(SIMULATED_START + 30_000);
  });

  test('plays at 1× until a pending request settles', async () => {
    const { world, playback } = await startEventRide();
    let rejectResponse;
    const tracking = playback.trackRequest(
      new Promise((_, reject) => (rejectResponse = reject)),
    );
    await playback.advanceTime(1000);
    expect(world.state.nowMs).toBe(SIMULATED_START + 31_000);

    rejectResponse(new TypeError());
    await tracking;
    await playback.advanceTime(1000);
    expect(world.state.nowMs).toBe(SIMULATED_START + 41_000);
  });

  test('follows the course to its finish across a kill, then restores the selected route', async () => {
    const { world, connection } = await startEventRide();
    const app = launchApp(events, world.state, connection);
    const fixes = await app.finishRide();
    expect(getOffsetM(fixes[0], 0)).toBeLessThan(10);
    expect(getOffsetM(fixes.at(-1), COURSE.lengthM)).toBeLessThan(10);
    expect(fixes.at(-1).t - fixes[0].t).toBe((fixes.length - 1) * 1000);

    await app.recorder.startRide();
    expect(await app.finishRide()).toHaveLength(FIXES.length);
  });

  test('starts where the previous ride of its entry stopped', async () => {
    const app = await startEventRide();
    const lastFix = (
      await app.rides.loadFixes(await app.recorder.finishRide())
    ).at(-1);
    await app.recorder.startRide({ eventEntryId: 'entry' });
    const [firstFix] = await app.finishRide();
    expect(getOffsetM(lastFix, 0)).toBeGreaterThan(100);
    expect(getDistanceM(lastFix, firstFix)).toBeLessThan(20);
  });
});
