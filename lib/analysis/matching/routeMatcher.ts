import { least } from 'd3-array';

import {
  type Candidate,
  followLine,
  type Hypothesis,
  isArrivalAtStart,
  joinLine,
  leaveLine,
  MAX_APPROACH_M,
  START_AREA_M,
  type Movement,
  UNMATCHED_COST_PER_M,
} from '@/lib/analysis/matching/hypothesis';
import { findPasses } from '@/lib/analysis/matching/passes';
import { getPositionAt, type Polyline } from '@/lib/analysis/matching/polyline';
import { getTotal } from '@/lib/analysis/numeric';
import type { LatLon } from '@/types/track';

const MAX_HYPOTHESIS_COUNT = 8;
/** The last part of a loop or lap that can be the way to the start. */
const APPROACH_SHARE = 1 / 3;
/** A rider who turns back to the start within this part of the line was warming up. */
const WARM_UP_SHARE = 1 / 5;
const MAX_WARM_UP_M = 5000;

/** Immutable and JSON-safe. */
export interface MatchState {
  /** Empty until the rider joins the line. The first is the one to show. */
  hypotheses: Hypothesis[];
  /** Some part of the line is within the radius. */
  isNearLine: boolean;
  /** The first hypothesis matched the newest position. False where the rider only crosses another part of the line. */
  isMatched: boolean;
}

/** The state of a rider who has followed the line up to `distanceM`. */
export function createMatchState(distanceM = 0): MatchState {
  const start = joinLine({ distanceM: 0, lineDistanceM: 0, offsetM: 0 });
  return {
    hypotheses:
      distanceM > 0
        ? [
            {
              ...start,
              distanceM,
              lineDistanceM: distanceM,
              coveredM: distanceM,
            },
          ]
        : [],
    isNearLine: false,
    isMatched: false,
  };
}

const getCost = ({ cost }: Hypothesis) => cost;

/**
 * Online Viterbi matching with a fixed beam. Every pass near a position is a candidate, and the
 * cheapest history decides between laps, legs and crossings.
 */
export function createRouteMatcher(line: Polyline, radiusM: number) {
  const maxWarmUpM = Math.min(
    WARM_UP_SHARE * getTotal(line.distanceM),
    MAX_WARM_UP_M,
  );
  const startReturnsM = findPasses(line, getPositionAt(line, 0), START_AREA_M)
    .filter(({ distanceM }) => distanceM > START_AREA_M)
    .map(({ distanceM, offsetM }) => distanceM + offsetM);

  function findCandidates(position: LatLon): Candidate[] {
    const candidates: Candidate[] = [];
    for (const { distanceM, offsetM } of findPasses(line, position, radiusM)) {
      const returnM = startReturnsM.find((value) => value >= distanceM);
      if (
        returnM &&
        returnM - distanceM <=
          Math.min(APPROACH_SHARE * returnM, MAX_APPROACH_M)
      ) {
        // Strictly negative, also at the very end of a loop.
        const approachM = Math.min(distanceM - returnM, -Number.EPSILON);
        candidates.push({
          distanceM: approachM,
          lineDistanceM: distanceM,
          offsetM,
        });
      }
      candidates.push({ distanceM, lineDistanceM: distanceM, offsetM });
    }
    return candidates;
  }

  const isWithinWarmUp = ({ distanceM, joinDistanceM }: Hypothesis) =>
    distanceM - Math.max(0, joinDistanceM) <= maxWarmUpM;

  function matchCandidate(
    hypotheses: Hypothesis[],
    candidate: Candidate,
    movement: Movement,
  ) {
    if (hypotheses.length === 0) return joinLine(candidate);
    let best: Hypothesis | undefined;
    for (const from of hypotheses) {
      // Only an arrival at the start lowers a cost.
      if (best && from.cost >= best.cost && !isArrivalAtStart(from, candidate))
        continue;
      if (candidate.distanceM < 0 && !isWithinWarmUp(from)) continue;
      const match = followLine(from, candidate, movement);
      if (!best || match.cost < best.cost) best = match;
    }
    return best;
  }

  /** An unmatched hypothesis adds nothing to a cheaper one on the same part of the line. */
  function selectBeam(matched: Hypothesis[], unmatched: Hypothesis[]) {
    const beam: Hypothesis[] = [];
    for (const hypothesis of [...matched, ...unmatched].sort(
      (a, b) => a.cost - b.cost,
    )) {
      const minSeparationM = matched.includes(hypothesis) ? 0 : radiusM;
      if (
        beam.every(
          ({ distanceM }) =>
            Math.abs(distanceM - hypothesis.distanceM) >= minSeparationM,
        )
      )
        beam.push(hypothesis);
      if (beam.length === MAX_HYPOTHESIS_COUNT) break;
    }
    return beam;
  }

  const hasOnlyCrossedLine = ({ joinDistanceM, coveredM }: Hypothesis) =>
    Math.abs(joinDistanceM) > radiusM && coveredM < 2 * radiusM;

  /** `movement` is null if no previous position is known. */
  return function matchPosition(
    { hypotheses }: MatchState,
    position: LatLon,
    movement: Movement | null,
  ): MatchState {
    const candidates = findCandidates(position);
    const isNearLine = candidates.length > 0;
    if (!isNearLine && hypotheses.slice(0, 1).every(hasOnlyCrossedLine))
      return createMatchState();

    const knownMovement = movement ?? { lengthM: 0, isObserved: false };
    const matched = candidates.flatMap(
      (candidate) => matchCandidate(hypotheses, candidate, knownMovement) ?? [],
    );
    const beam = selectBeam(
      matched,
      movement || !isNearLine
        ? hypotheses.map((from) => leaveLine(from, knownMovement))
        : [],
    );
    // Near the edge of the radius, a match trails the unmatched hypothesis by the cost of one movement.
    const match = least(matched, getCost);
    const isMatched =
      !!match &&
      Math.abs(match.distanceM - beam[0].distanceM) <=
        knownMovement.lengthM + radiusM &&
      match.cost <=
        beam[0].cost +
          UNMATCHED_COST_PER_M * (knownMovement.lengthM + radiusM / 10);
    return {
      hypotheses: isMatched
        ? [match, ...beam.filter((other) => other !== match)]
        : beam,
      isNearLine,
      isMatched,
    };
  };
}
