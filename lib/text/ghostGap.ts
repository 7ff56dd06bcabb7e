import { formatStopwatch } from '@/lib/text/time';

/** "42 s" under a minute, "1:05" from there on. */
export function formatGapSize(gapS: number): string {
  const sizeS = Math.round(Math.abs(gapS));
  return sizeS < 60 ? `${sizeS} s` : formatStopwatch(sizeS);
}

/** A negative `gapS` is ahead of the ghost. */
export function describeGap(gapS: number): {
  value: string;
  position: 'ahead' | 'behind' | 'level';
} {
  const size = formatGapSize(gapS);
  if (Math.abs(gapS) < 0.5) return { value: size, position: 'level' };
  return gapS < 0
    ? { value: `−${size}`, position: 'ahead' }
    : { value: `+${size}`, position: 'behind' };
}
