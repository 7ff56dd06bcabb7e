import { getFitSportName } from 'fit-file-parser/profile';

import { createFitDecoder } from '@/lib/formats/decodeFit';
import type { FitMessage } from '@/lib/formats/fitProfile';
import {
  assertRecordCount,
  MAX_UTC_OFFSET_MINUTES,
} from '@/lib/formats/limits';
import { RideFileError } from '@/lib/formats/RideFileError';
import { mapResult, type StreamParser } from '@/lib/formats/streamParser';
import type { FilePoint, FileTrack, TrackFile } from '@/lib/formats/trackFile';

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
// A smaller timestamp counts seconds since the device was switched on.
const MIN_ABSOLUTE_TIMESTAMP = 0x10000000;
const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;
const ACTIVITY_FILE_TYPE = 4;
const COURSE_FILE_TYPE = 6;
const TIMER_EVENT = 0;
const START_EVENT_TYPE = 0;
// stop, stop_all, stop_disable and stop_disable_all
const STOP_EVENT_TYPES = new Set<number | undefined>([1, 4, 8, 9]);

type Message<Name> = Extract<FitMessage, { name: Name }>;

interface TimerEvent {
  t: number;
  isStart: boolean;
  /** The number of points before the event in the file. */
  pointIndex: number;
}

interface Leg {
  sport: number | undefined;
  startIndex: number;
}

interface FitContent {
  points: FilePoint[];
  timerEvents: TimerEvent[];
  sessions: Message<'session'>[];
  sportChanges: Leg[];
  fileTypes: Set<number>;
}

const toEpochMs = (timestamp: number | undefined) =>
  timestamp === undefined || timestamp < MIN_ABSOLUTE_TIMESTAMP
    ? null
    : FIT_EPOCH_MS + timestamp * 1000;

function toFilePoint(record: Message<'record'>): FilePoint {
  const { positionLat, positionLong } = record;
  const altitude = record.enhancedAltitude ?? record.altitude;
  const speed = record.enhancedSpeed ?? record.speed;
  return {
    t: toEpochMs(record.timestamp),
    lat:
      positionLat === undefined ? null : positionLat * DEGREES_PER_SEMICIRCLE,
    lon:
      positionLong === undefined ? null : positionLong * DEGREES_PER_SEMICIRCLE,
    altM: altitude === undefined ? null : altitude / 5 - 500,
    speedMps: speed === undefined ? null : speed / 1000,
    accuracyM: null,
    hr: record.heartRate ?? null,
    cadence: record.cadence ?? null,
    powerW: record.power ?? null,
    isAfterPause: false,
  };
}

function getUtcOffsetMinutes({
  timestamp,
  localTimestamp,
}: Message<'activity'>) {
  if (timestamp === undefined || localTimestamp === undefined) return null;
  // Zones are whole quarter hours; the two clocks are not always read in the same second.
  const minutes = Math.round((localTimestamp - timestamp) / 900) * 15 + 0;
  return Math.abs(minutes) <= MAX_UTC_OFFSET_MINUTES ? minutes : null;
}

/**
 * Marks the first point after each timer stop, and clears the position of points that the device
 * wrote while stopped. A stop that no start follows is ignored: some devices omit the start.
 */
function markPauses(points: FilePoint[], events: TimerEvent[]): void {
  let index = 0;
  let stop: TimerEvent | null = null;
  for (const event of events) {
    if (!event.isStart) stop ??= event;
    if (!event.isStart || !stop) continue;

    // File order places a stop even where the clock stepped back, unless the events come last.
    if (stop.pointIndex < points.length)
      index = Math.max(index, stop.pointIndex);
    for (; index < points.length; index++) {
      const t = points[index].t ?? 0;
      if (t <= stop.t) continue;
      if (t >= event.t) {
        points[index].isAfterPause = true;
        break;
      }
      points[index].lat = null;
    }
    stop = null;
  }
}

/** Sessions are placed by time, since devices write them before, between or after the records. */
function locateSessions(
  points: FilePoint[],
  sessions: Message<'session'>[],
): Leg[] {
  let index = 0;
  return sessions.map(({ sport, startTime }) => {
    const startT = toEpochMs(startTime) ?? 0;
    while (index < points.length && (points[index].t ?? 0) < startT) index++;
    return { sport, startIndex: index };
  });
}

function createTracks({
  points,
  timerEvents,
  sessions,
  sportChanges,
  fileTypes,
}: FitContent): FileTrack[] {
  const isPlanned = fileTypes.has(COURSE_FILE_TYPE);
  if (
    points.length === 0 &&
    fileTypes.size > 0 &&
    !isPlanned &&
    !fileTypes.has(ACTIVITY_FILE_TYPE)
  ) {
    throw new RideFileError(
      'notActivity',
      'The file holds settings or health data, not an activity.',
    );
  }
  markPauses(points, timerEvents);

  // A truncated file lacks its last sessions, but has a sport message at the start of each leg.
  const legs =
    sessions.length >= sportChanges.length
      ? locateSessions(points, sessions)
      : sportChanges;
  legs[0] = { sport: legs.at(0)?.sport, startIndex: 0 };
  return legs.map(({ sport, startIndex }, index) => ({
    name: null,
    sport: getFitSportName(sport),
    isPlanned,
    points: points.slice(startIndex, legs.at(index + 1)?.startIndex),
  }));
}

export function createFitParser(): StreamParser<TrackFile> {
  const content: FitContent = {
    points: [],
    timerEvents: [],
    sessions: [],
    sportChanges: [],
    fileTypes: new Set(),
  };
  const { points, timerEvents, sessions, sportChanges, fileTypes } = content;
  let utcOffsetMinutes: number | null = null;
  let messageCount = 0;

  const decoder = createFitDecoder((message) => {
    assertRecordCount(++messageCount);
    switch (message.name) {
      case 'record':
        points.push(toFilePoint(message));
        break;
      case 'event': {
        const t = toEpochMs(message.timestamp);
        const isStart = message.eventType === START_EVENT_TYPE;
        const isStop = STOP_EVENT_TYPES.has(message.eventType);
        if (
          message.event === TIMER_EVENT &&
          t !== null &&
          (isStart || isStop)
        ) {
          timerEvents.push({ t, isStart, pointIndex: points.length });
        }
        break;
      }
      case 'session':
        sessions.push(message);
        break;
      case 'sport':
        sportChanges.push({ sport: message.sport, startIndex: points.length });
        break;
      case 'activity':
        utcOffsetMinutes ??= getUtcOffsetMinutes(message);
        break;
      case 'fileId':
        fileTypes.add(message.type ?? ACTIVITY_FILE_TYPE);
    }
  });
  return mapResult(decoder, () => ({
    tracks: createTracks(content),
    utcOffsetMinutes,
  }));
}
