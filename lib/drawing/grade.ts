import { bisectRight } from 'd3-array';

import type { Route, RoutePoint } from '@/types/report';

/** GRADE_COLORS[i] applies below GRADE_THRESHOLDS_PCT[i], and the last colour above them all. */
export const GRADE_THRESHOLDS_PCT = [3, 6, 9];
export const GRADE_COLORS = ['#5B8DFF', '#FFD23F', '#FF8A2B', '#F0364B'];

export interface GradeRun {
  /** Index into GRADE_COLORS. */
  bandIndex: number;
  points: RoutePoint[];
}

/** Splits the route where its colour changes. Adjacent runs share a point, except across a pause. */
export function splitByGrade(route: Route): GradeRun[] {
  const runs: GradeRun[] = [];
  for (const line of route) {
    let run: GradeRun | undefined;
    for (let index = 1; index < line.length; index++) {
      const bandIndex = bisectRight(GRADE_THRESHOLDS_PCT, line[index].gradePct);
      if (run?.bandIndex !== bandIndex) {
        run = { bandIndex, points: [line[index - 1]] };
        runs.push(run);
      }
      run.points.push(line[index]);
    }
  }
  return runs;
}
