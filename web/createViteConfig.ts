import { readFileSync } from 'node:fs';
import path from 'node:path';

import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

// Relative imports: the `@` alias does not exist while Vite loads its own config.
import { createTokenCss } from './createTokenCss';
import { THEMES } from '../constants/themes';

const PAGE_NAMES = ['index', 'watch', 'organiser', 'sign-in', 'privacy'];
const TOKEN_MODULE_ID = 'virtual:tokens.css';

const META_ATTRIBUTES = [
  { name: 'viewport', content: 'width=device-width, initial-scale=1' },
  { name: 'referrer', content: 'no-referrer' },
  { name: 'robots', content: 'noindex' },
  ...Object.entries(THEMES).map(([scheme, colors]) => ({
    name: 'theme-color',
    media: `(prefers-color-scheme: ${scheme})`,
    content: colors.screen,
  })),
];

/** Gives every page the app's design tokens and the same head. */
const createPagePlugin = (faviconPath: string): Plugin => ({
  name: 'wheelwake-page',
  resolveId: (id) => (id === TOKEN_MODULE_ID ? `\0${id}` : null),
  load: (id) => (id === `\0${TOKEN_MODULE_ID}` ? createTokenCss() : null),
  transformIndexHtml: () => [
    ...META_ATTRIBUTES.map((attrs) => ({
      tag: 'meta',
      attrs,
      injectTo: 'head' as const,
    })),
    {
      tag: 'link',
      attrs: {
        rel: 'icon',
        href: `data:image/png;base64,${readFileSync(faviconPath, 'base64')}`,
      },
      injectTo: 'head',
    },
    {
      tag: 'noscript',
      children: 'Turn on JavaScript to use Wheelwake.',
      injectTo: 'body',
    },
  ],
});

/** `root` holds one HTML file for each page. The build goes to its `dist` directory. */
export function createViteConfig(
  projectDirectory: string,
  root: string,
): UserConfig {
  return {
    root,
    appType: 'mpa',
    envDir: projectDirectory,
    envPrefix: ['EXPO_PUBLIC_FIREBASE_', 'MAP_TILE_', 'SITE_OPERATOR_'],
    resolve: { alias: { '@': projectDirectory } },
    plugins: [
      react(),
      createPagePlugin(
        path.join(projectDirectory, 'assets/images/favicon.png'),
      ),
    ],
    build: {
      // The Content-Security-Policy allows no data: fonts.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 1000,
      rolldownOptions: {
        input: PAGE_NAMES.map((name) => path.join(root, `${name}.html`)),
      },
    },
  };
}
