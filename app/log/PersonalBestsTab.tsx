import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { PersonalBestCard } from '@/app/log/PersonalBestCard';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/useProfile';
import { useGetPersonalBestsQuery } from '@/lib/store/logEndpoints';

const PROMPTS = {
  Settings: {
    label: 'Enter your weight',
    message:
      'Bests are your highest power for 1, 5, 20 and 60 minutes. Estimating power needs your weight.',
  },
  Ride: {
    label: 'Record a ride',
    message:
      'Your highest power for 1, 5, 20 and 60 minutes will be kept here.',
  },
};

export function PersonalBestsTab() {
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const { riderWeightKg } = useProfile();
  const { data: histories, isError, refetch } = useGetPersonalBestsQuery();

  function renderContent() {
    if (isError)
      return (
        <LoadErrorState
          title="Your bests couldn’t be loaded"
          onRetry={refetch}
        />
      );
    if (histories === undefined) return <Skeleton heights={[320, 320]} />;
    if (histories === null)
      return (
        <EmptyState
          icon="timer-sand"
          title="Working out your bests"
          message="They appear when every ride has been checked. You can keep using the app."
        />
      );

    const hasWeight = riderWeightKg !== null;
    const screen = hasWeight ? 'Ride' : 'Settings';
    const action = {
      label: PROMPTS[screen].label,
      onPress: () => navigation.navigate('Tabs', { screen }),
    };
    const nonEmptyHistories = histories.filter(
      ({ records }) => records.length > 0,
    );
    if (nonEmptyHistories.length === 0)
      return (
        <EmptyState
          icon="trophy-outline"
          title="No personal bests yet"
          message={PROMPTS[screen].message}
          action={action}
        />
      );
    return (
      <>
        {!hasWeight && (
          <Notice
            icon="scale-bathroom"
            tone="warning"
            title="Power meter rides only"
            message="With your weight, every ride counts and you see W/kg."
            action={action}
          />
        )}
        {(hasWeight ? histories : nonEmptyHistories).map((history) => (
          <PersonalBestCard key={history.durationS} {...history} />
        ))}
      </>
    );
  }

  return (
    <ScrollView contentContainerStyle={contentStyle}>
      {renderContent()}
    </ScrollView>
  );
}
