import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import { memo } from 'react';

import { EXCLUDED_BADGE, PB_BADGE } from '@/app/log/badges';
import { ThumbnailCard } from '@/app/log/ThumbnailCard';
import { useProfile } from '@/hooks/useProfile';
import { formatQuantity } from '@/lib/text/quantities';
import { formatStartTime, formatStopwatch } from '@/lib/text/time';
import type { ListedRide, LogRide } from '@/types/log';

interface RideListItemProps {
  ride: ListedRide & Partial<LogRide>;
  /** Defaults to opening the report. */
  onPress?: (rideId: string) => void;
}

function getBadge({
  isExcluded,
  pbDurationsS = [],
}: RideListItemProps['ride']) {
  if (isExcluded) return EXCLUDED_BADGE;
  if (pbDurationsS.length === 0) return undefined;
  const minutes = pbDurationsS.map((durationS) => durationS / secondsInMinute);
  return { ...PB_BADGE, label: `PB ${minutes.join(', ')} min` };
}

export const RideListItem = memo(function RideListItem({
  ride,
  onPress,
}: RideListItemProps) {
  const navigation = useNavigation();
  const { units } = useProfile();
  const { distanceM, movingTimeS, elevGainM, hasElevation } = ride.summary;
  return (
    <ThumbnailCard
      thumbnail={ride.thumbnail}
      title={ride.name}
      subtitle={formatStartTime(ride)}
      figures={[
        {
          metric: 'distance',
          icon: 'map-marker-distance',
          text: formatQuantity('distance', distanceM, units),
        },
        {
          metric: 'time',
          icon: 'timer-outline',
          text: formatStopwatch(movingTimeS),
        },
        {
          metric: 'elevation',
          icon: 'trending-up',
          text: formatQuantity(
            'elevation',
            hasElevation ? elevGainM : null,
            units,
          ),
        },
      ]}
      badge={getBadge(ride)}
      onPress={() =>
        onPress
          ? onPress(ride.id)
          : navigation.navigate('Report', { rideId: ride.id })
      }
    />
  );
});
