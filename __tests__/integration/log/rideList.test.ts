import {
  ALL,
  buildPowerRide,
  createLogPhone,
  DAY_MS,
} from '@/__tests__/helpers/testLog';
import { buildTrack, createLeg } from '@/__tests__/helpers/trackBuilder';
import { getWeekPageDays } from '@/lib/analysis/log/calendar';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

let phone;

beforeEach(async () => {
  phone = await createLogPhone();
});

describe('weeks', () => {
  /** Adds a two-minute ride at each ISO time, and returns the ride count of each week that has one. */
  async function countRidesByWeek(firstWeekday, isoTimes) {
    for (const isoTime of isoTimes) {
      const startT = Date.parse(isoTime);
      const utcOffsetMinutes =
        (Date.parse(`${isoTime.slice(0, 16)}Z`) - startT) / 60_000;
      await phone.addRide(buildTrack([createLeg(120, 8)], { startT }), {
        utcOffsetMinutes,
      });
    }
    const pages = getWeekPageDays(
      (await phone.log.getOverview()).days,
      firstWeekday,
    );
    const weeks = (
      await Promise.all(pages.map((days) => phone.log.listWeeks(days)))
    ).flat();
    expect(weeks.map((week) => week.startDay)).toEqual(
      weeks.map((_, index) => weeks[0].startDay + 7 * index),
    );

    const rideCounts = {};
    for (const { startDay, rideCount } of weeks.filter(
      (week) => week.rideCount > 0,
    )) {
      const days = { startDay, endDay: startDay + 7 };
      expect(await phone.log.listRides({ days, ...ALL })).toHaveLength(
        rideCount,
      );
      rideCounts[new Date(startDay * DAY_MS).toISOString().slice(0, 10)] =
        rideCount;
    }
    return rideCounts;
  }

  it.each([
    [
      'the start of daylight saving',
      [
        '2026-03-23T00:00+01:00',
        '2026-03-29T23:59+02:00',
        '2026-03-30T00:00+02:00',
      ],
      { '2026-03-23': 2, '2026-03-30': 1 },
    ],
    [
      'the end of daylight saving',
      [
        '2026-10-19T00:00+02:00',
        '2026-10-25T23:59+01:00',
        '2026-10-26T00:00+01:00',
      ],
      { '2026-10-19': 2, '2026-10-26': 1 },
    ],
    [
      'a flight back over the date line',
      ['2026-06-08T06:00+12:00', '2026-06-07T20:00-10:00'],
      { '2026-06-01': 1, '2026-06-08': 1 },
    ],
    [
      'New Year',
      [
        '2025-12-28T23:59-05:00',
        '2025-12-31T23:59-05:00',
        '2026-01-01T00:10+05:45',
        '2026-01-05T00:00+05:45',
      ],
      { '2025-12-22': 1, '2025-12-29': 2, '2026-01-05': 1 },
    ],
  ])('follow local time across %s', async (_, isoTimes, expectedCounts) => {
    expect(await countRidesByWeek(MONDAY, isoTimes)).toEqual(expectedCounts);
  });

  it.each([
    [MONDAY, { '2026-06-01': 2, '2026-06-08': 1 }],
    [SUNDAY, { '2026-05-31': 1, '2026-06-07': 2 }],
    [SATURDAY, { '2026-06-06': 3 }],
  ])('start on weekday %i', async (firstWeekday, expectedCounts) => {
    const isoTimes = ['06', '07', '08'].map(
      (day) => `2026-06-${day}T12:00+00:00`,
    );
    expect(await countRidesByWeek(firstWeekday, isoTimes)).toEqual(
      expectedCounts,
    );
  });
});

describe('search', () => {
  it.each([
    ['Col d’Èze', "EZE d'", true],
    ['Cafe', 'cafe\u0301 ', true],
    ['Großglockner', 'GROSSG', true],
    ['Łódź – Tromsø', 'lodz tromso', true],
    ['İzmir kıyısı', 'izmir KIYISI', true],
    ['Όλυμπος', 'ΟΛΥΜΠΟΣ', true],
    ['Ёлки', 'елки', true],
    ['جَبَل', 'جبل', true],
    ['ヤビツ峠', 'ﾔﾋﾞﾂ', true],
    ['ヤビツ峠', 'ヤヒ', false],
    ['100% "fun" \\ 🚴', '% "fun" \\ 🚴', true],
    ['Morning ride', '%', false],
    ['Morning ride', 'm_rning', false],
    ['Morning ride', "' OR 1=1 --", false],
  ])('in %j for %j matches: %p', async (name, searchText, isMatch) => {
    await phone.addRide(buildPowerRide(0, 200).slice(0, 2), { name });
    expect(await phone.log.listRides({ searchText, ...ALL })).toHaveLength(
      Number(isMatch),
    );
  });
});
