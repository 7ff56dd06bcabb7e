import { METRES_PER_MILE } from '@/lib/analysis/units';
import type { Units } from '@/types/profile';

export type QuantityKind =
  'distance' | 'speed' | 'elevation' | 'weight' | 'heartRate' | 'cadence';

interface QuantityFormat {
  unit: string;
  /** SI value × factor = displayed value. */
  factor: number;
  fractionDigits: number;
}

const FEET_PER_METRE = 1 / 0.3048;
const BEATS_PER_MINUTE = { unit: 'bpm', factor: 1, fractionDigits: 0 };
const REVOLUTIONS_PER_MINUTE = { unit: 'rpm', factor: 1, fractionDigits: 0 };

export const QUANTITIES: Record<QuantityKind, Record<Units, QuantityFormat>> = {
  distance: {
    metric: { unit: 'km', factor: 1 / 1000, fractionDigits: 2 },
    imperial: { unit: 'mi', factor: 1 / METRES_PER_MILE, fractionDigits: 2 },
  },
  speed: {
    metric: { unit: 'km/h', factor: 3.6, fractionDigits: 1 },
    imperial: {
      unit: 'mph',
      factor: 3600 / METRES_PER_MILE,
      fractionDigits: 1,
    },
  },
  elevation: {
    metric: { unit: 'm', factor: 1, fractionDigits: 0 },
    imperial: { unit: 'ft', factor: FEET_PER_METRE, fractionDigits: 0 },
  },
  heartRate: { metric: BEATS_PER_MINUTE, imperial: BEATS_PER_MINUTE },
  cadence: { metric: REVOLUTIONS_PER_MINUTE, imperial: REVOLUTIONS_PER_MINUTE },
  weight: {
    metric: { unit: 'kg', factor: 1, fractionDigits: 1 },
    imperial: { unit: 'lb', factor: 1 / 0.45359237, fractionDigits: 1 },
  },
};

export const MISSING_VALUE = '–';

/** Never returns "NaN" or a negative zero. */
export function formatNumber(value: number | null, fractionDigits = 0): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE;
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(magnitude) > 0 ? `−${magnitude}` : magnitude;
}

export interface QuantityParts {
  value: string;
  unit: string;
}

export function getQuantityParts(
  kind: QuantityKind,
  siValue: number | null,
  units: Units,
): QuantityParts {
  const { unit, factor, fractionDigits } = QUANTITIES[kind][units];
  return {
    value: formatNumber(
      siValue === null ? null : siValue * factor,
      fractionDigits,
    ),
    unit,
  };
}

export function formatQuantity(
  kind: QuantityKind,
  siValue: number | null,
  units: Units,
): string {
  const { value, unit } = getQuantityParts(kind, siValue, units);
  return value === MISSING_VALUE ? value : `${value} ${unit}`;
}

/** "25.1 km": a second decimal would be finer than a live position every 10 s. */
export function formatCourseDistance(distanceM: number, units: Units): string {
  const { factor, unit } = QUANTITIES.distance[units];
  return `${formatNumber(distanceM * factor, 1)}\u00a0${unit}`;
}

/** "1 ride" or "1,200 rides", for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPower(powerW: number | null): string {
  return powerW === null ? MISSING_VALUE : `${formatNumber(powerW)} W`;
}
