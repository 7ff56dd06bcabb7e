import {
  type Candidate,
  POSITION_NOISE_M,
} from '@/lib/analysis/matching/hypothesis';
import { getValueAt } from '@/lib/analysis/matching/polyline';
import { memoizeByIdentity } from '@/lib/analysis/memoize';
import type { MotionColumns } from '@/lib/analysis/motionColumns';
import { accumulateRows, clamp } from '@/lib/analysis/numeric';
import type { TrackPoint } from '@/lib/analysis/trackPoint';

/** The ghost crosses its start at this speed, so that noise does not decide whether a wait there counts. */
const START_SPEED_MPS = 6;

/** Both clocks at a point that the rides share. */
export interface SharedPoint {
  elapsedS: number;
  /** If negative, it counts back from `ghostLapS`. */
  ghostS: number;
  /** When the ghost was back at its start, for a rider who joins the last part of its loop. Otherwise 0. */
  ghostLapS: number;
  /** How long the ghost stood within position noise of this point, before and after `ghostS`. */
  stopBeforeS: number;
  stopAfterS: number;
  offsetM: number;
}

const getStoppedTimesS = memoizeByIdentity(
  ({ distanceM, elapsedS }: MotionColumns) =>
    accumulateRows(distanceM.length, (row) =>
      distanceM[row] > distanceM[row - 1]
        ? 0
        : elapsedS[row] - elapsedS[row - 1],
    ),
);

export function createSharedPoint(
  ghost: MotionColumns,
  { elapsedS }: TrackPoint,
  { distanceM, lineDistanceM, offsetM }: Candidate,
): SharedPoint {
  const stoppedTimesS = getStoppedTimesS(ghost);
  const getArrivalS = (ghostDistanceM: number) =>
    getValueAt(ghost.distanceM, ghost.elapsedS, ghostDistanceM);
  const getStoppedS = (ghostDistanceM: number) =>
    getValueAt(ghost.distanceM, stoppedTimesS, ghostDistanceM);

  const isAtStart = Math.abs(distanceM) <= POSITION_NOISE_M;
  const ghostLapS =
    distanceM < -POSITION_NOISE_M
      ? getArrivalS(lineDistanceM - distanceM - POSITION_NOISE_M) +
        POSITION_NOISE_M / START_SPEED_MPS
      : 0;
  const stoppedS = isAtStart ? 0 : getStoppedS(distanceM);
  return {
    elapsedS,
    ghostS: isAtStart
      ? distanceM / START_SPEED_MPS
      : getArrivalS(lineDistanceM) - ghostLapS,
    ghostLapS,
    stopBeforeS: stoppedS - getStoppedS(distanceM - POSITION_NOISE_M),
    stopAfterS: getStoppedS(distanceM + POSITION_NOISE_M) - stoppedS,
    offsetM,
  };
}

/** The time since the ghost left `point`, or minus the time until it arrives. It is 0 while both stand there. */
export function computeGapS(start: SharedPoint, point: SharedPoint): number {
  const gapS =
    point.elapsedS - start.elapsedS - Math.max(0, point.ghostS - start.ghostS);
  return gapS - clamp(gapS, -point.stopBeforeS, point.stopAfterS);
}
