import { extent } from 'd3-array';
import { scaleLinear, scaleUtc } from 'd3-scale';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import {
  computePlotFrame,
  createSeriesPaths,
  type ValueAxisOptions,
} from '@/lib/drawing/chartLayout';
import type { Size } from '@/lib/drawing/geometry';
import { estimateTextWidth } from '@/lib/drawing/labels';
import { formatAxisDay, getDayOfMonth } from '@/lib/text/days';

const DATE_TICK_SPACING = 64;
const MIN_LABEL_GAP = 8;
/** Keeps the first and last dot clear of the axis. */
const POINT_INSET = 8;
const BAR_WIDTH_SHARE = 0.68;
/** An empty week is drawn as a stub, so that it shows and can be seen to be selected. */
const MIN_BAR_HEIGHT = 2;

/** `day` counts local days from 1970-01-01, and `value` is in the units of the axis. */
export interface DatedValue {
  day: number;
  value: number;
}

export function computeTimelineLayout(
  points: DatedValue[],
  options: ValueAxisOptions,
  size: Size,
) {
  const values = points.map(({ value }) => value);
  const { plot, yAxis } = computePlotFrame(values, options, size);
  const [firstDay = 0, lastDay = 0] = extent(points, ({ day }) => day);
  const getX = scaleLinear(
    [firstDay, lastDay],
    [plot.left + POINT_INSET, plot.right - POINT_INSET],
  );
  const xs = points.map(({ day }) => getX(day));
  const tickDays = scaleUtc(
    [firstDay * millisecondsInDay, lastDay * millisecondsInDay],
    [0, 1],
  )
    .ticks((plot.right - plot.left) / DATE_TICK_SPACING)
    .map((date) => date.getTime() / millisecondsInDay)
    .filter(Number.isInteger);
  return {
    plot,
    xs,
    ys: values.map(yAxis.scale),
    yTicks: yAxis.ticks,
    xTicks: (tickDays.length > 0 ? tickDays : [firstDay])
      .map((day) => ({ x: getX(day), label: formatAxisDay(day) }))
      // Ticks on odd days are adjacent at the end of a long month.
      .filter(
        ({ x, label }, index, ticks) =>
          (ticks[index + 1]?.x ?? Infinity) - x >=
          estimateTextWidth(label) + MIN_LABEL_GAP,
      ),
    paths: createSeriesPaths(
      values,
      (index) => xs[index],
      yAxis.scale,
      plot.bottom,
    ),
  };
}

/** One bar for each of the consecutive `weeks`. The week in which a month begins has its label. */
export function computeWeekBarLayout(weeks: DatedValue[], size: Size) {
  const { plot, yAxis } = computePlotFrame(
    weeks.map(({ value }) => value),
    { startsAtZero: true, minValueSpan: 2 },
    size,
  );
  const pitch = (plot.right - plot.left) / weeks.length;
  const xs = weeks.map((_, index) => plot.left + (index + 0.5) * pitch);
  return {
    plot,
    pitch,
    xs,
    yTicks: yAxis.ticks,
    xTicks: weeks.flatMap(({ day }, index) => {
      const lastDay = day + daysInWeek - 1;
      const monthStartDay = lastDay - getDayOfMonth(lastDay) + 1;
      return monthStartDay >= day
        ? { x: xs[index], label: formatAxisDay(monthStartDay) }
        : [];
    }),
    bars: weeks.map(({ value }, index) => {
      const width = pitch * BAR_WIDTH_SHARE;
      const height = Math.max(MIN_BAR_HEIGHT, plot.bottom - yAxis.scale(value));
      return {
        x: xs[index] - width / 2,
        y: plot.bottom - height,
        width,
        height,
      };
    }),
  };
}
