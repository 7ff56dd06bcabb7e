import { createRequire } from 'node:module';

import { serveFunctions } from '@/__tests__/stress/network';
import { createSeededRandom } from '@/__tests__/stress/random';
import { SCENARIOS } from '@/__tests__/stress/scenarios';

const MAX_ERROR_LENGTH = 3000;

async function serveCases({ path, hasServer }) {
  if (hasServer) await serveFunctions();
  const { runCase } = createRequire(__filename)(`./${path}`);

  process.on('message', async ({ seed, scale, caseIndex }) => {
    const initialCpuUsage = process.cpuUsage();
    const random = createSeededRandom(`${seed} ${path} ${caseIndex}`);
    const result = await runCase(random, scale).then(
      (labels) => ({ labels }),
      (error) => ({
        error: String(error?.stack ?? error).slice(0, MAX_ERROR_LENGTH),
      }),
    );
    const { user, system } = process.cpuUsage(initialCpuUsage);
    process.send({
      ...result,
      cpuS: (user + system) / 1e6,
      memoryMb: Math.round(process.resourceUsage().maxRSS / 1024),
    });
  });
  process.send({});
}

process.on('disconnect', () => process.exit());
void serveCases(SCENARIOS.find(({ path }) => path === process.argv[2]));
