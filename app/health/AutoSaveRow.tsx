import { StyleSheet, Switch, View } from 'react-native';

import { useHealthAction } from '@/app/health/useHealthAction';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/Icon';
import { INERT_PROPS, Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/design';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useGetHealthSettingsQuery } from '@/lib/store/healthEndpoints';

/** Android and react-native-web both default to teal, and each has its own prop. */
const THUMB_COLORS = { thumbColor: 'white', activeThumbColor: 'white' };

export function AutoSaveRow() {
  const { health, healthStore } = useServices();
  const { colors } = useTheme();
  const isEnabled =
    useGetHealthSettingsQuery().data?.isAutoSaveEnabled ?? false;
  const { runAction, isBusy } = useHealthAction('The setting wasn’t changed');
  const label = `Save rides to ${healthStore.name}`;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isEnabled}
      aria-busy={isBusy}
      onPress={() => runAction(() => health.setAutoSave(!isEnabled))}
      style={styles.row}
    >
      <IconBadge name="heart-plus-outline" color={colors.accent} size={38} />
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      {/* The whole row is the control. */}
      <View {...INERT_PROPS} style={styles.indicator}>
        <Switch
          {...THUMB_COLORS}
          value={isEnabled}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
