import { useNavigation } from '@react-navigation/native';

import { SegmentList } from '@/app/log/SegmentList';
import { ThumbnailCard } from '@/app/log/ThumbnailCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useProfile } from '@/hooks/useProfile';
import { formatCount, MISSING_VALUE } from '@/lib/text/quantities';
import {
  describeClimbRule,
  formatSegmentName,
  formatSegmentSize,
} from '@/lib/text/segments';
import { formatStopwatch } from '@/lib/text/time';

export function ClimbsTab() {
  const navigation = useNavigation();
  const { units } = useProfile();
  return (
    <SegmentList
      filter={{ kind: 'climb' }}
      renderItem={(climb) => (
        <ThumbnailCard
          thumbnail={climb.thumbnail}
          title={formatSegmentName(climb, units)}
          subtitle={formatSegmentSize(climb, units)}
          figures={[
            {
              metric: 'power',
              icon: 'trophy',
              text:
                climb.bestDurationS === null
                  ? MISSING_VALUE
                  : formatStopwatch(climb.bestDurationS),
            },
            {
              metric: 'elevation',
              icon: 'repeat',
              text: formatCount(climb.attemptCount, 'attempt'),
            },
          ]}
          onPress={() => navigation.navigate('Climb', { climbId: climb.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="slope-uphill"
          title="No climbs yet"
          message={`Each hill you ride is added here, with your times. ${describeClimbRule(units)}`}
        />
      }
    />
  );
}
