import {
  buildTrack,
  createLeg,
  insertPause,
  NOISE,
} from '@/__tests__/helpers/trackBuilder';
import {
  computeReport,
  expectNear,
} from '@/__tests__/unit/analysis/testSupport';
import { runToCompletion } from '@/lib/analysis/coroutine';
import { createTrimPreviewInSteps } from '@/lib/analysis/trimPreview';

const fixes = buildTrack(
  [createLeg(100, 0), createLeg(300, 5, 6), createLeg(600, 0)],
  { noise: NOISE.good },
);
const preview = runToCompletion(createTrimPreviewInSteps(fixes));

test('suggests the range from the first movement to the last', () => {
  expectNear(preview.suggestedRange.trimStartIdx, 100, 2);
  expectNear(preview.suggestedRange.trimEndIdx, 400, 2);
});

test('spaces the profile over time, so that idle stretches have width', () => {
  expect(preview.profile).toHaveLength(300);
  expectNear(preview.profile[25], 250, 3);
  expectNear(preview.profile[75], 295, 3);
  expectNear(preview.profile[125], 340, 3);
});

test('gives a pause no width', () => {
  const paused = runToCompletion(
    createTrimPreviewInSteps(insertPause(fixes, 200, 700)),
  );
  expect(paused.getElapsedAtIdx(251)).toBe(250);
  expect(paused.getFractionAtIdx(251)).toBe(0.5);
  expectNear(paused.getDistanceAtIdx(251), 500, 10);
  expect([-1, 0, 0.5, 1, 2].map(paused.getIdxAtFraction)).toEqual([
    0, 0, 251, 501, 501,
  ]);
});

test.each([
  [100, 400],
  [50, 250],
  [233, 377],
  [300, 900],
  [600, 900],
])('agrees with the report of fixes %d to %d', (trimStartIdx, trimEndIdx) => {
  const totals = preview.getTotals({ trimStartIdx, trimEndIdx });
  const { summary } = computeReport(fixes.slice(trimStartIdx, trimEndIdx + 1));
  expect(totals.elapsedTimeS).toBe(summary.elapsedTimeS);
  expect(totals.movingTimeS).toBe(summary.movingTimeS);
  expectNear(totals.distanceM, summary.distanceM, 2);
  expectNear(totals.elevGainM, summary.elevGainM, 2);
});
