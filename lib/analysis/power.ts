import type { BikeType } from '@/types/profile';

const GRAVITY_MPS2 = 9.81;
const AIR_DENSITY_KG_M3 = 1.2;
const DRIVETRAIN_EFFICIENCY = 0.97;

export interface BikeProfile {
  /** Coefficient of rolling resistance. */
  crr: number;
  /** Drag area, in square metres. */
  cdA: number;
}

export const BIKE_PROFILES: Record<BikeType, BikeProfile> = {
  road: { crr: 0.005, cdA: 0.32 },
  gravel: { crr: 0.008, cdA: 0.36 },
  mountain: { crr: 0.012, cdA: 0.45 },
  timeTrial: { crr: 0.004, cdA: 0.24 },
};

export interface PowerModel extends BikeProfile {
  /** Rider and bike together. */
  massKg: number;
}

/** Power at the pedals in still air, with `grade` as a fraction. It is negative under braking. */
export function computePowerW(
  { massKg, crr, cdA }: PowerModel,
  speedMps: number,
  grade: number,
  accelerationMps2: number,
): number {
  const dragN = 0.5 * AIR_DENSITY_KG_M3 * cdA * speedMps * speedMps;
  const forceN =
    massKg * (GRAVITY_MPS2 * (crr + grade) + accelerationMps2) + dragN;
  return (speedMps * forceN) / DRIVETRAIN_EFFICIENCY;
}
