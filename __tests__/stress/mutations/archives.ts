import { gzipSync, zipSync } from 'fflate';

import {
  createDayFixes,
  encodeText,
  FILE_START_T,
  RIDE_ENCODERS,
} from '@/__tests__/helpers/rideFiles';
import { checkImport } from '@/__tests__/stress/mutations/checkImport';
import { mutateBytes } from '@/__tests__/stress/mutations/mutateBytes';

const FIXED_TIME = { mtime: FILE_START_T };

const encodeRide = (extension, day) =>
  RIDE_ENCODERS[extension](createDayFixes(day, 15));

const STRAVA_ENTRIES = {
  'activities.csv': encodeText(
    `Activity ID,Activity Date,Activity Name,Activity Type,Filename
1,"Jun 14, 2026","Hills, then ""coffee""",Ride,activities/1.gpx
2,"Jun 15, 2026",Commute,E-Bike Ride,activities/2.tcx.gz`,
  ),
  'activities/1.gpx': encodeRide('gpx', 0),
  'activities/2.tcx.gz': gzipSync(encodeRide('tcx', 1), FIXED_TIME),
};

const GARMIN_ENTRIES = {
  'summarizedActivities.json': encodeText(
    `[{"summarizedActivitiesExport":[{"name":"Hills","beginTimestamp":${FILE_START_T}}]}]`,
  ),
  'UploadedFiles.zip': zipSync(
    { '1.fit': encodeRide('fit', 0), '2.fit': encodeRide('fit', 1) },
    FIXED_TIME,
  ),
};

/** Mutates the archive itself, or one entry under a valid checksum. */
export async function runCase(random) {
  const entries = random.pickItem([STRAVA_ENTRIES, GARMIN_ENTRIES]);
  const path = random.pickItem(Object.keys(entries));
  const options = { ...FIXED_TIME, level: random.pickItem([0, 6]) };
  const bytes = random.pickBoolean()
    ? mutateBytes(random, zipSync(entries, options))
    : zipSync(
        { ...entries, [path]: mutateBytes(random, entries[path]) },
        options,
      );
  return [await checkImport('export.zip', bytes)];
}
