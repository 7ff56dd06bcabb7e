import { range, sort, sum } from 'd3-array';
import * as fc from 'fast-check';

import {
  ALL,
  createHillLegs,
  createLogPhone,
  DAY_MS,
} from '@/__tests__/helpers/testLog';
import { listStoredRides } from '@/__tests__/helpers/testPhone';
import { buildTrack, NOISE, START_T } from '@/__tests__/helpers/trackBuilder';
import { runToCompletion } from '@/lib/analysis/coroutine';
import { areRoutesMatching } from '@/lib/analysis/ghost/overlap';
import { findClimbAttempts } from '@/lib/analysis/log/climbAttempts';
import { createRideTraceInSteps } from '@/lib/analysis/log/rideTrace';
import {
  defineClimb,
  defineRoute,
  isNewClimb,
} from '@/lib/analysis/log/segmentDefinitions';
import { computeRideReport } from '@/lib/analysis/rideReport';

const FIRST_DAY = Math.floor(START_T / DAY_MS) - 2;
const WEEK_COUNT = 3;

const createOperation = (type, fields = {}) =>
  fc.record({
    type: fc.constant(type),
    index: fc.nat(20),
    isFollowedByUpdate: fc.boolean(),
    ...fields,
  });

const operationArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: createOperation('add', {
      day: fc.nat(12),
      utcOffsetMinutes: fc.constantFrom(-600, 0, 780),
      climbDurationsS: fc.array(fc.constantFrom(125, 200, 250), {
        minLength: 1,
        maxLength: 2,
      }),
      quality: fc.constantFrom('none', 'good', 'poor'),
      hasAltitude: fc.constantFrom(true, true, false),
    }),
  },
  createOperation('trim', { startCount: fc.nat(130), endCount: fc.nat(130) }),
  createOperation('untrim'),
  createOperation('delete'),
  createOperation('exclude'),
  createOperation('nameClimb'),
  createOperation('setWeight', {
    riderWeightKg: fc.integer({ min: 50, max: 100 }),
    isRetroactive: fc.boolean(),
  }),
);

async function applyOperation(phone, { type, index, ...operation }) {
  const selectItem = (items) => items[index % items.length];
  if (type === 'add') {
    const fixes = buildTrack(
      operation.climbDurationsS.flatMap((climbS) => createHillLegs(climbS)),
      {
        startT: START_T + operation.day * DAY_MS,
        noise: NOISE[operation.quality],
        seed: index,
      },
    ).map((fix) => (operation.hasAltitude ? fix : { ...fix, altM: null }));
    return phone.addRide(fixes, {
      utcOffsetMinutes: operation.utcOffsetMinutes,
    });
  }
  if (type === 'setWeight') {
    const changes = { riderWeightKg: operation.riderWeightKg };
    await phone.profile.updateProfile(changes);
    return (
      operation.isRetroactive && phone.profile.applySetupToPastRides(changes)
    );
  }
  if (type === 'nameClimb') {
    const climb = selectItem(
      await phone.log.listSegments({ kind: 'climb', ...ALL }),
    );
    return climb && phone.log.renameClimb(climb.id, `Climb ${index}`);
  }

  const ride = selectItem(await phone.log.listRides(ALL));
  if (!ride) return;
  if (type === 'delete') return phone.rides.deleteRide(ride.id);
  if (type === 'exclude')
    return phone.rides.setRideExcluded(ride.id, !ride.isExcluded);
  const { length } = await phone.rides.loadFixes(ride.id);
  return phone.rides.trimRide(ride.id, {
    trimStartIdx: operation.startCount ?? 0,
    trimEndIdx: length - 1 - (operation.endCount ?? 0),
  });
}

