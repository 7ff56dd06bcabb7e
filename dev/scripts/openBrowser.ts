import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

function getOpenCommand(): string {
  if (process.env.BROWSER) return process.env.BROWSER;
  if (process.platform === 'darwin') return 'open';
  if (process.platform === 'win32') return 'explorer';
  const hasDisplay = process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
  return hasDisplay ? 'xdg-open' : 'none';
}

/** Opens `url` once it responds. Expo does not do so in headless mode. BROWSER=none disables it. */
export async function openBrowser(url: string): Promise<void> {
  const command = getOpenCommand();
  if (command === 'none') return;
  while (!(await fetch(url).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  spawn(command, [url], { stdio: 'ignore', detached: true })
    .on('error', () => console.log(`Open ${url} in a browser.`))
    .unref();
}
