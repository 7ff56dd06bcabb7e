import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '@/components/charts/useMeasuredWidth';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { computeMapLayout } from '@/lib/drawing/mapLayout';
import type { MapLayout } from '@/lib/drawing/mapLayout';
import type { RouteMapProps } from '@/types/map';

const EMPTY_TEXT = 'No route to draw';

interface Props extends Omit<RouteMapProps, 'highlightRange' | 'markers'> {
  children(layout: MapLayout): ReactNode;
}

/** Lays the route out for the measured width, or shows the empty state. */
export function MapFrame({
  route,
  units,
  height,
  accessibilityLabel,
  children,
}: Props) {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const layout = useMemo(
    () =>
      width > 0 ? computeMapLayout(route, units, { width, height }) : null,
    [route, units, width, height],
  );
  const isEmpty = width > 0 && !layout;

  return (
    <View
      accessible
      role="img"
      aria-label={isEmpty ? EMPTY_TEXT : accessibilityLabel}
      style={[styles.frame, { height, backgroundColor: colors.raised }]}
      onLayout={onLayout}
    >
      {layout && children(layout)}
      {isEmpty && (
        <>
          <Icon name="map-marker-path" size={32} color={colors.textMuted} />
          <AppText color="textMuted">{EMPTY_TEXT}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
