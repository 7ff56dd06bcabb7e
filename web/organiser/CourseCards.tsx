import { mdiCoffeeOutline, mdiMapMarkerPath, mdiPlus } from '@mdi/js';
import { useMemo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { MAX_REST_STOP_COUNT } from '@/lib/contracts/eventInput';
import { formatCourseDistance, formatQuantity } from '@/lib/text/quantities';
import type { Course } from '@/types/course';
import type { Units } from '@/types/profile';
import { loadCourse } from '@/web/map/loadCourse';
import { CourseFileField } from '@/web/organiser/CourseFileField';
import { CoursePreview } from '@/web/organiser/CoursePreview';
import type { EventFormValues } from '@/web/organiser/eventFormValues';
import { RestStopRow } from '@/web/organiser/RestStopRow';
import { Button } from '@/web/shared/Button';
import { Card } from '@/web/shared/Card';

function describeCourse({ lengthM, altM, elevGainM }: Course, units: Units) {
  const climbing = altM
    ? `${formatQuantity('elevation', elevGainM, units)} of climbing`
    : 'no elevation in the file';
  return `${formatCourseDistance(lengthM, units)} · ${climbing}`;
}

export function CourseCards({ units }: { units: Units }) {
  const { fields, append, remove } = useFieldArray<EventFormValues>({
    name: 'restStops',
  });
  // The form clones its values on each change, so only the strings keep their identity.
  const { lat, lon, altM } =
    useWatch<EventFormValues, 'course'>({ name: 'course' }) ?? {};
  const loadedCourse = useMemo(
    () => (lat ? loadCourse({ lat, lon, altM }) : null),
    [lat, lon, altM],
  );
  const isFull = fields.length >= MAX_REST_STOP_COUNT;
  // After a click on the map the focus stays there, ready for the next stop.
  const addStop = (distanceM: number) =>
    append(
      { name: `Stop ${fields.length + 1}`, distanceM },
      { shouldFocus: Number.isNaN(distanceM) },
    );

  return (
    <div className="stack">
      <Card
        icon={mdiMapMarkerPath}
        tone="distance"
        title="Course"
        detail={loadedCourse && describeCourse(loadedCourse.course, units)}
      >
        {loadedCourse && (
          <CoursePreview
            // A new course starts in a new view.
            key={loadedCourse.course.lengthM}
            {...loadedCourse}
            units={units}
            onAddStop={isFull ? undefined : addStop}
          />
        )}
        <CourseFileField />
      </Card>
      <Card icon={mdiCoffeeOutline} tone="warning" title="Rest stops">
        <p className="hint">
          {isFull
            ? `An event can have ${MAX_REST_STOP_COUNT} rest stops.`
            : 'Click the course on the map, or add a stop by its distance from the start.'}
        </p>
        {fields.map(({ id }, index) => (
          <RestStopRow
            key={id}
            index={index}
            units={units}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="secondary"
          icon={mdiPlus}
          label="Add a stop"
          disabled={isFull}
          onClick={() => addStop(NaN)}
        />
      </Card>
    </div>
  );
}
