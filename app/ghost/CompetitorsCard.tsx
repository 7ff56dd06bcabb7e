import { StyleSheet, View } from 'react-native';

import { GapText } from '@/app/ghost/GapText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MetricLabel } from '@/components/ui/Metric';
import { SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { formatStartTime } from '@/lib/text/time';
import type { Ride } from '@/types/ride';

export const COMPETITORS = {
  rider: { label: 'You', color: METRIC_COLORS.time },
  ghost: { label: 'Ghost', color: METRIC_COLORS.ghost },
};

function Competitor({
  id,
  ride,
}: {
  id: keyof typeof COMPETITORS;
  ride: Ride;
}) {
  return (
    <View style={styles.competitor}>
      <MetricLabel {...COMPETITORS[id]} />
      <AppText variant="strong" numberOfLines={2}>
        {ride.name}
      </AppText>
      <AppText variant="small" color="textMuted">
        {formatStartTime(ride)}
      </AppText>
    </View>
  );
}

export function CompetitorsCard({
  ride,
  ghost,
  finalGapS,
}: {
  ride: Ride;
  ghost: Ride;
  finalGapS: number | null;
}) {
  return (
    <Card role="region" aria-label="Result">
      {finalGapS !== null && <GapText gapS={finalGapS} variant="metric" />}
      <View style={styles.row}>
        <Competitor id="rider" ride={ride} />
        <Competitor id="ghost" ride={ghost} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  competitor: { flex: 1 },
});
