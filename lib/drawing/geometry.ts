/** Screen coordinates in points, with y increasing downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export const measureGap = (a: Point, b: Point) =>
  Math.hypot(a.x - b.x, a.y - b.y);

/** True if `point` is inside `box` grown by `margin` on each side. */
export const containsPoint = (box: Box, point: Point, margin: number) =>
  point.x > box.x - margin &&
  point.x < box.x + box.width + margin &&
  point.y > box.y - margin &&
  point.y < box.y + box.height + margin;

export const intersectsBox = (a: Box, b: Box) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;
