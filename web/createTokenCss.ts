import {
  FONT_SIZE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../constants/design';
import { METRIC_COLORS, THEMES } from '../constants/themes';

const ROOT_FONT_SIZE = 16;

function declareVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}:${formatValue(value)};`)
    .join('');
}

const formatPixels = (value: number) => `${value}px`;

/** The app's design tokens as CSS custom properties, such as `--color-card` and `--space-lg`. */
export function createTokenCss(): string {
  return `
    :root {
      --touch-size: ${formatPixels(MIN_TOUCH_SIZE)};
      ${declareVariables('space', SPACING, formatPixels)}
      ${declareVariables('radius', RADIUS, formatPixels)}
      ${declareVariables('font', FONT_SIZE, (size) => `${size / ROOT_FONT_SIZE}rem`)}
      ${declareVariables('metric', METRIC_COLORS)}
      ${declareVariables('color', THEMES.light)}
    }
    @media (prefers-color-scheme: dark) {
      :root { ${declareVariables('color', THEMES.dark)} }
    }`;
}
