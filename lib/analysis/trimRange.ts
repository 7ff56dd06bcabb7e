import type { TrimRange } from '@/types/report';
import type { Fix } from '@/types/track';

/** The least `trimEndIdx - trimStartIdx`. */
export const MIN_TRIM_SPAN = 10;

export function assertTrimRange(
  { trimStartIdx, trimEndIdx }: TrimRange,
  fixCount: number,
) {
  if (trimStartIdx === 0 && trimEndIdx === fixCount - 1) return;
  const isFixIndex = (index: number) =>
    Number.isInteger(index) && index >= 0 && index < fixCount;
  if (!isFixIndex(trimStartIdx) || !isFixIndex(trimEndIdx)) {
    throw new RangeError(
      `trimStartIdx (${trimStartIdx}) and trimEndIdx (${trimEndIdx}) must be integers in [0, ${fixCount - 1}]`,
    );
  }
  if (trimEndIdx - trimStartIdx < MIN_TRIM_SPAN) {
    throw new RangeError(
      `trimEndIdx (${trimEndIdx}) - trimStartIdx (${trimStartIdx}) must be >= ${MIN_TRIM_SPAN}`,
    );
  }
}

export const trimFixes = (
  fixes: Fix[],
  { trimStartIdx, trimEndIdx }: TrimRange,
) => fixes.slice(trimStartIdx, trimEndIdx + 1);
