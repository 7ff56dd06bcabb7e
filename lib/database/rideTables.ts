import {
  fixBatches,
  healthWorkouts,
  hiddenFixBatches,
  hiddenRideReports,
  hiddenRides,
  hiddenWorkouts,
  rideReports,
  rides,
} from '@/lib/database/schema';

/** The tables that hold a ride of the log. Its rows in any other table are derived from these. */
export const VISIBLE_TABLES = {
  rides,
  reports: rideReports,
  fixBatches,
  workouts: healthWorkouts,
};

export const HIDDEN_TABLES = {
  rides: hiddenRides,
  reports: hiddenRideReports,
  fixBatches: hiddenFixBatches,
  workouts: hiddenWorkouts,
};

export type RideTables = typeof VISIBLE_TABLES | typeof HIDDEN_TABLES;
