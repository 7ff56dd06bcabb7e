import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RadioGroupProps } from '@/components/ui/RadioGroup';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/lib/haptics';

const SURFACES = {
  screen: {
    track: 'screenRaised',
    text: 'onScreen',
    thumb: 'onScreen',
    selectedText: 'onCompanion',
  },
  card: {
    track: 'raised',
    text: 'textMuted',
    thumb: 'accent',
    selectedText: 'onAccent',
  },
} as const;

/** Tabs that switch between views of the same content. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  surface,
}: RadioGroupProps<Value> & { surface: keyof typeof SURFACES }) {
  const { colors } = useTheme();
  const { track, text, thumb, selectedText } = SURFACES[surface];
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      {(Object.keys(options) as Value[]).map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={options[value].label}
            aria-selected={isSelected}
            style={[
              styles.tab,
              isSelected && { backgroundColor: colors[thumb] },
            ]}
            onPress={() => {
              playHaptic('selection');
              onSelect(value);
            }}
          >
            <AppText
              variant="strong"
              color={isSelected ? selectedText : text}
              maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
              style={styles.label}
            >
              {options[value].label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: 'center' },
});
