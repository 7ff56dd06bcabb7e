import { clamp } from '@/lib/analysis/numeric';
import type { TrackPoint } from '@/lib/analysis/trackPoint';
import type { Fix } from '@/types/track';

const ACCURACY_PER_JITTER = 8;
const ERROR_PER_JITTER = 14;
/** Over a longer interval, a change of speed is the rider's. */
const MAX_JITTER_INTERVAL_S = 1.5;
const JITTER_SMOOTHING_FACTOR = 0.05;
const CHORD_PER_JITTER = 14;
const CHORD_PER_ACCURACY = 2;
const MIN_CHORD_M = 3;
const MAX_CHORD_M = 40;

/** Stands in where the jitter is not measured. A file reports no accuracy, and its unit has smoothed the positions. */
export function getDefaultJitterM(fix: Fix): number {
  return (fix.accuracyM ?? 0) / ACCURACY_PER_JITTER;
}

/** Consecutive steps differ in length by noise, but not by a bend. */
export function measureJitterM(
  previous: TrackPoint,
  point: TrackPoint,
): number {
  if (!previous.fix.accuracyM || !point.fix.accuracyM)
    return getDefaultJitterM(point.fix);
  const intervalS = point.elapsedS - previous.elapsedS;
  const sampleM =
    previous.link === 'continuous' && intervalS <= MAX_JITTER_INTERVAL_S
      ? Math.abs(point.stepSpeedMps - previous.stepSpeedMps) * intervalS
      : getDefaultJitterM(point.fix);
  // A change of the reported accuracy takes effect at once.
  const priorM =
    (previous.jitterM * point.fix.accuracyM) / previous.fix.accuracyM;
  return priorM + JITTER_SMOOTHING_FACTOR * (sampleM - priorM);
}

/** Distance is summed over chords of this length. Jitter lengthens shorter ones, and longer ones cut bends. */
export function getMinChordM({ fix, jitterM }: TrackPoint): number {
  return clamp(
    Math.min(
      CHORD_PER_JITTER * jitterM,
      CHORD_PER_ACCURACY * (fix.accuracyM ?? 0),
    ),
    MIN_CHORD_M,
    MAX_CHORD_M,
  );
}

/** The reported accuracy, unless the jitter shows that it is optimistic. */
export function getPositionErrorM({ fix, jitterM }: TrackPoint): number {
  return Math.max(fix.accuracyM ?? 0, ERROR_PER_JITTER * jitterM);
}
