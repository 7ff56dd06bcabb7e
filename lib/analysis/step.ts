import { sum } from 'd3-array';

import { getDistanceM } from '@/lib/analysis/geometry';
import { clamp } from '@/lib/analysis/numeric';
import {
  classifyStep,
  MIN_SIGNAL_GAP_S,
  RIDING_SPEED_MPS,
  type StepKind,
} from '@/lib/analysis/stepClassifier';
import type { Fix } from '@/types/track';

const SPEED_DECAY_FACTOR = 0.7;
const EXCESS_FACTOR = 1.3;
const EXCESS_TOLERANCE_M = 10;
const TYPICAL_ACCELERATION_MPS2 = 1;
const ACCURACY_LOSS_FACTOR = 2;

/** The move to `fix` from an earlier fix. */
export interface Step {
  fix: Fix;
  idx: number;
  kind: StepKind;
  distanceM: number;
  speedMps: number;
  /** Decaying peak of `speedMps`, so that one short step does not make the next look like a jump. */
  recentSpeedMps: number | null;
}

export const isConnected = ({ kind }: Step) =>
  kind === 'ridden' || kind === 'stop';

const getIntervalS = (from: Step, to: Step) => (to.fix.t - from.fix.t) / 1000;

const isExcessive = (distanceM: number, expectedM: number) =>
  distanceM > EXCESS_FACTOR * expectedM + EXCESS_TOLERANCE_M;

export function createFirstStep(fix: Fix, idx: number): Step {
  return {
    fix,
    idx,
    kind: 'pause',
    distanceM: 0,
    speedMps: 0,
    recentSpeedMps: null,
  };
}

export function createStep(from: Step, fix: Fix, idx: number): Step {
  const distanceM = getDistanceM(from.fix, fix);
  const kind = classifyStep(from.fix, fix, distanceM, from.recentSpeedMps);
  const speedMps = distanceM / Math.max(1, (fix.t - from.fix.t) / 1000);
  const step: Step = {
    fix,
    idx,
    kind,
    distanceM,
    speedMps,
    recentSpeedMps: null,
  };
  if (isConnected(step)) {
    step.recentSpeedMps = Math.max(
      speedMps,
      SPEED_DECAY_FACTOR * (from.recentSpeedMps ?? 0),
    );
  }
  return step;
}

/** Whether `step`, though possible, is much faster than the track so far or ends a signal gap with poor accuracy. */
export function isSuspect(from: Step, step: Step): boolean {
  const intervalS = getIntervalS(from, step);
  if (step.distanceM <= EXCESS_TOLERANCE_M && intervalS <= MIN_SIGNAL_GAP_S)
    return false;
  if (from.recentSpeedMps === null && !from.fix.speedMps) return false;
  const entrySpeedMps = Math.max(
    from.recentSpeedMps ?? 0,
    from.fix.speedMps ?? 0,
  );
  // A spike can carry a false speed too.
  const speedMps = clamp(
    step.fix.speedMps ?? 0,
    entrySpeedMps,
    entrySpeedMps + TYPICAL_ACCELERATION_MPS2 * intervalS,
  );
  return (
    isExcessive(step.distanceM, speedMps * intervalS) ||
    (intervalS > MIN_SIGNAL_GAP_S &&
      (step.fix.accuracyM ?? 0) >
        ACCURACY_LOSS_FACTOR * (from.fix.accuracyM ?? Infinity))
  );
}

/**
 * Whether the `suspects` that follow `from` are a spike. `exit` leads from the last of them to the next fix.
 * They are if `exit` is impossible, or if the speeds on both sides are too low for the detour.
 */
export function isSpike(from: Step, suspects: Step[], exit: Step): boolean {
  const direct = createStep(from, exit.fix, exit.idx);
  if (!isConnected(direct)) return false;
  const speedMps = Math.max(
    direct.speedMps,
    from.speedMps,
    from.fix.speedMps ?? 0,
    exit.fix.speedMps ?? 0,
  );
  return (
    exit.kind === 'jump' ||
    isExcessive(
      sum([...suspects, exit], (step) => step.distanceM),
      speedMps * getIntervalS(from, exit),
    )
  );
}

/**
 * Whether the rider kept moving while the fixes from `start` to `end` repeated one position:
 * the `step` after them is too long for its own interval, but fits the time since `start`.
 */
export function isFreezeRidden(start: Step, end: Step, step: Step): boolean {
  const intervalS = getIntervalS(end, step);
  const direct = createStep(start, step.fix, step.idx);
  return (
    intervalS > 0 &&
    direct.kind === 'ridden' &&
    Math.min(start.speedMps, direct.speedMps) >= RIDING_SPEED_MPS &&
    isExcessive(
      step.distanceM,
      Math.max(start.speedMps, direct.speedMps, step.fix.speedMps ?? 0) *
        intervalS,
    )
  );
}
