import * as fc from 'fast-check';

import { moveTrimHandle } from '@/app/report/trimRange';

test('any sequence of handle moves leaves a valid trim range', () => {
  const movesArbitrary = fc.array(
    fc.tuple(
      fc.constantFrom('start', 'end'),
      fc.integer({ min: -50, max: 150 }),
    ),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 11, max: 100 }),
      movesArbitrary,
      (fixCount, moves) => {
        const { trimStartIdx, trimEndIdx } = moves.reduce(
          (range, [handle, idx]) =>
            moveTrimHandle(range, handle, idx, fixCount),
          { trimStartIdx: 0, trimEndIdx: fixCount - 1 },
        );
        expect(trimStartIdx).toBeGreaterThanOrEqual(0);
        expect(trimEndIdx).toBeLessThan(fixCount);
        expect(trimEndIdx - trimStartIdx).toBeGreaterThanOrEqual(10);
      },
    ),
    { seed: 1 },
  );
});
