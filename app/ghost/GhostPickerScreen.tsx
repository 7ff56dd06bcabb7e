import { useCallback, useState } from 'react';

import { CandidateList } from '@/app/ghost/CandidateList';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/Screen';
import { useLocationWatcher } from '@/hooks/useLocationWatcher';
import type { RawLocation } from '@/types/location';
import type { StackScreenProps } from '@/types/navigation';
import type { LatLon } from '@/types/track';

export function GhostPickerScreen({
  navigation,
  route,
}: StackScreenProps<'GhostPicker'>) {
  const [origin, setOrigin] = useState<LatLon | null>(null);
  // Only the first position counts, so that the list does not reorder under a finger.
  useLocationWatcher(
    useCallback(
      ({ coords }: RawLocation) =>
        setOrigin(
          (current) =>
            current ?? { lat: coords.latitude, lon: coords.longitude },
        ),
      [],
    ),
  );

  const selectGhost = (ghostRideId: string | null) =>
    navigation.popTo('Tabs', { screen: 'Ride', params: { ghostRideId } });

  return (
    <ScreenFrame
      title="Pick a ghost"
      onBack={navigation.goBack}
      footer={
        route.params.hasGhost && (
          <Button
            label="Ride without a ghost"
            variant="onScreen"
            style={{ flex: 1 }}
            onPress={() => selectGhost(null)}
          />
        )
      }
    >
      <CandidateList
        filter={{ origin }}
        nearbyTitle="Start near you"
        onSelect={selectGhost}
      />
    </ScreenFrame>
  );
}
