/** The production web build in a browser. Every test also fails on an uncaught error or a request to another origin. */
import { test as base, expect } from '@playwright/test';

import { installVoices, seed, serve } from '../../tools/samples/browser';
import { storedSample } from '../../tools/samples/history';
import { packOnDisk } from '../../tools/samples/packFiles';

export { expect };
export const TODAY = '2027-01-06';

export function planned(index, purpose = 'travel') {
  const pack = packOnDisk(purpose);
  return pack.word(pack.plan[index].id);
}

function drive(page, devtools) {
  const app = Object.assign((testId) => page.getByTestId(testId).filter({ visible: true }), {
    /** With no sample, this is a fresh install. */
    async start(sample = null, { path = '/', at = `${TODAY}T09:00Z`, zone = 'UTC', voices } = {}) {
      await app.moveTo(zone);
      await page.clock.install({ time: new Date(at) });
      if (voices) await installVoices(page, voices);
      await seed(page, sample ? storedSample({ last: TODAY, ...sample }) : {});
      await page.goto(path);
    },
    moveTo: (timezoneId) => devtools.send('Emulation.setTimezoneOverride', { timezoneId }),
    async reopenAt(instant, path = '/') {
      await page.goto('/metadata.json');
      await page.clock.setSystemTime(new Date(instant));
      await page.goto(path);
    },
    async tap(...testIds) {
      for (const testId of testIds) await app(testId).click();
    },
    async learn() {
      await app.tap('mark-learned');
      await expect(app('learned')).toBeVisible();
    },
    everything: () => page.evaluate(() => ({ ...localStorage })),
    stored: async (name) => JSON.parse((await app.everything())[`dailyword.a.${name}`] ?? '{}').data,
    spoken: () => page.evaluate(() => window.spoken),
    /** Makes every write fail as on a full disk, or work again. */
    setFull: (full) =>
      page.evaluate((full) => {
        window.writers ??= [Storage.prototype.setItem, IDBObjectStore.prototype.put];
        const refuse = () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        };
        [Storage.prototype.setItem, IDBObjectStore.prototype.put] = full ? [refuse, refuse] : window.writers;
      }, full),
    audioFiles: () =>
      page.evaluate(async () => {
        if ((await indexedDB.databases()).length === 0) return [];
        const result = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await result(indexedDB.open('dailyword'));
        return result(database.transaction('takes').objectStore('takes').getAllKeys());
      }),
    async record() {
      await app.tap('record');
      await expect(app('recording')).toHaveText(/[1-9]\.\d/);
      await app.tap('record');
      await expect(app('recording')).toBeHidden();
    },
    async pickBackup(text) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('restore')]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },
  });
  return app;
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture’s needs from this pattern.
    async ({}, provide) => {
      const server = await serve('dist');
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  devtools: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),
  app: async ({ page, context, devtools, baseURL }, provide) => {
    const faults = [];
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== baseURL) faults.push(`request to ${url}`);
    });
    page.on('pageerror', (error) => faults.push(error.stack));
    await provide(drive(page, devtools));
    expect(faults).toEqual([]);
  },
});
