export type Units = 'metric' | 'imperial';

export const BIKE_TYPES = ['road', 'gravel', 'mountain', 'timeTrial'] as const;

export type BikeType = (typeof BIKE_TYPES)[number];

/** The inputs of the power estimate. Each ride keeps the values that applied when it was ridden. */
export interface RiderSetup {
  riderWeightKg: number | null;
  bikeWeightKg: number;
  bikeType: BikeType;
}

export interface Profile extends RiderSetup {
  id: string;
  units: Units;
  createdAt: number;
}

export type Appearance = 'system' | 'light' | 'dark';
