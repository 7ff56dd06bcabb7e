import path from 'node:path';

import { createViteConfig } from '../../web/createViteConfig';

const root = import.meta.dirname;

export default {
  ...createViteConfig(path.join(root, '../..'), root),
  // No production setting reaches the dev pages, so they request no map tile.
  envPrefix: [],
};
