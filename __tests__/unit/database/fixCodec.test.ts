import * as fc from 'fast-check';
import { deflateSync } from 'fflate';

import { createFix } from '@/__tests__/helpers/testPhone';
import { decodeFixBatch, encodeFixBatch } from '@/lib/database/fixCodec';
import { roundFix } from '@/lib/formats/roundFix';

const createNumberArbitrary = (min, max) =>
  fc.oneof(
    fc.double({ min, max, noNaN: true }),
    fc.nat(2 ** 30).map((step) => min + ((max - min) * step) / 2 ** 30),
  );

const fixArbitrary = fc
  .record({
    t: createNumberArbitrary(-1e13, 1e14),
    lat: createNumberArbitrary(-90, 90),
    lon: createNumberArbitrary(-180, 180),
    altM: fc.option(createNumberArbitrary(-500, 9000)),
    speedMps: fc.option(createNumberArbitrary(0, 300)),
    accuracyM: fc.option(createNumberArbitrary(0, 30)),
    hr: fc.option(fc.nat(255)),
    cadence: fc.option(fc.nat(255)),
    powerW: fc.option(fc.nat(3000)),
    isAfterPause: fc.boolean(),
  })
  .map(roundFix);

it('round-trips any rounded fixes exactly', () => {
  fc.assert(
    fc.property(fc.array(fixArbitrary), (fixes) => {
      expect(decodeFixBatch(encodeFixBatch(fixes))).toEqual(fixes);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('takes at most 10 bytes a fix for a noisy ride with sensors', () => {
  const noiseArbitrary = fc.noBias(
    fc.array(
      fc.nat(1000).map((step) => step / 1000),
      { minLength: 7, maxLength: 7 },
    ),
  );
  const fixes = fc
    .sample(noiseArbitrary, { seed: 1, numRuns: 3600 })
    .map((noise, elapsedS) => {
      const fix = createFix(elapsedS);
      return roundFix({
        ...fix,
        lat: fix.lat + noise[0] * 2e-5,
        lon: fix.lon + noise[1] * 2e-5,
        altM: fix.altM + noise[2] * 2,
        speedMps: fix.speedMps + noise[3],
        accuracyM: fix.accuracyM + noise[4] * 2,
        hr: 140 + noise[5] * 3,
        cadence: 85 + noise[6] * 5,
      });
    });
  expect(encodeFixBatch(fixes).length / fixes.length).toBeLessThanOrEqual(10);
});

describe('format version 1', () => {
  const payload = [1, 0xd1, 0x0f, 3, 2, 51, 0, 0, 0, 0, 0, 1];
  const createBatch = (version, bytes) =>
    Uint8Array.of(version, ...deflateSync(Uint8Array.from(bytes)));

  it('decodes a batch written from the documented layout', () => {
    expect(decodeFixBatch(createBatch(1, payload))).toMatchObject([
      {
        t: 1000,
        lat: 1e-7,
        lon: -1e-7,
        altM: 2.5,
        speedMps: null,
        isAfterPause: true,
      },
    ]);
  });

  it('rejects another version and a truncated payload', () => {
    expect(() => decodeFixBatch(createBatch(2, payload))).toThrow(
      'version (2)',
    );
    expect(() => decodeFixBatch(createBatch(1, payload.slice(0, -1)))).toThrow(
      'truncated',
    );
  });
});

it.each([NaN, Infinity, 1e300])('refuses to encode altM %p', (altM) => {
  expect(() => encodeFixBatch([{ ...createFix(0), altM }])).toThrow('altM');
});
