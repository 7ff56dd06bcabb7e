import { bisector } from 'd3-array';

import { isSamePosition, isValidPosition } from '@/lib/analysis/geometry';
import {
  createFirstStep,
  createStep,
  isConnected,
  isFreezeRidden,
  isSpike,
  isSuspect,
  type Step,
} from '@/lib/analysis/step';
import {
  AUTO_PAUSE_SPEED_MPS,
  RIDING_SPEED_MPS,
} from '@/lib/analysis/stepClassifier';
import type { Link } from '@/lib/analysis/trackPoint';
import type { Fix } from '@/types/track';

/** Fixes that contradict the track replace it once they have agreed with each other for this long. */
const CONFIRMATION_MS = 20_000;
const MIN_CONFIRMATION_COUNT = 4;
/** A fix that fits both the track and the candidates joins the track unless that needs this much more speed. */
const TRACK_PREFERENCE_FACTOR = 1.25;
const MAX_SUSPECT_COUNT = 3;
const MAX_SUSPECT_MS = 10_000;

const timeBisector = bisector((fix: Fix) => fix.t);

const isValidFix = (fix: Fix) =>
  Number.isFinite(fix.t) &&
  isValidPosition(fix) &&
  (fix.lat !== 0 || fix.lon !== 0);

/** A unit without signal repeats its last position while its wheel sensor still reports speed. */
const isPositionFrozen = (from: Fix, to: Fix) =>
  isSamePosition(from, to) && (to.speedMps ?? 0) >= RIDING_SPEED_MPS;

/**
 * Streaming removal of position spikes, repeated fixes and wrong timestamps. A fix that does not
 * continue the track is held as a candidate until later fixes confirm or contradict it. One that
 * continues it implausibly is held as a suspect, and accepted unless the next fixes show a spike.
 * For a continuous `link`, `stepM` is the distance from the fix that was accepted before.
 */
export function createFixFilter(
  onAccept: (fix: Fix, idx: number, link: Link, stepM: number) => void,
) {
  const acceptedFixes: Fix[] = [];
  let last: Step | null = null;
  let candidates: Step[] = [];
  let suspects: Step[] = [];
  /** The first of the latest accepted steps that share one position. */
  let freezeStart: Step;
  let fixCount = 0;
  let segmentStartT = 0;
  let segmentFixCount = 0;

  function acceptStep(step: Step) {
    const link = getLink(step);
    if (link === 'pause' || step.distanceM > 0) freezeStart = step;
    if (link === 'pause') {
      segmentStartT = step.fix.t;
      segmentFixCount = 0;
    }
    segmentFixCount++;
    last = step;
    acceptedFixes.push(step.fix);
    onAccept(step.fix, step.idx, link, step.distanceM);
  }

  /** Whether the segment is too long for a `restart` to void it. */
  const isSegmentConfirmed = () =>
    last !== null && isLongRun(segmentFixCount, last.fix.t - segmentStartT);

  function getLink(step: Step): Link {
    if (!last) return 'pause';
    if (freezeStart !== last && isFreezeRidden(freezeStart, last, step))
      return 'unfreeze';
    if (step.kind === 'pause') return 'pause';
    if (step.kind !== 'jump') return 'continuous';
    return isSegmentConfirmed() ? 'jump' : 'restart';
  }

  function acceptCandidates() {
    candidates.forEach(acceptStep);
    candidates = [];
  }

  function areCandidatesConfirmed(entrySpeedMps: number): boolean {
    const [first, second] = candidates;
    // A stop that begins and ends at riding speed is more likely a clock that jumped ahead.
    if (
      first.kind === 'stop' &&
      Math.min(entrySpeedMps, second.speedMps) < RIDING_SPEED_MPS
    )
      return true;
    return (
      candidates.length >= MIN_CONFIRMATION_COUNT * segmentFixCount ||
      isLongRun(
        candidates.length,
        candidates[candidates.length - 1].fix.t - first.fix.t,
      )
    );
  }

  /** Drops or accepts the suspects after `from` in the light of `fix`. Returns false if `fix` joins them instead. */
  function resolveSuspects(from: Step, fix: Fix, idx: number): boolean {
    const exit = createStep(suspects[suspects.length - 1], fix, idx);
    if (!isSpike(from, suspects, exit)) {
      if (
        exit.kind === 'ridden' &&
        suspects.length < MAX_SUSPECT_COUNT &&
        fix.t - suspects[0].fix.t < MAX_SUSPECT_MS
      ) {
        suspects.push(exit);
        return false;
      }
      suspects.forEach(acceptStep);
    }
    suspects = [];
    return true;
  }

  function isRepeated(fix: Fix, lastT: number): boolean {
    if (fix.t > lastT) return false;
    const match = acceptedFixes[timeBisector.left(acceptedFixes, fix.t)];
    return match?.t === fix.t && isSamePosition(match, fix);
  }

  /** Ends the segment. No later fix can contradict a final stop; suspects and other candidates are outliers. */
  function flush() {
    const [first] = candidates;
    if (
      last &&
      first?.kind === 'stop' &&
      (first.fix.speedMps ?? last.speedMps) < AUTO_PAUSE_SPEED_MPS
    )
      acceptCandidates();
    candidates = [];
    suspects = [];
    last = null;
  }

  function addFix(fix: Fix) {
    const idx = fixCount++;
    if (fix.isAfterPause) flush();
    if (!isValidFix(fix)) return;
    if (!last) {
      acceptStep(createFirstStep(fix, idx));
      return;
    }
    const heldSteps = candidates.length > 0 ? candidates : suspects;
    const newest =
      heldSteps.length > 0 ? heldSteps[heldSteps.length - 1] : last;
    if (
      fix.t === newest.fix.t ||
      isPositionFrozen(newest.fix, fix) ||
      isRepeated(fix, last.fix.t)
    )
      return;
    if (suspects.length > 0 && !resolveSuspects(last, fix, idx)) return;

    const step = createStep(last, fix, idx);
    if (candidates.length > 0) {
      const candidate = createStep(newest, fix, idx);
      // Later fixes do not make the signal gap before the candidates any more plausible.
      const isAfterGap =
        candidates[0].kind !== 'jump' && candidates[0].fix.t > last.fix.t;
      const isBackOnTrack =
        step.kind === 'ridden' &&
        !isAfterGap &&
        step.speedMps <= TRACK_PREFERENCE_FACTOR * candidate.speedMps;
      if (isConnected(candidate) && !isBackOnTrack) {
        candidates.push(candidate);
        if (areCandidatesConfirmed(last.speedMps)) acceptCandidates();
        return;
      }
      candidates = [];
    }
    if (step.kind !== 'ridden') candidates.push(step);
    else if (isSuspect(last, step)) suspects.push(step);
    else acceptStep(step);
  }

  return { addFix, flush, isSegmentConfirmed };
}

function isLongRun(fixCount: number, durationMs: number): boolean {
  return fixCount >= MIN_CONFIRMATION_COUNT && durationMs >= CONFIRMATION_MS;
}
