import { StyleSheet, View } from 'react-native';

import { describeSharing, SHARE_MODES } from '@/app/events/eventTexts';
import { LiveSharingDialog } from '@/app/events/LiveSharingDialog';
import { useEventRide, type EventRideIds } from '@/app/events/useEventRide';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/design';
import { useDialog } from '@/hooks/useDialog';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { findStopsAhead } from '@/lib/live/milestones';
import { formatCourseDistance } from '@/lib/text/quantities';
import type { EntryStatus, EventDetails } from '@/types/live';
import type { Units } from '@/types/profile';

function describeAudience({ shareMode, viewerCount }: EntryStatus): string {
  const { label } = SHARE_MODES[shareMode];
  return viewerCount === null ? label : `${label} · ${viewerCount} watching`;
}

function describeNextStop(
  event: EventDetails,
  courseDistanceM: number | null,
  units: Units,
) {
  if (courseDistanceM === null || courseDistanceM >= event.lengthM) return null;
  const stop = findStopsAhead(event, courseDistanceM).at(0);
  const remainingM = (stop?.distanceM ?? event.lengthM) - courseDistanceM;
  return {
    label: stop ? 'Next stop' : 'To finish',
    value: formatCourseDistance(remainingM, units),
  };
}

/** Two lines at most sizes, so that Live Ride's figures stay in view. */
export function EventBanner(ids: EventRideIds) {
  const { colors } = useTheme();
  const { units } = useProfile();
  const { showDialog } = useDialog();
  const { joined, status: deliveryStatus, courseDistanceM } = useEventRide(ids);

  const sharingStatus = joined && describeSharing(joined.entry);
  const isPending =
    joined?.entry.isRevokePending || joined?.entry.isModePending;
  // The offer of a new link can stay for hours, and must not hide an outage.
  const { icon, tone, title } =
    sharingStatus && (isPending || deliveryStatus.tone === 'success')
      ? sharingStatus
      : deliveryStatus;
  const detail = joined ? describeAudience(joined.entry) : 'Still recording';
  const nextStop =
    joined && describeNextStop(joined.event, courseDistanceM, units);
  const nextStopText = nextStop ? `, ${nextStop.label}: ${nextStop.value}` : '';

  return (
    <Touchable
      aria-label={`Live sharing: ${title}, ${detail}${nextStopText}`}
      onPress={() => showDialog(<LiveSharingDialog {...ids} />)}
    >
      <Card style={styles.card}>
        <View style={styles.status}>
          <View style={styles.titleRow}>
            <Icon name={icon} color={colors[tone]} size={18} />
            <AppText variant="strong" color={tone} style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        </View>
        {nextStop && (
          <View style={styles.nextStop}>
            <AppText variant="heading">{nextStop.value}</AppText>
            <AppText variant="label" color="textMuted">
              {nextStop.label}
            </AppText>
          </View>
        )}
        <Icon name="chevron-right" color={colors.textMuted} size={16} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  status: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  nextStop: { alignItems: 'flex-end' },
});
