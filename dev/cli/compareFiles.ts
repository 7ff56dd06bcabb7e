import { parseArgs } from 'node:util';

import { loadFixes } from '@/dev/cli/loadFixes';
import { printError, printResult } from '@/dev/cli/output';
import type { Fix } from '@/types/track';

const SAMPLE_INTERVAL_MS = 10_000;

/** Plays every fix, and keeps the result of the first and of each at least 10 s after the last one kept. */
export function sampleFixes<Result>(
  fixes: Fix[],
  addFix: (fix: Fix) => Result,
) {
  let nextT = -Infinity;
  return fixes.flatMap((fix) => {
    const result = addFix(fix);
    if (fix.t < nextT) return [];
    nextT = fix.t + SAMPLE_INTERVAL_MS;
    return { elapsedS: (fix.t - fixes[0].t) / 1000, ...result };
  });
}

/** Runs a command whose arguments are a ride and the file that it is measured against. */
export async function compareFiles<Reference>(
  args: string[],
  loadReference: (filePath: string) => Promise<Reference>,
  computeResult: (fixes: Fix[], reference: Reference) => object,
): Promise<void> {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  if (positionals.length !== 2)
    throw new Error(`expected 2 files, received ${positionals.length}`);
  const [filePath, referencePath] = positionals;
  const fixes = await loadFixes(filePath).catch((error) =>
    printError(filePath, error),
  );
  const reference = await loadReference(referencePath).catch((error) =>
    printError(referencePath, error),
  );
  if (fixes && reference) printResult(computeResult(fixes, reference));
}
