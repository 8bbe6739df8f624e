import { readFileSync } from 'node:fs';

import { seed } from '../../tools/samples/browser';
import { expect, planned, test, TODAY } from './app';

const NOT_SAVED = /could not be saved/;
const FIRST_BACKUP = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

test('five years move to a fresh install, and a cut-off file changes nothing', async ({ app, page }) => {
  const settings = { targetLang: 'ja', theme: 'dark' };
  await app.start({ days: 'c'.repeat(1826), journal: '今日の言葉 🌱', settings }, { path: '/settings' });
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('backup')]);
  expect(download.suggestedFilename()).toBe(`daily-word-${TODAY}.json`);
  const backup = readFileSync(await download.path(), 'utf8');

  await seed(page, {});
  await page.goto('/');
  await app.pickBackup(backup.slice(0, -900));
  await expect(app('notice')).toContainText('cut off');
  expect(await app.everything()).toEqual({});

  await app.pickBackup(`\ufeff${JSON.stringify(JSON.parse(backup), null, '\t').replaceAll('\n', '\r\n')}`);
  await expect(page.getByRole('dialog')).toContainText('Days: 1826. Journal entries: 1826.');
  await app.tap('confirm');
  await expect(app('streak-today')).toHaveText('1826');
  await page.goto('/day/2022-01-07');
  await expect(app('word')).toHaveText(planned(0).forms.ja.text);
  await expect(app('journal-text')).toHaveText('今日の言葉 🌱');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 14, 14)');
});

test('a foreign or newer file is refused with the reason', async ({ app }) => {
  await app.start({ days: 'cc' }, { path: '/settings' });
  await expect(app('restore')).toBeVisible();
  const before = await app.everything();
  await app.pickBackup('{"name":"recipes"}');
  await expect(app('notice')).toContainText('not a Daily Word backup');
  await app.pickBackup(JSON.stringify({ ...JSON.parse(FIRST_BACKUP), version: 99 }));
  await expect(app('notice')).toContainText('newer version');
  expect(await app.everything()).toEqual(before);
});

test('damaged days are set aside and reported, and never look like a fresh install', async ({
  app,
  page,
}) => {
  await app.start({ days: 'ccccc' }, { path: '/metadata.json' });
  const stored = await app.everything();
  const damaged = stored['dailyword.a.days'].slice(0, -300);
  await seed(page, { ...stored, 'dailyword.a.days': damaged });
  await page.goto('/calendar');
  await expect(app('notice')).toContainText('damaged');
  await expect(app('streak-longest')).toHaveText('5');
  expect(Object.values(await app.everything())).toContain(damaged);
});

test('data from a newer version is left untouched', async ({ app, page }) => {
  await app.start({ days: 'cc', last: '2027-01-05' }, { path: '/metadata.json' });
  const newer = { ...(await app.everything()), 'dailyword.a.days': '{"version":99,"data":{}}' };
  await seed(page, newer);
  await page.goto('/');
  await expect(page.getByText('saved by a newer version')).toBeVisible();
  expect(await app.everything()).toEqual(newer);
});

test.describe('on a full disk', () => {
  test.use({ permissions: ['microphone'] });

  /** The step must fail aloud and change nothing. Then there is room again. */
  async function refuses(app, step) {
    const before = [await app.everything(), await app.audioFiles()];
    await app.setFull(true);
    await step();
    await expect(app('notice')).toHaveText(NOT_SAVED);
    expect([await app.everything(), await app.audioFiles()]).toEqual(before);
    await app.setFull(false);
  }

  test('onboarding keeps its answers', async ({ app }) => {
    await app.start();
    await app.tap('choice-es', 'next', 'next', 'choice-travel', 'next', 'next');
    await refuses(app, () => app.tap('finish'));
    await app.tap('finish');
    await expect(app('word')).toHaveText(planned(0).forms.es.text);
  });

  test('a new day shows no word that was not saved', async ({ app, page }) => {
    await app.start({ days: 'c' });
    await expect(app('learned')).toBeVisible();
    await refuses(app, () => page.clock.fastForward('24:00:00'));
    await expect(app('word')).toBeHidden();
    await app.tap('retry');
    await expect(app('word')).toHaveText(planned(1).forms.es.text);
  });

  test('Mark learned claims nothing', async ({ app }) => {
    await app.start({ days: 'cv' });
    await expect(app('word')).toBeVisible();
    await refuses(app, () => app.tap('mark-learned'));
    await expect(app('streak-today')).toHaveText('1');
    await app.learn();
    await expect(app('notice')).toBeHidden();
  });

  test('the journal keeps the text', async ({ app }) => {
    await app.start({ days: 'v', journal: 'first' }, { path: `/journal/${TODAY}` });
    await app('journal-input').fill('second');
    await refuses(app, () => app.tap('journal-save'));
    await app.tap('journal-save');
    await expect.poll(() => app.stored('journal.2027-01')).toMatchObject([{ text: 'second' }]);
  });

  test('earlier takes stay, whether recording or deleting', async ({ app }) => {
    await app.start({ days: 'v' }, { path: `/practice/${TODAY}` });
    await app.record();
    await expect(app('take')).toHaveCount(1);
    await refuses(app, app.record);
    await app.tap('notice-close');
    await refuses(app, () => app.tap('take-delete'));
    await expect(app('take')).toHaveCount(1);
  });

  test('a setting stays as it was', async ({ app }) => {
    await app.start({ days: 'v' }, { path: '/settings' });
    await expect(app('theme-system')).toBeChecked();
    await refuses(app, () => app.tap('theme-dark'));
    await expect(app('theme-system')).toBeChecked();
  });

  test('a restore leaves the old data', async ({ app }) => {
    await app.start({ days: 'cc' }, { path: '/settings' });
    await app.pickBackup(FIRST_BACKUP);
    await refuses(app, () => app.tap('confirm'));
  });
});
