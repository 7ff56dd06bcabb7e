import {
  type Candidate,
  followLine,
  type Hypothesis,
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

const compareCosts = (a: Hypothesis, b: Hypothesis) => a.cost - b.cost;

function hasNeighbour(
  beam: Hypothesis[],
  { distanceM }: Hypothesis,
  radiusM: number,
): boolean {
  for (let index = 0; index < beam.length; index++) {
    const separationM = beam[index].distanceM - distanceM;
    if (separationM < radiusM && separationM > -radiusM) return true;
  }
  return false;
}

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
    findPasses(line, position, radiusM).forEach(({ distanceM, offsetM }) => {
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
    });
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
    const isInStartArea = Math.abs(candidate.distanceM) <= START_AREA_M;
    for (let index = 0; index < hypotheses.length; index++) {
      const from = hypotheses[index];
      // Only an arrival at the start lowers a cost.
      if (best && from.cost >= best.cost && !isInStartArea) continue;
      if (candidate.distanceM < 0 && !isWithinWarmUp(from)) continue;
      const match = followLine(from, candidate, movement);
      if (!best || match.cost < best.cost) best = match;
    }
    return best;
  }

  /** An unmatched hypothesis adds nothing to a cheaper one on the same part of the line. */
  function selectBeam(matched: Hypothesis[], unmatched: Hypothesis[]) {
    const beam: Hypothesis[] = [];
    const sorted = matched.concat(unmatched).sort(compareCosts);
    for (
      let index = 0;
      index < sorted.length && beam.length < MAX_HYPOTHESIS_COUNT;
      index++
    ) {
      const hypothesis = sorted[index];
      if (
        !hasNeighbour(beam, hypothesis, radiusM) ||
        matched.includes(hypothesis)
      )
        beam.push(hypothesis);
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
    const matched: Hypothesis[] = [];
    let match: Hypothesis | undefined;
    candidates.forEach((candidate) => {
      const hypothesis = matchCandidate(hypotheses, candidate, knownMovement);
      if (!hypothesis) return;
      matched.push(hypothesis);
      if (!match || hypothesis.cost < match.cost) match = hypothesis;
    });
    const beam = selectBeam(
      matched,
      movement || !isNearLine
        ? hypotheses.map((from) => leaveLine(from, knownMovement))
        : [],
    );
    // Near the edge of the radius, a match trails the unmatched hypothesis by the cost of one movement.
    const isMatched =
      !!match &&
      Math.abs(match.distanceM - beam[0].distanceM) <=
        knownMovement.lengthM + radiusM &&
      match.cost <=
        beam[0].cost +
          UNMATCHED_COST_PER_M * (knownMovement.lengthM + radiusM / 10);
    return {
      hypotheses:
        match && isMatched && match !== beam[0]
          ? [match, ...beam.filter((other) => other !== match)]
          : beam,
      isNearLine,
      isMatched,
    };
  };
}
