import * as fc from 'fast-check';

import { getStartDeadline } from '@/functions/src/startDeadline';
import { decodeCourse, encodeCourse } from '@/lib/contracts/courseCodec';
import {
  bibSchema,
  eventCodeSchema,
  teamNameSchema,
} from '@/lib/contracts/event';
import {
  courseInputSchema,
  eventInputSchema,
  MAX_COURSE_POINT_COUNT,
} from '@/lib/contracts/eventInput';
import { rideNameSchema } from '@/lib/contracts/inputs';
import { buildShareLink, parseShareLink } from '@/lib/contracts/shareLink';
import { teamCodeSchema } from '@/lib/contracts/spectatorCalls';

/** A straight course with a point every 10 m. */
const createEncodedCourse = (length) =>
  encodeCourse(
    Array.from({ length }, (_, index) => ({
      lat: 46 - index * 6.4e-5,
      lon: 7 - index * 9e-5,
      altM: index % 900,
    })),
  );

describe('course encoding', () => {
  test('is lossless at 1e-6 degrees and 0.1 m', () => {
    const createValue = (limit, scale) =>
      fc
        .integer({ min: -limit * scale, max: limit * scale })
        .map((units) => units / scale);
    const point = fc.record({
      lat: createValue(90, 1e6),
      lon: createValue(180, 1e6),
      altM: fc.option(createValue(9000, 10)),
    });
    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), (points) => {
        expect(decodeCourse(encodeCourse(points))).toEqual(points);
      }),
      { seed: 1 },
    );
  });

  test('fits 200 km of 20,000 points in 250 kB', () => {
    expect(JSON.stringify(createEncodedCourse(20_000)).length).toBeLessThan(
      250_000,
    );
  });
});

describe('typed input', () => {
  test('drops a lone surrogate from a name, and keeps a pair', () => {
    for (const schema of [teamNameSchema, rideNameSchema])
      expect(schema.parse('\udeb2Red 🚲 \ud83d')).toBe('Red 🚲');
  });

  test.each([
    'ab12cd ',
    'AB1-2CD',
    'ab 12 cd',
    'ＡＢ１２ＣＤ',
    '\u200bAB12CD\n',
  ])('reads %j as event code AB12CD', (text) => {
    expect(eventCodeSchema.parse(text)).toBe('AB12CD');
  });

  test.each([214, '214', ' #0214 ', '２１４', '٢١٤'])(
    'reads %j as bib 214',
    (value) => {
      expect(bibSchema.parse(value)).toBe(214);
    },
  );

  test.each(['', '0', '-5', '2.5', '1e3', '21 4', '100000', 2.5, NaN, null])(
    'refuses bib %j with a message',
    (value) => {
      expect(bibSchema.safeParse(value).error.issues[0].message).toBe(
        'Enter a whole number from 1 to 99999.',
      );
    },
  );

  test('reads the look-alike letters of a team code as digits', () => {
    expect(teamCodeSchema.parse('oil7-k2m9')).toBe('0117K2M9');
  });
});

describe('eventInputSchema', () => {
  const course = createEncodedCourse(100);
  const input = {
    id: 'id',
    code: 'AB12CD',
    name: 'Sportive',
    date: '2028-02-29',
    timeZone: 'Europe/Paris',
    minBib: 10,
    maxBib: 10,
    teams: ['Red'],
    course,
    restStops: [{ name: 'Café', distanceM: 500 }],
  };

  test('accepts a valid event', () => {
    expect(eventInputSchema.parse(input)).toEqual(input);
  });

  test.each([
    ['code', { code: 'AB/2CD' }],
    ['name', { name: ' \n' }],
    ['date', { date: '2027-02-29' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['maxBib', { maxBib: 9 }],
    ['teams.1', { teams: ['Red', ' red'] }],
    [
      'restStops.0.distanceM',
      { restStops: [{ name: 'Late', distanceM: 1100 }] },
    ],
    ['course', { course: undefined }],
    ['course', { course: createEncodedCourse(0) }],
    ['course', { course: createEncodedCourse(1) }],
    ['course', { course: createEncodedCourse(MAX_COURSE_POINT_COUNT + 1) }],
    ['course', { course: { ...course, lon: '0' } }],
    ['course', { course: { ...course, altM: '-' } }],
  ])('reports one issue at %s (case %#)', (path, overrides) => {
    const { issues } = eventInputSchema.safeParse({
      ...input,
      ...overrides,
    }).error;
    expect(issues.map((issue) => issue.path.join('.'))).toEqual([path]);
    expect(issues[0].message).not.toMatch(/Invalid/);
  });
});

test.each([
  ['2027-03-27', 'Europe/London', '2027-03-29T23:00Z'],
  ['2027-12-31', 'Pacific/Auckland', '2028-01-02T11:00Z'],
])(
  'starts close for an event on %s in %s at %s',
  (date, timeZone, deadline) => {
    expect(getStartDeadline({ date, timeZone })).toBe(Date.parse(deadline));
  },
);

describe('share links', () => {
  const entry = { shareId: 'abc', shareKey: 'def', keyVersion: 3 };

  test.each(['public', 'team'])('carry no key in %s mode', (shareMode) => {
    expect(
      buildShareLink('https://example.com/', { ...entry, shareMode }),
    ).toBe('https://example.com/watch#s=abc');
  });

  test.each(['', ').', '%20', '?utm_source=chat'])(
    'parse with the suffix %j',
    (suffix) => {
      const link = buildShareLink('https://example.com', {
        ...entry,
        shareMode: 'invite',
      });
      expect(parseShareLink(new URL(link + suffix).hash)).toEqual({
        shareId: 'abc',
        invite: { key: 'def', keyVersion: 3 },
      });
    },
  );

  test.each(['', '#', '#k=def&v=3', '#s=../a', '#s=abc&k=def'])(
    '%j is no link',
    (fragment) => {
      expect(parseShareLink(fragment)).toBeNull();
    },
  );
});

it('refuses a course whose points only jitter on one spot', () => {
  const points = Array.from({ length: 400 }, (_, index) => ({
    lat: 45 + (index % 2) * 1e-5,
    lon: 6,
    altM: null,
  }));
  const { error } = courseInputSchema.safeParse(encodeCourse(points));
  expect(error.issues[0].message).toBe(
    'A course must be between 200 m and 5000 km long.',
  );
});
