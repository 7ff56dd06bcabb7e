import { TrimEditor } from '@/app/report/TrimEditor';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import {
  useGetRideQuery,
  useGetTrimPreviewQuery,
} from '@/lib/store/rideEndpoints';
import type { StackScreenProps } from '@/types/navigation';

export function TrimScreen({ navigation, route }: StackScreenProps<'Trim'>) {
  const ride = useGetRideQuery(route.params.rideId).data?.ride;
  const {
    data: preview,
    isError,
    refetch,
  } = useGetTrimPreviewQuery(route.params.rideId);
  if (ride && preview)
    return (
      <TrimEditor ride={ride} preview={preview} onClose={navigation.goBack} />
    );
  return (
    <Screen title="Trim" onBack={navigation.goBack}>
      {isError ? (
        <LoadErrorState
          title="This ride couldn’t be opened"
          onRetry={refetch}
        />
      ) : (
        <Skeleton heights={[200, 200, 160]} />
      )}
    </Screen>
  );
}
