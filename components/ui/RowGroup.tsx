import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge, type IconName } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: RowGroupProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View
                style={[styles.divider, { backgroundColor: colors.border }]}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="small" color="onScreenMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  value?: string;
  color?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function Row({
  icon,
  label,
  value,
  color,
  isDestructive,
  onPress,
}: RowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <IconBadge
        name={icon}
        color={isDestructive ? colors.error : (color ?? colors.accent)}
        size={38}
      />
      <View style={styles.text}>
        <AppText variant="strong" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {value && (
          <AppText color="textMuted" numberOfLines={2}>
            {value}
          </AppText>
        )}
      </View>
      {!isDestructive && <Icon name="chevron-right" color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { padding: 0, gap: 0 },
  divider: { height: 1, marginLeft: 66 },
  footnote: { paddingHorizontal: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
