import { createLocation } from '@/__tests__/helpers/testPhone';
import { toFix } from '@/lib/recording/toFix';

it.each([
  { accuracy: 30.01 },
  { accuracy: -1 },
  { accuracy: null },
  { latitude: NaN },
  { latitude: 91 },
  { longitude: -181 },
])('rejects a location with %p', (coords) => {
  expect(toFix(createLocation(0, coords))).toBeNull();
});

it.each([
  [{ accuracy: 30 }, { accuracyM: 30 }],
  [{ speed: -1 }, { speedMps: null }],
  [{ speed: Infinity }, { speedMps: null }],
  [{ altitude: 12, altitudeAccuracy: -1 }, { altM: null }],
  [{ altitude: 0, altitudeAccuracy: 0 }, { altM: null }],
  [{ altitude: 0, altitudeAccuracy: null }, { altM: null }],
  [{ altitude: NaN }, { altM: null }],
  [{ altitude: 0, altitudeAccuracy: 4 }, { altM: 0 }],
  [{ altitude: -28, altitudeAccuracy: 0 }, { altM: -28 }],
  [
    { latitude: 45.123456789, speed: 7.126 },
    { lat: 45.1234568, speedMps: 7.13 },
  ],
])('converts %p to %p', (coords, expected) => {
  expect(toFix(createLocation(0, coords))).toMatchObject(expected);
});
