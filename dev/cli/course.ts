import { basename } from 'node:path';

import { compareFiles, sampleFixes } from '@/dev/cli/compareFiles';
import { loadBytes } from '@/dev/cli/loadFixes';
import { createCourse } from '@/lib/analysis/course/course';
import { createCourseTracker } from '@/lib/analysis/course/courseTracker';
import { estimateEtas } from '@/lib/analysis/course/eta';
import type { Course } from '@/types/course';
import type { Fix } from '@/types/track';

async function loadCourse(filePath: string): Promise<Course> {
  const { readCourseFile } = await import('@/lib/formats/readCourseFile');
  return createCourse(
    readCourseFile(basename(filePath), await loadBytes(filePath)).points,
  );
}

function trackCourse(fixes: Fix[], course: Course) {
  const tracker = createCourseTracker(course);
  const positions = sampleFixes(fixes, (fix) => {
    const progress = tracker.addFix(fix);
    return (
      progress && {
        courseDistanceM: progress.courseDistanceM,
        isOffCourse: progress.isOffCourse,
        isComplete: progress.isComplete,
        ...estimateEtas(
          course,
          progress.courseDistanceM,
          course.lengthM,
          progress.pace,
        ),
      }
    );
  });
  return { courseLengthM: course.lengthM, positions };
}

export const runCourse = (args: string[]) =>
  compareFiles(args, loadCourse, trackCourse);
