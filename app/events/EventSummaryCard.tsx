import { StyleSheet, View } from 'react-native';

import { BibBadge } from '@/app/events/BibBadge';
import { formatEventDate } from '@/app/events/eventTexts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { getQuantityParts } from '@/lib/text/quantities';
import type { EntryStatus, EventDetails } from '@/types/live';

interface EventSummaryCardProps {
  event: EventDetails;
  entry?: EntryStatus;
  elevGainM: number | null;
}

export function EventSummaryCard({
  event,
  entry,
  elevGainM,
}: EventSummaryCardProps) {
  const { units } = useProfile();
  const riderText = [entry?.displayName, entry?.team]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card role="region" aria-label="Event">
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {event.name}
          </AppText>
          <AppText variant="small" color="textMuted">
            {formatEventDate(event.date)}
          </AppText>
          {riderText !== '' && (
            <AppText variant="small" color="textMuted">
              {riderText}
            </AppText>
          )}
        </View>
        {entry && <BibBadge bib={entry.bib} />}
      </View>
      <MetricGrid>
        <Metric
          size="small"
          label="Distance"
          color={METRIC_COLORS.distance}
          {...getQuantityParts('distance', event.lengthM, units)}
        />
        {elevGainM !== null && (
          <Metric
            size="small"
            label="Climbing"
            color={METRIC_COLORS.elevation}
            {...getQuantityParts('elevation', elevGainM, units)}
          />
        )}
        <Metric
          size="small"
          label={event.restStops.length === 1 ? 'Stop' : 'Stops'}
          value={String(event.restStops.length)}
        />
      </MetricGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
});
