import { CompetitorsCard } from '@/app/ghost/CompetitorsCard';
import { RaceReplay } from '@/app/ghost/RaceReplay';
import { RoutesDifferNotice } from '@/app/ghost/RoutesDifferNotice';
import { StretchesCard } from '@/app/ghost/StretchesCard';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGetGhostComparisonQuery } from '@/lib/store/ghostEndpoints';
import { useGetRideQuery } from '@/lib/store/rideEndpoints';
import type { StackScreenProps } from '@/types/navigation';

export function GhostCompareScreen({
  navigation,
  route: { params },
}: StackScreenProps<'GhostCompare'>) {
  const queries = [
    useGetRideQuery(params.rideId),
    useGetRideQuery(params.ghostRideId),
    useGetGhostComparisonQuery(params),
  ] as const;
  const [{ data: rider }, { data: ghost }, { data: comparison }] = queries;

  function renderContent() {
    if (queries.some((query) => query.isFetching))
      return <Skeleton heights={[140, 250, 280]} />;
    if (queries.some((query) => query.isError)) {
      return (
        <LoadErrorState
          title="These rides couldn’t be compared"
          onRetry={() => queries.forEach((query) => query.refetch())}
        />
      );
    }
    if (!rider || !ghost || !comparison)
      return (
        <EmptyState
          icon="trash-can-outline"
          title="One of these rides was deleted"
          message="Go back and pick another."
        />
      );
    return (
      <>
        <CompetitorsCard
          ride={rider.ride}
          ghost={ghost.ride}
          finalGapS={comparison.isRouteMatch ? comparison.finalGapS : null}
        />
        {comparison.isRouteMatch ? (
          <>
            <RaceReplay
              report={rider.report}
              gapSeries={comparison.gapSeries}
              timeline={comparison.timeline}
            />
            <StretchesCard
              kind="gained"
              stretches={comparison.gainedStretches}
            />
            <StretchesCard kind="lost" stretches={comparison.lostStretches} />
          </>
        ) : (
          <RoutesDifferNotice overlapPct={comparison.overlapPct} />
        )}
      </>
    );
  }

  return (
    <Screen title="Ghost compare" onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}
