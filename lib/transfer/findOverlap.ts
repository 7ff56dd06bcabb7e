import { bisector } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import { and, between, gte } from 'drizzle-orm';

import { getDistanceM } from '@/lib/analysis/geometry';
import type { Transaction } from '@/lib/database/database';
import { selectFixes } from '@/lib/database/fixBatches';
import { findTimeRange } from '@/lib/database/rideDefaults';
import { VISIBLE_TABLES, type RideTables } from '@/lib/database/rideTables';
import type { Fix } from '@/types/track';

export const MIN_DUPLICATE_FRACTION = 0.9;
const MAX_SAMPLE_COUNT = 200;
/** Allows for the position and clock errors of two devices on one bike. */
const POSITION_TOLERANCE_M = 150;
const MAX_SPEED_MPS = 20;
const MAX_EXTRAPOLATION_S = 60;
/** Bounds the index scan, so that its cost does not grow with the log. */
export const MAX_LOOKBACK_MS = 30 * millisecondsInDay;

const timeBisector = bisector((fix: Fix) => fix.t);

function isReachable(a: Fix, b: Fix): boolean {
  const intervalS = Math.min(Math.abs(a.t - b.t) / 1000, MAX_EXTRAPOLATION_S);
  return getDistanceM(a, b) <= POSITION_TOLERANCE_M + MAX_SPEED_MPS * intervalS;
}

/** Whether the ride of `sortedFixes` was at the position of `sample` at its time. */
function coversSample(sortedFixes: Fix[], sample: Fix): boolean {
  const startIndex = timeBisector.left(sortedFixes, sample.t);
  const endIndex = timeBisector.right(sortedFixes, sample.t);
  return (
    endIndex > 0 &&
    startIndex < sortedFixes.length &&
    sortedFixes
      .slice(Math.max(0, startIndex - 1), endIndex + 1)
      .some((fix) => isReachable(fix, sample))
  );
}

function sampleFixes(fixes: Fix[]): Fix[] {
  const stride = Math.ceil(fixes.length / MAX_SAMPLE_COUNT);
  return fixes.filter((_, index) => index % stride === 0);
}

function findUncoveredSamples(samples: Fix[], fixes: Fix[]): Fix[] {
  const sortedFixes = [...fixes].sort((a, b) => a.t - b.t);
  return samples.filter((sample) => !coversSample(sortedFixes, sample));
}

/** Whether an import of `fixes` would be a duplicate of the ride of `storedFixes`. */
export function isDuplicate(fixes: Fix[], storedFixes: Fix[]): boolean {
  if (fixes.length === 0) return false;
  const samples = sampleFixes(fixes);
  const uncoveredSamples = findUncoveredSamples(samples, storedFixes);
  return 1 - uncoveredSamples.length / samples.length >= MIN_DUPLICATE_FRACTION;
}

/**
 * The fraction of `fixes` that the stored rides cover, and the rides that add to it. Times and
 * positions are compared, since formats and devices differ in precision and sampling rate.
 */
export async function findOverlap(
  tx: Transaction,
  fixes: Fix[],
  { rides, fixBatches }: RideTables = VISIBLE_TABLES,
) {
  const { startedAt, endedAt } = findTimeRange(fixes);
  const candidates = await tx
    .select({ id: rides.id, name: rides.name })
    .from(rides)
    .where(
      and(
        between(rides.startedAt, startedAt - MAX_LOOKBACK_MS, endedAt),
        gte(rides.endedAt, startedAt),
      ),
    );

  const samples = sampleFixes(fixes);
  let uncoveredSamples = samples;
  const coveringRides: typeof candidates = [];
  for (const ride of candidates) {
    const remainingSamples = findUncoveredSamples(
      uncoveredSamples,
      await selectFixes(tx, ride.id, fixBatches),
    );
    if (remainingSamples.length < uncoveredSamples.length)
      coveringRides.push(ride);
    uncoveredSamples = remainingSamples;
  }
  return {
    coveredFraction: 1 - uncoveredSamples.length / samples.length,
    coveringRides,
  };
}
