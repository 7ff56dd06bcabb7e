import { classifySport } from '@/lib/formats/classifySport';

const LABELS = {
  cycling: [
    'Biking',
    'cycling',
    'e_biking',
    'GravelRide',
    'mountain biking',
    'Snow biking',
    'MTB',
    'Bicycle',
  ],
  other: [
    'Running',
    'TrailRun',
    'hiking',
    'motorcycling',
    'Motorbike',
    'horse ride',
    'rowing',
    'AlpineSki',
    'transition',
  ],
  unknown: [
    null,
    'Other',
    'generic',
    'unknown',
    '1',
    'Radfahren',
    'Feierabendrunde',
    'Training',
  ],
};

describe.each(Object.entries(LABELS))('%s', (expected, labels) => {
  test.each(labels)('is the class of %s', (label) => {
    expect(classifySport(label)).toBe(expected);
  });
});
