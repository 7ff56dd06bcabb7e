import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export type Tone = 'textMuted' | 'accent' | 'success' | 'warning' | 'error';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'textMuted', icon }: ChipProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.raised }]}>
      {icon && <Icon name={icon} color={colors[tone]} size={14} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.full,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
