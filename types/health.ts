import type { LatLon } from '@/types/track';

/** 'denied' covers any write permission that is missing, asked for or not. */
export type HealthAccessProblem = 'denied' | 'notInstalled' | 'unsupported';
export type HealthAccess = 'granted' | HealthAccessProblem;

/** Times are epoch milliseconds, with `startedAt` < `endedAt`. */
export interface WorkoutInterval {
  startedAt: number;
  endedAt: number;
  distanceM: number;
}

export interface WorkoutLocation extends LatLon {
  t: number;
  altM: number | null;
  speedMps: number;
  accuracyM: number;
}

/** Sample times strictly increase, and lie in [`startedAt`, `endedAt`). */
export interface Workout extends WorkoutInterval {
  rideId: string;
  name: string;
  /** Greater than that of each earlier save of the ride. */
  version: number;
  /** Riding and pauses in turn, from start to end. */
  segments: (WorkoutInterval & { isPause: boolean })[];
  /** Equal parts of the duration. Every workout has the same number of them. */
  distances: WorkoutInterval[];
  route: WorkoutLocation[];
  heartRates: { t: number; bpm: number }[];
}

export interface HealthStore {
  /** The name that the rider knows it by. */
  name: string;
  /** Never shows a prompt. */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Opens the store's permissions, or its download page if it is not installed. */
  openSettings(): Promise<void>;
  /** Replaces whatever an earlier call wrote for `workout.rideId`, even if that call failed midway. */
  saveWorkout(workout: Workout): Promise<void>;
}

export interface HealthSettings {
  isAutoSaveEnabled: boolean;
  /** Kept until the rider has closed its message. */
  accessProblem: HealthAccessProblem | null;
}

export type WorkoutStatus =
  'unsaved' | 'saving' | 'saved' | 'outdated' | 'failed';
