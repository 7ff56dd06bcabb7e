import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/design';
import { BRAND } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';

const DIAMETER = 164;
/** They shrink on a short screen, which keeps the ghost's row above the tab bar. */
const RINGS = [
  { height: '92%', maxHeight: 196, opacity: 0.16 },
  { height: '100%', maxHeight: 232, opacity: 0.08 },
] as const;

export function StartButton({
  isBusy,
  onPress,
}: {
  isBusy: boolean;
  onPress: () => void;
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.area}>
      {RINGS.map((ring) => (
        <View key={ring.height} style={[styles.ring, ring]} />
      ))}
      <Touchable
        aria-label="Start ride"
        disabled={isBusy}
        onPress={onPress}
        style={styles.target}
      >
        <LinearGradient
          colors={[BRAND.companion, BRAND.companionDeep]}
          style={styles.button}
        >
          {isBusy ? (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.onCompanion}
            />
          ) : (
            <Icon name="bike-fast" color={colors.onCompanion} size={36} />
          )}
          <AppText variant="display" color="onCompanion">
            Start
          </AppText>
        </LinearGradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: 196,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    backgroundColor: BRAND.companion,
  },
  target: { borderRadius: RADIUS.full },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
