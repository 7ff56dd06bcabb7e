import { parseArgs } from 'node:util';

import { range, rollups } from 'd3-array';
import { z } from 'zod';

import { runCases } from '@/__tests__/stress/runCases';
import { SCENARIOS } from '@/__tests__/stress/scenarios';
import { startEmulators } from '@/dev/firebase/startEmulators';

const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  scale: z.coerce.number().positive().max(1).default(1),
  case: z.coerce.number().int().nonnegative().optional(),
});

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      seed: { type: 'string' },
      scale: { type: 'string' },
      case: { type: 'string' },
    },
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  const filters = positionals.length > 0 ? positionals : [''];
  return { ...data, scenarios: filters.flatMap(findScenarios) };
}

function findScenarios(filter) {
  const scenarios = SCENARIOS.filter(({ path }) => path.includes(filter));
  if (scenarios.length > 0) return scenarios;
  const paths = SCENARIOS.map(({ path }) => path);
  throw new Error(`"${filter}" matches none of: ${paths.join(', ')}`);
}

async function runScenario(scenario, { seed, scale, case: onlyCaseIndex }) {
  const startedAt = performance.now();
  const caseIndexes =
    onlyCaseIndex === undefined
      ? range(Math.ceil(scenario.caseCount * scale))
      : [onlyCaseIndex];
  const results = await runCases(
    scenario,
    caseIndexes.map((caseIndex) => ({ seed, scale, caseIndex })),
  );
  const failures = results.filter(({ error }) => error);
  const getMax = (key) =>
    Math.max(...results.map((result) => result[key] ?? 0));

  console.log(
    `${failures.length > 0 ? 'FAIL' : 'ok  '} ${scenario.path}:`,
    `${results.length - failures.length} of ${caseIndexes.length} cases passed`,
    `in ${Math.round((performance.now() - startedAt) / 1000)} s`,
    `(at most ${getMax('cpuS').toFixed(1)} s of CPU and ${getMax('memoryMb')} MB)`,
  );
  const labelCounts = rollups(
    results.flatMap(({ labels = [] }) => labels),
    (labels) => labels.length,
    (label) => label,
  );
  for (const [label, count] of labelCounts.sort())
    console.log(String(count).padStart(10), label);
  for (const { caseIndex, error } of failures) {
    process.exitCode = 1;
    console.log(
      `\n${error}\nRepeat: npm run stress -- ${scenario.path} --seed ${seed} --scale ${scale} --case ${caseIndex}\n`,
    );
  }
}

async function runStressTests() {
  const { scenarios, ...options } = parseOptions();
  const stopEmulators = scenarios.some(({ hasServer }) => hasServer)
    ? await startEmulators()
    : undefined;
  try {
    for (const scenario of scenarios) await runScenario(scenario, options);
  } finally {
    await stopEmulators?.();
  }
}

runStressTests().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
