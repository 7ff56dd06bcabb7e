import { DOMParser } from '@xmldom/xmldom';

import { createFileFixes, encodeText } from '@/__tests__/helpers/rideFiles';
import { readRideFile } from '@/lib/formats/readRideFile';
import { writeGpx } from '@/lib/formats/writeGpx';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const RIDE = {
  name: '</name><b>Fish & "chips"</b> ]]> 🚲',
  utcOffsetMinutes: 0,
  isExcluded: false,
  setup: { riderWeightKg: 72.5, bikeWeightKg: 9, bikeType: 'gravel' },
  trimRange: { trimStartIdx: 5, trimEndIdx: 500 },
  fixes: createFileFixes(600, (index) => ({
    lon: 1e-7,
    accuracyM: 4,
    isAfterPause: index === 256,
  })),
};

const formatRide = (changes = {}) =>
  Buffer.concat([...writeGpx({ ...RIDE, ...changes })]).toString();
const readText = (text) => readRideFile(encodeText(text));

test('reads back a ride that spans several chunks', () => {
  expect(readText(formatRide())).toEqual(RIDE);
});

test('writes GPX 1.1 for a namespace-aware parser', () => {
  const errorHandler = jest.fn();
  const document = new DOMParser({ errorHandler }).parseFromString(
    formatRide(),
  );
  const findElements = (name, namespace = GPX_NAMESPACE) =>
    Array.from(document.getElementsByTagNameNS(namespace, name));
  const listChildNames = (element) =>
    Array.from(element.childNodes, (child) => child.localName).filter(Boolean);
  const [point] = findElements('trkpt');

  expect(errorHandler).not.toHaveBeenCalled();
  expect(findElements('name').map((element) => element.textContent)).toEqual([
    RIDE.name,
  ]);
  expect(listChildNames(findElements('trk')[0])).toEqual([
    'name',
    'type',
    'extensions',
    'trkseg',
    'trkseg',
  ]);
  expect(listChildNames(point)).toEqual(['ele', 'time', 'extensions']);
  expect(point.getAttribute('lon')).toBe('0.0000001');
  expect(
    point.lastChild.getElementsByTagNameNS(GPX_NAMESPACE, '*'),
  ).toHaveLength(0);
  expect(
    findElements(
      'hr',
      'http://www.garmin.com/xmlschemas/TrackPointExtension/v1',
    ),
  ).toHaveLength(600);
});

test('omits the characters that XML forbids', () => {
  expect(formatRide({ name: 'a\0b\x1bc\uffff' })).toContain('<name>abc</name>');
});

test.each([
  ['a removed point', /<trkpt.*\n/, '', 'trimRange'],
  [
    'trimEndIdx past the end',
    'trimEndIdx="500"',
    'trimEndIdx="600"',
    'trimRange',
  ],
  ['a trim span under 10', 'trimEndIdx="500"', 'trimEndIdx="9"', 'trimRange'],
  ['a negative weight', '72.5', '-1', 'setup'],
  ['an unknown bikeType', 'gravel', 'tandem', 'setup'],
])(
  'ignores only the setting invalidated by %s',
  (_title, pattern, replacement, key) => {
    const { fixes, ...settings } = RIDE;
    expect(readText(formatRide().replace(pattern, replacement))).toMatchObject({
      ...settings,
      [key]: undefined,
    });
  },
);
