import { getFitSportId } from 'fit-file-parser/profile';

type SportClass = 'cycling' | 'other' | 'unknown';

// The first match wins.
const SPORT_PATTERNS: [RegExp, SportClass][] = [
  [/^(generic|all|multisport|training)$/, 'unknown'],
  [/motor|horse/, 'other'],
  [/cycl|bik|\b(ride|mtb)\b/, 'cycling'],
  [
    /\b(run(ning)?\b|jog|walk|hik|swim|ski|skat|snow|kayak|canoe|paddl|sail)/,
    'other',
  ],
];

/** GPX has no fixed list of sports, so `label` is matched by word stem and against FIT's list. */
export function classifySport(label: string | null): SportClass {
  const words = (label ?? '').replace(/_|\B(?=[A-Z][a-z])/g, ' ').toLowerCase();
  const match = SPORT_PATTERNS.find(([pattern]) => pattern.test(words));
  return match?.[1] ?? (getFitSportId(label) === null ? 'unknown' : 'other');
}

/** Matches FIT's "e_biking" and Strava's "E-Bike Ride" and "EMountainBikeRide". */
export const isElectricSport = (label: string | null) =>
  /^e[-_ ]?(mountain[-_ ]?)?bik/i.test(label ?? '');
