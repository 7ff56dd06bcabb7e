import { useNavigation } from '@react-navigation/native';

import { Row, RowGroup } from '@/components/ui/RowGroup';
import { METRIC_COLORS } from '@/constants/themes';
import type { Ride } from '@/types/ride';

export function GhostActions({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const origin = ride.thumbnail.at(0)?.at(0);
  if (!origin || ride.summary.distanceM === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="ghost"
        color={METRIC_COLORS.ghost}
        label="Race as ghost"
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Ride', params: { ghostRideId: ride.id } },
            { pop: true },
          )
        }
      />
      <Row
        icon="compare-horizontal"
        color={METRIC_COLORS.ghost}
        label="Compare with another ride"
        onPress={() =>
          navigation.navigate('ComparePicker', { rideId: ride.id, origin })
        }
      />
    </RowGroup>
  );
}
