import * as fc from 'fast-check';

import { roundFix } from '@/lib/formats/roundFix';

const createUniformFix = (value) => ({
  t: value,
  lat: value,
  lon: value,
  altM: value,
  speedMps: value,
  accuracyM: value,
  hr: value,
  cadence: value,
  powerW: value,
  isAfterPause: true,
});

test('rounds each field to its stored precision', () => {
  expect(roundFix(createUniformFix(12.345678951))).toEqual({
    t: 12,
    lat: 12.345679,
    lon: 12.345679,
    altM: 12.3,
    speedMps: 12.35,
    accuracyM: 12.3,
    hr: 12,
    cadence: 12,
    powerW: 12,
    isAfterPause: true,
  });
});

test('never returns -0', () => {
  expect(roundFix(createUniformFix(-1e-9))).toEqual(createUniformFix(0));
});

test('is idempotent', () => {
  fc.assert(
    fc.property(fc.double({ min: -9000, max: 9000, noNaN: true }), (value) => {
      const fix = roundFix(createUniformFix(value));
      expect(roundFix(fix)).toEqual(fix);
    }),
    { seed: 1 },
  );
});
