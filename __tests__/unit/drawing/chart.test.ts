import * as fc from 'fast-check';

import { computeChartLayout } from '@/lib/drawing/chartLayout';
import { getSeriesValueAt } from '@/lib/drawing/series';

function createLayout(values, options = {}) {
  const distancesM = values.map((_, index) => index * 1000);
  return computeChartLayout(
    {
      series: { distancesM, values },
      totalDistanceM: distancesM.at(-1) ?? 0,
      units: 'metric',
      valueFactor: 1,
      ...options,
    },
    { width: 320, height: 180 },
  );
}

const getLabels = (ticks) => ticks.map(({ label }) => label);

describe('getSeriesValueAt', () => {
  const series = {
    distancesM: [0, 100, 200, 300, 400],
    values: [2, 4, null, 8, 6],
  };

  it.each([
    [-5, 2],
    [25, 2.5],
    [100, 4],
    [101, null],
    [299, null],
    [300, 8],
    [999, 6],
  ])('at %d m returns %p', (distanceM, expected) => {
    expect(getSeriesValueAt(series, distanceM)).toBe(expected);
  });

  it('returns null for an empty series', () => {
    expect(getSeriesValueAt({ distancesM: [], values: [] }, 0)).toBeNull();
  });
});

describe('computeChartLayout', () => {
  it('puts round ticks in display units at the matching SI values', () => {
    const layout = createLayout([4, 12, 7], {
      units: 'imperial',
      valueFactor: 3.6,
      startsAtZero: true,
      totalDistanceM: 33_000,
    });
    expect(getLabels(layout.xTicks)).toEqual(['0 mi', '5', '10', '15', '20']);
    expect(layout.getX(16_093.44)).toBeCloseTo(layout.xTicks[2].x);
    expect(getLabels(layout.yTicks).join(' ')).toBe('0 10 20 30 40 50');
    expect(layout.getY(30 / 3.6)).toBeCloseTo(layout.yTicks[3].y);
  });

  it('draws a flat ride flat, with no axis below sea level', () => {
    const { getY, plot, yTicks } = createLayout([2, 4, 3], {
      minValueSpan: 60,
    });
    expect(getY(2) - getY(4)).toBeLessThan((plot.bottom - plot.top) / 20);
    expect(yTicks[0].label).toBe('0');
  });

  it('breaks the line and the area at a null value', () => {
    const { linePath, areaPath } = createLayout([1, 2, null, 3, 4]).paths;
    expect(linePath.match(/M/g)).toHaveLength(2);
    expect(areaPath.match(/M/g)).toHaveLength(2);
  });

  it('clamps a touch outside the plot to the ends of the ride', () => {
    const layout = createLayout([1, 2, 3]);
    expect(layout.getDistanceAt(-50)).toBe(0);
    expect(layout.getDistanceAt(layout.getX(700))).toBeCloseTo(700);
    expect(layout.getDistanceAt(900)).toBe(2000);
  });

  it('keeps every value in the plot and every tick at its labelled value', () => {
    const value = fc.integer({ min: -4000, max: 88_000 }).map((n) => n / 10);
    fc.assert(
      fc.property(
        fc.array(fc.option(value)),
        fc.boolean(),
        (values, startsAtZero) => {
          const { paths, plot, getY, yTicks } = createLayout(values, {
            startsAtZero,
            minValueSpan: 0,
          });
          expect(paths.areaPath).not.toContain('NaN');
          for (const y of values.filter((v) => v !== null).map(getY)) {
            expect(y).toBeGreaterThan(plot.top - 0.01);
            expect(y).toBeLessThan(plot.bottom + 0.01);
          }
          for (const { y, label } of yTicks) {
            expect(getY(Number(label.replace('−', '-')))).toBeCloseTo(y);
          }
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
