import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import {
  FONT_FAMILY,
  FONT_SIZE,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
} from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string | null;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="small" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        {...inputProps}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.raised,
            borderColor: errorMessage ? colors.error : colors.textMuted,
          },
          style,
        ]}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 50,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
    fontFamily: FONT_FAMILY.semibold,
    fontSize: FONT_SIZE.heading,
  },
});
