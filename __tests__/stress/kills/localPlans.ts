import { planImport } from '@/__tests__/stress/kills/import';
import { planMigration } from '@/__tests__/stress/kills/migration';
import { planRecording } from '@/__tests__/stress/kills/recording';
import { createSeededRandom } from '@/__tests__/stress/random';

const PLANNERS = {
  recording: planRecording,
  import: planImport,
  migration: planMigration,
};

/** The same `seed` gives the same plan in every process. */
export function createLocalPlan(seed) {
  const random = createSeededRandom(seed);
  const name = random.pickItem(Object.keys(PLANNERS));
  return { name, ...PLANNERS[name](random) };
}
