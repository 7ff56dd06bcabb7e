import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILY, FONT_SIZE } from '@/constants/design';
import type { ThemeColors } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';

export type TextVariant = keyof typeof variants;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  // Text that is already large grows less, as it does in the platforms' own type scales.
  const isLarge = variants[variant].fontSize > FONT_SIZE.heading;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.25 : 2}
      {...textProps}
      style={[styles.text, variants[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});

const variants = StyleSheet.create({
  hero: {
    fontFamily: FONT_FAMILY.heavy,
    fontSize: FONT_SIZE.hero,
    letterSpacing: -2,
  },
  display: {
    fontFamily: FONT_FAMILY.heavy,
    fontSize: FONT_SIZE.display,
    letterSpacing: -1,
  },
  metric: {
    fontFamily: FONT_FAMILY.heavy,
    fontSize: FONT_SIZE.metric,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONT_FAMILY.heavy,
    fontSize: FONT_SIZE.title,
    letterSpacing: -0.5,
  },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: FONT_SIZE.heading },
  strong: { fontFamily: FONT_FAMILY.bold, fontSize: FONT_SIZE.body },
  body: {
    fontFamily: FONT_FAMILY.medium,
    fontSize: FONT_SIZE.body,
    lineHeight: 22,
  },
  small: {
    fontFamily: FONT_FAMILY.medium,
    fontSize: FONT_SIZE.small,
    lineHeight: 19,
  },
  caption: { fontFamily: FONT_FAMILY.bold, fontSize: FONT_SIZE.caption },
  label: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: FONT_SIZE.caption,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
