import { pairs, range } from 'd3-array';
import * as fc from 'fast-check';

import { computeSpeedChangeMps } from '@/lib/analysis/log/trend';
import {
  computeTimelineLayout,
  computeWeekBarLayout,
} from '@/lib/drawing/calendarLayout';
import { computeValueDomain } from '@/lib/drawing/chartLayout';
import { estimateTextWidth } from '@/lib/drawing/labels';
import { formatRank } from '@/lib/text/segments';

const SIZE = { width: 256, height: 140 };
const toDay = (isoDate) => Date.parse(isoDate) / 86_400_000;

it('fits the speed change over time, not over the point index', () => {
  const points = [0, 1, 2, 100].map((day) => ({
    day: 20_000 + day,
    avgSpeedMps: 7 + day / 100,
  }));
  expect(computeSpeedChangeMps(points)).toBeCloseTo(1, 6);
  expect(computeSpeedChangeMps(points.slice(1))).toBeNull();
  expect(
    computeSpeedChangeMps(points.map((point) => ({ ...point, day: 20_000.1 }))),
  ).toBeNull();
});

it('keeps the points of a timeline in the plot and its labels apart, for any span', () => {
  const pointArbitrary = fc.record({
    fraction: fc.double({ min: 0, max: 1, noNaN: true }),
    value: fc.nat(2000),
  });
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { minLength: 1 }),
      fc.nat(90),
      (points, spanRoot) => {
        const { plot, xs, ys, xTicks } = computeTimelineLayout(
          points.map(({ fraction, value }) => ({
            day: 15_000 + fraction * spanRoot ** 2,
            value,
          })),
          {},
          SIZE,
        );
        expect(xs.every((x) => x >= plot.left && x <= plot.right)).toBe(true);
        expect(ys.every((y) => y >= plot.top && y <= plot.bottom)).toBe(true);
        expect(xTicks.length).toBeGreaterThan(0);
        for (const { x, label } of xTicks)
          expect(x + estimateTextWidth(label) / 2).toBeLessThanOrEqual(
            SIZE.width,
          );
        for (const [left, right] of pairs(xTicks))
          expect(right.x - left.x).toBeGreaterThan(
            estimateTextWidth(left.label + right.label) / 2,
          );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

it('draws empty weeks, and labels January with its year', () => {
  const weeks = range(13).map((index) => ({
    day: toDay('2025-11-17') + 7 * index,
    value: 0,
  }));
  const { bars, xs, xTicks } = computeWeekBarLayout(weeks, SIZE);
  expect(bars.filter((bar) => bar.height > 0)).toHaveLength(13);
  expect(xTicks).toHaveLength(3);
  expect(xTicks[1]).toEqual({ x: xs[6], label: '2026' });
});

it('formats ranks', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113, 1203].map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st 113th 1,203rd',
  );
});

it('keeps 0 on the axis of negative values with startsAtZero', () => {
  expect(computeValueDomain([-30, -10], { startsAtZero: true })).toEqual([
    -30, 0,
  ]);
});
