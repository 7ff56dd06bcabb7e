import { sum } from 'd3-array';

import type { Pause } from '@/types/ride';

/** A ride's start and pauses on the phone's clock. Segment N is the recording time after N pauses. */
export interface Timeline {
  startedAt: number;
  pauses: Pause[];
}

export const isPaused = ({ pauses }: Timeline) =>
  pauses.at(-1)?.resumedAt === null;

/** The start, or the latest resume. */
export const getResumedAt = ({ startedAt, pauses }: Timeline) =>
  pauses.at(-1)?.resumedAt ?? pauses.at(-2)?.resumedAt ?? startedAt;

/** Null while the ride is paused. */
export const getCurrentSegmentIndex = (timeline: Timeline) =>
  isPaused(timeline) ? null : timeline.pauses.length;

/** Null if `time` is before the start or inside a pause. */
export function findSegmentIndex(
  { startedAt, pauses }: Timeline,
  time: number,
): number | null {
  const segmentIndex =
    pauses.findLastIndex(({ pausedAt }) => pausedAt < time) + 1;
  const segmentStart =
    segmentIndex === 0 ? startedAt : pauses[segmentIndex - 1].resumedAt;
  return segmentStart !== null && time >= segmentStart ? segmentIndex : null;
}

/** The recording time up to the latest pause; 0 before the first. */
export const getElapsedAtPauseMs = ({ startedAt, pauses }: Timeline) =>
  sum(
    pauses,
    ({ pausedAt }, index) =>
      pausedAt - (pauses[index - 1]?.resumedAt ?? startedAt),
  );
