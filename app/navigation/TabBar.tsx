import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '@/constants/design';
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
    <>
      {/* Content fades out behind the bar, so that no text shows under the home bar. */}
      <LinearGradient
        colors={[`${colors.screen}00`, colors.screen]}
        locations={[0, 0.6]}
        style={[styles.backdrop, { height: bottom + TAB_BAR_HEIGHT }]}
      />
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
                maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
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
