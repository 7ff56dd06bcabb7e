import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    />
  );
}

interface TitledCardProps {
  title: string;
  icon: IconName;
  /** Defaults to the accent colour. */
  color?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A card with a chart renders for each move of the cursor. */
const TitleRow = memo(function TitleRow({
  title,
  icon,
  color,
}: Omit<TitledCardProps, 'accessory' | 'children'>) {
  const { colors } = useTheme();
  return (
    <View style={styles.titleRow}>
      <IconBadge name={icon} color={color ?? colors.accent} />
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
});

export function TitledCard({
  accessory,
  children,
  ...titleProps
}: TitledCardProps) {
  return (
    <Card role="region" aria-label={titleProps.title}>
      <View style={styles.header}>
        <TitleRow {...titleProps} />
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  titleRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  title: { flexShrink: 1 },
});
