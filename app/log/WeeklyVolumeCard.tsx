import { daysInWeek } from 'date-fns/constants';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VOLUME_METRICS } from '@/app/log/volumeMetrics';
import { WeekPage } from '@/app/log/WeekPage';
import { useMeasuredWidth } from '@/components/charts/useMeasuredWidth';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { Pager, type PagerHandle } from '@/components/ui/Pager';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/design';
import { findWeekPageIndex } from '@/lib/analysis/log/calendar';
import type { DayRange, VolumeKey } from '@/types/log';

const MIN_PAGE_HEIGHT = 196;

interface WeeklyVolumeCardProps {
  pages: DayRange[];
  today: number;
  selectedStartDay?: number;
  /** Called without a day when the selected week scrolls out of view. */
  onSelectWeek(startDay?: number): void;
}

export function WeeklyVolumeCard({
  pages,
  today,
  selectedStartDay,
  onSelectWeek,
}: WeeklyVolumeCardProps) {
  const { width, onLayout } = useMeasuredWidth();
  const pagerRef = useRef<PagerHandle>(null);
  const [volumeKey, setVolumeKey] = useState<VolumeKey>('distanceM');
  // A week, not an index: a new week, an import or a deletion moves the pages.
  const [visibleStartDay, setVisibleStartDay] = useState<number>();

  const lastIndex = pages.length - 1;
  const visibleIndex = findWeekPageIndex(pages, visibleStartDay);
  if (visibleIndex === undefined && visibleStartDay !== undefined)
    setVisibleStartDay(undefined);
  const pageIndex = visibleIndex ?? lastIndex;

  function selectPage(index: number) {
    setVisibleStartDay(pages[index].endDay - daysInWeek);
    onSelectWeek();
  }

  const selectWeek = useCallback(
    (startDay: number) => {
      setVisibleStartDay(startDay);
      onSelectWeek(startDay);
    },
    [onSelectWeek],
  );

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
            key={`${width}-${pages.length}-${pages[0].startDay}`}
            ref={pagerRef}
            pageWidth={width}
            pageCount={pages.length}
            pageIndex={pageIndex}
            onPageChange={selectPage}
            renderPage={(index) => (
              <WeekPage
                {...pages[index]}
                today={today}
                width={width}
                volumeKey={volumeKey}
                selectedStartDay={
                  index === pageIndex ? selectedStartDay : undefined
                }
                onSelectWeek={selectWeek}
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
