import { runToCompletion } from '@/lib/analysis/coroutine';
import {
  type Competitor,
  createCompetitorInSteps,
} from '@/lib/analysis/ghost/competitor';
import { GHOST_RADIUS_M } from '@/lib/analysis/ghost/overlap';
import {
  computeGapS,
  createSharedPoint,
  type SharedPoint,
} from '@/lib/analysis/ghost/sharedPoint';
import {
  type Hypothesis,
  POSITION_NOISE_M,
  START_AREA_M,
} from '@/lib/analysis/matching/hypothesis';
import {
  createFollowerState,
  createLineFollower,
  type FollowerState,
} from '@/lib/analysis/matching/lineFollower';
import { clamp } from '@/lib/analysis/numeric';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { GhostGap } from '@/types/ghost';
import type { Fix } from '@/types/track';

/** A rider who has gone this far back along the ghost's line is riding it in the other direction. */
const MIN_REVERSAL_M = 30;
const MAX_REVERSAL_M = 50;

export interface RaceSample {
  point: TrackPoint;
  gapS: number;
  /** Where the gap is measured from. A new start voids the samples before it. */
  start: SharedPoint;
}

export interface GhostRacer {
  addFix(fix: Fix): void;
  getGap(): GhostGap;
}

/** Movement along the line, which a change between the two readings of a loop's last part is not. */
function getAdvanceM(from: Hypothesis, to: Hypothesis): number {
  const advanceM = to.distanceM - from.distanceM;
  const lineAdvanceM = to.lineDistanceM - from.lineDistanceM;
  return Math.abs(lineAdvanceM) < Math.abs(advanceM) ? lineAdvanceM : advanceM;
}

export function createTrackRacer(
  ghost: Competitor,
  onSample?: (sample: RaceSample) => void,
): GhostRacer {
  let gap: GhostGap = { status: 'waiting', gapS: null };
  let start: SharedPoint | null = null;
  let isConverging = false;
  let lastMatch: Hypothesis | null = null;
  let reversalM = 0;

  function measureGap(point: TrackPoint, newMatch: Hypothesis): number | null {
    const previous = lastMatch ?? newMatch;
    const isRacing = gap.status === 'racing';
    // Drift at a stop must not carry the rider back and forth past a stop of the ghost.
    const isStopped = !point.isUnderway && point.link === 'continuous';
    const match = isRacing && isStopped ? previous : newMatch;
    lastMatch = match;

    const advanceM = getAdvanceM(previous, match);
    const isSkip = Math.abs(advanceM) > START_AREA_M;
    // The matcher has found that the earlier contact with the line was only the way to it.
    const hasRejoined =
      match.joinDistanceM !== previous.joinDistanceM && (isSkip || !isRacing);

    const shared = createSharedPoint(ghost.track, point, match);
    if (!start || hasRejoined) {
      start = shared;
      isConverging = match.offsetM > POSITION_NOISE_M;
    } else if (isConverging) {
      // The routes first meet where they merge, not where the rider enters the radius.
      if (match.offsetM < start.offsetM) start = shared;
      isConverging =
        match.offsetM > POSITION_NOISE_M / 2 && match.coveredM < GHOST_RADIUS_M;
    }

    // A skip shows no direction, so the rider has to show it first.
    reversalM =
      isSkip && !isRacing
        ? MAX_REVERSAL_M
        : clamp(reversalM - advanceM, 0, MAX_REVERSAL_M);
    if (reversalM > MIN_REVERSAL_M) return null;
    const gapS = computeGapS(start, shared);
    onSample?.({ point, gapS, start });
    return gapS;
  }

  function updateGap(
    point: TrackPoint,
    { match, hasReachedEnd }: FollowerState,
  ) {
    if (gap.status === 'finished') return;
    // This fix may be well past the end, where the ghost has no time to compare.
    if (hasReachedEnd && gap.status === 'racing') {
      gap = { status: 'finished', gapS: gap.gapS };
      return;
    }
    const gapS = match.isMatched
      ? measureGap(point, match.hypotheses[0])
      : null;
    if (gapS !== null) gap = { status: 'racing', gapS };
    else gap = { status: start ? 'routesDiffer' : 'waiting', gapS };
  }

  const { addFix } = createLineFollower(
    ghost.line,
    GHOST_RADIUS_M,
    createFollowerState(),
    updateGap,
  );
  return { addFix, getGap: () => gap };
}

/** Compares clock time without pauses, from the first shared point. Each fix takes constant time. */
export function createGhostRacer(ghostFixes: readonly Fix[]): GhostRacer {
  return createTrackRacer(runToCompletion(createCompetitorInSteps(ghostFixes)));
}
