import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

import { roundFix } from '@/lib/formats/roundFix';

export const FILE_START_T = Date.UTC(2026, 5, 14, 8);

/** A ride north at 8 m/s and 1 Hz, with values that every format holds exactly. */
export function createFileFixes(fixCount, getOverrides = (_index) => ({})) {
  return Array.from({ length: fixCount }, (_, index) =>
    roundFix({
      t: FILE_START_T + index * 1000,
      lat: 45 + (index * 8) / 111_132,
      lon: -5.5,
      altM: 100 + (index % 3) * 0.2,
      speedMps: 8,
      accuracyM: null,
      hr: 140,
      cadence: 85,
      powerW: 250,
      isAfterPause: false,
      ...getOverrides(index),
    }),
  );
}

export const encodeText = (text) => new TextEncoder().encode(text);

const formatElement = (name, content) =>
  content == null ? '' : `<${name}>${content}</${name}>`;
const formatTime = (t) => (t === null ? null : new Date(t).toISOString());

const formatGpxPoint = (fix) => `
  <trkpt lat="${fix.lat}" lon="${fix.lon}">
    ${formatElement('ele', fix.altM)}${formatElement('time', formatTime(fix.t))}
    <extensions>${formatElement('power', fix.powerW)}<ns3:TrackPointExtension>
      ${formatElement('ns3:hr', fix.hr)}${formatElement('ns3:cad', fix.cadence)}${formatElement('ns3:speed', fix.speedMps)}
    </ns3:TrackPointExtension></extensions>
  </trkpt>`;

const formatTcxPoint = (fix) => `
  <Trackpoint>
    ${formatElement('Time', formatTime(fix.t))}
    <Position>${formatElement('LatitudeDegrees', fix.lat)}${formatElement('LongitudeDegrees', fix.lon)}</Position>
    ${formatElement('AltitudeMeters', fix.altM)}
    ${formatElement('HeartRateBpm', formatElement('Value', fix.hr))}${formatElement('Cadence', fix.cadence)}
    <Extensions><ns3:TPX>${formatElement('ns3:Speed', fix.speedMps)}${formatElement('ns3:Watts', fix.powerW)}</ns3:TPX></Extensions>
  </Trackpoint>`;

const formatSegments = (name, segments, formatPoint) =>
  segments
    .map((fixes) => formatElement(name, fixes.map(formatPoint).join('')))
    .join('\n');

/** Each track is `{ segments, name?, sport? }`. */
export const formatGpx = (...tracks) => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
${tracks.map(({ name, sport, segments }) => `<trk>${formatElement('name', name)}${formatElement('type', sport)}${formatSegments('trkseg', segments, formatGpxPoint)}</trk>`).join('\n')}
</gpx>
`;

export const formatTcx = (...tracks) => `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2"><Activities>
${tracks.map(({ name, sport = 'Other', segments }) => `<Activity Sport="${sport}"><Lap>${formatSegments('Track', segments, formatTcxPoint)}</Lap>${formatElement('Notes', name)}<Creator><Name>Device</Name></Creator></Activity>`).join('\n')}
</Activities></TrainingCenterDatabase>
`;

const { Enum, Uint8, Uint16, Sint32, Uint32 } = FitBaseType;
const FIT_TYPE_SIZES = {
  [Enum]: 1,
  [Uint8]: 1,
  [Uint16]: 2,
  [Sint32]: 4,
  [Uint32]: 4,
};

export const toFitTimestamp = (t) => FitEncoder.toFitTimestamp(new Date(t));
const scaleValue = (value, scale, offset = 0) =>
  value === null ? null : Math.round((value + offset) * scale);

/** Builders of `[messageNumber, ...fields]`, where a field is `[number, baseType, value]`. */
export const fitMessages = {
  createFileId: (type) => [0, [0, Enum, type]],
  createSport: (sport) => [12, [0, Enum, sport]],
  createSession: (sport, startT) => [
    18,
    [2, Uint32, toFitTimestamp(startT)],
    [5, Enum, sport],
  ],
  createRecord: (fix) => [
    20,
    [253, Uint32, toFitTimestamp(fix.t)],
    [0, Sint32, scaleValue(fix.lat, 2 ** 31 / 180)],
    [1, Sint32, scaleValue(fix.lon, 2 ** 31 / 180)],
    [2, Uint16, scaleValue(fix.altM, 5, 500)],
    [3, Uint8, fix.hr],
    [4, Uint8, fix.cadence],
    [6, Uint16, scaleValue(fix.speedMps, 1000)],
    [7, Uint16, fix.powerW],
  ],
  createTimerEvent: (type, t) => [
    21,
    [253, Uint32, toFitTimestamp(t)],
    [0, Enum, 0],
    [1, Enum, type === 'start' ? 0 : 4],
  ],
  createActivity: (t, localT) => [
    34,
    [253, Uint32, toFitTimestamp(t)],
    [5, Uint32, toFitTimestamp(localT)],
  ],
};

/** A null value is written as its type's invalid value. */
export function encodeFit(messages) {
  const encoder = new FitEncoder();
  for (const [messageNumber, ...fields] of messages) {
    encoder.writeMessage(
      messageNumber,
      fields.map(([number, baseType, value]) => {
        const size = FIT_TYPE_SIZES[baseType];
        const invalidValue =
          baseType === Sint32 ? 2 ** 31 - 1 : 256 ** size - 1;
        return { number, baseType, size, value: value ?? invalidValue };
      }),
    );
  }
  return encoder.close();
}

/** Encoders of a plain ride, by file extension. */
export const RIDE_ENCODERS = {
  gpx: (fixes) => encodeText(formatGpx({ segments: [fixes] })),
  tcx: (fixes) => encodeText(formatTcx({ segments: [fixes] })),
  fit: (fixes) => encodeFit(fixes.map(fitMessages.createRecord)),
};

export const createDayFixes = (day, fixCount = 60) =>
  createFileFixes(fixCount, (index) => ({
    t: FILE_START_T + day * 86_400_000 + index * 1000,
  }));

/** ZIP entries of one GPX ride a day. */
export const createRideEntries = (rideCount, fixCount = 60) =>
  Object.fromEntries(
    Array.from({ length: rideCount }, (_, day) => [
      `${day}.gpx`,
      RIDE_ENCODERS.gpx(createDayFixes(day, fixCount)),
    ]),
  );
