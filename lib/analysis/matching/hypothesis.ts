import type { Pass } from '@/lib/analysis/matching/passes';
import { clamp } from '@/lib/analysis/numeric';

// Costs accrue by distance, so they do not depend on the fix rate. A metre ridden along the line
// costs 0, across it 0.5, and against it 1.
export const UNMATCHED_COST_PER_M = 1.4;
const DETOUR_COST_PER_M = 0.5;
const MAX_OFFSET_COST_PER_M = 1.3;
/** Smaller offsets are position noise, which must not favour one lap or leg over another. */
export const POSITION_NOISE_M = 15;
const OFFSET_RANGE_M = 40;
/** One position is evidence for at most this much of the way to it. */
const MAX_EVIDENCE_M = 50;
const MISMATCH_SCALE_M = 300;
/** A skip along the line is more likely where the rider was not observed on it. */
const UNOBSERVED_COST_FACTOR = 0.5;
/** Even a plausible return to the line needs more evidence than a crossing gives. */
const REJOIN_COST_FACTOR = 0.3;

export const START_AREA_M = 300;
/** The longest ride along the line that can still be the way to its start. */
export const MAX_APPROACH_M = 15_000;

/** A pass whose `distanceM` is negative if it is read as the way to the start. */
export interface Candidate extends Pass {
  /** The distance of the pass itself, never negative. */
  lineDistanceM: number;
}

/** One explanation of the positions so far, and the last pass that it matched. */
export interface Hypothesis extends Candidate {
  cost: number;
  /** Ridden since that pass. */
  unmatchedM: number;
  /** The distance at which the rider joined the line. */
  joinDistanceM: number;
  /** Net distance ridden along the line since then, without skipped parts. */
  coveredM: number;
  /** `coveredM` at the latest skip. */
  coveredAtSkipM: number;
}

export interface Movement {
  /** Estimated distance ridden since the previous position. */
  lengthM: number;
  /** The previous position was recent, and near the line. */
  isObserved: boolean;
}

/** Logarithmic, so that a few hundred metres of evidence outweigh a skip of any length. */
const getMismatchCost = (mismatchM: number) =>
  (MISMATCH_SCALE_M / 2) * Math.log1p(Math.abs(mismatchM) / MISMATCH_SCALE_M);

/** The rider first meets the line at `candidate`, which is the more likely the nearer it is to the start. */
export function joinLine(candidate: Candidate, baseCost = 0): Hypothesis {
  return {
    ...candidate,
    cost: baseCost + getMismatchCost(candidate.distanceM),
    unmatchedM: 0,
    joinDistanceM: candidate.distanceM,
    coveredM: 0,
    coveredAtSkipM: 0,
  };
}

export function leaveLine(from: Hypothesis, { lengthM }: Movement): Hypothesis {
  return {
    distanceM: from.distanceM,
    lineDistanceM: from.lineDistanceM,
    offsetM: from.offsetM,
    cost: from.cost + UNMATCHED_COST_PER_M * lengthM,
    unmatchedM: from.unmatchedM + lengthM,
    joinDistanceM: from.joinDistanceM,
    coveredM: from.coveredM,
    coveredAtSkipM: from.coveredAtSkipM,
  };
}

/** A rider who reaches the start, having skipped far more of the line than ridden, was on the way to it. */
const isArrivalAtStart = (from: Hypothesis, to: Candidate) =>
  from.joinDistanceM > START_AREA_M &&
  Math.abs(to.distanceM) <= START_AREA_M &&
  from.coveredM < Math.min(from.joinDistanceM / 2, MAX_APPROACH_M);

function getTransitionCost(
  from: Hypothesis,
  to: Candidate,
  { lengthM, isObserved }: Movement,
): number {
  const advanceM = to.distanceM - from.distanceM;
  const isRejoining = from.unmatchedM > 0;
  // A detour explains any advance up to its own length.
  const expectedM = isRejoining
    ? clamp(advanceM, 0, from.unmatchedM + lengthM)
    : lengthM;
  // A skip backwards is charged twice, unless it leads back to the start.
  const backwardSkipM =
    to.distanceM >= 0 ? Math.max(0, -advanceM - MAX_EVIDENCE_M) : 0;
  return Math.max(
    (getMismatchCost(advanceM - expectedM) + getMismatchCost(backwardSkipM)) *
      (isObserved ? 1 : UNOBSERVED_COST_FACTOR),
    isRejoining ? REJOIN_COST_FACTOR * getMismatchCost(advanceM) : 0,
  );
}

export function followLine(
  from: Hypothesis,
  to: Candidate,
  movement: Movement,
): Hypothesis {
  const { lengthM } = movement;
  const baseCost =
    from.cost +
    MAX_OFFSET_COST_PER_M *
      Math.min(lengthM, MAX_EVIDENCE_M) *
      clamp((to.offsetM - POSITION_NOISE_M) / OFFSET_RANGE_M, 0, 1);
  if (isArrivalAtStart(from, to))
    return joinLine(to, baseCost - getMismatchCost(from.joinDistanceM));

  const advanceM = to.distanceM - from.distanceM;
  const coveredM = Math.max(
    0,
    from.coveredM + clamp(advanceM, -lengthM, lengthM),
  );
  // Riding against a part that the rider skipped is a detour over it, not a way back.
  const isDetour = advanceM < 0 && coveredM < from.coveredAtSkipM;
  const isSkip = Math.abs(advanceM) > lengthM + MISMATCH_SCALE_M;
  return {
    distanceM: to.distanceM,
    lineDistanceM: to.lineDistanceM,
    offsetM: to.offsetM,
    cost:
      baseCost +
      getTransitionCost(from, to, movement) +
      (isDetour ? DETOUR_COST_PER_M * Math.min(-advanceM, lengthM) : 0),
    unmatchedM: 0,
    joinDistanceM: from.joinDistanceM,
    coveredM,
    coveredAtSkipM: isSkip ? coveredM : from.coveredAtSkipM,
  };
}
