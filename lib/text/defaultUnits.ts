import type { Units } from '@/types/profile';

const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

/** The phone's own measurement setting wins over its region. British roads are measured in miles. */
export function getDefaultUnits(locale: {
  measurementSystem: string | null;
  regionCode: string | null;
}): Units {
  const isImperial = locale.measurementSystem
    ? locale.measurementSystem !== 'metric'
    : MILE_REGION_CODES.includes(locale.regionCode ?? '');
  return isImperial ? 'imperial' : 'metric';
}
