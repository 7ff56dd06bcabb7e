import { findMilestones } from '@/lib/live/milestones';

const EVENT = {
  restStops: [
    { name: 'Mill', distanceM: 5000 },
    { name: 'Café', distanceM: 12_000 },
  ],
};

/** Passes one position for each call, as the uploader does. */
function collectMessages(distancesM, resumeDistanceM) {
  const ride = { notifiedDistanceM: 0, resumeDistanceM, endReason: null };
  return distancesM.flatMap((courseDistanceM, index) => {
    const result = findMilestones(EVENT, ride, [{ index, courseDistanceM }]);
    ride.notifiedDistanceM = result.notifiedDistanceM;
    return result.messages.map((message) => `${courseDistanceM}: ${message}`);
  });
}

test.each([
  {
    name: 'moves about at a stop',
    distancesM: [0, 4900, 4960, 4900, 5020, 5100],
    expected: ['4960: You’ve reached Mill.'],
  },
  {
    name: 'uses a later part of the course on the way to the start',
    distancesM: [0, 20_000, 20_800, 0, 5000, 12_000],
    expected: ['5000: You’ve reached Mill.', '12000: You’ve reached Café.'],
  },
  {
    name: 'skips a stop by a short cut',
    distancesM: [0, 2000, 9000, 12_050],
    expected: ['12050: You’ve reached Café.'],
  },
  {
    name: 'continues from a stop',
    resumeDistanceM: 5000,
    distancesM: [5000, 5100, 12_000],
    expected: ['12000: You’ve reached Café.'],
  },
])(
  'announces each visited stop once to a rider who $name',
  ({ distancesM, resumeDistanceM = null, expected }) => {
    expect(collectMessages(distancesM, resumeDistanceM)).toEqual(expected);
  },
);
