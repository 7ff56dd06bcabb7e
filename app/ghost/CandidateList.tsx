import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/app/log/PagedList';
import { RideListItem } from '@/app/log/RideListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/design';
import type { CandidateFilter } from '@/lib/ghost/candidates';
import { useListGhostCandidatesInfiniteQuery } from '@/lib/store/ghostEndpoints';

interface CandidateListProps {
  filter: CandidateFilter;
  nearbyTitle: string;
  onSelect: (rideId: string) => void;
}

export function CandidateList({
  filter,
  nearbyTitle,
  onSelect,
}: CandidateListProps) {
  const query = useListGhostCandidatesInfiniteQuery(filter);
  const candidates = query.data?.pages.flat() ?? [];

  return (
    <PagedList
      query={query}
      getKey={({ ride }) => ride.id}
      renderItem={({ ride, isNearby }, index) => (
        <View style={styles.item}>
          {candidates[0].isNearby &&
            isNearby !== candidates[index - 1]?.isNearby && (
              <SectionTitle title={isNearby ? nearbyTitle : 'Other rides'} />
            )}
          <RideListItem ride={ride} onPress={onSelect} />
        </View>
      )}
      errorTitle="Your rides couldn’t be loaded"
      emptyState={
        <EmptyState
          icon="ghost"
          title="No ride to race yet"
          message="Any other ride that you finish or import can be a ghost."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm },
});
