import { bisectLeft, bisectRight, bisectCenter } from 'd3-array';

import {
  createCleanTrackInSteps,
  getTrackTotals,
  type CleanTrack,
} from '@/lib/analysis/cleanTrack';
import type { Coroutine } from '@/lib/analysis/coroutine';
import { clamp, createInterpolator, getTotal } from '@/lib/analysis/numeric';
import { AUTO_PAUSE_DELAY_S } from '@/lib/analysis/odometer';
import { createRoute } from '@/lib/analysis/route';
import { MIN_TRIM_SPAN } from '@/lib/analysis/trimRange';
import type { RideTotals, Route, TrimRange } from '@/types/report';
import type { Fix } from '@/types/track';

const MAX_PROFILE_POINTS = 300;

/** An `idx` indexes the untrimmed fixes. A `fraction` is a share of the clock time without pauses. */
export interface TrimPreview {
  route: Route;
  /** From the first movement to the last. */
  suggestedRange: TrimRange;
  /** Smoothed altitudes at evenly spaced fractions, from 0 to 1. */
  profile: (number | null)[];
  getIdxAtFraction(fraction: number): number;
  getFractionAtIdx(idx: number): number;
  getDistanceAtIdx(idx: number): number;
  getElapsedAtIdx(idx: number): number;
  getTotals(range: TrimRange): RideTotals;
}

function suggestRange(
  { distanceM, sourceIdx }: CleanTrack,
  lastIdx: number,
): TrimRange {
  const totalM = getTotal(distanceM);
  if (totalM === 0 || lastIdx < MIN_TRIM_SPAN)
    return { trimStartIdx: 0, trimEndIdx: lastIdx };
  const trimStartIdx = Math.min(
    sourceIdx[bisectRight(distanceM, 0) - 1],
    lastIdx - MIN_TRIM_SPAN,
  );
  return {
    trimStartIdx,
    trimEndIdx: Math.max(
      sourceIdx[bisectLeft(distanceM, totalM)],
      trimStartIdx + MIN_TRIM_SPAN,
    ),
  };
}

function createProfile({ elapsedS, altitudeM }: CleanTrack): (number | null)[] {
  const pointCount = Math.min(MAX_PROFILE_POINTS, elapsedS.length);
  const intervalS = getTotal(elapsedS) / Math.max(1, pointCount - 1);
  const getAltitudeM = createInterpolator(elapsedS, altitudeM);
  return Array.from({ length: pointCount }, (_, index) => {
    const valueM = getAltitudeM(index * intervalS);
    return Number.isNaN(valueM) ? null : valueM;
  });
}

/** Analyses the whole ride once, so that each query of a drag takes logarithmic time. */
export function* createTrimPreviewInSteps(
  fixes: readonly Fix[],
): Coroutine<TrimPreview> {
  const track = yield* createCleanTrackInSteps(fixes);
  yield;
  const { sourceIdx, elapsedS, distanceM } = track;
  const lastIdx = Math.max(0, fixes.length - 1);
  const totalS = getTotal(elapsedS);
  /** The last row at or before `idx`, or -1. */
  const getRow = (idx: number) => bisectRight(sourceIdx, idx) - 1;
  const getElapsedAtIdx = (idx: number) => elapsedS[getRow(idx)] ?? 0;

  function getTotals({ trimStartIdx, trimEndIdx }: TrimRange): RideTotals {
    const startRow = bisectLeft(sourceIdx, trimStartIdx);
    const totals = getTrackTotals(track, startRow, getRow(trimEndIdx));
    // The trimmed ride starts its own auto-pause delay, so its first seconds count as moving.
    const delayS = Math.min(AUTO_PAUSE_DELAY_S, totals.elapsedTimeS);
    if (delayS === 0) return totals;
    const delay = getTrackTotals(
      track,
      startRow,
      bisectRight(elapsedS, elapsedS[startRow] + delayS) - 1,
    );
    return {
      ...totals,
      movingTimeS: totals.movingTimeS + delay.elapsedTimeS - delay.movingTimeS,
    };
  }

  return {
    route: createRoute(track),
    suggestedRange: suggestRange(track, lastIdx),
    profile: createProfile(track),
    getIdxAtFraction: (fraction) =>
      fraction > 0 && fraction < 1 && totalS > 0
        ? sourceIdx[bisectCenter(elapsedS, fraction * totalS)]
        : Math.round(clamp(fraction, 0, 1) * lastIdx),
    getFractionAtIdx: (idx) =>
      totalS > 0 ? getElapsedAtIdx(idx) / totalS : idx / Math.max(1, lastIdx),
    getDistanceAtIdx: (idx) => distanceM[getRow(idx)] ?? 0,
    getElapsedAtIdx,
    getTotals,
  };
}
