import {
  isAltitudeStep,
  MIN_READING_SPACING_M,
} from '@/lib/analysis/altitudeReadings';
import { GRADE_WINDOW_M } from '@/lib/analysis/elevation';
import { computeSlope } from '@/lib/analysis/numeric';
import type { TrackPoint } from '@/lib/analysis/trackPoint';

interface Reading {
  distanceM: number;
  altM: number;
}

/** Grade of the last `GRADE_WINDOW_M`. With no later readings to smooth with, it fits a line to all of them. */
export function createLiveGrade() {
  let readings: Reading[] = [];

  function addPoint({ fix: { altM }, link, distanceM }: TrackPoint) {
    if (link !== 'continuous') readings = [];
    const last = readings.at(-1);
    const stepM = last ? distanceM - last.distanceM : Infinity;
    if (altM === null) {
      if (stepM > GRADE_WINDOW_M) readings = [];
      return;
    }
    if (stepM < MIN_READING_SPACING_M) return;
    if (last && isAltitudeStep(altM - last.altM, stepM)) readings = [];
    readings.push({ distanceM, altM });
    while (
      readings.length > 1 &&
      distanceM - readings[1].distanceM >= GRADE_WINDOW_M
    )
      readings.shift();
  }

  function getGradePct(): number | null {
    const last = readings.at(-1);
    if (!last || last.distanceM - readings[0].distanceM < GRADE_WINDOW_M)
      return null;
    return (
      100 *
      computeSlope(
        readings,
        ({ distanceM }) => distanceM,
        ({ altM }) => altM,
      )
    );
  }

  return { addPoint, getGradePct };
}
