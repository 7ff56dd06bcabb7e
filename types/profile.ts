export type Units = 'metric' | 'imperial';

export type BikeType = 'road' | 'gravel' | 'mountain' | 'timeTrial';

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
