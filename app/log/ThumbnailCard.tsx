import { StyleSheet, View } from 'react-native';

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
        <View style={[styles.thumbnail, { backgroundColor: colors.raised }]}>
          <RouteThumbnail lines={thumbnail} size={68} color={colors.accent} />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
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
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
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
