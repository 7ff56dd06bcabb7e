import path from 'node:path';

import { createViteConfig } from './createViteConfig';

const root = import.meta.dirname;

export default createViteConfig(path.dirname(root), root);
