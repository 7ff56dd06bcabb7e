import { estimateTextWidth, LABEL_FONT_SIZE } from '@/lib/drawing/labels';

test.each([
  ['山頂エイドステーション', 11],
  ['보급소', 3],
  ['补给站（１）', 6],
  ['峠 12', 2.4],
  ['Mill', 1.4],
])('estimates the width of %s as %d em', (text, expectedWidthEm) => {
  expect(estimateTextWidth(text) / LABEL_FONT_SIZE).toBeCloseTo(
    expectedWidthEm,
  );
});
