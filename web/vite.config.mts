import path from 'node:path';

import { mergeConfig } from 'vite';

import { createViteConfig } from './createViteConfig';
import { releasePlugin } from './releasePlugin';

const root = import.meta.dirname;

export default mergeConfig(createViteConfig(path.dirname(root), root), {
  plugins: [releasePlugin],
});
