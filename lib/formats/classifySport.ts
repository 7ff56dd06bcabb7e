import { getFitSportId } from 'fit-file-parser/profile';

const UNSPECIFIC_SPORT = /^(generic|all|multisport)$/i;
const OTHER_SPORT =
  /motor|horse|run|jog|walk|hik|swim|ski|skat|snow|kayak|canoe|paddl|sail|driv/i;
const CYCLING = /cycl|bik|ride/i;

/** GPX has no fixed list of sports, so `label` is matched by word stem and against FIT's list. */
export function classifySport(
  label: string | null,
): 'cycling' | 'other' | 'unknown' {
  if (label === null || UNSPECIFIC_SPORT.test(label)) return 'unknown';
  if (OTHER_SPORT.test(label)) return 'other';
  if (CYCLING.test(label)) return 'cycling';
  return getFitSportId(label) === null ? 'unknown' : 'other';
}
