import { build } from 'esbuild';
import { mkdir, readFile, writeFile } from 'node:fs/promises';

const { outputFiles } = await build({
  entryPoints: ['src/index.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  write: false,
});
const [{ path, text }] = outputFiles;

// Any write makes a running emulator restart every function.
if (text !== (await readFile(path, 'utf8').catch(() => null))) {
  await mkdir('dist', { recursive: true });
  await writeFile(path, text);
}
