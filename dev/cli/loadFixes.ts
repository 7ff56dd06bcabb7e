import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { assertFileSize } from '@/lib/formats/limits';
import type { Fix } from '@/types/track';

export async function loadBytes(filePath: string): Promise<Uint8Array> {
  assertFileSize((await stat(filePath)).size);
  return readFile(filePath);
}

/** Imports on demand, so that a ride file does not wait for SQLite, nor a trace for the readers. */
export async function loadFixes(filePath: string): Promise<Fix[]> {
  const bytes = await loadBytes(filePath);

  if (extname(filePath).toLowerCase() === '.jsonl') {
    const { parseTrace } = await import('@/dev/trace/parseTrace');
    const { replayTrace } = await import('@/dev/trace/replayTrace');
    return replayTrace(parseTrace(new TextDecoder().decode(bytes)));
  }
  const { readRideFile } = await import('@/lib/formats/readRideFile');
  return readRideFile(bytes).fixes;
}
