import type { CleanTrack } from '@/lib/analysis/cleanTrack';
import { createSeries } from '@/lib/analysis/series';
import type { SensorReport } from '@/types/report';

/** A reading stands for the time since the previous fix, but not for a whole signal gap. */
const MAX_READING_SPAN_S = 30;

/** Null when no fix has a reading. The average is over time, without gaps and without the zeros of coasting. */
export function computeSensorReport(
  track: CleanTrack,
  channel: 'hr' | 'cadence',
): SensorReport | null {
  const { fixes, elapsedS } = track;
  if (fixes.every((fix) => fix[channel] === null)) return null;
  const values = new Float64Array(fixes.length);
  let maxValue = -Infinity;
  let weightedSum = 0;
  let durationS = 0;
  for (let row = 0; row < fixes.length; row++) {
    const value = fixes[row][channel] ?? NaN;
    values[row] = value;
    if (value > maxValue) maxValue = value;
    if (row > 0 && value > 0) {
      const spanS = Math.min(
        elapsedS[row] - elapsedS[row - 1],
        MAX_READING_SPAN_S,
      );
      weightedSum += value * spanS;
      durationS += spanS;
    }
  }
  return {
    avgValue: durationS > 0 ? weightedSum / durationS : maxValue,
    maxValue,
    series: createSeries(track.distanceM, values),
  };
}
