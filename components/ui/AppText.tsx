import { createContext, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILY, FONT_SIZE, MAX_FONT_SCALE } from '@/constants/design';
import type { ThemeColors } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';

export type TextVariant = keyof typeof variants;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

/** Limits the scale of all text in a subtree. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.text);

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const maxScale = use(MaxFontScaleContext);
  // Text that is already large grows less, as it does in the platforms' own type scales.
  const isLarge = variants[variant].fontSize > FONT_SIZE.heading;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.fixed : maxScale}
      {...textProps}
      style={[styles.text, variants[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Without both limits a browser does not break a long word, as a phone does.
  text: { fontVariant: ['tabular-nums'], minWidth: 0, maxWidth: '100%' },
});

const variants = StyleSheet.create({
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
