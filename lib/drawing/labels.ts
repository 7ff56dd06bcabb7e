import { least } from 'd3-array';

import { clamp, containsPoint, intersectsBox } from '@/lib/drawing/geometry';
import type { Box, Point, Size } from '@/lib/drawing/geometry';

export const LABEL_FONT_SIZE = 11;
const LABEL_HEIGHT = 20;
const LABEL_PADDING = 7;
const EDGE_MARGIN = 4;
const ANCHOR_GAP = 11;
const OBSTACLE_MARGIN = 7;
const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
];

/** SVG text cannot be measured before it is drawn; 0.55 em is the width of a Barlow digit. */
export const estimateTextWidth = (text: string) =>
  text.length * LABEL_FONT_SIZE * 0.55;

/** The box beside `anchor` and inside `viewport` that avoids `occupied` and covers the fewest `obstacles`. */
export function positionLabel(
  text: string,
  anchor: Point,
  viewport: Size,
  occupied: Box[] = [],
  obstacles: Point[] = [],
): Box {
  const width = estimateTextWidth(text) + 2 * LABEL_PADDING;
  const height = LABEL_HEIGHT;
  const candidates = DIRECTIONS.map(([dx, dy]) => {
    const gap = ANCHOR_GAP / Math.hypot(dx, dy) ** 2;
    const x = anchor.x + dx * (gap + width / 2) - width / 2;
    const y = anchor.y + dy * (gap + height / 2) - height / 2;
    return {
      x: clamp(x, EDGE_MARGIN, viewport.width - width - EDGE_MARGIN),
      y: clamp(y, EDGE_MARGIN, viewport.height - height - EDGE_MARGIN),
      width,
      height,
    };
  });
  const countOverlaps = (box: Box) =>
    containsPoint(box, anchor, EDGE_MARGIN) ||
    occupied.some((other) => intersectsBox(box, other))
      ? Infinity
      : obstacles.filter((point) => containsPoint(box, point, OBSTACLE_MARGIN))
          .length;
  return least(candidates, countOverlaps) ?? candidates[0];
}
