import type { ReactElement } from 'react';

import { PagedList } from '@/app/log/PagedList';
import { useIsLogUpToDate } from '@/app/log/useIsLogUpToDate';
import { useListSegmentsInfiniteQuery } from '@/lib/store/logEndpoints';
import type { SegmentFilter, SegmentSummary } from '@/types/log';

interface SegmentListProps {
  filter: SegmentFilter;
  renderItem(segment: SegmentSummary): ReactElement;
  /** Not shown during an update, which may yet find segments. */
  emptyState: ReactElement;
}

export function SegmentList({
  filter,
  renderItem,
  emptyState,
}: SegmentListProps) {
  const query = useListSegmentsInfiniteQuery(filter);
  const isUpToDate = useIsLogUpToDate();
  return (
    <PagedList
      query={query}
      getKey={(segment) => segment.id}
      renderItem={renderItem}
      errorTitle={`Your ${filter.kind}s couldn’t be loaded`}
      emptyState={isUpToDate ? emptyState : null}
    />
  );
}
