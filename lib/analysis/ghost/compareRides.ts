import { range } from 'd3-array';

import {
  type Coroutine,
  runToCompletion,
  visitInSteps,
} from '@/lib/analysis/coroutine';
import {
  type Competitor,
  createCompetitorInSteps,
} from '@/lib/analysis/ghost/competitor';
import { findGapStretches } from '@/lib/analysis/ghost/gapStretches';
import {
  createTrackRacer,
  type RaceSample,
} from '@/lib/analysis/ghost/ghostRacer';
import {
  measureLineOverlap,
  MIN_OVERLAP_PCT,
} from '@/lib/analysis/ghost/overlap';
import { getPositionAt } from '@/lib/analysis/matching/polyline';
import { clamp, createInterpolator, roundTo } from '@/lib/analysis/numeric';
import { createSeries } from '@/lib/analysis/series';
import type {
  GhostComparison,
  GhostTimeline,
  TimelinePosition,
} from '@/types/ghost';
import type { Fix } from '@/types/track';

export const MAX_TIMELINE_STEP_COUNT = 1000;
/** Where both riders stop within this distance, the gap swings by the length of a stop and returns. */
const SHARED_STOP_RADIUS_M = 200;

function createLocator({ track, line }: Competitor) {
  const getDistanceM = createInterpolator(track.elapsedS, track.distanceM);
  return (elapsedS: number): TimelinePosition => {
    const distanceM = getDistanceM(elapsedS);
    const { lat, lon } = getPositionAt(line, distanceM);
    return {
      lat: roundTo(lat, 6),
      lon: roundTo(lon, 6),
      distanceM: roundTo(distanceM, 1),
    };
  };
}

function createTimeline(
  rider: Competitor,
  ghost: Competitor,
  { point, gapS, start }: RaceSample,
): GhostTimeline {
  const raceS = point.elapsedS - start.elapsedS;
  const ghostRaceS = raceS - gapS;
  const durationS = Math.max(raceS, ghostRaceS);
  const stepS = Math.max(1, Math.ceil(durationS / MAX_TIMELINE_STEP_COUNT));
  const timesS = range(0, durationS + stepS, stepS);
  const locateRider = createLocator(rider);
  const locateGhost = createLocator(ghost);
  return {
    stepS,
    rider: timesS.map((timeS) =>
      locateRider(start.elapsedS + Math.min(timeS, raceS)),
    ),
    ghost: timesS.map((timeS) => {
      const ghostS = start.ghostS + Math.min(timeS, ghostRaceS);
      return locateGhost(ghostS < 0 ? start.ghostLapS + ghostS : ghostS);
    }),
  };
}

/** `gapsS` has a value for each of `samples`. */
function createGapSeries(
  { track: { sourceIdx, distanceM } }: Competitor,
  samples: RaceSample[],
  gapsS: Float64Array,
) {
  const lastIdx = samples[samples.length - 1].point.idx;
  const gapsByIdx = new Float64Array(lastIdx + 1).fill(NaN);
  samples.forEach(({ point }, index) => (gapsByIdx[point.idx] = gapsS[index]));
  const distancesM = distanceM.subarray(0, sourceIdx.indexOf(lastIdx) + 1);
  return createSeries(
    distancesM,
    distancesM.map((_, row) => gapsByIdx[sourceIdx[row]]),
  );
}

/** A median of three over distance. It keeps the step of a stop that only one rider made. */
function removeStopSpikes(
  distancesM: Float64Array,
  gapsS: Float64Array,
): Float64Array {
  // Each interpolator keeps a cursor, so each side needs its own.
  const getBeforeS = createInterpolator(distancesM, gapsS);
  const getAfterS = createInterpolator(distancesM, gapsS);
  return distancesM.map((distanceM, index) => {
    const beforeS = getBeforeS(distanceM - SHARED_STOP_RADIUS_M);
    const afterS = getAfterS(distanceM + SHARED_STOP_RADIUS_M);
    return clamp(
      gapsS[index],
      Math.min(beforeS, afterS),
      Math.max(beforeS, afterS),
    );
  });
}

/** Replays the live race, so the result is the one that Live Ride showed. */
export function* compareRidesInSteps(
  fixes: readonly Fix[],
  ghostFixes: readonly Fix[],
): Coroutine<GhostComparison> {
  const rider = yield* createCompetitorInSteps(fixes);
  const ghost = yield* createCompetitorInSteps(ghostFixes);
  const overlapPct = measureLineOverlap(rider.line, ghost.line);
  yield;
  const allSamples: RaceSample[] = [];
  if (overlapPct >= MIN_OVERLAP_PCT) {
    const racer = createTrackRacer(ghost, (sample) => allSamples.push(sample));
    yield* visitInSteps(fixes, racer.addFix);
  }
  const last = allSamples.at(-1);
  if (!last) return { isRouteMatch: false, overlapPct };

  const samples = allSamples.filter(({ start }) => start === last.start);
  const distancesM = new Float64Array(
    samples.map(({ point }) => point.distanceM),
  );
  const gapsS = removeStopSpikes(
    distancesM,
    new Float64Array(samples.map(({ gapS }) => gapS)),
  );
  yield;
  return {
    isRouteMatch: true,
    overlapPct,
    gapSeries: createGapSeries(rider, samples, gapsS),
    finalGapS: roundTo(last.gapS, 1),
    ...findGapStretches(distancesM, gapsS),
    timeline: createTimeline(rider, ghost, last),
  };
}

export const compareRides = (
  fixes: readonly Fix[],
  ghostFixes: readonly Fix[],
) => runToCompletion(compareRidesInSteps(fixes, ghostFixes));
