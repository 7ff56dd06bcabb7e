import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/design';
import { METRIC_COLORS, type Metric } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';
import type { LatLon } from '@/types/track';

/** On a narrower screen the figures would wrap beside the thumbnail, so they go under it. */
const MIN_WIDE_SCREEN_WIDTH = 380;

interface ThumbnailCardProps {
  thumbnail: LatLon[][];
  title: string;
  subtitle: string;
  figures: { metric: Metric; icon: IconName; text: string }[];
  badge?: ChipProps;
  onPress(): void;
}

/** A list item for a ride or a climb. */
export function ThumbnailCard({
  thumbnail,
  title,
  subtitle,
  figures,
  badge,
  onPress,
}: ThumbnailCardProps) {
  const { colors } = useTheme();
  const isNarrow = useSafeAreaFrame().width < MIN_WIDE_SCREEN_WIDTH;
  const details = (
    <>
      <View style={styles.figures}>
        {figures.map(({ metric, icon, text }) => (
          <View key={metric} style={styles.figure}>
            <Icon name={icon} color={METRIC_COLORS[metric]} size={16} />
            <AppText
              variant="strong"
              maxFontSizeMultiplier={MAX_FONT_SCALE.column}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {badge && (
        <View style={styles.figures}>
          <Chip {...badge} />
        </View>
      )}
    </>
  );
  return (
    <Touchable
      aria-label={[
        title,
        subtitle,
        ...figures.map(({ text }) => text),
        badge?.label,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={[styles.thumbnail, { backgroundColor: colors.raised }]}>
            <RouteThumbnail
              lines={thumbnail}
              size={isNarrow ? 48 : 68}
              color={colors.accent}
            />
          </View>
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="small" color="textMuted">
              {subtitle}
            </AppText>
            {!isNarrow && details}
          </View>
        </View>
        {isNarrow && details}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { borderRadius: RADIUS.control },
  text: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    marginTop: SPACING.xs,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
