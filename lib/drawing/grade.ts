import { bisectRight } from 'd3-array';

import { divideOrZero } from '@/lib/analysis/numeric';
import type { Route, RoutePoint } from '@/types/report';

/** GRADE_COLORS[i] applies below GRADE_THRESHOLDS_PCT[i], and the last colour above them all. */
export const GRADE_THRESHOLDS_PCT = [3, 6, 9];
export const GRADE_COLORS = ['#5B8DFF', '#FFD23F', '#FF8A2B', '#F0364B'];

export interface GradeRun {
  /** Index into GRADE_COLORS. */
  bandIndex: number;
  points: RoutePoint[];
}

/**
 * Splits the route where its colour changes. Adjacent runs share a point, except across a pause.
 * Grade is averaged over at least `windowM`, so that a ramp too short to see adds no speck.
 */
export function splitByGrade(route: Route, windowM: number): GradeRun[] {
  const runs: GradeRun[] = [];
  for (const line of route) {
    let run: GradeRun | undefined;
    let startIndex = 0;
    let weightedGradeSum = 0;
    for (let index = 1; index < line.length; index++) {
      const { distanceM, gradePct } = line[index];
      weightedGradeSum += gradePct * (distanceM - line[index - 1].distanceM);
      const lengthM = distanceM - line[startIndex].distanceM;
      if (lengthM < windowM && index < line.length - 1) continue;

      // Rounded, so that a steady 6 % climb has one colour.
      const meanGradePct = Math.round(divideOrZero(weightedGradeSum, lengthM));
      const bandIndex = bisectRight(GRADE_THRESHOLDS_PCT, meanGradePct);
      if (run?.bandIndex !== bandIndex) {
        run = { bandIndex, points: [line[startIndex]] };
        runs.push(run);
      }
      run.points.push(...line.slice(startIndex + 1, index + 1));
      startIndex = index;
      weightedGradeSum = 0;
    }
  }
  return runs;
}
