import { useCalendars } from 'expo-localization';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VOLUME_METRICS } from '@/app/log/volumeMetrics';
import { WeekPage } from '@/app/log/WeekPage';
import { useMeasuredWidth } from '@/components/charts/useMeasuredWidth';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { Pager, type PagerHandle } from '@/components/ui/Pager';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/design';
import { getWeekPageDays } from '@/lib/analysis/log/calendar';
import type { LogOverview, VolumeKey } from '@/types/log';

/** expo-localization counts weekdays from 1 for Sunday. */
const MONDAY = 2;
const MIN_PAGE_HEIGHT = 196;

interface WeeklyVolumeCardProps {
  overview: LogOverview;
  selectedStartDay?: number;
  /** Called without a day when the selected week scrolls out of view. */
  onSelectWeek(startDay?: number): void;
}

export function WeeklyVolumeCard({
  overview,
  selectedStartDay = NaN,
  onSelectWeek,
}: WeeklyVolumeCardProps) {
  const [{ firstWeekday }] = useCalendars();
  const { width, onLayout } = useMeasuredWidth();
  const pagerRef = useRef<PagerHandle>(null);
  const [volumeKey, setVolumeKey] = useState<VolumeKey>('distanceM');
  const [laterPageCount, setLaterPageCount] = useState(0);

  const pages = getWeekPageDays(overview.days, (firstWeekday ?? MONDAY) - 1);
  const lastIndex = pages.length - 1;
  const pageIndex = Math.max(0, lastIndex - laterPageCount);
  const selectedPageIndex = pages.findIndex(
    ({ startDay, endDay }) =>
      selectedStartDay >= startDay && selectedStartDay < endDay,
  );

  function selectPage(index: number) {
    setLaterPageCount(lastIndex - index);
    onSelectWeek();
  }

  const renderPageButton = (
    label: string,
    icon: 'chevron-left' | 'chevron-right',
    direction: -1 | 1,
  ) => (
    <Button
      label={label}
      icon={icon}
      isLabelHidden
      variant="secondary"
      isDisabled={!pages[pageIndex + direction]}
      onPress={() => pagerRef.current?.turnPage(direction)}
    />
  );

  return (
    <TitledCard
      title="Weeks"
      icon="chart-bar"
      color={VOLUME_METRICS[volumeKey].color}
      accessory={
        lastIndex > 0 && (
          <View style={styles.buttons}>
            {renderPageButton('Earlier weeks', 'chevron-left', -1)}
            {renderPageButton('Later weeks', 'chevron-right', 1)}
          </View>
        )
      }
    >
      <View style={styles.pager} onLayout={onLayout}>
        {width > 0 && (
          <Pager
            key={`${width}-${pages.length}`}
            ref={pagerRef}
            pageWidth={width}
            pageCount={pages.length}
            pageIndex={pageIndex}
            onPageChange={selectPage}
            renderPage={(index) => (
              <WeekPage
                {...pages[index]}
                today={overview.today}
                width={width}
                volumeKey={volumeKey}
                selectedStartDay={
                  index === selectedPageIndex ? selectedStartDay : undefined
                }
                onSelectWeek={onSelectWeek}
              />
            )}
          />
        )}
      </View>
      <SegmentedControl
        label="Weekly measure"
        surface="card"
        options={VOLUME_METRICS}
        selectedValue={volumeKey}
        onSelect={setVolumeKey}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginVertical: -5 },
  pager: { minHeight: MIN_PAGE_HEIGHT },
});
