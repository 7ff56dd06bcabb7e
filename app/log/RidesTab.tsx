import { useNavigation } from '@react-navigation/native';

import { RideList } from '@/app/log/RideList';
import { useWeekSelection } from '@/app/log/useWeekSelection';
import { WeeklyVolumeCard } from '@/app/log/WeeklyVolumeCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useGetLogOverviewQuery } from '@/lib/store/logEndpoints';

export function RidesTab() {
  const navigation = useNavigation();
  const { data: overview } = useGetLogOverviewQuery();
  const { pages, days, selectWeek } = useWeekSelection(overview);

  const emptyState = days ? (
    <Notice
      icon="calendar-blank-outline"
      tone="textMuted"
      title="No rides in this week"
      message="Touch another bar, or show all rides."
    />
  ) : (
    <>
      <EmptyState
        icon="bike"
        title="No rides yet"
        message="Every ride you finish is kept here, with its full report."
        action={{
          label: 'Record your first ride',
          onPress: () => navigation.navigate('Tabs', { screen: 'Ride' }),
        }}
      />
      <Button
        label="Import rides"
        icon="tray-arrow-down"
        variant="onScreen"
        onPress={() => navigation.navigate('Import')}
        style={{ marginTop: SPACING.md }}
      />
    </>
  );

  return (
    <RideList filter={{ days }} emptyState={emptyState}>
      {!!overview?.rideCount && (
        <>
          <WeeklyVolumeCard
            pages={pages}
            today={overview.today}
            selectedStartDay={days?.startDay}
            onSelectWeek={selectWeek}
          />
          {days ? (
            <Button
              label="Show all rides"
              icon="filter-remove-outline"
              variant="onScreen"
              onPress={() => selectWeek(undefined)}
            />
          ) : (
            <RowGroup>
              <Row
                icon="chart-line"
                color={METRIC_COLORS.speed}
                label="Speed trends"
                onPress={() => navigation.navigate('Trends')}
              />
            </RowGroup>
          )}
        </>
      )}
    </RideList>
  );
}
