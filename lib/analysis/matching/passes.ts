import type { Polyline } from '@/lib/analysis/matching/polyline';
import { findProjections } from '@/lib/analysis/matching/segmentTree';
import type { LatLon } from '@/types/track';

/** Two approaches are separate passes if the line moves this much further away between them. */
const MIN_PROMINENCE_M = 8;

/** A closest approach of a line to a position. */
export interface Pass {
  /** Along the line. */
  distanceM: number;
  /** From the position to the line. */
  offsetM: number;
}

/** Each pass of `line` within `radiusM` of `position`, in order along the line. */
export function findPasses(
  line: Polyline,
  position: LatLon,
  radiusM: number,
): Pass[] {
  const passes: Pass[] = [];
  let previousEndM = NaN;
  /** The largest offset since the newest pass. */
  let peakOffsetM = Infinity;

  for (const projection of findProjections(line, position, radiusM)) {
    const { row, distanceM, offsetM, startOffsetM } = projection;
    const isContiguous = line.distanceM[row] === previousEndM;
    previousEndM = line.distanceM[row + 1];
    peakOffsetM = isContiguous ? Math.max(peakOffsetM, startOffsetM) : Infinity;
    const passOffsetM = passes.at(-1)?.offsetM ?? 0;
    if (peakOffsetM < Math.max(passOffsetM, offsetM) + MIN_PROMINENCE_M) {
      if (offsetM >= passOffsetM) continue;
      passes.pop();
    }
    passes.push({ distanceM, offsetM });
    peakOffsetM = offsetM;
  }
  return passes;
}

/** Stops at the first segment in range, so a large `radiusM` costs no more than a small one. */
export function hasPass(
  line: Polyline,
  position: LatLon,
  radiusM: number,
): boolean {
  return findProjections(line, position, radiusM, 1).length > 0;
}
