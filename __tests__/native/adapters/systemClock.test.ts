import { systemClock } from '@/lib/native/systemClock';

afterEach(() => jest.restoreAllMocks());

it.each([
  [-330, 330],
  [0, 0],
  [480, -480],
])('converts %d minutes west of UTC to %d east', (minutesWest, expected) => {
  const spy = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(minutesWest);
  expect(systemClock.getUtcOffsetMinutes(86_400_000)).toBe(expected);
  expect(spy.mock.contexts).toEqual([new Date(86_400_000)]);
});
