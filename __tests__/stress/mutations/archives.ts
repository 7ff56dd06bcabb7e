import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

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

const TRACKS = [0, 1].map((day) => createDayFixes(day, 15));

const encodeRide = (extension, day) => RIDE_ENCODERS[extension](TRACKS[day]);

const STRAVA_ENTRIES = {
  'activities.csv': encodeText(
    `Activity ID,Activity Date,Activity Name,Activity Type,Filename
1,"Jun 14, 2026","Hills, then ""coffee""",Ride,activities/1.fit.gz
2,"Jun 15, 2026",Commute,E-Bike Ride,activities/2.tcx.gz`,
  ),
  'activities/1.fit.gz': gzipSync(encodeRide('fit', 0), FIXED_TIME),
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

function assertOriginalFixes(fixes) {
  assert(
    TRACKS.some((track) =>
      isDeepStrictEqual(fixes, track.slice(0, fixes.length)),
    ),
    'An imported fix differs from its original',
  );
}

/** Mutates the archive itself, or one entry under a valid checksum. */
export async function runCase(random) {
  const entries = random.pickItem([STRAVA_ENTRIES, GARMIN_ENTRIES]);
  const path = random.pickItem(Object.keys(entries));
  const options = { ...FIXED_TIME, level: random.pickItem([0, 6]) };
  if (random.pickBoolean()) {
    const bytes = mutateBytes(random, zipSync(entries, options));
    return [await checkImport('export.zip', bytes, assertOriginalFixes)];
  }
  const entry = mutateBytes(random, entries[path]);
  const bytes = zipSync({ ...entries, [path]: entry }, options);
  return [await checkImport('export.zip', bytes, assertOriginalFixes)];
}
