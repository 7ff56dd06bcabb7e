import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/design';
import type { ThemeColors } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';

/** `main` and `onScreen` sit on the screen colour, the others on a card. */
const VARIANTS = {
  main: { background: 'companion', foreground: 'onCompanion' },
  onScreen: { background: 'screenRaised', foreground: 'onScreen' },
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', foreground: 'text' },
  destructive: { background: 'error', foreground: 'onError' },
  monochrome: { background: 'text', foreground: 'card' },
} as const satisfies Record<string, Record<string, keyof ThemeColors>>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows the icon alone; screen readers still get the label. */
  isLabelHidden?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLabelHidden,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isLabelHidden && styles.labelled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon
          name={icon}
          color={colors[foreground]}
          size={isLabelHidden ? 24 : 20}
        />
      )}
      {!isLabelHidden && (
        <AppText variant="strong" color={foreground} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  labelled: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
