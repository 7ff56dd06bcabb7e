import { ScrollView } from 'react-native';

import { LogTabs } from '@/app/log/LogTabs';
import { SegmentList } from '@/app/log/SegmentList';
import { TrendCard } from '@/app/log/TrendCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame, useScreenContentStyle } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';
import { BEST_EFFORT_DURATIONS_S } from '@/lib/analysis/bestEfforts';
import { formatSegmentName, formatSegmentSize } from '@/lib/text/segments';
import { formatMinutes } from '@/lib/text/time';
import type { SegmentKind } from '@/types/log';
import type { StackScreenProps } from '@/types/navigation';

function SegmentTrends({ kind }: { kind: SegmentKind }) {
  const { units } = useProfile();
  return (
    <SegmentList
      filter={{ kind, minAttemptCount: 2 }}
      renderItem={(segment) => (
        <TrendCard
          key={segment.id}
          title={formatSegmentName(segment, units)}
          detail={formatSegmentSize(segment, units)}
          subject={{ segmentId: segment.id }}
        />
      )}
      emptyState={
        <EmptyState
          icon="chart-line"
          title={`No repeated ${kind}s yet`}
          message={`Ride the same ${kind} twice to see whether you are getting faster on it.`}
        />
      }
    />
  );
}

function EffortTrends() {
  return (
    <ScrollView contentContainerStyle={useScreenContentStyle()}>
      {BEST_EFFORT_DURATIONS_S.map((durationS) => (
        <TrendCard
          key={durationS}
          title={`${formatMinutes(durationS)} effort`}
          detail="Each ride’s best"
          subject={{ durationS }}
        />
      ))}
    </ScrollView>
  );
}

const TABS = {
  routes: { label: 'Routes', content: <SegmentTrends kind="route" /> },
  climbs: { label: 'Climbs', content: <SegmentTrends kind="climb" /> },
  efforts: { label: 'Best efforts', content: <EffortTrends /> },
};

export function TrendsScreen({ navigation }: StackScreenProps<'Trends'>) {
  return (
    <ScreenFrame title="Speed trends" onBack={navigation.goBack}>
      <LogTabs label="Kinds of trend" tabs={TABS} />
    </ScreenFrame>
  );
}
