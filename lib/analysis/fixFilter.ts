import { bisector } from 'd3-array';

import { getDistanceM } from '@/lib/analysis/geometry';
import {
  AUTO_PAUSE_SPEED_MPS,
  classifyStep,
  RIDING_SPEED_MPS,
  type StepKind,
} from '@/lib/analysis/stepClassifier';
import type { Link } from '@/lib/analysis/trackPoint';
import type { Fix } from '@/types/track';

/** Fixes that contradict the track replace it once they have agreed with each other for this long. */
const CONFIRMATION_MS = 20_000;
const MIN_CONFIRMATION_COUNT = 4;
/** A fix that fits both the track and the candidates joins the track unless that needs this much more speed. */
const TRACK_PREFERENCE_FACTOR = 1.25;
const SPEED_DECAY_FACTOR = 0.7;

interface Step {
  fix: Fix;
  idx: number;
  kind: StepKind;
  speedMps: number;
  /** Decaying peak of `speedMps`, so that one short step does not make the next look like a jump. */
  recentSpeedMps: number | null;
}

const timeBisector = bisector((fix: Fix) => fix.t);

const isValidFix = ({ t, lat, lon }: Fix) =>
  Number.isFinite(t) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0);

const isConnected = ({ kind }: Step) => kind === 'ridden' || kind === 'stop';

/** A unit without signal repeats its last position while its wheel sensor still reports speed. */
const isPositionFrozen = (from: Fix, to: Fix) =>
  from.lat === to.lat &&
  from.lon === to.lon &&
  (to.speedMps ?? 0) >= RIDING_SPEED_MPS;

function createStep(from: Step, fix: Fix, idx: number): Step {
  const distanceM = getDistanceM(from.fix, fix);
  const kind = classifyStep(from.fix, fix, distanceM, from.recentSpeedMps);
  const speedMps = distanceM / Math.max(1, (fix.t - from.fix.t) / 1000);
  const step: Step = { fix, idx, kind, speedMps, recentSpeedMps: null };
  if (isConnected(step)) {
    step.recentSpeedMps = Math.max(
      speedMps,
      SPEED_DECAY_FACTOR * (from.recentSpeedMps ?? 0),
    );
  }
  return step;
}

/**
 * Streaming removal of position spikes, repeated fixes and wrong timestamps. A fix that does not
 * continue the track is held as a candidate until later fixes confirm or contradict it.
 */
export function createFixFilter(
  onAccept: (fix: Fix, idx: number, link: Link) => void,
) {
  const acceptedFixes: Fix[] = [];
  let last: Step | null = null;
  let candidates: Step[] = [];
  let fixCount = 0;
  let segmentStartT = 0;
  let segmentFixCount = 0;

  function acceptStep(step: Step, link: Link) {
    if (link === 'pause') {
      segmentStartT = step.fix.t;
      segmentFixCount = 0;
    }
    segmentFixCount++;
    last = step;
    acceptedFixes.push(step.fix);
    onAccept(step.fix, step.idx, link);
  }

  function getLink({ kind }: Step): Link {
    if (kind === 'pause' || !last) return 'pause';
    if (kind !== 'jump') return 'continuous';
    return isLongRun(segmentFixCount, last.fix.t - segmentStartT)
      ? 'jump'
      : 'restart';
  }

  function acceptCandidates() {
    for (const step of candidates) acceptStep(step, getLink(step));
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

  function isRepeated(fix: Fix, lastT: number): boolean {
    if (fix.t > lastT) return false;
    const match = acceptedFixes[timeBisector.left(acceptedFixes, fix.t)];
    return match?.t === fix.t && match.lat === fix.lat && match.lon === fix.lon;
  }

  /** Ends the segment. No later fix can contradict a final stop; other candidates are outliers. */
  function flush() {
    const [first] = candidates;
    if (
      last &&
      first?.kind === 'stop' &&
      (first.fix.speedMps ?? last.speedMps) < AUTO_PAUSE_SPEED_MPS
    )
      acceptCandidates();
    candidates = [];
    last = null;
  }

  function addFix(fix: Fix) {
    const idx = fixCount++;
    if (fix.isAfterPause) flush();
    if (!isValidFix(fix)) return;
    if (!last) {
      acceptStep(
        { fix, idx, kind: 'pause', speedMps: 0, recentSpeedMps: null },
        'pause',
      );
      return;
    }
    const newest =
      candidates.length > 0 ? candidates[candidates.length - 1] : last;
    if (
      fix.t === newest.fix.t ||
      isPositionFrozen(newest.fix, fix) ||
      isRepeated(fix, last.fix.t)
    )
      return;

    const step = createStep(last, fix, idx);
    if (newest !== last) {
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
    if (step.kind === 'ridden') acceptStep(step, 'continuous');
    else candidates.push(step);
  }

  return { addFix, flush };
}

function isLongRun(fixCount: number, durationMs: number): boolean {
  return fixCount >= MIN_CONFIRMATION_COUNT && durationMs >= CONFIRMATION_MS;
}
