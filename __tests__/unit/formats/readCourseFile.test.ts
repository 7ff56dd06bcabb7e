import { gzipSync } from 'fflate';

import {
  createFileFixes,
  encodeFit,
  encodeText,
  fitMessages,
  RIDE_ENCODERS,
} from '@/__tests__/helpers/rideFiles';
import { readCourseFile } from '@/lib/formats/readCourseFile';

const COORDINATES = [
  [11.3, 46.5, 250],
  [11.32, 46.5, 260],
  [11.32, 46.52, 300],
];
const POINTS = COORDINATES.map(([lon, lat, altM]) => ({ lat, lon, altM }));
const LOOP = [...COORDINATES, COORDINATES[0]];

const readText = (text) => readCourseFile('course', encodeText(text));
const createLine = (coordinates) => ({ type: 'LineString', coordinates });
const createLines = (...coordinates) => ({
  type: 'MultiLineString',
  coordinates,
});
const createFeature = (geometry, properties = null) => ({
  type: 'Feature',
  geometry,
  properties,
});
const formatPoints = (tagName, points) =>
  points
    .map(
      ({ lat, lon, altM }) =>
        `<${tagName} lat="${lat}" lon="${lon}"><ele>${altM}</ele></${tagName}>`,
    )
    .join('');

test.each(Object.entries(RIDE_ENCODERS))(
  'reads the line of a recorded %s ride',
  (_, encodeRide) => {
    const fixes = createFileFixes(20);
    const { points } = readCourseFile('ride', gzipSync(encodeRide(fixes)));
    expect(points).toHaveLength(20);
    expect(points[19]).toEqual({
      lat: expect.closeTo(fixes[19].lat, 6),
      lon: expect.closeTo(fixes[19].lon, 6),
      altM: expect.closeTo(fixes[19].altM, 0),
    });
  },
);

test('reads a FIT course', () => {
  const bytes = encodeFit([
    fitMessages.createFileId(6),
    ...createFileFixes(20).map(fitMessages.createRecord),
  ]);
  expect(readCourseFile('course', bytes).points).toHaveLength(20);
});

test('reads a GPX route', () => {
  expect(
    readText(
      `<gpx><rte><name>Hills &amp; lakes</name>${formatPoints('rtept', POINTS)}</rte></gpx>`,
    ),
  ).toEqual({ name: 'Hills & lakes', points: POINTS });
});

test('prefers the track to a route of the same course', () => {
  const route = formatPoints('rtept', [POINTS[0], POINTS[2]]);
  const track = formatPoints('trkpt', POINTS);
  expect(
    readText(
      `<gpx><rte>${route}</rte><trk><trkseg>${track}</trkseg></trk></gpx>`,
    ).points,
  ).toEqual(POINTS);
});

test('reads a TCX course', () => {
  const track = POINTS.map(
    ({ lat, lon, altM }) =>
      `<Trackpoint><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position><AltitudeMeters>${altM}</AltitudeMeters></Trackpoint>`,
  ).join('');
  expect(
    readText(
      `<TrainingCenterDatabase><Courses><Course><Name>Long</Name><Track>${track}</Track></Course></Courses></TrainingCenterDatabase>`,
    ),
  ).toEqual({ name: 'Long', points: POINTS });
});

test.each([
  ['LineString', createLine(COORDINATES), null],
  [
    'LineString with times',
    createLine(COORDINATES.map((position) => [...position, 1e9])),
    null,
  ],
  [
    'MultiLineString',
    createLines(COORDINATES.slice(0, 2), COORDINATES.slice(1)),
    null,
  ],
  [
    'GeometryCollection',
    { type: 'GeometryCollection', geometries: [createLine(COORDINATES)] },
    null,
  ],
  [
    'Feature with markup in its name',
    createFeature(createLine(COORDINATES), { name: '<gpx> export' }),
    '<gpx> export',
  ],
  [
    'FeatureCollection',
    {
      type: 'FeatureCollection',
      features: [
        createFeature(
          { type: 'Point', coordinates: [11, 46] },
          { name: 'Café' },
        ),
        createFeature(null),
        createFeature(createLine(COORDINATES), { name: 'Long' }),
      ],
    },
    'Long',
  ],
])('reads a GeoJSON %s', (_, geoJson, name) => {
  expect(readText(`\uFEFF\r\n${JSON.stringify(geoJson)}`)).toEqual({
    name,
    points: POINTS,
  });
});

test.each([[[]], [[0]], [[null]], [[-9999]]])(
  'takes the altitude %j at every point as unknown',
  (altitude) => {
    const line = createLine(
      COORDINATES.map(([lon, lat]) => [lon, lat, ...altitude]),
    );
    expect(
      readText(JSON.stringify(line)).points.map(({ altM }) => altM),
    ).toEqual([null, null, null]);
  },
);

test.each([
  ['an empty file', '', /empty/],
  ['KML', '<kml></kml>', /not a course file/],
  ['waypoints only', `<gpx>${formatPoints('wpt', POINTS)}</gpx>`, /no course/],
  [
    'truncated GPX',
    `<gpx><trk><trkseg>${formatPoints('trkpt', POINTS)}<trkp`,
    /incomplete/,
  ],
  ['truncated JSON', '{"type": "LineStr', /not valid JSON/],
  ['other JSON', { points: COORDINATES }, /not valid GeoJSON/],
  ['one position', createLine([COORDINATES[0], COORDINATES[0]]), /no course/],
  [
    'projected coordinates',
    createLine([
      [676000, 5150000],
      [677000, 5150000],
    ]),
    /WGS 84/,
  ],
  [
    'unconnected lines',
    createLines(COORDINATES, COORDINATES),
    /2 separate routes/,
  ],
  ['two loops from one start', createLines(LOOP, LOOP), /2 separate routes/],
])('refuses %s and names the cause', (_, content, expectedMessage) => {
  expect(() =>
    readText(typeof content === 'string' ? content : JSON.stringify(content)),
  ).toThrow(expectedMessage);
});
