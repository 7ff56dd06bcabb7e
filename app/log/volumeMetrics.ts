import { secondsInHour } from 'date-fns/constants';

import { METRIC_COLORS } from '@/constants/themes';
import { formatNumber, MISSING_VALUE, QUANTITIES } from '@/lib/text/quantities';
import { formatHours } from '@/lib/text/time';
import type { VolumeKey, WeekTotals } from '@/types/log';
import type { Units } from '@/types/profile';

const HOURS = { unit: 'h', factor: 1 / secondsInHour };

export const VOLUME_METRICS = {
  distanceM: {
    label: 'Distance',
    color: METRIC_COLORS.distance,
    formats: QUANTITIES.distance,
    formatValue: (distance: number) => formatNumber(distance, 1),
  },
  movingTimeS: {
    label: 'Time',
    color: METRIC_COLORS.time,
    formats: { metric: HOURS, imperial: HOURS },
    formatValue: formatHours,
  },
  elevGainM: {
    label: 'Climbing',
    color: METRIC_COLORS.elevation,
    formats: QUANTITIES.elevation,
    formatValue: formatNumber,
  },
} satisfies Record<VolumeKey, unknown>;

/** The three totals of a week, as the props of a Metric. */
export const getVolumeFigures = (week: WeekTotals | undefined, units: Units) =>
  (Object.keys(VOLUME_METRICS) as VolumeKey[]).map((key) => {
    const { label, color, formats, formatValue } = VOLUME_METRICS[key];
    const { unit, factor } = formats[units];
    return {
      label,
      color,
      unit,
      value: week ? formatValue(week[key] * factor) : MISSING_VALUE,
    };
  });
