import { extent, max, tickStep } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';

import type { Size } from '@/lib/drawing/geometry';
import { estimateTextWidth } from '@/lib/drawing/labels';
import { QUANTITIES } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';
import type { Series } from '@/types/report';

const MARGIN = { top: 10, right: 10, bottom: 22 };
export const AXIS_LABEL_GAP = 8;
const X_TICK_SPACING = 64;
const Y_TICK_SPACING = 45;

/** A smaller range would draw the noise of a flat ride as hills. */
export const MIN_ELEVATION_SPAN_M = 60;

export interface ValueAxisOptions {
  /** The least range of the value axis, in axis values, so that a flat ride looks flat. */
  minValueSpan?: number;
  /** Keeps 0 on the axis, and fills the area between the line and 0. */
  startsAtZero?: boolean;
}

export interface ChartOptions extends ValueAxisOptions {
  series: Series;
  totalDistanceM: number;
  units: Units;
  /** SI value × valueFactor = axis value. */
  valueFactor: number;
}

export type ChartLayout = ReturnType<typeof computeChartLayout>;
export type SeriesPaths = ReturnType<typeof createSeriesPaths>;

export function computeValueDomain(
  values: (number | null)[],
  { minValueSpan = 0, startsAtZero = false }: ValueAxisOptions,
): [number, number] {
  const [lowest = 0, highest = 0] = extent(values, (value) => value);
  const span = Math.max(minValueSpan, 1);
  const slack = Math.max(0, span - (highest - lowest));
  // Most of the slack goes above the line, and none takes positive values below zero.
  const padded = Math.max(lowest - slack / 4, lowest < 0 ? -Infinity : 0);
  const start = startsAtZero ? Math.min(0, lowest) : padded;
  return [start, Math.max(highest, start + span, startsAtZero ? 0 : -Infinity)];
}

/** SVG path data of the line and of the area under it. Both break at a null value. */
export function createSeriesPaths(
  values: (number | null)[],
  getX: (index: number) => number,
  getY: (value: number) => number,
  baselineY: number,
) {
  const createArea = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getX(index))
    .y0(baselineY)
    .y1((value) => getY(value ?? 0));
  return {
    areaPath: createArea.digits(1)(values) ?? '',
    linePath: createArea.lineY1().digits(1)(values) ?? '',
  };
}

function computeValueAxis(
  domain: [number, number],
  top: number,
  bottom: number,
) {
  const tickCount = Math.max(2, (bottom - top) / Y_TICK_SPACING);
  const step = tickStep(...domain, tickCount);
  // Unlike scale.nice(), one rounding pass never doubles the step and halves the line's height.
  const firstIndex = Math.floor(domain[0] / step);
  const lastIndex = Math.ceil(domain[1] / step);
  const scale = scaleLinear(
    [firstIndex * step, lastIndex * step],
    [bottom, top],
  );
  const stepCount = lastIndex - firstIndex;
  const formatTick = scale.tickFormat(stepCount, 'f');
  const ticks = Array.from({ length: stepCount + 1 }, (_, index) => {
    const value = (firstIndex + index) * step;
    return { y: scale(value), label: formatTick(value) };
  });
  return { scale, ticks };
}

/** The plot area and the value axis that fit `axisValues` into `size`. */
export function computePlotFrame(
  axisValues: (number | null)[],
  options: ValueAxisOptions,
  size: Size,
) {
  const { top } = MARGIN;
  const bottom = size.height - MARGIN.bottom;
  const yAxis = computeValueAxis(
    computeValueDomain(axisValues, options),
    top,
    bottom,
  );
  // Room for at least four digits, so that the cursors of stacked charts line up.
  const labels = ['0000', ...yAxis.ticks.map(({ label }) => label)];
  const left = (max(labels, estimateTextWidth) ?? 0) + AXIS_LABEL_GAP;
  return {
    plot: { top, right: size.width - MARGIN.right, bottom, left },
    yAxis,
  };
}

export function computeChartLayout(options: ChartOptions, size: Size) {
  const { series, totalDistanceM, units, valueFactor } = options;
  const axisValues = series.values.map((value) =>
    value === null ? null : value * valueFactor,
  );
  const { plot, yAxis } = computePlotFrame(axisValues, options, size);
  const { left, right, bottom } = plot;
  const { factor, unit } = QUANTITIES.distance[units];
  const xScale = scaleLinear(
    [0, Math.max(totalDistanceM, 1) * factor],
    [left, right],
  ).clamp(true);
  const xTickCount = Math.max(2, (right - left) / X_TICK_SPACING);
  const formatXTick = xScale.tickFormat(xTickCount, '~f');

  const getX = (distanceM: number) => xScale(distanceM * factor);
  const getY = (value: number) => yAxis.scale(value * valueFactor);
  return {
    plot,
    getX,
    getY,
    getDistanceAt: (x: number) =>
      Math.min(xScale.invert(x) / factor, totalDistanceM),
    yTicks: yAxis.ticks,
    xTicks: xScale.ticks(xTickCount).map((value) => {
      const label = value === 0 ? `0 ${unit}` : formatXTick(value);
      const maxX = size.width - estimateTextWidth(label) / 2;
      return { x: Math.min(xScale(value), maxX), label };
    }),
    paths: createSeriesPaths(
      series.values,
      (index) => getX(series.distancesM[index]),
      getY,
      options.startsAtZero ? getY(0) : bottom,
    ),
  };
}
