import assert from 'node:assert/strict';

import { range } from 'd3-array';

import { toElapsedS } from '@/__tests__/helpers/livePhone';
import { createFix } from '@/__tests__/helpers/testPhone';
import { POSITION_INTERVAL_MS } from '@/lib/contracts/feed';

/** A finished ride has a position for each interval from its first fix, and one at its last. */
export function assertCompleteTrack({ event, positions, feed }, firstS, lastS) {
  const expectedTimesS = [
    ...range(firstS, lastS, POSITION_INTERVAL_MS / 1000),
    lastS,
  ];
  assert.deepEqual(
    positions.map((position) => [
      position.index,
      toElapsedS(position),
      position.lat,
    ]),
    expectedTimesS.map((timeS, index) => [index, timeS, createFix(timeS).lat]),
  );
  assert.equal(feed.liveState, 'finished');
  assert.equal(feed.positionCount, positions.length);
  assert.deepEqual(feed.position, {
    ...positions.at(-1),
    courseLengthM: event.lengthM,
  });
}
