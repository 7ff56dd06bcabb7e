import { offsetPosition } from '@/dev/routes/offsetPosition';
import { createRandom } from '@/dev/routes/random';
import type { RiderSetup } from '@/types/profile';
import type { Fix } from '@/types/track';

export const START_T = Date.UTC(2026, 4, 9, 7);

export const ROAD_SETUP: RiderSetup = {
  riderWeightKg: 70,
  bikeWeightKg: 9,
  bikeType: 'road',
};

/** Standard deviations. Drift is correlated over a minute; jitter is independent for each fix. */
export const NOISE = {
  none: {
    positionDriftM: 0,
    positionJitterM: 0,
    altitudeDriftM: 0,
    altitudeJitterM: 0,
    speedMps: 0,
    accuracyM: 5,
  },
  good: {
    positionDriftM: 2.5,
    positionJitterM: 0.1,
    altitudeDriftM: 0.8,
    altitudeJitterM: 0.3,
    speedMps: 0.15,
    accuracyM: 5,
  },
  poor: {
    positionDriftM: 5,
    positionJitterM: 0.5,
    altitudeDriftM: 2.5,
    altitudeJitterM: 1.5,
    speedMps: 0.35,
    accuracyM: 10,
  },
};

/** A stretch at constant speed and grade. A `speedMps` of 0 is a stop. */
export interface Leg {
  durationS: number;
  speedMps: number;
  gradePct?: number;
}

export function createLeg(
  durationS: number,
  speedMps: number,
  gradePct = 0,
): Leg {
  return { durationS, speedMps, gradePct };
}

export function repeatLegs(count: number, legs: Leg[]): Leg[] {
  return Array.from({ length: count }, () => legs).flat();
}

/** Seeded standard normal values, by the Box-Muller transform. */
function createNormalRandom(seed: number) {
  const random = createRandom(seed);
  return () =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** One fix a second along a winding road, so a fix's index is its time in seconds. */
export function buildTrack(
  legs: Leg[],
  {
    noise = NOISE.none,
    seed = 1,
    origin = { lat: 46.5, lon: 11.3 },
    startAltM = 250,
    startT = START_T,
    getHeading = (distanceM: number) => 1.2 + 0.8 * Math.sin(distanceM / 300),
  } = {},
): Fix[] {
  const getNormal = createNormalRandom(seed);
  const createError = (driftM: number, jitterM: number) => {
    const correlation = Math.exp(-1 / 60);
    let drift = getNormal();
    return () => {
      drift =
        correlation * drift + Math.sqrt(1 - correlation ** 2) * getNormal();
      return driftM * drift + jitterM * getNormal();
    };
  };
  const getEastErrorM = createError(
    noise.positionDriftM,
    noise.positionJitterM,
  );
  const getNorthErrorM = createError(
    noise.positionDriftM,
    noise.positionJitterM,
  );
  const getAltitudeErrorM = createError(
    noise.altitudeDriftM,
    noise.altitudeJitterM,
  );

  const fixes: Fix[] = [];
  let position = origin;
  let altM = startAltM;
  let distanceM = 0;
  const addFix = (speedMps: number) =>
    fixes.push({
      t: startT + 1000 * fixes.length,
      ...offsetPosition(position, getEastErrorM(), getNorthErrorM()),
      altM: altM + getAltitudeErrorM(),
      speedMps: Math.abs(speedMps + noise.speedMps * getNormal()),
      accuracyM: noise.accuracyM,
      hr: null,
      cadence: null,
      powerW: null,
      isAfterPause: false,
    });

  addFix(legs[0].speedMps);
  for (const { durationS, speedMps, gradePct = 0 } of legs) {
    for (let second = 0; second < durationS; second++) {
      const heading = getHeading(distanceM);
      position = offsetPosition(
        position,
        speedMps * Math.sin(heading),
        speedMps * Math.cos(heading),
      );
      distanceM += speedMps;
      altM += (speedMps * gradePct) / 100;
      addFix(speedMps);
    }
  }
  return fixes;
}

/** A copy of `fixes` with `getChanges` applied from `startIdx` up to, but not including, `endIdx`. */
export function patchFixes(
  fixes: Fix[],
  startIdx: number,
  endIdx: number,
  getChanges: (fix: Fix, idx: number) => Partial<Fix>,
): Fix[] {
  return fixes.map((fix, idx) =>
    idx >= startIdx && idx < endIdx ? { ...fix, ...getChanges(fix, idx) } : fix,
  );
}

/** A signal gap: a copy of `fixes` without those strictly between the two indexes. */
export function insertGap(
  fixes: Fix[],
  lastIdx: number,
  nextIdx: number,
): Fix[] {
  return fixes.filter((_, idx) => idx <= lastIdx || idx >= nextIdx);
}

/** Keeps one fix every `intervalS`. */
export function downsampleFixes(fixes: Fix[], intervalS: number): Fix[] {
  return fixes.filter((_, idx) => idx % intervalS === 0);
}

/** A manual pause between the two indexes. */
export function insertPause(
  fixes: Fix[],
  lastIdx: number,
  nextIdx: number,
): Fix[] {
  return insertGap(
    patchFixes(fixes, nextIdx, nextIdx + 1, () => ({ isAfterPause: true })),
    lastIdx,
    nextIdx,
  );
}
