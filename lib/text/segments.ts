import { MIN_CLIMB_GRADE_PCT, MIN_CLIMB_LENGTH_M } from '@/lib/analysis/climbs';
import {
  formatNumber,
  formatPower,
  formatQuantity,
  QUANTITIES,
} from '@/lib/text/quantities';
import { formatMinutes, formatStopwatch } from '@/lib/text/time';
import type {
  RideAchievements,
  SegmentGeometry,
  SegmentSummary,
} from '@/types/log';
import type { Units } from '@/types/profile';

export const getGradePct = ({
  gainM,
  lengthM,
}: Pick<SegmentGeometry, 'gainM' | 'lengthM'>) => (100 * gainM) / lengthM;

/** A climb that the rider has not named is called by its length: "3.2 km climb". */
export function formatSegmentName(
  { name, geometry }: SegmentSummary,
  units: Units,
): string {
  const { factor, unit } = QUANTITIES.distance[units];
  return name ?? `${formatNumber(geometry.lengthM * factor, 1)} ${unit} climb`;
}

export function formatSegmentSize(
  { kind, geometry }: SegmentSummary,
  units: Units,
): string {
  const length = formatQuantity('distance', geometry.lengthM, units);
  return kind === 'route'
    ? `${length} route`
    : `${length} at ${formatNumber(getGradePct(geometry), 1)}\u00a0%`;
}

/** "1st", "12th" or "1,203rd". */
export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
  return rank.toLocaleString('en') + suffix;
}

export const describeClimbRule = (units: Units) =>
  `A climb is at least ${formatQuantity('distance', MIN_CLIMB_LENGTH_M, units)} at ${MIN_CLIMB_GRADE_PCT}\u00a0% or more.`;

/** One line for each power PB, and for each climb ridden faster than in any other ride. */
export function describeRecords(
  { personalBests, climbAttempts }: RideAchievements,
  units: Units,
): string[] {
  return [
    ...personalBests.map(
      ({ durationS, avgPowerW, powerSource }) =>
        `${formatMinutes(durationS)}: ${formatPower(avgPowerW)} ${powerSource}`,
    ),
    ...new Set(
      climbAttempts
        .filter(({ isRecord }) => isRecord)
        .map(
          ({ climb, durationS }) =>
            `${formatSegmentName(climb, units)}: ${formatStopwatch(durationS)}`,
        ),
    ),
  ];
}
