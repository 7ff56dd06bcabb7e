import { CandidateList } from '@/app/ghost/CandidateList';
import { ScreenFrame } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/types/navigation';

export function ComparePickerScreen({
  navigation,
  route,
}: StackScreenProps<'ComparePicker'>) {
  const { rideId, origin } = route.params;
  return (
    <ScreenFrame title="Compare with" onBack={navigation.goBack}>
      <CandidateList
        filter={{ origin, excludedRideId: rideId }}
        nearbyTitle="From the same start"
        onSelect={(ghostRideId) =>
          navigation.navigate('GhostCompare', { rideId, ghostRideId })
        }
      />
    </ScreenFrame>
  );
}
