import { useNavigation } from '@react-navigation/native';
import { secondsInHour } from 'date-fns/constants';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAttemptBadge } from '@/app/log/badges';
import { ClimbMetrics } from '@/app/report/ClimbMetrics';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Metric } from '@/components/ui/Metric';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber, formatQuantity } from '@/lib/text/quantities';
import { describeClimbRule, formatSegmentName } from '@/lib/text/segments';
import { formatStopwatch } from '@/lib/text/time';
import type { RideClimbAttempt } from '@/types/log';
import type { RideClimb } from '@/types/report';

const COLLAPSED_CLIMB_COUNT = 6;

type Ascent = Pick<
  RideClimb,
  'startDistanceM' | 'lengthM' | 'gainM' | 'durationS'
>;

function AscentItem({
  startDistanceM,
  lengthM,
  gainM,
  durationS,
  children,
}: PropsWithChildren<Ascent>) {
  const { colors } = useTheme();
  const { units } = useProfile();
  return (
    <View
      role="listitem"
      style={[styles.climb, { backgroundColor: colors.raised }]}
    >
      <View>
        {children}
        <AppText variant="small" color="textMuted">
          From {formatQuantity('distance', startDistanceM, units)} · up{' '}
          {formatQuantity('elevation', gainM, units)} in{' '}
          {formatStopwatch(durationS)}
        </AppText>
      </View>
      <ClimbMetrics lengthM={lengthM} gainM={gainM}>
        <Metric
          size="small"
          label="VAM"
          value={formatNumber((gainM * secondsInHour) / durationS)}
          unit="m/h"
        />
      </ClimbMetrics>
    </View>
  );
}

function ClimbLink({ attempt }: { attempt: RideClimbAttempt }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { climb } = attempt;
  const name = formatSegmentName(climb, useProfile().units);
  const badge = getAttemptBadge(attempt, climb.attemptCount);
  return (
    <Touchable
      aria-label={badge ? `${name}, ${badge.label}` : name}
      onPress={() => navigation.navigate('Climb', { climbId: climb.id })}
      style={styles.link}
    >
      <View style={styles.title}>
        <AppText variant="strong" style={styles.name}>
          {name}
        </AppText>
        {badge && <Chip {...badge} />}
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

interface ClimbsCardProps {
  /** As detected in this ride alone. They are shown until the ride has been matched with the catalogue. */
  climbs: RideClimb[];
  attempts: RideClimbAttempt[];
}

export function ClimbsCard({ climbs, attempts }: ClimbsCardProps) {
  const { units } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const items =
    attempts.length > 0
      ? attempts.map((attempt, index) => (
          <AscentItem key={index} {...attempt} {...attempt.climb.geometry}>
            <ClimbLink attempt={attempt} />
          </AscentItem>
        ))
      : climbs.map((climb, index) => (
          <AscentItem key={index} {...climb}>
            <AppText variant="strong">Climb {index + 1}</AppText>
          </AscentItem>
        ));
  const visibleItems = isExpanded
    ? items
    : items.slice(0, COLLAPSED_CLIMB_COUNT);
  return (
    <TitledCard
      title="Climbs"
      icon="slope-uphill"
      color={METRIC_COLORS.elevation}
    >
      {items.length === 0 ? (
        <AppText color="textMuted">
          No climbs on this ride. {describeClimbRule(units)}
        </AppText>
      ) : (
        <>
          <View role="list" style={styles.list}>
            {visibleItems}
          </View>
          {items.length > visibleItems.length && (
            <Button
              label={`Show all ${items.length} climbs`}
              variant="secondary"
              onPress={() => setIsExpanded(true)}
            />
          )}
          <AppText variant="small" color="textMuted">
            VAM is how many metres you would climb in an hour at that pace.
          </AppText>
        </>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  climb: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  link: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1 },
});
