/** Draws docs/screens.png for the README, from the web build in dist/. */

import { chromium } from '@playwright/test';

import { installVoices, launchOptions, seed, serve } from './samples/browser';
import { storedSample, type Sample } from './samples/history';

const DAYS = `${'cccccclccccc.cccccvcc'.repeat(3)}cccccc`;
const SHOTS: { path: string; dark?: boolean; sample: Partial<Sample> }[] = [
  { path: '/', sample: { settings: { targetLang: 'ja' } } },
  { path: '/calendar', dark: true, sample: {} },
  { path: '/practice/2027-01-27', sample: { takesPerDay: 1 } },
  { path: '/words', dark: true, sample: { purposes: ['food'], settings: { targetLang: 'th' } } },
];

async function main(): Promise<void> {
  const [server, browser] = await Promise.all([serve('dist'), chromium.launch(launchOptions())]);
  const images: string[] = [];
  for (const { path, dark, sample } of SHOTS) {
    const page = await browser.newPage({
      viewport: { width: 360, height: 800 },
      deviceScaleFactor: 1.5,
      colorScheme: dark ? 'dark' : 'light',
      timezoneId: 'UTC',
    });
    await page.clock.install({ time: new Date('2027-01-27T09:00Z') });
    await installVoices(page, ['ja-JP', 'es-MX']);
    await seed(page, storedSample({ last: '2027-01-27', days: `${DAYS}v`, ...sample }), server.url);
    await page.goto(server.url + path, { waitUntil: 'networkidle' });
    images.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`);
  }
  const sheet = await browser.newPage({ deviceScaleFactor: 1.5, viewport: { width: 1600, height: 900 } });
  await sheet.setContent(`<style>main { display: inline-flex; gap: 24px }
    img { width: 360px; border: 2px solid #808080; border-radius: 28px }</style><main>${images.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: 'docs/screens.png', omitBackground: true });
  await browser.close();
  server.close();
}

void main();
