import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SENSOR_TEXTS } from '@/app/sensors/sensorTexts';
import { useSensorStatuses } from '@/app/sensors/useSensorStatuses';
import { AppText, type TextVariant } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MetricLabel } from '@/components/ui/Metric';
import { SPACING } from '@/constants/design';
import { METRIC_COLORS, type Metric } from '@/constants/themes';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { SENSOR_KINDS } from '@/lib/sensors/sensorProfiles';
import { formatNumber, getQuantityParts } from '@/lib/text/quantities';
import { formatStopwatch } from '@/lib/text/time';
import type { LiveStats } from '@/types/report';

/** Below this width, "10:00:00" does not fit half the screen at the display size. */
const MIN_DISPLAY_WIDTH = 430;
/** On a shorter screen the unit follows the number, so that every figure stays in view. */
const MIN_TALL_HEIGHT = 800;

interface FigureProps {
  label: string;
  metric: Metric;
  value: string;
  unit?: string;
  isPrimary?: boolean;
}

function Figure({ label, metric, value, unit = '', isPrimary }: FigureProps) {
  const { width, height } = useSafeAreaFrame();
  const maxDisplayLength = Math.floor((8 * width) / MIN_DISPLAY_WIDTH);
  const isTall = height >= MIN_TALL_HEIGHT;
  const unitText = (
    <AppText
      variant={isTall ? 'strong' : 'caption'}
      color="textMuted"
      style={styles.unit}
    >{` ${unit}`}</AppText>
  );
  const secondaryVariant: TextVariant =
    isTall && value.length <= maxDisplayLength ? 'display' : 'metric';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[styles.figure, isPrimary ? styles.primary : styles.secondary]}
    >
      <MetricLabel label={label} color={METRIC_COLORS[metric]} />
      <AppText
        variant={isPrimary ? 'hero' : secondaryVariant}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isPrimary && isTall && styles.tallValue}
      >
        {value}
        {!isTall && unitText}
      </AppText>
      {isTall && unitText}
    </Card>
  );
}

/** Takes the place of the speed, so that a pause shows at arm's length. */
function PauseCard({ title }: { title: string }) {
  const { colors } = useTheme();
  return (
    <Card
      aria-hidden
      style={[
        styles.figure,
        styles.primary,
        {
          backgroundColor: colors.screen,
          borderColor: colors.companion,
          borderWidth: 4,
        },
      ]}
    >
      <Icon name="pause-circle" color={colors.companion} size={48} />
      <AppText variant="metric" color="companion">
        {title}
      </AppText>
    </Card>
  );
}

function SensorFigures() {
  const statuses = useSensorStatuses();
  const pairedKinds = SENSOR_KINDS.filter((kind) => statuses?.[kind]);
  if (pairedKinds.length === 0) return null;
  return (
    <View style={styles.row}>
      {pairedKinds.map((kind) => (
        <Figure
          key={kind}
          label={SENSOR_TEXTS[kind].title}
          metric={kind}
          value={formatNumber(statuses?.[kind]?.value ?? null)}
          unit={SENSOR_TEXTS[kind].unit}
        />
      ))}
    </View>
  );
}

export function LiveFigures({
  stats,
  pauseTitle,
}: {
  stats: LiveStats;
  pauseTitle: string | null;
}) {
  const { units } = useProfile();
  return (
    <>
      {pauseTitle ? (
        <PauseCard title={pauseTitle} />
      ) : (
        <Figure
          isPrimary
          label="Speed"
          metric="speed"
          {...getQuantityParts('speed', stats.speedMps, units)}
        />
      )}
      <View style={styles.row}>
        <Figure
          label="Distance"
          metric="distance"
          {...getQuantityParts('distance', stats.distanceM, units)}
        />
        <Figure
          label="Moving time"
          metric="time"
          value={formatStopwatch(stats.movingTimeS)}
        />
      </View>
      <View style={styles.row}>
        <Figure
          label="Average"
          metric="speed"
          {...getQuantityParts('speed', stats.avgSpeedMps, units)}
        />
        <Figure
          label="Grade"
          metric="elevation"
          value={formatNumber(stats.gradePct, 1)}
          unit="%"
        />
      </View>
      <SensorFigures />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  figure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  primary: { flexGrow: 2 },
  secondary: { flex: 1 },
  unit: { letterSpacing: 0 },
  tallValue: { fontSize: 104 },
});
