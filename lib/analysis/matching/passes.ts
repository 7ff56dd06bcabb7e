import { getMetresPerDegree, wrapLongitude } from '@/lib/analysis/geometry';
import type { Polyline } from '@/lib/analysis/matching/polyline';
import { visitSegments } from '@/lib/analysis/matching/segmentTree';
import { clamp, divideOrZero } from '@/lib/analysis/numeric';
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
  const { lat, lon, distanceM } = line;
  const scale = getMetresPerDegree(position.lat);
  const passes: Pass[] = [];
  let previousRow = -2;
  /** The largest offset since the newest pass. */
  let peakOffsetM = Infinity;

  visitSegments(
    line,
    position,
    radiusM / scale.lat,
    radiusM / scale.lon,
    (row) => {
      const x = wrapLongitude(lon[row] - position.lon) * scale.lon;
      const y = (lat[row] - position.lat) * scale.lat;
      const dx = wrapLongitude(lon[row + 1] - lon[row]) * scale.lon;
      const dy = (lat[row + 1] - lat[row]) * scale.lat;
      const fraction = clamp(
        divideOrZero(-x * dx - y * dy, dx * dx + dy * dy),
        0,
        1,
      );
      const offsetM = Math.sqrt(
        (x + fraction * dx) ** 2 + (y + fraction * dy) ** 2,
      );
      if (offsetM > radiusM) return;

      peakOffsetM =
        distanceM[row] === distanceM[previousRow + 1]
          ? Math.max(peakOffsetM, Math.sqrt(x * x + y * y))
          : Infinity;
      previousRow = row;
      const passOffsetM = passes.at(-1)?.offsetM ?? 0;
      if (peakOffsetM < Math.max(passOffsetM, offsetM) + MIN_PROMINENCE_M) {
        if (offsetM >= passOffsetM) return;
        passes.pop();
      }
      passes.push({
        distanceM:
          distanceM[row] + fraction * (distanceM[row + 1] - distanceM[row]),
        offsetM,
      });
      peakOffsetM = offsetM;
    },
  );
  return passes;
}
