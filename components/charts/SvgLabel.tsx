import { Text } from 'react-native-svg';
import type { TextAnchor } from 'react-native-svg';

import { FONT_FAMILY } from '@/constants/design';
import type { Point } from '@/lib/drawing/geometry';
import { LABEL_FONT_SIZE } from '@/lib/drawing/labels';

/** Half of Barlow's cap height. The platforms disagree on alignmentBaseline. */
const BASELINE_OFFSET = 0.35 * LABEL_FONT_SIZE;

interface Props extends Point {
  text: string;
  color: string;
  anchor?: TextAnchor;
  weight?: keyof typeof FONT_FAMILY;
}

/** Small text for a chart or map, centred vertically on `y`. */
export function SvgLabel({
  x,
  y,
  text,
  color,
  anchor = 'middle',
  weight = 'semibold',
}: Props) {
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      fill={color}
      fontFamily={FONT_FAMILY[weight]}
      fontSize={LABEL_FONT_SIZE}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
