import { type CleanTrack, createCleanTrack } from '@/lib/analysis/cleanTrack';
import { GHOST_RADIUS_M } from '@/lib/analysis/ghost/overlap';
import {
  type Hypothesis,
  POSITION_NOISE_M,
} from '@/lib/analysis/matching/hypothesis';
import {
  createFollowerState,
  createLineFollower,
  type FollowerState,
} from '@/lib/analysis/matching/lineFollower';
import { createPolyline, getValueAt } from '@/lib/analysis/matching/polyline';
import { clamp } from '@/lib/analysis/numeric';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { GhostGap } from '@/types/ghost';
import type { Fix } from '@/types/track';

/** A rider who has gone this far back along the ghost's line is riding it in the other direction. */
const MIN_REVERSAL_M = 30;
const START_SPEED_MPS = 6;

/** A point that both rides share. */
export interface RaceSample {
  gapS: number;
  /** The rider's time since the first shared point. */
  raceS: number;
  point: TrackPoint;
  /** The ghost's clock at this point. If negative, it counts back from `ghostLapS`. */
  ghostS: number;
  ghostLapS: number;
}

export interface GhostRacer {
  addFix(fix: Fix): void;
  getGap(): GhostGap;
}

/** A sample with a `raceS` of 0 starts the race again, and voids the samples before it. */
export function createTrackRacer(
  ghost: CleanTrack,
  onSample?: (sample: RaceSample) => void,
): GhostRacer {
  let gap: GhostGap = { status: 'waiting', gapS: null };
  let start: { match: Hypothesis; elapsedS: number; ghostS: number } | null =
    null;
  let isConverging = false;
  let lastDistanceM = 0;
  let reversalM = 0;

  const getArrivalS = (distanceM: number) =>
    getValueAt(ghost.distanceM, ghost.elapsedS, distanceM);

  /** When the ghost was back at its start, for a rider who joins the last part of its loop. Otherwise 0. */
  const getLapS = (match: Hypothesis) =>
    getArrivalS(match.lineDistanceM - match.distanceM);

  /** At the start, noise must not decide whether the ghost's wait there counts. */
  const getGhostS = (match: Hypothesis) =>
    Math.abs(match.distanceM) <= POSITION_NOISE_M
      ? match.distanceM / START_SPEED_MPS
      : getArrivalS(match.lineDistanceM) - getLapS(match);

  function startRace(match: Hypothesis, { elapsedS }: TrackPoint) {
    reversalM = 0;
    lastDistanceM = match.distanceM;
    return { match, elapsedS, ghostS: getGhostS(match) };
  }

  function measureGap(point: TrackPoint, match: Hypothesis): number | null {
    // The routes first meet where they merge, not where the rider enters the radius.
    if (start?.match.joinDistanceM !== match.joinDistanceM) {
      start = startRace(match, point);
      isConverging = match.offsetM > POSITION_NOISE_M;
    } else if (isConverging) {
      if (match.offsetM < start.match.offsetM) start = startRace(match, point);
      isConverging =
        match.offsetM > POSITION_NOISE_M / 2 && match.coveredM < GHOST_RADIUS_M;
    }
    reversalM = clamp(
      reversalM + lastDistanceM - match.distanceM,
      0,
      2 * MIN_REVERSAL_M,
    );
    lastDistanceM = match.distanceM;
    if (reversalM > MIN_REVERSAL_M) return null;

    const raceS = point.elapsedS - start.elapsedS;
    const ghostS = getGhostS(match);
    const gapS = raceS - Math.max(0, ghostS - start.ghostS);
    onSample?.({ gapS, raceS, point, ghostS, ghostLapS: getLapS(match) });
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
    createPolyline(ghost.fixes, ghost.distanceM),
    GHOST_RADIUS_M,
    createFollowerState(),
    updateGap,
  );
  return { addFix, getGap: () => gap };
}

/** Compares clock time without pauses, from the first shared point. Each fix takes constant time. */
export function createGhostRacer(ghostFixes: readonly Fix[]): GhostRacer {
  return createTrackRacer(createCleanTrack(ghostFixes));
}
