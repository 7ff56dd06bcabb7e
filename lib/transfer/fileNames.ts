import { toLocalTimeMs } from '@/lib/analysis/localTime';
import type { Ride } from '@/types/ride';

/** At 3 bytes a code unit, this keeps a file name under the usual limit of 255 bytes. */
const MAX_TITLE_LENGTH = 60;

/** Does not split a surrogate pair. */
export const truncateText = (text: string, maxLength: number) =>
  text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');

export const getBaseName = (path: string) =>
  path.slice(path.lastIndexOf('/') + 1);

export const formatLocalDate = (epochMs: number, utcOffsetMinutes: number) =>
  new Date(toLocalTimeMs(epochMs, utcOffsetMinutes)).toISOString().slice(0, 10);

/** "2026-06-14-Café-run". It has only letters, digits and hyphens, so every file system accepts it. */
export function getRideFileStem(
  ride: Pick<Ride, 'name' | 'startedAt' | 'utcOffsetMinutes'>,
): string {
  const words =
    truncateText(ride.name, MAX_TITLE_LENGTH).match(
      /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu,
    ) ?? [];
  return [
    formatLocalDate(ride.startedAt, ride.utcOffsetMinutes),
    ...words,
  ].join('-');
}

/** Numbers repeated stems, so that unzipping overwrites nothing, even where names ignore case. */
export function createStemDeduplicator(): (stem: string) => string {
  const useCounts = new Map<string, number>();
  return (stem) => {
    const key = stem.normalize().toLowerCase();
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    return useCount === 1 ? stem : `${stem}_${useCount}`;
  };
}
