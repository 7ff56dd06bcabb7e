import { daysInWeek } from 'date-fns/constants';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getVolumeFigures, VOLUME_METRICS } from '@/app/log/volumeMetrics';
import { WeekBarChart } from '@/components/charts/WeekBarChart';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Metric, MetricGrid } from '@/components/ui/Metric';
import { SPACING } from '@/constants/design';
import { useProfile } from '@/hooks/useProfile';
import { useListWeeksQuery } from '@/lib/store/logEndpoints';
import { formatDayRange } from '@/lib/text/days';
import { formatCount } from '@/lib/text/quantities';
import type { DayRange, VolumeKey } from '@/types/log';

const CHART_HEIGHT = 128;

interface WeekPageProps extends DayRange {
  today: number;
  width: number;
  volumeKey: VolumeKey;
  /** A week of this page. Defaults to its last. */
  selectedStartDay?: number;
  onSelectWeek(startDay: number): void;
}

/** The bars of a range of days, under the totals of one of its weeks. */
export const WeekPage = memo(function WeekPage({
  today,
  width,
  volumeKey,
  selectedStartDay,
  onSelectWeek,
  ...days
}: WeekPageProps) {
  const { units } = useProfile();
  const { currentData: weeks, isError, refetch } = useListWeeksQuery(days);
  const { label, color, formats } = VOLUME_METRICS[volumeKey];

  const startDay = selectedStartDay ?? days.endDay - daysInWeek;
  const lastDay = startDay + daysInWeek - 1;
  const selectedIndex = (startDay - days.startDay) / daysInWeek;
  const week = weeks?.[selectedIndex];
  const title =
    today >= startDay && today <= lastDay
      ? 'This week'
      : formatDayRange(startDay, lastDay);
  const figures = getVolumeFigures(week, units);

  return (
    <View style={[styles.page, { width }]}>
      <AppText variant="small" color="textMuted">
        {title}
        {week && ` · ${formatCount(week.rideCount, 'ride')}`}
      </AppText>
      <MetricGrid>
        {figures.map((figure) => (
          <Metric key={figure.label} size="small" {...figure} />
        ))}
      </MetricGrid>
      <View style={styles.chart}>
        {isError && (
          <Button
            label="Load these weeks again"
            variant="secondary"
            onPress={refetch}
          />
        )}
        {weeks && !isError && (
          <WeekBarChart
            weeks={weeks.map((totals) => ({
              day: totals.startDay,
              value: totals[volumeKey] * formats[units].factor,
            }))}
            size={{ width, height: CHART_HEIGHT }}
            color={color}
            selectedIndex={selectedIndex}
            onSelect={(index) => onSelectWeek(weeks[index].startDay)}
            accessibilityLabel={`${label} by week, ${formatDayRange(days.startDay, days.endDay - 1)}`}
            accessibilityValueText={[
              title,
              ...figures.map(({ value, unit }) => `${value} ${unit}`),
            ].join(', ')}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { gap: SPACING.xs },
  chart: {
    height: CHART_HEIGHT,
    justifyContent: 'center',
    marginTop: SPACING.xs,
  },
});
