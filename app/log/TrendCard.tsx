import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  TIMELINE_HEIGHT,
  TimelineChart,
} from '@/components/charts/TimelineChart';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import {
  computeSpeedChangeMps,
  MAX_TREND_POINTS,
} from '@/lib/analysis/log/trend';
import { useGetTrendQuery } from '@/lib/store/logEndpoints';
import { formatDayRange } from '@/lib/text/days';
import {
  formatQuantity,
  getQuantityParts,
  QUANTITIES,
} from '@/lib/text/quantities';
import type { TrendPeriod, TrendPoint, TrendSubject } from '@/types/log';

const MIN_SPEED_SPAN_MPS = 1;
const PERIODS = {
  allTime: { label: 'All time' },
  recent: { label: `Last ${MAX_TREND_POINTS}` },
};

function SpeedChangeChip({ changeMps }: { changeMps: number }) {
  const { value, unit } = getQuantityParts(
    'speed',
    Math.abs(changeMps),
    useProfile().units,
  );
  if (Number(value) === 0)
    return <Chip label="Steady" icon="trending-neutral" />;
  return changeMps > 0 ? (
    <Chip label={`Trend +${value} ${unit}`} icon="trending-up" tone="success" />
  ) : (
    <Chip label={`Trend −${value} ${unit}`} icon="trending-down" />
  );
}

function TrendPlot({ title, points }: { title: string; points: TrendPoint[] }) {
  const { units } = useProfile();
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.min(touchedIndex, points.length - 1);
  const { avgSpeedMps, firstDay, lastDay, sampleCount } = points[selectedIndex];
  const speedText = formatQuantity('speed', avgSpeedMps, units);
  const dateText =
    formatDayRange(firstDay, lastDay) +
    (sampleCount > 1 ? ` · average of ${sampleCount}` : '');
  const changeMps = computeSpeedChangeMps(points);
  const { factor } = QUANTITIES.speed[units];
  return (
    <View>
      <View style={styles.readout}>
        <AppText variant="heading">{speedText}</AppText>
        {changeMps !== null && <SpeedChangeChip changeMps={changeMps} />}
      </View>
      <AppText variant="small" color="textMuted" style={styles.date}>
        {dateText}
      </AppText>
      <TimelineChart
        points={points.map((point) => ({
          day: point.day,
          value: point.avgSpeedMps * factor,
        }))}
        color={METRIC_COLORS.speed}
        minValueSpan={MIN_SPEED_SPAN_MPS * factor}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
        accessibilityLabel={`${title} chart`}
        accessibilityValueText={`${speedText}, ${dateText}`}
      />
    </View>
  );
}

interface TrendCardProps {
  title: string;
  detail?: string;
  subject: TrendSubject;
}

export function TrendCard({ title, detail, subject }: TrendCardProps) {
  const [period, setPeriod] = useState<TrendPeriod>('allTime');
  const {
    data: points,
    isError,
    refetch,
  } = useGetTrendQuery({ ...subject, period });

  function renderContent() {
    if (isError)
      return (
        <Button
          label="Load this trend again"
          variant="secondary"
          onPress={refetch}
        />
      );
    if (!points)
      return (
        <AppText color="textMuted" style={styles.placeholder}>
          Working out your trend…
        </AppText>
      );
    if (points.length < 2)
      return (
        <AppText color="textMuted">
          {'durationS' in subject
            ? 'A trend appears once two of your rides last this long.'
            : 'A trend appears once you have ridden this twice.'}
        </AppText>
      );
    return <TrendPlot title={title} points={points} />;
  }

  return (
    <TitledCard
      title={title}
      icon="speedometer"
      color={METRIC_COLORS.speed}
      accessory={detail && <Chip label={detail} />}
    >
      {renderContent()}
      {points?.length === MAX_TREND_POINTS && (
        <SegmentedControl
          label="Period"
          surface="card"
          options={PERIODS}
          selectedValue={period}
          onSelect={setPeriod}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  date: { marginBottom: SPACING.sm },
  placeholder: { height: TIMELINE_HEIGHT + 50 },
});