/** The log by brute force, from the stored fixes, edits and named climbs alone. */
async function recomputeLog(phone) {
  const rides = [];
  for (const ride of (await listStoredRides(phone)).reverse()) {
    const fixes = (await phone.rides.loadFixes(ride.id)).slice(
      ride.trimStartIdx,
      ride.trimEndIdx + 1,
    );
    rides.push({
      ...ride,
      ...computeRideReport(fixes, ride),
      trace: runToCompletion(createRideTraceInSteps(ride.id, fixes)),
    });
  }

  const bestPowersW = {};
  const pbFlags = [];
  const namedRows = await phone.connection.executeQuery(
    'SELECT id FROM segments WHERE name IS NOT NULL',
    [],
  );
  const climbs = await Promise.all(
    namedRows.map(([id]) => phone.log.getClimb(id)),
  );
  const routes = [];
  const attempts = [];
  for (const ride of rides) {
    for (const { durationS, avgPowerW } of ride.isExcluded
      ? []
      : ride.bestEfforts) {
      if (avgPowerW <= (bestPowersW[durationS] ?? 0)) continue;
      bestPowersW[durationS] = avgPowerW;
      pbFlags.push(`${ride.id} ${durationS} ${avgPowerW}`);
    }
    for (const climb of ride.climbs) {
      if (
        isNewClimb(
          climb,
          climbs.flatMap(({ geometry }) =>
            findClimbAttempts(ride.trace, geometry),
          ),
        )
      )
        climbs.push(defineClimb(ride.trace, climb));
    }
    const ownRoute = defineRoute(ride.trace);
    if (!ownRoute) continue;
    const route =
      routes.find(({ view }) => areRoutesMatching(view.route, ride.route)) ??
      ownRoute;
    if (route === ownRoute) routes.push(route);
    attempts.push({
      id: route.id,
      ride,
      durationS: Math.round(ride.summary.movingTimeS),
    });
  }
  for (const { id, geometry } of climbs)
    for (const ride of rides)
      for (const { durationS } of findClimbAttempts(ride.trace, geometry))
        attempts.push({ id, ride, durationS });

  return {
    pbFlags: sort(pbFlags),
    attempts: sort(
      attempts.map(({ id, ride, durationS }) => {
        const ranked = attempts.filter(
          (other) => other.id === id && !other.ride.isExcluded,
        );
        const rank = ride.isExcluded
          ? null
          : 1 + ranked.filter((other) => other.durationS < durationS).length;
        return `${id} ${ride.id} ${durationS} ${rank}/${ranked.length}`;
      }),
    ),
    weeks: range(WEEK_COUNT).map((weekIndex) => {
      const summaries = rides
        .filter(
          (ride) =>
            Math.floor(
              ((ride.startedAt + ride.utcOffsetMinutes * 60_000) / DAY_MS -
                FIRST_DAY) /
                7,
            ) === weekIndex,
        )
        .map((ride) => ride.summary);
      const expectTotal = (key) =>
        expect.closeTo(
          sum(summaries, (summary) => summary[key]),
          6,
        );
      return {
        startDay: FIRST_DAY + 7 * weekIndex,
        rideCount: summaries.length,
        distanceM: expectTotal('distanceM'),
        movingTimeS: expectTotal('movingTimeS'),
        elevGainM: expectTotal('elevGainM'),
      };
    }),
  };
}

async function readLog(phone) {
  const segments = [
    ...(await phone.listUpdatedSegments('climb')),
    ...(await phone.listUpdatedSegments('route')),
  ];
  return {
    pbFlags: sort(
      (await phone.log.getPersonalBests())
        .flatMap(({ records }) => records)
        .map(
          ({ rideId, durationS, avgPowerW }) =>
            `${rideId} ${durationS} ${avgPowerW}`,
        ),
    ),
    attempts: sort(
      segments.flatMap(({ id, attempts, attemptCount }) =>
        attempts.map(
          ({ rideId, durationS, rank }) =>
            `${id} ${rideId} ${durationS} ${rank}/${attemptCount}`,
        ),
      ),
    ),
    weeks: await phone.log.listWeeks({
      startDay: FIRST_DAY,
      endDay: FIRST_DAY + 7 * WEEK_COUNT,
    }),
  };
}

it('equals a recomputation from the stored rides after any sequence of changes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 18, size: 'max' }),
      async (operations) => {
        const phone = await createLogPhone();
        for (const operation of operations) {
          await applyOperation(phone, operation);
          if (operation.isFollowedByUpdate) await phone.log.updateLog();
        }
        expect(await readLog(phone)).toEqual(await recomputeLog(phone));
      },
    ),
    { seed: 4, numRuns: 25 },
  );
});
