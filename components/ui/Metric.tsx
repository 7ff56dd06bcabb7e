import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AppText,
  MaxFontScaleContext,
  type TextVariant,
} from '@/components/ui/AppText';
import { MAX_FONT_SCALE, SPACING } from '@/constants/design';

interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  /** The colour of the dot beside the label. */
  color?: string;
  size?: 'large' | 'small';
}

const VALUE_VARIANTS: Record<'large' | 'small', TextVariant> = {
  large: 'metric',
  small: 'heading',
};

/** Two longer values, such as "11:06:40", would touch on a narrow phone. */
const MAX_FULL_SIZE_LENGTH = 7;
/** Grows with the text size, so that a narrow phone gets one column. */
const LARGE_WIDTH = 120;

/** A heavy number over a small label, read as one phrase by a screen reader. */
export const Metric = memo(function Metric({
  label,
  value,
  unit = '',
  color,
  size = 'large',
}: MetricProps) {
  const { fontScale } = useWindowDimensions();
  const minWidth = LARGE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.fixed);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[styles[size], size === 'large' && { minWidth }]}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE.column}>
        <AppText
          variant={VALUE_VARIANTS[size]}
          style={
            size === 'large' &&
            value.length > MAX_FULL_SIZE_LENGTH &&
            styles.longValue
          }
        >
          {value}
          {unit !== '' && (
            <AppText
              variant={size === 'large' ? 'strong' : 'caption'}
              color="textMuted"
              style={styles.unit}
            >
              {` ${unit}`}
            </AppText>
          )}
        </AppText>
        <MetricLabel label={label} color={color} />
      </MaxFontScaleContext>
    </View>
  );
});

export function MetricLabel({
  label,
  color,
}: Pick<MetricProps, 'label' | 'color'>) {
  return (
    <View style={styles.labelRow}>
      {color && <View style={[styles.dot, { backgroundColor: color }]} />}
      <AppText variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Two large metrics or three small ones in each row. */
export function MetricGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  large: { width: '50%' },
  small: { flexGrow: 1, minWidth: '33%', paddingRight: SPACING.xs },
  longValue: { fontSize: 25, lineHeight: 36 },
  unit: { letterSpacing: 0 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
