import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { skipToken } from '@reduxjs/toolkit/query';
import { Image, StyleSheet } from 'react-native';

import { GhostSelector } from '@/app/ghost/GhostSelector';
import { RideListItem } from '@/app/log/RideListItem';
import { GpsStatus } from '@/app/ride/GpsStatus';
import { StartButton } from '@/app/ride/StartButton';
import { useStartRide } from '@/app/ride/useStartRide';
import { SensorChips } from '@/app/sensors/SensorChips';
import { AppText } from '@/components/ui/AppText';
import { FailureNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/design';
import { useListRidesInfiniteQuery } from '@/lib/store/logEndpoints';
import { useGetRideQuery } from '@/lib/store/rideEndpoints';
import type { TabParamList } from '@/types/navigation';

export function RideScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Ride'>) {
  const ghost = useGetRideQuery(route.params?.ghostRideId ?? skipToken)
    .currentData?.ride;
  const { startRide, isStarting, failureMessage } = useStartRide({
    ghostRideId: ghost?.id,
  });
  // The Log shares this query, and its further pages must not render this screen again.
  const { lastRide, isLoaded } = useListRidesInfiniteQuery(
    {},
    {
      selectFromResult: ({ data }) => ({
        lastRide: data?.pages[0]?.at(0),
        isLoaded: data !== undefined,
      }),
    },
  );
  return (
    <Screen
      title="Wheelwake"
      leading={
        <Image
          aria-hidden
          source={require('@/assets/images/logo-mark.png')}
          resizeMode="contain"
          style={styles.logo}
        />
      }
    >
      <GpsStatus />
      <SensorChips />
      <FailureNotice title="The ride didn’t start" message={failureMessage} />
      <StartButton isBusy={isStarting} onPress={startRide} />
      {lastRide && (
        <>
          <GhostSelector ghost={ghost} />
          <SectionTitle title="Last ride" />
          <RideListItem ride={lastRide} />
        </>
      )}
      {isLoaded && !lastRide && (
        <AppText color="onScreenMuted" style={styles.hint}>
          Press Start, lock your phone and put it in a pocket. No account
          needed.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 40, height: 40 },
  hint: {
    textAlign: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
});
