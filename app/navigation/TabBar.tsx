import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/constants/design';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/lib/haptics';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Ride: 'bike',
  Log: 'chart-box-outline',
  Events: 'flag-checkered',
  Settings: 'cog-outline',
};
const PADDING = 6;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const bottom = useBottomInset();
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom, backgroundColor: colors.tabBar }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onCompanion' : 'onScreen';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            style={[
              styles.tab,
              isSelected && { backgroundColor: colors.companion },
            ]}
            onPress={() => {
              playHaptic('selection');
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          >
            <Icon
              name={TAB_ICONS[name as keyof TabParamList]}
              color={colors[color]}
              size={24}
            />
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.25}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: PADDING,
    borderRadius: RADIUS.tabBar,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tabBar - PADDING,
  },
});
