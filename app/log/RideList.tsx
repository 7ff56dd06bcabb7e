import type { ReactElement, ReactNode } from 'react';

import { PagedList } from '@/app/log/PagedList';
import { RideListItem } from '@/app/log/RideListItem';
import { useListRidesInfiniteQuery } from '@/lib/store/logEndpoints';
import type { RideFilter } from '@/types/log';

interface RideListProps {
  filter: RideFilter;
  emptyState: ReactElement;
  children: ReactNode;
}

export function RideList({ filter, ...listProps }: RideListProps) {
  const query = useListRidesInfiniteQuery(filter);
  return (
    <PagedList
      query={query}
      getKey={(ride) => ride.id}
      renderItem={(ride) => <RideListItem ride={ride} />}
      errorTitle="Your rides couldn’t be loaded"
      {...listProps}
    />
  );
}
