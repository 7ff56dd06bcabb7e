import { useCallback, type ReactElement, type ReactNode } from 'react';

import { PagedList } from '@/app/log/PagedList';
import { RideListItem } from '@/app/log/RideListItem';
import { useIsLogUpToDate } from '@/app/log/useIsLogUpToDate';
import { useListRidesInfiniteQuery } from '@/lib/store/logEndpoints';
import type { LogRide, RideFilter } from '@/types/log';

interface RideListProps {
  filter: RideFilter;
  emptyState: ReactElement;
  children: ReactNode;
}

export function RideList({ filter, ...listProps }: RideListProps) {
  const query = useListRidesInfiniteQuery(filter);
  // The cache keeps the old PB flags until every loaded page has been fetched again.
  const isUpToDate = useIsLogUpToDate();
  const renderRide = useCallback(
    (ride: LogRide) => (
      <RideListItem ride={isUpToDate ? ride : { ...ride, pbDurationsS: [] }} />
    ),
    [isUpToDate],
  );
  return (
    <PagedList
      query={query}
      getKey={(ride) => ride.id}
      renderItem={renderRide}
      errorTitle="Your rides couldn’t be loaded"
      {...listProps}
    />
  );
}
