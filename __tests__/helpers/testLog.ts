import { createTestPhone } from '@/__tests__/helpers/testPhone';
import {
  buildTrack,
  createLeg,
  NOISE,
  START_T,
} from '@/__tests__/helpers/trackBuilder';

export const DAY_MS = 86_400_000;
export const ALL = { limit: 1000 };

/** 600 m flat, 1 km at 6 % in `climbS`, and 600 m flat. */
export const createHillLegs = (climbS = 250) => [
  createLeg(75, 8),
  createLeg(climbS, 1000 / climbS, 6),
  createLeg(75, 8),
];

export const buildHillRide = (
  day,
  { climbS = 250, noise = NOISE.none, seed = day + 1, ...options } = {},
) =>
  buildTrack(createHillLegs(climbS), {
    startT: START_T + day * DAY_MS,
    noise,
    seed,
    ...options,
  });

/** Just over 5 minutes with a power meter. */
export const buildPowerRide = (day, powerW) =>
  buildTrack([createLeg(310, 8)], { startT: START_T + day * DAY_MS }).map(
    (fix) => ({ ...fix, powerW }),
  );

/** `fixes` in the given order, one a second. */
export const retimeFixes = (fixes, day) =>
  fixes.map((fix, index) => ({
    ...fix,
    t: START_T + day * DAY_MS + index * 1000,
  }));

export async function createLogPhone() {
  const phone = await createTestPhone();
  await phone.profile.updateProfile({ riderWeightKg: 70 });
  return Object.assign(phone, {
    addRide: (fixes, file = {}) =>
      phone.rides.insertRide({
        name: null,
        utcOffsetMinutes: 0,
        fixes,
        ...file,
      }),

    async listUpdatedSegments(kind) {
      await phone.log.updateLog();
      const segments = await phone.log.listSegments({ kind, ...ALL });
      return Promise.all(
        segments.map(async (segment) => ({
          ...segment,
          attempts: await phone.log.listAttempts({
            segmentId: segment.id,
            ...ALL,
          }),
        })),
      );
    },
  });
}
