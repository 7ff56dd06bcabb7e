import * as fc from 'fast-check';

import { riderWeightKgSchema } from '@/lib/contracts/inputs';
import { getDefaultUnits } from '@/lib/text/defaultUnits';
import { describeFailure } from '@/lib/text/failures';
import { parseDecimal } from '@/lib/text/parseDecimal';
import { formatNumber, formatQuantity } from '@/lib/text/quantities';
import {
  formatMinutes,
  formatStartTime,
  formatStopwatch,
} from '@/lib/text/time';
import { createWeightInputSchema } from '@/lib/text/weightInput';

test.each(['72.5', '72,5', ' 72.5 ', '７２．５', '٧٢٫٥', '۷۲٫۵'])(
  'parseDecimal reads %p as 72.5',
  (text) => {
    expect(parseDecimal(text)).toBe(72.5);
  },
);

test.each(['', ' ', '.', '1,000.5', '7 2', '0x46', '1e2', 'Infinity'])(
  'parseDecimal rejects %p',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

describe('createWeightInputSchema', () => {
  test.each([
    ['metric', ' 72.5 kg', 72.5],
    ['metric', '160 lbs', 72.575],
    ['imperial', '160', 72.575],
    ['imperial', '70KG', 70],
  ])('in %s units reads %p as %p kg', (units, text, expectedKg) => {
    expect(
      createWeightInputSchema(riderWeightKgSchema, units).parse(text),
    ).toBeCloseTo(expectedKg, 2);
  });

  test.each([
    ['metric', 'heavy', 'Enter the weight as a number, in kg.'],
    ['imperial', '11 st 4 lb', 'Enter the weight as a number, in lb.'],
    ['metric', '725', 'Enter a weight between 15 and 300 kg.'],
    ['imperial', '-5', 'Enter a weight between 34 and 661 lb.'],
  ])('in %s units rejects %p', (units, text, expectedMessage) => {
    expect(
      createWeightInputSchema(riderWeightKgSchema, units).safeParse(text).error
        .issues[0].message,
    ).toBe(expectedMessage);
  });
});

test('formatNumber never prints NaN, Infinity or a negative zero', () => {
  fc.assert(
    fc.property(fc.double(), (value) => {
      expect(formatNumber(value, 1)).not.toMatch(/NaN|Infinity|^[−-]0\.0$/);
    }),
    { seed: 1, examples: [[NaN], [-0.04], [Infinity]] },
  );
});

test.each([
  ['distance', 1609.344, 'imperial', '1.00 mi'],
  ['speed', 10, 'metric', '36.0 km/h'],
  ['speed', 10, 'imperial', '22.4 mph'],
  ['elevation', -100, 'imperial', '−328 ft'],
  ['elevation', null, 'metric', '–'],
])('formatQuantity(%p, %p, %p) is %p', (kind, siValue, units, expected) => {
  expect(formatQuantity(kind, siValue, units)).toBe(expected);
});

test.each([
  [59.6, '1:00', '1 min'],
  [3599.5, '1:00:00', '1 h'],
  [97_445, '27:04:05', '27 h 4 min'],
])(
  'formats %p s as %p and %p',
  (durationS, expectedStopwatch, expectedMinutes) => {
    expect([formatStopwatch(durationS), formatMinutes(durationS)]).toEqual([
      expectedStopwatch,
      expectedMinutes,
    ]);
  },
);

test('formatStartTime uses the UTC offset of the ride', () => {
  expect(
    formatStartTime({
      startedAt: Date.UTC(2026, 11, 31, 23, 30),
      utcOffsetMinutes: 600,
    }),
  ).toMatch(/2027.*9.30/);
});

test.each([
  [{ measurementSystem: 'metric', regionCode: 'US' }, 'metric'],
  [{ measurementSystem: 'uk', regionCode: 'GB' }, 'imperial'],
  [{ measurementSystem: null, regionCode: 'US' }, 'imperial'],
  [{ measurementSystem: null, regionCode: null }, 'metric'],
])('getDefaultUnits(%j) is %s', (locale, expected) => {
  expect(getDefaultUnits(locale)).toBe(expected);
});

test('describeFailure names a full disk and hides other technical messages', () => {
  expect(
    describeFailure(
      new Error('Failed query', {
        cause: new Error('database or disk is full'),
      }),
    ),
  ).toMatch(/out of storage/);
  expect(describeFailure(new Error('no such table: rides'))).not.toMatch(
    /table/,
  );
});
