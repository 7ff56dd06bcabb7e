import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/lib/haptics';

export type Options<Value extends string> = Record<
  Value,
  { label: string; description?: string }
>;

export interface RadioGroupProps<Value extends string> {
  label: string;
  options: Options<Value>;
  selectedValue: Value | null;
  onSelect: (value: Value) => unknown;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {(Object.keys(options) as Value[]).map((value) => {
        const option = options[value];
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            onPress={() => {
              playHaptic('selection');
              onSelect(value);
            }}
            style={[
              styles.option,
              {
                backgroundColor: colors.raised,
                borderColor: isSelected ? colors.accent : colors.raised,
              },
            ]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? colors.accent : colors.textMuted}
              size={22}
            />
            <View style={styles.text}>
              <AppText variant="strong">{option.label}</AppText>
              {option.description && (
                <AppText variant="small" color="textMuted">
                  {option.description}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  text: { flex: 1 },
});
