import { BestEffortsCard } from '@/app/report/BestEffortsCard';
import { ClimbsCard } from '@/app/report/ClimbsCard';
import { PowerCard } from '@/app/report/PowerCard';
import { EditButtons, RideActions } from '@/app/report/RideActions';
import { RouteExplorer } from '@/app/report/RouteExplorer';
import { SplitsCard } from '@/app/report/SplitsCard';
import { SummaryCard } from '@/app/report/SummaryCard';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGetRideQuery } from '@/lib/store/rideEndpoints';
import type { StackScreenProps } from '@/types/navigation';

export function ReportScreen({
  navigation,
  route,
}: StackScreenProps<'Report'>) {
  const {
    currentData: data,
    isError,
    refetch,
  } = useGetRideQuery(route.params.rideId);

  function renderContent() {
    if (isError)
      return (
        <LoadErrorState
          title="This ride couldn’t be opened"
          onRetry={refetch}
        />
      );
    if (data === undefined) return <Skeleton heights={[280, 250, 220]} />;
    if (data === null)
      return (
        <EmptyState
          icon="trash-can-outline"
          title="This ride was deleted"
          message="Your other rides are in the Log."
        />
      );
    const { ride, report } = data;
    return (
      <>
        <SummaryCard ride={ride} />
        {/* A trim moves the origin of the distance axis, so the cursor starts afresh. */}
        <RouteExplorer
          key={`${ride.trimStartIdx}-${ride.trimEndIdx}`}
          report={report}
        />
        {ride.summary.hasElevation ? (
          <ClimbsCard climbs={report.climbs} />
        ) : (
          <Notice
            icon="image-filter-hdr"
            tone="textMuted"
            title="No altitude was recorded"
            message="Climbs can’t be found, and estimated power assumes a flat road."
          />
        )}
        <PowerCard ride={ride} />
        <BestEffortsCard report={report} />
        <SplitsCard report={report} />
        <RideActions ride={ride} />
      </>
    );
  }

  return (
    <Screen
      title="Report"
      onBack={navigation.goBack}
      trailing={data && <EditButtons ride={data.ride} />}
    >
      {renderContent()}
    </Screen>
  );
}
