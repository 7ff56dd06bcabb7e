import { isDeepStrictEqual } from 'node:util';

const MAX_STRING_LENGTH = 2_000_000;

// prettier-ignore
const NUMBERS = [0, -1, 0.5, 99_999, 100_000, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308, 5e-324];
// prettier-ignore
const STRINGS = [
  '', ' ', '.', '..', '/', 'a/b', '__proto__', 'constructor', '\0', '\ud800', '\u202e', '\u200b', '🚲', 'ß', '٣', '<b>',
  ',', '-', 'zzzzzzzzzzzz', '0000-01-01', '9999-12-31', '2027-02-29', '+23:59', 'Etc/GMT-14', 'team', 'public',
];
/** The callable protocol decodes these objects to numbers, which need not be finite. */
const WRAPPED_NUMBERS = ['7', '1e999'].map((value) => ({
  '@type': 'type.googleapis.com/google.protobuf.Int64Value',
  value,
}));
const UNDECODABLE_VALUE = { '@type': 'unknown' };
// prettier-ignore
const VALUES = [
  null, true, [], [null], {}, UNDECODABLE_VALUE, { length: 1e9 }, JSON.parse('{"__proto__":{"a":1}}'),
  ...WRAPPED_NUMBERS, ...NUMBERS, ...STRINGS,
];

function mutateString(random, text) {
  const offset = random.pickInteger(0, text.length);
  return random.pickItem([
    () => text.slice(0, offset),
    () =>
      text.slice(0, offset) + random.pickItem(STRINGS) + text.slice(offset + 1),
    () =>
      text.padEnd(random.pickSize(MAX_STRING_LENGTH), random.pickItem(STRINGS)),
  ])();
}

function mutateContainer(random, container) {
  const copy = structuredClone(container);
  const key = random.pickItem(Object.keys(copy)) ?? 'extra';
  if (random.pickBoolean(0.9))
    copy[key] = applyMutation(random, copy[key], 0.4);
  else if (!Array.isArray(copy)) delete copy[key];
  else return Array(random.pickSize(20_000)).fill(copy[key]);
  return copy;
}

function applyMutation(random, value, replacementProbability) {
  if (!random.pickBoolean(replacementProbability)) {
    if (typeof value === 'string') return mutateString(random, value);
    if (typeof value === 'number') return random.pickItem(NUMBERS);
    if (value instanceof Object) return mutateContainer(random, value);
  }
  return random.pickItem(VALUES);
}

/** Changes one value, at any depth. */
export function mutateJson(random, original) {
  const mutated = applyMutation(random, original, 0.05);
  return isDeepStrictEqual(mutated, original)
    ? mutateJson(random, original)
    : mutated;
}
