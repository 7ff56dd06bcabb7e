import { parseDistanceM } from '@/web/organiser/eventFormValues';
import { createEventClock, formatCountdown } from '@/web/spectator/eventClock';
import { buildMapsLink } from '@/web/spectator/mapsLink';
import { findSelectedStop } from '@/web/spectator/useSelectedStop';

test.each([
  ['72,5', 'metric', 72_500],
  [' 72.5 KM ', 'imperial', 72_500],
  ['10', 'imperial', 16_093],
  ['10 miles', 'metric', 16_093],
  ['１２', 'metric', 12_000],
  ['500 m', 'metric', NaN],
  ['km', 'metric', NaN],
  ['', 'metric', NaN],
])('parseDistanceM(%p, %p) is %p', (text, units, expected) => {
  expect(parseDistanceM(text, units)).toBe(expected);
});

test.each([
  [3900, 'in 1 h 5 min'],
  [59, 'in under 1 min'],
  [-20, 'in under 1 min'],
  [-300, 'due 5 min ago'],
])('formats an arrival in %p s as %p', (remainingS, expected) => {
  expect(formatCountdown(remainingS * 1000, 0)).toBe(expected);
});

test('uses the event’s time zone for the time and the day', () => {
  const clock = createEventClock('Asia/Tokyo', 'en-GB');
  const time = Date.UTC(2030, 5, 1, 15, 30);
  expect(
    clock
      .formatTimeParts(time)
      .map(({ value }) => value)
      .join(''),
  ).toBe('00:30');
  expect(clock.formatOtherDay(time, time - 3_600_000)).toMatch(/2 Jun/);
  expect(clock.formatOtherDay(time, time - 600_000)).toBeNull();
});

test.each([
  [
    'Android 15',
    'geo:45.000000,-6.500000?q=45.000000,-6.500000(Tea%20%26%20cake%20%232)',
  ],
  [
    'iPhone',
    'https://maps.apple.com/?ll=45.000000,-6.500000&q=Tea%20%26%20cake%20%232',
  ],
])(
  'builds the maps link for %s with an escaped name',
  (userAgent, expected) => {
    expect(
      buildMapsLink({ lat: 45, lon: -6.5 }, 'Tea & cake (#2)', userAgent),
    ).toBe(expected);
  },
);

test.each([
  ['the next stop by default', null, 1],
  [
    'a stored stop that the rider has passed',
    { name: 'Water', distanceM: 1000 },
    0,
  ],
  [
    'the second of two stops with one name',
    { name: 'Water', distanceM: 2000 },
    1,
  ],
  ['a renamed stop', { name: 'Cafe', distanceM: 3000 }, 2],
  ['a moved stop', { name: 'Lunch', distanceM: 2900 }, 2],
])('selects %s', (_, storedStop, expectedIndex) => {
  const stops = ['Water', 'Water', 'Lunch'].map((name, index) => ({
    name,
    distanceM: (index + 1) * 1000,
  }));
  expect(findSelectedStop(stops, storedStop, 1500)).toBe(stops[expectedIndex]);
});
