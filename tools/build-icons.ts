/** Draws the app icon, splash marks and notification icon into assets/: a speech bubble that holds one dot. */

import { chromium } from '@playwright/test';
import { PALETTES } from '../src/ui/tokens';
import { launchOptions } from './samples/browser';

const BUBBLE =
  'M7 3h10a5 5 0 015 5v5a5 5 0 01-5 5h-5l-5 4v-4a5 5 0 01-5-5V8a5 5 0 015-5zm5 4.5a3 3 0 100 6 3 3 0 000-6z';

// `scale` is the share of the image that the mark spans; Android's launcher masks leave the middle half safe.
const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.66, ink: '#ffffff', paper: PALETTES.light.ink },
  { name: 'mark-light', size: 1024, scale: 0.46, ink: PALETTES.dark.ink },
  { name: 'mark-dark', size: 1024, scale: 0.46, ink: PALETTES.light.ink },
  { name: 'notification', size: 96, scale: 1, ink: '#ffffff' },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const { name, size, scale, ink, paper } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;background:${paper ?? 'none'}">
      <svg width="${size * scale}" viewBox="0 0 24 24"><path d="${BUBBLE}" fill="${ink}" fill-rule="evenodd"/></svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !paper });
  }
  await browser.close();
}

void main();
