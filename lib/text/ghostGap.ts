import { formatStopwatch } from '@/lib/text/time';

/** "42 s" under a minute, "1:05" from there on. */
export function formatGapSize(gapS: number): string {
  const sizeS = Math.round(Math.abs(gapS));
  return sizeS < 60 ? `${sizeS} s` : formatStopwatch(sizeS);
}

/** A negative `gapS` is ahead of the ghost. */
export function describeGap(gapS: number) {
  if (Math.abs(gapS) < 0.5)
    return { text: 'Side by side', color: 'text' } as const;
  const size = formatGapSize(gapS);
  return gapS < 0
    ? ({ text: `−${size} ahead`, color: 'success' } as const)
    : ({ text: `+${size} behind`, color: 'error' } as const);
}
