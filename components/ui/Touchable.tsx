import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/design';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** Hides a view's controls from screen readers, and from a browser's Tab key. */
export const INERT_PROPS = { 'aria-hidden': true, inert: true };

/** The base of every control: a label, a role, a thumb-sized target and pressed feedback. */
export function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.5 },
});
