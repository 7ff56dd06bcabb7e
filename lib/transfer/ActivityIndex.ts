import { least } from 'd3-array';
import { millisecondsInMinute } from 'date-fns/constants';

import {
  type GarminActivity,
  readGarminActivities,
} from '@/lib/formats/readGarminActivities';
import {
  readStravaActivities,
  type StravaActivity,
} from '@/lib/formats/readStravaActivities';

const STRAVA_LIST_PATH = /^(.*\/|)activities\.csv$/i;
const GARMIN_LIST_PATH = /summarizedActivities\.json$/i;
/** A device's timer can start before its first position. */
const MAX_START_DIFFERENCE_MS = 5 * millisecondsInMinute;

export const isActivityList = (path: string) =>
  STRAVA_LIST_PATH.test(path) || GARMIN_LIST_PATH.test(path);

/** The names and sports that an archive lists apart from its ride files. */
export class ActivityIndex {
  private readonly activitiesByPath = new Map<string, StravaActivity>();
  private timedActivities: GarminActivity[] = [];

  addList(listPath: string, bytes: Uint8Array): void {
    const text = new TextDecoder().decode(bytes);
    const directory = STRAVA_LIST_PATH.exec(listPath)?.[1].toLowerCase();
    if (directory === undefined) {
      this.timedActivities = this.timedActivities.concat(
        readGarminActivities(text),
      );
      return;
    }
    for (const [path, activity] of readStravaActivities(text)) {
      this.activitiesByPath.set(directory + path, activity);
    }
  }

  findByPath(path: string): StravaActivity | undefined {
    return this.activitiesByPath.get(path.toLowerCase());
  }

  findNameByStart(startedAt: number): string | undefined {
    const getDifferenceMs = (activity: GarminActivity) =>
      Math.abs(activity.beginTimestamp - startedAt);
    const nearest = least(this.timedActivities, getDifferenceMs);
    return nearest && getDifferenceMs(nearest) <= MAX_START_DIFFERENCE_MS
      ? nearest.name
      : undefined;
  }
}
