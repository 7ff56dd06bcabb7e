import { max } from 'd3-array';

import { computeBestEfforts } from '@/lib/analysis/bestEfforts';
import {
  createCleanTrackInSteps,
  getTrackTotals,
} from '@/lib/analysis/cleanTrack';
import { detectClimbs } from '@/lib/analysis/climbs';
import { type Coroutine, runToCompletion } from '@/lib/analysis/coroutine';
import { divideOrZero, getTotal } from '@/lib/analysis/numeric';
import { createRoute } from '@/lib/analysis/route';
import { computeSensorReport } from '@/lib/analysis/sensorReport';
import { applyMedianFilter, createSeries } from '@/lib/analysis/series';
import { computeSplits } from '@/lib/analysis/splits';
import { SPLIT_LENGTH_M } from '@/lib/analysis/units';
import { computeNormalizedPowerW, computeWork } from '@/lib/analysis/work';
import type { RiderSetup } from '@/types/profile';
import type { RideReport } from '@/types/report';
import type { Fix } from '@/types/track';

/** Increment when the same fixes would give a different report, so that stored reports are recomputed. */
export const ANALYSIS_VERSION = 2;

/** `fixes` is the trimmed range. Time and memory are linear in its length. */
export function* computeRideReportInSteps(
  fixes: readonly Fix[],
  setup: RiderSetup,
): Coroutine<RideReport> {
  const track = yield* createCleanTrackInSteps(fixes);
  yield;
  const totals = getTrackTotals(track);
  const { powerSource, workJ } = computeWork(track, fixes, setup);
  yield;
  const bestEfforts = computeBestEfforts(track, workJ);
  yield;
  const route = createRoute(track);
  yield;
  const avgPowerW = workJ && divideOrZero(getTotal(workJ), totals.movingTimeS);
  const speedSeries = createSeries(
    track.distanceM,
    applyMedianFilter(track.speedMps),
  );
  const normalizedPowerW =
    workJ && computeNormalizedPowerW(track.movingS, workJ);
  yield;
  return {
    summary: {
      ...totals,
      avgSpeedMps: divideOrZero(
        getTotal(track.movingDistanceM),
        totals.movingTimeS,
      ),
      maxSpeedMps: max(speedSeries.values, (speedMps) => speedMps) ?? 0,
      avgPowerW,
      normalizedPowerW,
      wattsPerKg:
        avgPowerW !== null && setup.riderWeightKg
          ? avgPowerW / setup.riderWeightKg
          : null,
      powerSource,
      hasElevation: track.hasElevation,
    },
    splits: {
      metric: computeSplits(track, SPLIT_LENGTH_M.metric),
      imperial: computeSplits(track, SPLIT_LENGTH_M.imperial),
    },
    climbs: detectClimbs(track),
    bestEfforts,
    route,
    speedSeries,
    elevationSeries: track.hasElevation
      ? createSeries(track.distanceM, track.altitudeM)
      : null,
    heartRate: computeSensorReport(track, 'hr'),
    cadence: computeSensorReport(track, 'cadence'),
  };
}

export const computeRideReport = (fixes: readonly Fix[], setup: RiderSetup) =>
  runToCompletion(computeRideReportInSteps(fixes, setup));
