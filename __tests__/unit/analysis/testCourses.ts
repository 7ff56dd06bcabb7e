import {
  buildCoursePoints,
  buildPathTrack,
  parsePath,
} from '@/__tests__/helpers/pathBuilder';
import { createCourse } from '@/lib/analysis/course/course';
import { createCourseTracker } from '@/lib/analysis/course/courseTracker';

export const STRAIGHT = '0,0 6000,0';
export const LOOP = '0,0 1000,0 1000,1000 -1000,1000 -1000,0 0,0';
export const OUT_AND_BACK = '0,0 3000,0 0,0';
export const LAP = ' 300,0 300,400 -300,400 -300,0 0,0';
export const LAPS = `0,0${LAP.repeat(3)}`;
export const FIGURE_OF_EIGHT =
  '0,0 2000,0 2000,1000 1000,1000 1000,-1000 0,-1000 0,0';
export const SWITCHBACKS =
  '0,0 400,0 400,30 0,30 0,60 400,60 400,90 0,90 0,120 1500,120';
export const LOLLIPOP = '0,0 1500,0 1500,500 2000,500 2000,0 0,0';
export const SPUR = '0,0 1000,0 1000,300 1000,0 3000,0';
export const RUN_OPTIONS = { seed: 1, numRuns: 3 };

export const buildCourse = (path) =>
  createCourse(buildCoursePoints(parsePath(path)));
export const buildRide = (path, options = {}) =>
  buildPathTrack(parsePath(path), options);

export function trackFixes(coursePath, fixes, savedState = undefined) {
  const tracker = createCourseTracker(buildCourse(coursePath), savedState);
  return fixes.map((fix) => tracker.addFix(fix));
}
