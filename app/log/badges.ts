import type { ChipProps } from '@/components/ui/Chip';
import { formatRank } from '@/lib/text/segments';
import type { Attempt } from '@/types/log';

export const PB_BADGE: ChipProps = {
  label: 'PB',
  icon: 'trophy',
  tone: 'warning',
};

export const EXCLUDED_BADGE: ChipProps = {
  label: 'Not in bests',
  icon: 'minus-circle-outline',
};

/** "2nd", or "2nd of 14" with `attemptCount`. Null while the rank is being recomputed. */
export function getAttemptBadge(
  { rank, isExcluded }: Attempt,
  attemptCount?: number,
): ChipProps | null {
  if (isExcluded) return EXCLUDED_BADGE;
  if (rank === null) return null;
  if (attemptCount === 1) return { label: 'Only attempt', tone: 'accent' };
  const label =
    formatRank(rank) +
    (attemptCount ? ` of ${attemptCount.toLocaleString('en')}` : '');
  return rank === 1 ? { ...PB_BADGE, label } : { label, tone: 'accent' };
}
