import { clamp, createInterpolator } from '@/lib/analysis/numeric';
import type { Pace } from '@/types/course';

const RECENT_WINDOW_S = 600;
const CHECKPOINT_INTERVAL_S = 20;
const MIN_SPEED_TIME_S = 8;
const MIN_EFFORT_TIME_S = 30;
const MIN_EFFORT = 0.1;
const MAX_EFFORT = 10;

/** Immutable and JSON-safe. All times are moving time. */
export interface PaceState {
  timeS: number;
  distanceM: number;
  /** Earlier values of the two totals, back to the start of the recent window. */
  checkpoints: { timeS: number; distanceM: number }[];
  /** The rider's and the reference rider's times over the same parts of the course. */
  courseTimeS: number;
  referenceTimeS: number;
}

export const INITIAL_PACE_STATE: PaceState = {
  timeS: 0,
  distanceM: 0,
  checkpoints: [{ timeS: 0, distanceM: 0 }],
  courseTimeS: 0,
  referenceTimeS: 0,
};

/** `referenceTimeS` is null for an interval that did not follow the course. */
export function addPaceInterval(
  state: PaceState,
  intervalS: number,
  lengthM: number,
  referenceTimeS: number | null,
): PaceState {
  const timeS = state.timeS + intervalS;
  const distanceM = state.distanceM + lengthM;
  let { checkpoints } = state;
  if (
    timeS - checkpoints[checkpoints.length - 1].timeS >=
    CHECKPOINT_INTERVAL_S
  )
    checkpoints = [...checkpoints, { timeS, distanceM }];
  while (checkpoints[1]?.timeS <= timeS - RECENT_WINDOW_S)
    checkpoints = checkpoints.slice(1);
  return {
    timeS,
    distanceM,
    checkpoints,
    courseTimeS: state.courseTimeS + (referenceTimeS === null ? 0 : intervalS),
    referenceTimeS: state.referenceTimeS + (referenceTimeS ?? 0),
  };
}

function getRecentSpeedMps({ timeS, distanceM, checkpoints }: PaceState) {
  const windowS = Math.min(timeS, RECENT_WINDOW_S);
  const oldest = checkpoints.slice(0, 2);
  const getDistanceM = createInterpolator(
    oldest.map((checkpoint) => checkpoint.timeS),
    oldest.map((checkpoint) => checkpoint.distanceM),
  );
  return (distanceM - getDistanceM(timeS - windowS)) / windowS;
}

export function getPace(state: PaceState): Pace {
  const { timeS, courseTimeS, referenceTimeS } = state;
  return {
    recentSpeedMps: timeS >= MIN_SPEED_TIME_S ? getRecentSpeedMps(state) : null,
    terrainEffort:
      courseTimeS >= MIN_EFFORT_TIME_S
        ? clamp(referenceTimeS / courseTimeS, MIN_EFFORT, MAX_EFFORT)
        : null,
  };
}
