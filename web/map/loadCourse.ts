import { createCourse } from '@/lib/analysis/course/course';
import { createCourseView } from '@/lib/analysis/course/courseView';
import { decodeCourse, type EncodedCourse } from '@/lib/contracts/courseCodec';

export type LoadedCourse = ReturnType<typeof loadCourse>;

export function loadCourse(encodedCourse: EncodedCourse) {
  const course = createCourse(decodeCourse(encodedCourse));
  return { course, ...createCourseView(course) };
}
