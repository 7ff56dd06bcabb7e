import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { BRAND, THEMES } from '@/constants/themes';
import playwrightConfig from '@/playwright.config';

const ICON_BACKGROUND = `linear-gradient(200deg, ${THEMES.light.screenRaised}, ${BRAND.accent} 50%, ${THEMES.light.tabBar})`;
/** Android may crop an adaptive icon to a circle of 66 of its 108 dp. */
const ADAPTIVE_SCALE = 0.54;

/** `scale` is the width of the mark as a fraction of `size`. */
const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.82, background: ICON_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, scale: ADAPTIVE_SCALE },
  {
    name: 'monochrome-icon',
    size: 1024,
    scale: ADAPTIVE_SCALE,
    color: 'white',
  },
  { name: 'notification-icon', size: 96, scale: 1, color: 'white' },
  { name: 'splash-icon', size: 640, scale: 1 },
  { name: 'favicon', size: 64, scale: 0.94, background: BRAND.accent },
  { name: 'logo-mark', size: 144, scale: 1 },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const image of IMAGES) {
    const { size, scale, color = BRAND.companion, background = 'none' } = image;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
        svg { width: ${size * scale}px; color: ${color}; }
      </style>
      ${logo}`);
    await page.screenshot({
      path: `assets/images/${image.name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
