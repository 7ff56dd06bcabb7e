import { range } from 'd3-array';

import {
  type CleanTrack,
  createCleanTrackInSteps,
} from '@/lib/analysis/cleanTrack';
import {
  type Coroutine,
  runToCompletion,
  visitInSteps,
} from '@/lib/analysis/coroutine';
import { findGapStretches } from '@/lib/analysis/ghost/gapStretches';
import {
  createTrackRacer,
  type RaceSample,
} from '@/lib/analysis/ghost/ghostRacer';
import {
  measureLineOverlap,
  MIN_OVERLAP_PCT,
} from '@/lib/analysis/ghost/overlap';
import {
  createPolyline,
  getPositionAt,
  type Polyline,
} from '@/lib/analysis/matching/polyline';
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

interface Competitor {
  track: CleanTrack;
  line: Polyline;
}

function* createCompetitor(fixes: readonly Fix[]): Coroutine<Competitor> {
  const track = yield* createCleanTrackInSteps(fixes);
  return { track, line: createPolyline(track.fixes, track.distanceM) };
}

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

function createGapSeries(
  { sourceIdx, distanceM }: CleanTrack,
  samples: RaceSample[],
) {
  const gapsByIdx = new Map(
    samples.map(({ point, gapS }) => [point.idx, gapS]),
  );
  const rowCount = sourceIdx.indexOf(samples[samples.length - 1].point.idx) + 1;
  return createSeries(
    distanceM.subarray(0, rowCount),
    Float64Array.from(
      sourceIdx.subarray(0, rowCount),
      (idx) => gapsByIdx.get(idx) ?? NaN,
    ),
  );
}

/** A median of three over distance. It keeps the step of a stop that only one rider made. */
function removeStopSpikes(samples: RaceSample[]): RaceSample[] {
  const distancesM = samples.map(({ point }) => point.distanceM);
  const gapsS = samples.map(({ gapS }) => gapS);
  // Each interpolator keeps a cursor, so each side needs its own.
  const getBeforeS = createInterpolator(distancesM, gapsS);
  const getAfterS = createInterpolator(distancesM, gapsS);
  return samples.map((sample) => {
    const beforeS = getBeforeS(sample.point.distanceM - SHARED_STOP_RADIUS_M);
    const afterS = getAfterS(sample.point.distanceM + SHARED_STOP_RADIUS_M);
    return {
      ...sample,
      gapS: clamp(
        sample.gapS,
        Math.min(beforeS, afterS),
        Math.max(beforeS, afterS),
      ),
    };
  });
}

/** Replays the live race, so the result is the one that Live Ride showed. */
export function* compareRidesInSteps(
  fixes: readonly Fix[],
  ghostFixes: readonly Fix[],
): Coroutine<GhostComparison> {
  const rider = yield* createCompetitor(fixes);
  const ghost = yield* createCompetitor(ghostFixes);
  const overlapPct = measureLineOverlap(rider.line, ghost.line);
  const allSamples: RaceSample[] = [];
  if (overlapPct >= MIN_OVERLAP_PCT) {
    const racer = createTrackRacer(ghost.track, (sample) =>
      allSamples.push(sample),
    );
    yield* visitInSteps(fixes, racer.addFix);
  }
  const last = allSamples.at(-1);
  if (!last) return { isRouteMatch: false, overlapPct };

  const samples = removeStopSpikes(
    allSamples.filter(({ start }) => start === last.start),
  );
  return {
    isRouteMatch: true,
    overlapPct,
    gapSeries: createGapSeries(rider.track, samples),
    finalGapS: roundTo(last.gapS, 1),
    ...findGapStretches(
      new Float64Array(samples.map(({ point }) => point.distanceM)),
      new Float64Array(samples.map(({ gapS }) => gapS)),
    ),
    timeline: createTimeline(rider, ghost, last),
  };
}

export const compareRides = (
  fixes: readonly Fix[],
  ghostFixes: readonly Fix[],
) => runToCompletion(compareRidesInSteps(fixes, ghostFixes));
