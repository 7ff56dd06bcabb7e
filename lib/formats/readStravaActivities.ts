import { parse } from 'papaparse';

import { classifySport } from '@/lib/formats/classifySport';

export interface StravaActivity {
  name: string | null;
  sport: string | null;
}

// Strava translates the headers into the account's language, and keeps their order.
const DEFAULT_NAME_INDEX = 2;
const DEFAULT_SPORT_INDEX = 3;
const ACTIVITY_PATH = /^activities\/[^/\s]+$/i;

/** Reads the activities.csv of a Strava archive. The keys are lower-case paths, relative to that file. */
export function readStravaActivities(
  text: string,
): Map<string, StravaActivity> {
  const rows = parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
  }).data;
  const englishHeaders = rows.find((row) =>
    row.some((cell) => /^activity.(name|type)$/i.test(cell)),
  );
  const findColumnIndex = (pattern: RegExp) =>
    englishHeaders?.findIndex((cell) => pattern.test(cell));
  const nameIndex = findColumnIndex(/^activity.name$/i) ?? DEFAULT_NAME_INDEX;
  const sportIndex = findColumnIndex(/^activity.type$/i) ?? DEFAULT_SPORT_INDEX;

  const activities = new Map<string, StravaActivity>();
  for (const row of rows) {
    const path = row
      .findLast((cell) => ACTIVITY_PATH.test(cell))
      ?.toLowerCase();
    // The legs of a multisport activity can share one file.
    if (
      !path ||
      classifySport(activities.get(path)?.sport ?? null) === 'cycling'
    )
      continue;
    activities.set(path, {
      name: row[nameIndex] || null,
      sport: row[sportIndex] || null,
    });
  }
  return activities;
}
