import { useNavigation } from '@react-navigation/native';

import { ClimbsTab } from '@/app/log/ClimbsTab';
import { LogTabs } from '@/app/log/LogTabs';
import { PersonalBestsTab } from '@/app/log/PersonalBestsTab';
import { RidesTab } from '@/app/log/RidesTab';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/Screen';
import { useGetLogOverviewQuery } from '@/lib/store/logEndpoints';
import { formatCount } from '@/lib/text/quantities';

const TABS = {
  rides: { label: 'Rides', content: <RidesTab /> },
  personalBests: { label: 'Personal bests', content: <PersonalBestsTab /> },
  climbs: { label: 'Climbs', content: <ClimbsTab /> },
};

export function LogScreen() {
  const navigation = useNavigation();
  // The day may have changed while the app was in the background.
  const rideCount = useGetLogOverviewQuery(undefined, { refetchOnFocus: true })
    .data?.rideCount;

  return (
    <ScreenFrame
      title="Log"
      trailing={
        !!rideCount && (
          <>
            <AppText color="onScreenMuted">
              {formatCount(rideCount, 'ride')}
            </AppText>
            <Button
              label="Search rides"
              icon="magnify"
              isLabelHidden
              variant="onScreen"
              onPress={() => navigation.navigate('RideSearch')}
            />
          </>
        )
      }
    >
      <LogTabs label="Log sections" tabs={TABS} />
    </ScreenFrame>
  );
}
