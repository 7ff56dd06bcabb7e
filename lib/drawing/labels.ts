import { least } from 'd3-array';

import { clamp } from '@/lib/analysis/numeric';
import { containsPoint, intersectsBox } from '@/lib/drawing/geometry';
import type { Box, Point, Size } from '@/lib/drawing/geometry';

export const LABEL_FONT_SIZE = 11;
const LABEL_HEIGHT = 20;
const LABEL_PADDING = 8;
const EDGE_MARGIN = 4;
const ANCHOR_GAP = 11;
const OBSTACLE_MARGIN = 7;
const COVERED_OBSTACLE_COST = 4;
const NARROW_CHARACTERS = /[ .,·Iijl]/g;
/** Chinese, Japanese and Korean scripts, and their full-width forms. */
const FULL_WIDTH_CHARACTERS = /[\u2e80-\u9fff\uac00-\ud7a3\uff01-\uff60]/g;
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

/** SVG text cannot be measured before it is drawn; Barlow's characters are about 0.56 em wide, or half that. */
export function estimateTextWidth(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  const widthEm =
    fullWidthCount + 0.56 * (text.length - fullWidthCount - narrowCount / 2);
  return widthEm * LABEL_FONT_SIZE;
}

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
  const countObstacles = (box: Box, margin: number) =>
    obstacles.filter((point) => containsPoint(box, point, margin)).length;
  const computeCost = (box: Box) =>
    containsPoint(box, anchor, EDGE_MARGIN) ||
    occupied.some((other) => intersectsBox(box, other))
      ? Infinity
      : COVERED_OBSTACLE_COST * countObstacles(box, 0) +
        countObstacles(box, OBSTACLE_MARGIN);
  return least(candidates, computeCost) ?? candidates[0];
}
