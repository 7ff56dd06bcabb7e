import assert from 'node:assert/strict';

import { gzipSync } from 'fflate';

import {
  createDayFixes,
  encodeFit,
  encodeText,
  fitMessages,
  formatGpx,
  formatTcx,
} from '@/__tests__/helpers/rideFiles';
import { mutateBytes } from '@/__tests__/stress/mutations/mutateBytes';
import { concatBytes } from '@/lib/formats/bytes';
import { writeGpx } from '@/lib/formats/writeGpx';

const MAX_MESSAGE_LENGTH = 300;
const YEAR_MS = 365 * 86_400_000;
const NAME = 'Col de l’Iseran';

/** Each maps a fix, and its index in the mutated range, to the fields that change. */
const FIX_MUTATIONS = [
  ({ t }) => ({ t: t - 30 * YEAR_MS }),
  ({ t }) => ({ t: t + 90 * YEAR_MS }),
  ({ t }, index) => ({ t: t - 1000 * index }),
  ({ t }, index) => ({ t: t - 2000 * index }),
  ({ t }, index) => ({ t: t - 999 * index }),
  ({ t }, index) => ({ t: t + 3_000_000 * index, lat: index / 5 }),
  ({ t }, index) => ({ t: t + (YEAR_MS / 12) * index, lon: (index % 2) * 170 }),
  ({ lat }) => ({ lat: -lat, lon: 174.5 }),
  (_, index) => ({ lat: 90, lon: index / 2 }),
  (_, index) => ({ lon: index % 2 ? 179.99999 : -179.99999 }),
  (_, index) => ({ altM: (index % 2) * 12_000 }),
  () => ({ lat: 45, speedMps: 0 }),
  () => ({ altM: null, speedMps: null, powerW: null }),
  () => ({ isAfterPause: true }),
];

export const TRACK_ENCODERS = [
  (fixes) =>
    encodeText(
      formatGpx(
        { sport: 'running', segments: [fixes.slice(0, 1)] },
        { name: NAME, sport: 'ride', segments: [fixes] },
      ),
    ),
  (fixes) =>
    encodeText(formatTcx({ name: NAME, sport: 'Biking', segments: [fixes] })),
  (fixes) =>
    encodeFit([
      fitMessages.createFileId(4),
      fitMessages.createTimerEvent('start', fixes[0].t),
      ...fixes.map(fitMessages.createRecord),
      fitMessages.createSession(2, fixes[0].t),
      fitMessages.createActivity(fixes[0].t, fixes[0].t + 7_200_000),
    ]),
  (fixes) =>
    concatBytes([
      ...writeGpx({
        name: NAME,
        utcOffsetMinutes: 120,
        setup: { riderWeightKg: 70, bikeWeightKg: 9, bikeType: 'road' },
        trimRange: { trimStartIdx: 1, trimEndIdx: fixes.length - 2 },
        fixes,
      }),
    ]),
];

function mutateFixes(random, fixes) {
  const getChanges = random.pickItem(FIX_MUTATIONS);
  const startIndex = random.pickSize(fixes.length - 2) - 1;
  return fixes.map((fix, index) =>
    index < startIndex
      ? fix
      : { ...fix, ...getChanges(fix, index - startIndex) },
  );
}

/** A file with mutated values, mutated bytes or a mutated gzip stream. */
export function createMutatedFile(random, encoders = TRACK_ENCODERS) {
  const encodeFixes = random.pickItem(encoders);
  const fixes = createDayFixes(0, random.pickItem([3, 30, 90, 300]));
  const compressBytes = (bytes) => gzipSync(bytes, { mtime: 0 });
  const replaceYear = (bytes) =>
    Buffer.from(
      Buffer.from(bytes)
        .toString('latin1')
        .replaceAll('2026-', random.pickItem(['0000-', '1969-', '9999-'])),
      'latin1',
    );
  return random.pickItem([
    () => encodeFixes(mutateFixes(random, fixes)),
    () => mutateBytes(random, encodeFixes(fixes)),
    () => mutateBytes(random, encodeFixes(mutateFixes(random, fixes))),
    () => mutateBytes(random, replaceYear(encodeFixes(fixes))),
    () => mutateBytes(random, compressBytes(encodeFixes(fixes))),
    () => compressBytes(mutateBytes(random, encodeFixes(fixes))),
  ])();
}

export function assertFiniteNumbers(result) {
  JSON.stringify(result, (key, value) => {
    if (typeof value === 'number')
      assert(Number.isFinite(value), `${key} (${value}) must be finite`);
    return value;
  });
}

export function assertMessageLength(message) {
  assert(
    message.length > 0 && message.length <= MAX_MESSAGE_LENGTH,
    `message.length (${message.length}) must be in [1, ${MAX_MESSAGE_LENGTH}]: ${message.slice(0, 100)}`,
  );
}
