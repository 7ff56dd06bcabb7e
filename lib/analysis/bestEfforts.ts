import { bisectRight } from 'd3-array';

import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import {
  accumulateRows,
  clamp,
  createInterpolator,
  createWindowDelta,
  getTotal,
} from '@/lib/analysis/numeric';
import { MIN_SIGNAL_GAP_S } from '@/lib/analysis/stepClassifier';
import type { BestEffort, BestEffortDurationS } from '@/types/report';

export const BEST_EFFORT_DURATIONS_S: readonly BestEffortDurationS[] = [
  60, 300, 1200, 3600,
];

const MAX_GAP_SHARE = 0.1;
/** A unit that records sparsely has not lost its signal: a gap is this many times its mean interval. */
const GAP_INTERVAL_FACTOR = 4;
const MAX_SPARSE_INTERVAL_S = 60;

/** Cumulative time in signal gaps. The rider's own pauses and stops are known to be 0 W, so they are none. */
function accumulateGapS({
  fixes,
  segment,
  clockS,
  elapsedS,
  movingS,
}: CleanTrack): Float64Array {
  const minGapS = clamp(
    (GAP_INTERVAL_FACTOR * getTotal(movingS)) / fixes.length,
    MIN_SIGNAL_GAP_S,
    MAX_SPARSE_INTERVAL_S,
  );
  return accumulateRows(fixes.length, (row) => {
    const intervalS = clockS[row] - clockS[row - 1];
    if (intervalS <= minGapS || fixes[row].isAfterPause) return 0;
    const isStop =
      segment[row] === segment[row - 1] &&
      movingS[row] - movingS[row - 1] < (elapsedS[row] - elapsedS[row - 1]) / 2;
    return isStop ? 0 : intervalS;
  });
}

/** The window over which the non-decreasing `scores` rise most. Null if each has too much signal gap. */
function findBestWindow(
  clockS: Float64Array,
  scores: Float64Array,
  durationS: number,
  getGapS: (startS: number, endS: number) => number,
) {
  const getScoreAt = createInterpolator(clockS, scores);
  let best: { score: number; endS: number } | null = null;
  let bestScore = -Infinity;
  let startScore = 0;
  // All rows within the first window would score that same window.
  const firstRow = Math.max(1, bisectRight(clockS, durationS) - 1);
  for (let row = firstRow, rowCount = clockS.length; row < rowCount; row++) {
    // The start of an earlier window gives an upper bound, which rules out most rows.
    if (scores[row] - startScore <= bestScore) continue;
    const endS = Math.max(durationS, clockS[row]);
    const endScore = row > firstRow ? scores[row] : getScoreAt(endS);
    startScore = getScoreAt(endS - durationS);
    const score = endScore - startScore;
    if (
      score <= bestScore ||
      getGapS(endS - durationS, endS) > MAX_GAP_SHARE * durationS
    )
      continue;
    bestScore = score;
    best = { score, endS };
  }
  return best;
}

/** For each duration, the window of clock time with the most work, or with the most distance if `workJ` is null. */
export function computeBestEfforts(
  track: CleanTrack,
  workJ: Float64Array | null,
): BestEffort[] {
  const { clockS, distanceM, movingS } = track;
  const scores = workJ ?? distanceM;
  const getGapS = createWindowDelta(clockS, accumulateGapS(track));
  const getDistanceDeltaM = createWindowDelta(clockS, distanceM);

  return BEST_EFFORT_DURATIONS_S.filter(
    (durationS) => durationS <= Math.round(getTotal(movingS)),
  ).flatMap((durationS) => {
    const best = findBestWindow(clockS, scores, durationS, getGapS);
    if (!best) return [];
    return {
      durationS,
      avgPowerW: workJ && best.score / durationS,
      avgSpeedMps:
        getDistanceDeltaM(best.endS - durationS, best.endS) / durationS,
    };
  });
}
