import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import { getDistanceM, getLatLon } from '@/lib/analysis/geometry';
import { clamp } from '@/lib/analysis/numeric';
import type { RideClimb } from '@/types/report';

export const MIN_CLIMB_LENGTH_M = 500;
export const MIN_CLIMB_GRADE_PCT = 3;

const MIN_GRADE = MIN_CLIMB_GRADE_PCT / 100;
/** Road below this grade is flat: no climb starts or ends with it. */
const FLAT_GRADE = 0.02;
/** A dip or a level stretch is short up to this share of the climb before it, within the two bounds. */
const DIP_SHARE = 0.1;
const MIN_DIP_LIMIT_M = 350;
const MAX_DIP_LIMIT_M = 800;
const MAX_DIP_RECOVERY_M = 2000;

/** Inclusive rows. */
type RowRange = [startRow: number, endRow: number];

/**
 * The stretches of at least `MIN_CLIMB_LENGTH_M` that gain the most height over a steady `baseGrade`:
 * a maximum-subarray search that also ends a stretch at a long dip.
 */
function findAscents(
  { distanceM, riseM }: CleanTrack,
  [firstRow, lastRow]: RowRange,
  baseGrade: number,
): RowRange[] {
  const ascents: RowRange[] = [];
  for (let startRow = firstRow; startRow < lastRow;) {
    let peakRow = startRow;
    let peakM = 0;
    let troughM = 0;
    for (let row = startRow + 1; row <= lastRow; row++) {
      const surplusM =
        riseM[row] -
        riseM[startRow] -
        baseGrade * (distanceM[row] - distanceM[startRow]);
      if (surplusM > peakM) {
        peakRow = row;
        peakM = troughM = surplusM;
        continue;
      }
      const dipM = distanceM[row] - distanceM[peakRow];
      if (surplusM <= 0 || dipM > MAX_DIP_RECOVERY_M) break;
      if (surplusM >= troughM) continue;
      troughM = surplusM;
      if (
        dipM >
        clamp(
          DIP_SHARE * (distanceM[peakRow] - distanceM[startRow]),
          MIN_DIP_LIMIT_M,
          MAX_DIP_LIMIT_M,
        )
      )
        break;
    }
    if (distanceM[peakRow] - distanceM[startRow] >= MIN_CLIMB_LENGTH_M)
      ascents.push([startRow, peakRow]);
    startRow = peakRow + 1;
  }
  return ascents;
}

function measureClimb(
  { fixes, distanceM, riseM, clockS }: CleanTrack,
  [startRow, endRow]: RowRange,
): RideClimb {
  const lengthM = distanceM[endRow] - distanceM[startRow];
  const gainM = riseM[endRow] - riseM[startRow];
  const durationS = clockS[endRow] - clockS[startRow];
  return {
    startDistanceM: distanceM[startRow],
    start: getLatLon(fixes[startRow]),
    end: getLatLon(fixes[endRow]),
    lengthM,
    gainM,
    avgGradePct: (100 * gainM) / lengthM,
    durationS,
    vamMh: (gainM * 3600) / durationS,
  };
}

/** A rest on a climb does not split it, but resuming somewhere else does. */
function findConnectedRanges({ fixes, segment }: CleanTrack): RowRange[] {
  const ranges: RowRange[] = [];
  let startRow = 0;
  for (let row = 1; row < fixes.length; row++) {
    if (
      segment[row] === segment[row - 1] ||
      getDistanceM(fixes[row - 1], fixes[row]) <= MIN_DIP_LIMIT_M
    )
      continue;
    ranges.push([startRow, row - 1]);
    startRow = row;
  }
  return [...ranges, [startRow, fixes.length - 1]];
}

export function detectClimbs(track: CleanTrack): RideClimb[] {
  return findConnectedRanges(track)
    .flatMap((range) => findAscents(track, range, FLAT_GRADE))
    .flatMap((range) => {
      const grade = measureClimb(track, range).avgGradePct / 100;
      // A long false flat can hide a climb. Otherwise, smoothing has rounded the
      // foot and the top, and the true ends are where the grade is half the climb's.
      return findAscents(
        track,
        range,
        grade < MIN_GRADE ? MIN_GRADE : clamp(grade / 2, FLAT_GRADE, MIN_GRADE),
      );
    })
    .map((range) => measureClimb(track, range))
    .filter((climb) => climb.avgGradePct >= MIN_CLIMB_GRADE_PCT);
}
