import { randomUUID } from 'node:crypto';

import {
  deleteField,
  doc,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import { createPosition } from '@/__tests__/helpers/emulatorRider';
import {
  createLiveDocuments,
  isAllowed,
  setUpRulesSuite,
} from '@/__tests__/helpers/emulatorRules';
import { getChunkIndex, POSITIONS_PER_CHUNK } from '@/lib/contracts/history';

/** The limit in firestore.rules: 7 days of positions. */
const MAX_POSITION_COUNT = 60_480;

const { connectAs, seedDocuments } = setUpRulesSuite();

let db;
beforeAll(() => {
  db = connectAs('owner');
});

async function seedRide({ entry, feed, expiresAt }) {
  const id = randomUUID();
  const documents = createLiveDocuments(id, 'owner', expiresAt);
  await seedDocuments({
    ...(entry !== null && {
      [`entries/${id}`]: { ...documents.entry, ...entry },
    }),
    [`feeds/${id}`]: { ...documents.feed, ...feed },
  });
  return { id, ...documents };
}

const ENDED_RIDES = {
  'another phone’s ride': { write: { rideId: 'other' } },
  'an erased ride': { entry: { ride: null } },
  'an expired ride': { expiresAt: Date.now() - 1000 },
  'a deleted entry': { entry: null },
};

describe('a feed update', () => {
  async function canUpdateFeed(variant) {
    const { id, feedUpdate } = await seedRide(variant);
    const position = { ...feedUpdate.position, ...variant.position };
    return isAllowed(
      updateDoc(doc(db, 'feeds', id), {
        ...feedUpdate,
        position,
        ...variant.write,
      }),
    );
  }
  const finishedFeed = { liveState: 'finished' };

  test.each(
    Object.entries({
      'a position without coordinates, speed or pace': {
        position: {
          lat: null,
          lon: null,
          speedMps: null,
          isPaused: true,
          pace: { recentSpeedMps: null, terrainEffort: null },
        },
      },
      'a courseLengthM': { position: { courseLengthM: 25_000.5 } },
      'a clock that is years ahead': {
        position: { t: 4e12 },
        write: { sentAt: 4e12 + 0.5 },
      },
      'the last index': {
        position: { index: MAX_POSITION_COUNT - 1 },
        write: { positionCount: MAX_POSITION_COUNT },
      },
      'a higher positionCount after the finish': {
        feed: finishedFeed,
        position: createPosition(5, 0),
      },
    }),
  )('is allowed with %s', async (_, variant) => {
    expect(await canUpdateFeed(variant)).toBe(true);
  });

  test.each(
    Object.entries({
      ...ENDED_RIDES,
      'a closed feed': { feed: { isOpen: false } },
      'a closed feed that it reopens': {
        feed: { isOpen: false },
        write: { isOpen: true },
      },
      'a new position after the finish': { feed: finishedFeed },
      'a changed liveState': { write: finishedFeed },
      'a changed entryId': { write: { entryId: 'other' } },
      'a changed expiresAt': { write: { expiresAt: Timestamp.now() } },
      'an unknown field': { write: { uid: 'owner' } },
      'updatedAt from the client’s clock': {
        write: { updatedAt: Timestamp.now() },
      },
      'no sentAt': { write: { sentAt: deleteField() } },
      'a lower positionCount': { write: { positionCount: 5 } },
      'a lower index': { position: { index: 4 } },
      'an index past the limit': { position: { index: MAX_POSITION_COUNT } },
      'a courseLengthM that is text': { position: { courseLengthM: '25' } },
      'lat > 90': { position: { lat: 90.1 } },
      'lat without lon': { position: { lon: null } },
      'speedMps NaN': { position: { speedMps: NaN } },
      'coordinates while paused': { position: { isPaused: true } },
      'an unknown position field': { position: { hr: 150 } },
      'an incomplete pace': { position: { pace: { recentSpeedMps: 8 } } },
    }),
  )('is refused with %s', async (_, variant) => {
    expect(await canUpdateFeed(variant)).toBe(false);
  });

  test.each(Object.keys(createPosition(6)))(
    'is refused with position.%s missing or text',
    async (field) => {
      const { [field]: _, ...position } = createPosition(6);
      expect(await canUpdateFeed({ write: { position } })).toBe(false);
      expect(await canUpdateFeed({ position: { [field]: '7' } })).toBe(false);
    },
  );
});

describe('a history write', () => {
  async function canWriteChunk(variant) {
    const { id, chunk } = await seedRide(variant);
    const data = { ...chunk, ...variant.write };
    const chunkId = variant.chunkId ?? `${data.rideId}_${data.chunkIndex}`;
    return isAllowed(
      setDoc(doc(db, 'entries', id, 'livePositions', chunkId), data),
    );
  }

  test('is allowed for the last chunk, full of the longest positions', async () => {
    const text = JSON.stringify(createPosition(0)).replace(
      /[\d.]+/g,
      '-0.0000012345678901234567',
    );
    const write = {
      chunkIndex: getChunkIndex(MAX_POSITION_COUNT - 1),
      positions: Array(POSITIONS_PER_CHUNK).fill(text),
    };
    expect(await canWriteChunk({ write })).toBe(true);
  });

  test.each(
    Object.entries({
      ...ENDED_RIDES,
      'an id that is not rideId_chunkIndex': { chunkId: 'ride_1' },
      'a chunkIndex past the limit': {
        write: { chunkIndex: getChunkIndex(MAX_POSITION_COUNT) },
      },
      'a later expiresAt': { write: { expiresAt: Timestamp.fromMillis(4e12) } },
      'an unknown field': { write: { note: '' } },
      'no positions': { write: { positions: [] } },
      'too many positions': {
        write: { positions: Array(POSITIONS_PER_CHUNK + 1).fill('{}') },
      },
      'an oversized position': { write: { positions: ['x'.repeat(24_001)] } },
      'a position that is a map': { write: { positions: [createPosition(0)] } },
    }),
  )('is refused with %s', async (_, variant) => {
    expect(await canWriteChunk(variant)).toBe(false);
  });
});
