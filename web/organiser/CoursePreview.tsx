import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { findNearestCourseDistances } from '@/lib/analysis/course/course';
import { formatCourseDistance } from '@/lib/text/quantities';
import type { Units } from '@/types/profile';
import type { LatLon } from '@/types/track';
import { CourseMap } from '@/web/map/CourseMap';
import { ElevationProfile } from '@/web/map/ElevationProfile';
import type { LoadedCourse } from '@/web/map/loadCourse';
import { WHOLE_COURSE_VIEW } from '@/web/map/useMapView';
import { Dialog } from '@/web/organiser/Dialog';
import type { EventFormValues } from '@/web/organiser/eventFormValues';
import { Button } from '@/web/shared/Button';

/** In screen points. */
const CLICK_RADIUS = 16;

interface Props extends LoadedCourse {
  units: Units;
  onAddStop?: (distanceM: number) => void;
}

export function CoursePreview({
  course,
  route,
  elevationSeries,
  units,
  onAddStop,
}: Props) {
  const [view, setView] = useState(WHOLE_COURSE_VIEW);
  const [passDistancesM, setPassDistancesM] = useState<number[]>([]);
  const allStops = useWatch<EventFormValues, 'restStops'>({
    name: 'restStops',
  });
  const { lengthM } = course;
  const restStops = useMemo(
    () =>
      allStops.filter(({ distanceM }) => distanceM > 0 && distanceM < lengthM),
    [allStops, lengthM],
  );

  function addStop(distanceM: number) {
    setPassDistancesM([]);
    onAddStop?.(Math.round(distanceM));
  }

  function handleMapClick(position: LatLon, metresPerPoint: number) {
    const distancesM = findNearestCourseDistances(
      course,
      position,
      CLICK_RADIUS * metresPerPoint,
    );
    if (distancesM.length === 1) addStop(distancesM[0]);
    else setPassDistancesM(distancesM);
  }

  return (
    <>
      <CourseMap
        {...{ route, restStops, units, view }}
        onViewChange={setView}
        onClick={onAddStop && handleMapClick}
      />
      {elevationSeries && (
        <ElevationProfile
          series={elevationSeries}
          {...{ lengthM, restStops, units }}
        />
      )}
      {passDistancesM.length > 0 && (
        <Dialog
          title="Which time past here?"
          message={`The course passes this spot ${passDistancesM.length} times.`}
          onCancel={() => setPassDistancesM([])}
        >
          {passDistancesM.map((distanceM) => (
            <Button
              key={distanceM}
              label={`At ${formatCourseDistance(distanceM, units)}`}
              onClick={() => addStop(distanceM)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
