import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';

import { RideListItem } from '@/app/log/RideListItem';
import { AppText } from '@/components/ui/AppText';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { ScreenFrame, useScreenContentStyle } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import {
  useCountRidesQuery,
  useListRidesInfiniteQuery,
} from '@/lib/store/rideEndpoints';
import { formatCount } from '@/lib/text/quantities';

export function LogScreen() {
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const { data, isLoading, isError, hasNextPage, fetchNextPage, refetch } =
    useListRidesInfiniteQuery();
  const { data: rideCount = 0 } = useCountRidesQuery();
  const rides = data?.pages.flat() ?? [];

  function renderFooter() {
    if (isError)
      return (
        <LoadErrorState
          title="Your rides couldn’t be loaded"
          onRetry={refetch}
        />
      );
    if (isLoading || hasNextPage) return <Skeleton heights={[92, 92, 92]} />;
    if (rides.length > 0) return null;
    return (
      <EmptyState
        icon="bike"
        title="No rides yet"
        message="Every ride you finish is kept here, with its full report."
        action={{
          label: 'Record your first ride',
          onPress: () => navigation.navigate('Tabs', { screen: 'Ride' }),
        }}
      />
    );
  }

  return (
    <ScreenFrame
      title="Log"
      trailing={
        rideCount > 0 && (
          <AppText color="onScreenMuted">
            {formatCount(rideCount, 'ride')}
          </AppText>
        )
      }
    >
      <FlatList
        data={rides}
        keyExtractor={(ride) => ride.id}
        renderItem={({ item }) => <RideListItem ride={item} />}
        onEndReached={() => hasNextPage && fetchNextPage()}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={contentStyle}
      />
    </ScreenFrame>
  );
}
