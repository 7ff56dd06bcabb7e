import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MetricLabel } from '@/components/ui/Metric';
import { FONT_SIZE, SPACING } from '@/constants/design';
import { METRIC_COLORS, type Metric } from '@/constants/themes';

/** The mean width of a number's characters in Barlow ExtraBold. */
const CHARACTER_WIDTH_EM = 0.54;
const LINE_HEIGHT_EM = 1.1;
/** At its largest scale, with the space around it. */
const LABEL_HEIGHT = 24;
const UNIT_CHARACTER_COUNT = 1.5;
/** Shorter values share one size, which holds while they change. */
const MIN_CHARACTER_COUNT = 6.5;

interface LiveFigureProps {
  label: string;
  metric: Metric;
  value: string;
  unit?: string;
}

/** A number that is as large as its card allows, whatever the system's text size. */
export function LiveFigure({
  label,
  metric,
  value,
  unit = '',
}: LiveFigureProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const characterCount = Math.max(
    MIN_CHARACTER_COUNT,
    value.length + (unit ? UNIT_CHARACTER_COUNT : 0),
  );
  const fontSize = layout?.height
    ? Math.min(
        (layout.height - LABEL_HEIGHT) / LINE_HEIGHT_EM,
        (layout.width - SPACING.sm) / characterCount / CHARACTER_WIDTH_EM,
      )
    : FONT_SIZE.metric;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={liveFigureStyles.card}
    >
      <MetricLabel label={label} color={METRIC_COLORS[metric]} />
      <View style={styles.reading}>
        <AppText
          variant="metric"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }}
        >
          {value}
        </AppText>
        {unit !== '' && (
          <AppText
            variant="caption"
            color="textMuted"
            allowFontScaling={false}
            style={{ fontSize: Math.max(FONT_SIZE.small, fontSize / 4) }}
          >{` ${unit}`}</AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'baseline' },
});

export const liveFigureStyles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: 0,
    paddingTop: SPACING.xs,
  },
});
