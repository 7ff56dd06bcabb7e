import type { ReactNode } from 'react';

import { AttemptListItem } from '@/app/log/AttemptListItem';
import { PagedList } from '@/app/log/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useListAttemptsInfiniteQuery } from '@/lib/store/logEndpoints';
import type { Attempt } from '@/types/log';

interface AttemptListProps {
  climbId: string;
  children: ReactNode;
}

const renderAttempt = (attempt: Attempt) => (
  <AttemptListItem attempt={attempt} />
);

export function AttemptList({ climbId, children }: AttemptListProps) {
  return (
    <PagedList
      query={useListAttemptsInfiniteQuery(climbId)}
      getKey={({ rideId, startDistanceM }) => `${rideId}-${startDistanceM}`}
      renderItem={renderAttempt}
      errorTitle="Your attempts couldn’t be loaded"
      emptyState={
        <EmptyState
          icon="timer-outline"
          title="No attempts"
          message="Ride this climb to set a time."
        />
      }
    >
      {children}
    </PagedList>
  );
}
