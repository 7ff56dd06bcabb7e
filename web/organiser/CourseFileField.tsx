import { useController, useFormContext } from 'react-hook-form';

import { simplifyCoursePoints } from '@/lib/analysis/course/simplifyCourse';
import { encodeCourse } from '@/lib/contracts/courseCodec';
import {
  courseInputSchema,
  MAX_COURSE_POINT_COUNT,
} from '@/lib/contracts/eventInput';
import { parseInput } from '@/lib/contracts/failures';
import { assertFileSize } from '@/lib/formats/limits';
import { readCourseFile } from '@/lib/formats/readCourseFile';
import type { EventFormValues } from '@/web/organiser/eventFormValues';
import { InputField } from '@/web/shared/Field';
import { useAsyncAction } from '@/web/shared/useAsyncAction';

/** A file that is refused leaves the current course in the form. */
export function CourseFileField() {
  const form = useFormContext<EventFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<EventFormValues, 'course'>({ name: 'course' });
  const { runAction, isBusy, failureMessage } = useAsyncAction();

  async function importCourse(file: File) {
    assertFileSize(file.size);
    const bytes = new Uint8Array(await file.arrayBuffer());
    const { name, points } = readCourseFile(file.name, bytes);
    const course = encodeCourse(
      simplifyCoursePoints(points, MAX_COURSE_POINT_COUNT),
    );
    onChange(parseInput(courseInputSchema, course));
    if (name && !form.getValues('name')) {
      form.setValue('name', name, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  return (
    <InputField
      ref={ref}
      type="file"
      label={value ? 'Replace the course file' : 'Course file'}
      hint={
        isBusy
          ? 'Reading the file…'
          : 'GPX (track or route), TCX, FIT or GeoJSON.'
      }
      error={failureMessage ?? fieldState.error?.message}
      onChange={({ target }) => {
        const file = target.files?.[0];
        if (file) runAction(() => importCourse(file));
        // Otherwise choosing a corrected file of the same name fires no event.
        target.value = '';
      }}
    />
  );
}
