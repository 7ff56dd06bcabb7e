import { MIN_TRIM_SPAN } from '@/lib/analysis/trimRange';
import type { TrimRange } from '@/types/report';
import type { Ride } from '@/types/ride';

export function isTrimmed({
  trimStartIdx,
  trimEndIdx,
  fixCount,
}: Ride): boolean {
  return trimStartIdx > 0 || trimEndIdx < fixCount - 1;
}

/** Moves one handle to `idx`, or as near to it as the ends of the ride and the other handle allow. */
export function moveTrimHandle(
  range: TrimRange,
  handle: 'start' | 'end',
  idx: number,
  fixCount: number,
): TrimRange {
  return handle === 'start'
    ? {
        ...range,
        trimStartIdx: Math.max(
          0,
          Math.min(idx, range.trimEndIdx - MIN_TRIM_SPAN),
        ),
      }
    : {
        ...range,
        trimEndIdx: Math.min(
          fixCount - 1,
          Math.max(idx, range.trimStartIdx + MIN_TRIM_SPAN),
        ),
      };
}
