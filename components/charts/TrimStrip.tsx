import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';

import { GradientLine } from '@/components/charts/GradientLine';
import { SvgLayer } from '@/components/charts/SvgLayer';
import { GRIP_WIDTH, TrimHandle } from '@/components/charts/TrimHandle';
import type { TrimCallbacks } from '@/components/charts/TrimHandle';
import { useMeasuredWidth } from '@/components/charts/useMeasuredWidth';
import { RADIUS } from '@/constants/design';
import { METRIC_COLORS } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';
import {
  computeValueDomain,
  createSeriesPaths,
} from '@/lib/drawing/chartLayout';

const HEIGHT = 96;
const PROFILE_PADDING = 16;
const MIN_ALTITUDE_SPAN_M = 40;

interface Props extends TrimCallbacks {
  /** Evenly spaced altitudes in metres. */
  profile: (number | null)[];
  startFraction: number;
  endFraction: number;
  startValueText: string;
  endValueText: string;
}

export function TrimStrip({
  profile,
  startFraction,
  endFraction,
  startValueText,
  endValueText,
  ...callbacks
}: Props) {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const trackWidth = width - 2 * GRIP_WIDTH;
  const startInset = GRIP_WIDTH + startFraction * trackWidth;
  const endInset = GRIP_WIDTH + (1 - endFraction) * trackWidth;
  const cutStyle = [
    styles.overlay,
    styles.cut,
    { backgroundColor: colors.raised },
  ];

  return (
    <View
      style={[styles.strip, { backgroundColor: colors.raised }]}
      onLayout={onLayout}
    >
      {trackWidth > 0 && (
        <>
          <ElevationProfile profile={profile} width={width} />
          <View style={[cutStyle, { left: 0, width: startInset }]} />
          <View style={[cutStyle, { right: 0, width: endInset }]} />
          <View
            style={[
              styles.overlay,
              styles.selection,
              {
                left: startInset - 1,
                right: endInset - 1,
                borderColor: colors.accent,
              },
            ]}
          />
          <TrimHandle
            name="start"
            fraction={startFraction}
            otherFraction={endFraction}
            valueText={startValueText}
            trackWidth={trackWidth}
            {...callbacks}
          />
          <TrimHandle
            name="end"
            fraction={endFraction}
            otherFraction={startFraction}
            valueText={endValueText}
            trackWidth={trackWidth}
            {...callbacks}
          />
        </>
      )}
    </View>
  );
}

const ElevationProfile = memo(function ElevationProfile({
  profile,
  width,
}: Pick<Props, 'profile'> & { width: number }) {
  const { colors } = useTheme();
  const getX = scaleLinear(
    [0, profile.length - 1],
    [GRIP_WIDTH, width - GRIP_WIDTH],
  );
  const getY = scaleLinear(
    computeValueDomain(profile, { minValueSpan: MIN_ALTITUDE_SPAN_M }),
    [HEIGHT - PROFILE_PADDING, PROFILE_PADDING],
  );
  const paths = createSeriesPaths(profile, getX, getY, HEIGHT);
  return (
    <SvgLayer width={width} height={HEIGHT}>
      {paths.linePath ? (
        <GradientLine paths={paths} color={METRIC_COLORS.elevation} />
      ) : (
        // A ruler, since a flat line would claim that the ride was flat.
        <Line
          x1={GRIP_WIDTH}
          x2={width - GRIP_WIDTH}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors.textMuted}
          strokeOpacity={0.5}
          strokeWidth={16}
          strokeDasharray="1.5 7"
        />
      )}
    </SvgLayer>
  );
});

const styles = StyleSheet.create({
  strip: { height: HEIGHT, borderRadius: RADIUS.icon },
  overlay: { position: 'absolute', top: 0, bottom: 0 },
  cut: { opacity: 0.72, borderRadius: RADIUS.icon },
  selection: { borderTopWidth: 3, borderBottomWidth: 3 },
});
