import { GhostActions } from '@/app/ghost/GhostActions';
import { LogProgressNotice } from '@/app/log/LogProgressNotice';
import { BestEffortsCard } from '@/app/report/BestEffortsCard';
import { ClimbsCard } from '@/app/report/ClimbsCard';
import { PowerCard } from '@/app/report/PowerCard';
import { RecordCelebration } from '@/app/report/RecordCelebration';
import { EditButtons, RideActions } from '@/app/report/RideActions';
import { RouteExplorer } from '@/app/report/RouteExplorer';
import { SplitsCard } from '@/app/report/SplitsCard';
import { SummaryCard } from '@/app/report/SummaryCard';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/useProfile';
import { useGetRideAchievementsQuery } from '@/lib/store/logEndpoints';
import { useGetRideQuery } from '@/lib/store/rideEndpoints';
import { describeRecords } from '@/lib/text/segments';
import type { RideAchievements } from '@/types/log';
import type { StackScreenProps } from '@/types/navigation';

/** The report does not wait for the log, and does not fail with it. */
const NO_ACHIEVEMENTS: RideAchievements = {
  personalBests: [],
  climbAttempts: [],
};

export function ReportScreen({
  navigation,
  route,
}: StackScreenProps<'Report'>) {
  const { rideId, isJustFinished } = route.params;
  const { units } = useProfile();
  const { currentData: data, isError, refetch } = useGetRideQuery(rideId);
  const achievementsQuery = useGetRideAchievementsQuery(rideId);
  const achievements =
    (!achievementsQuery.isError && achievementsQuery.currentData) ||
    NO_ACHIEVEMENTS;
  const { personalBests, climbAttempts } = achievements;
  const newRecords = isJustFinished ? describeRecords(achievements, units) : [];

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
        {newRecords.length > 0 && (
          <RecordCelebration descriptions={newRecords} />
        )}
        <SummaryCard ride={ride} />
        {/* A trim moves the origin of the distance axis, so the cursor starts afresh. */}
        <RouteExplorer
          key={`${ride.trimStartIdx}-${ride.trimEndIdx}`}
          ride={ride}
          report={report}
        />
        <LogProgressNotice />
        {ride.summary.hasElevation || climbAttempts.length > 0 ? (
          <ClimbsCard climbs={report.climbs} attempts={climbAttempts} />
        ) : (
          <Notice
            icon="image-filter-hdr"
            tone="textMuted"
            title="No altitude was recorded"
            message="Climbs can’t be found, and estimated power assumes a flat road."
          />
        )}
        <PowerCard ride={ride} />
        <BestEffortsCard report={report} personalBests={personalBests} />
        <SplitsCard report={report} />
        <GhostActions ride={ride} />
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
