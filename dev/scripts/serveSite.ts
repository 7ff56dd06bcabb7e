import { EMULATOR_ORIGINS } from '@/dev/firebase/emulatorSettings';
import firebaseConfig from '@/firebase.json';

// The warning is about a config loader that this project does not use.
process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';

const VITE_CONFIG = {
  configFile: 'dev/web/vite.config.mts',
  logLevel: 'warn',
  clearScreen: false,
} as const;

/** The headers that Hosting sends with every page. The CSP also admits the emulators. */
function getHostingHeaders(): Record<string, string> {
  return Object.fromEntries(
    firebaseConfig.hosting.headers
      .filter(({ source }) => source === '**')
      .flatMap(({ headers }) => headers)
      .map(({ key, value }) => [
        key,
        value.replace(
          'connect-src',
          `connect-src ${EMULATOR_ORIGINS.join(' ')}`,
        ),
      ]),
  );
}

/** Hot reloading needs inline scripts, so this server sends no CSP. */
export async function serveSiteSource(port: number): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    ...VITE_CONFIG,
    server: { port, strictPort: true },
  });
  await server.listen();
}

export async function serveSiteBuild(
  port: number,
  outputDirectory: string,
): Promise<void> {
  const { build, preview } = await import('vite');
  const config = {
    ...VITE_CONFIG,
    build: { outDir: outputDirectory, emptyOutDir: true },
    preview: { port, strictPort: true, headers: getHostingHeaders() },
  };
  await build(config);
  await preview(config);
}
