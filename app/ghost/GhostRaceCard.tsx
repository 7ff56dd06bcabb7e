import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { GapChart } from '@/app/ghost/GapChart';
import { GapText } from '@/app/ghost/GapText';
import { RoutesDifferNotice } from '@/app/ghost/RoutesDifferNotice';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { METRIC_COLORS } from '@/constants/themes';
import type { RidePair } from '@/lib/ghost/ghostService';
import { useGetGhostComparisonQuery } from '@/lib/store/ghostEndpoints';

type GhostRaceCardProps = RidePair &
  Omit<ComponentProps<typeof GapChart>, 'series'>;

/** The result of the race, on the report of a ride that had a ghost. It goes when the ghost is deleted. */
export function GhostRaceCard({
  rideId,
  ghostRideId,
  ...chartProps
}: GhostRaceCardProps) {
  const navigation = useNavigation();
  const pair = { rideId, ghostRideId };
  const {
    data: comparison,
    isFetching,
    isError,
    refetch,
  } = useGetGhostComparisonQuery(pair);
  if (isFetching) return <Skeleton heights={[330]} />;
  if (isError)
    return (
      <LoadErrorState title="The race couldn’t be loaded" onRetry={refetch} />
    );
  if (!comparison) return null;
  if (!comparison.isRouteMatch)
    return <RoutesDifferNotice overlapPct={comparison.overlapPct} />;
  return (
    <TitledCard
      title="Ghost race"
      icon="ghost"
      color={METRIC_COLORS.ghost}
      accessory={<GapText gapS={comparison.finalGapS} variant="heading" />}
    >
      <GapChart series={comparison.gapSeries} {...chartProps} />
      <Button
        label="Replay the race"
        icon="play"
        variant="secondary"
        onPress={() => navigation.navigate('GhostCompare', pair)}
      />
    </TitledCard>
  );
}
