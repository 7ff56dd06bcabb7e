import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { formatQuantity } from '@/lib/text/quantities';
import { formatStartTime, formatStopwatch } from '@/lib/text/time';
import type { Ride } from '@/types/ride';

export const RideListItem = memo(function RideListItem({
  ride,
}: {
  ride: Ride;
}) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { units } = useProfile();
  const { distanceM, movingTimeS, elevGainM, hasElevation } = ride.summary;
  const startText = formatStartTime(ride);
  const figures = [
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
      text: formatQuantity('elevation', hasElevation ? elevGainM : null, units),
    },
  ] as const;

  return (
    <Touchable
      aria-label={[
        ride.name,
        startText,
        ...figures.map(({ text }) => text),
      ].join(', ')}
      onPress={() => navigation.navigate('Report', { rideId: ride.id })}
    >
      <Card style={styles.card}>
        <View style={[styles.thumbnail, { backgroundColor: colors.raised }]}>
          <RouteThumbnail
            lines={ride.thumbnail}
            size={68}
            color={colors.accent}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {ride.name}
          </AppText>
          <AppText variant="small" color="textMuted">
            {startText}
          </AppText>
          <View style={styles.figures}>
            {figures.map(({ metric, icon, text }) => (
              <View key={metric} style={styles.figure}>
                <Icon name={icon} color={METRIC_COLORS[metric]} size={16} />
                <AppText variant="strong">{text}</AppText>
              </View>
            ))}
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  thumbnail: { borderRadius: RADIUS.control },
  text: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    marginTop: SPACING.xs,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
