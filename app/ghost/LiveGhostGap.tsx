import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GapText } from '@/app/ghost/GapText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import { SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useServices } from '@/hooks/useServices';
import type { GhostGap } from '@/types/ghost';
import type { ActiveRide } from '@/types/ride';

function useLiveGap({
  id: rideId,
  ghostRideId,
  fixCount,
}: ActiveRide): GhostGap | null {
  const { ghosts } = useServices();
  const [gap, setGap] = useState<GhostGap | null>(null);
  useEffect(() => {
    // A failed read hides the gap until the next fix.
    if (ghostRideId && fixCount > 0)
      ghosts
        .getLiveGap({ rideId, ghostRideId })
        .then(setGap, () => setGap(null));
  }, [ghosts, rideId, ghostRideId, fixCount]);
  return gap;
}

export function LiveGhostGap({
  ride,
  hasSignal,
}: {
  ride: ActiveRide;
  hasSignal: boolean;
}) {
  const gap = useLiveGap(ride);
  if (!ride.ghostRideId) return null;

  function renderGap() {
    const isFinal = gap?.status === 'finished';
    if (!gap || (!hasSignal && !isFinal))
      return <AppText variant="heading">Looking for your ghost…</AppText>;
    if (gap.gapS === null) {
      return (
        <>
          <AppText variant="heading">Routes differ</AppText>
          <AppText variant="small" color="textMuted">
            The gap shows on your ghost’s route.
          </AppText>
        </>
      );
    }
    return (
      <>
        <GapText gapS={gap.gapS} variant="metric" />
        {isFinal && (
          <AppText variant="small" color="textMuted">
            At your ghost’s finish
          </AppText>
        )}
      </>
    );
  }

  return (
    <Card role="region" aria-label="Ghost" style={styles.card}>
      <IconBadge name="ghost" color={METRIC_COLORS.ghost} size={40} />
      <View style={styles.text}>{renderGap()}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
