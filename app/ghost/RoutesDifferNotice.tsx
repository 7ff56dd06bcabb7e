import { Notice } from '@/components/ui/Notice';
import { MIN_OVERLAP_PCT } from '@/lib/analysis/ghost/overlap';

export function RoutesDifferNotice({ overlapPct }: { overlapPct: number }) {
  return (
    <Notice
      icon="call-split"
      tone="warning"
      title="Routes differ"
      message={`This ride and its ghost share ${Math.floor(overlapPct)}\u00a0% of their route. A fair race needs ${MIN_OVERLAP_PCT}\u00a0%, ridden in the same direction.`}
    />
  );
}
