import { packOnDisk } from '../../tools/samples/packFiles';
import { expect, planned, test, TODAY } from './app';

const spanish = (index, purpose) => planned(index, purpose).forms.es.text;

test('onboarding leads to a first word that can be learned and seen on the calendar', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap('choice-es', 'next');
  await expect(app('choice-es')).toBeHidden();
  await expect(app('choice-en')).toBeChecked();
  await app.tap('next', 'choice-food', 'next', 'back', 'choice-travel', 'next');
  await expect(app('choice-1')).toBeChecked();
  await app.tap('next');
  await expect(app('reminder-time')).toHaveValue('09:00');
  await app.tap('finish');

  await expect(app('word')).toHaveText(spanish(0));
  await expect(app('translation')).toHaveText(planned(0).forms.en.text);
  await expect(app('level')).toHaveText('Level 1');
  await app.learn();
  await page.reload();
  await app.tap('tab-calendar');
  await expect(app(`day-${TODAY}`)).toHaveAccessibleName('January 6, 2027, completed');
  await app.tap('tab-settings');
  await expect(app('reminder')).not.toBeChecked();
  expect(await app.stored('settings')).toMatchObject({ reminderOn: false });
});

test('the word stays all day, and the next day brings the next', async ({ app }) => {
  await app.start({ days: 'c', last: '2027-01-05' });
  for (const time of ['09:01', '15:00', '23:58']) {
    await expect(app('word')).toHaveText(spanish(1));
    await app.reopenAt(`${TODAY}T${time}Z`);
  }
  await app.learn();
  expect(await app.stored('progress')).toEqual([{ purpose: 'travel', nextSeq: 3, currentLevel: 1 }]);
  await app.reopenAt('2027-01-07T07:00Z');
  await expect(app('word')).toHaveText(spanish(2));
});

test('a skipped day ends the streak and shows as missed', async ({ app }) => {
  await app.start({ days: 'ccc', last: '2027-01-04' });
  await app.learn();
  await app.tap('tab-calendar');
  await expect(app('streak-current')).toHaveText('1');
  await expect(app('streak-longest')).toHaveText('3');
  await expect(app('learned-total')).toHaveText('4');
  await expect(app('day-2027-01-05')).toHaveAccessibleName(/, missed$/);
  await expect(app('day-2027-01-07')).toBeDisabled();
  await app.tap('day-2027-01-05');
  await expect(app('back')).toBeVisible();
  await expect(app('mark-learned')).toBeHidden();
});

test('a day marked late counts as learned but mends no streak', async ({ app }) => {
  await app.start({ days: 'ccvc' }, { path: '/calendar' });
  await app.tap('day-2027-01-05');
  await app.learn();
  await app.tap('back');
  await expect(app('day-2027-01-05')).toHaveAccessibleName(/, completed late$/);
  await expect(app('streak-current')).toHaveText('1');
  await expect(app('learned-total')).toHaveText('4');
});

test('midnight brings one new word, and an open draft saves to its own date', async ({ app, page }) => {
  await app.start({ days: 'c' }, { at: `${TODAY}T23:55Z` });
  await app.tap('reflect');
  await app('journal-input').fill('before midnight');
  await page.clock.fastForward('06:00');
  await expect.poll(() => app.stored('days')).toHaveLength(2);
  await app.tap('journal-save');
  await expect(app('word')).toHaveText(spanish(1));
  await expect(app('streak-today')).toHaveText('1');
  expect(await app.stored('journal.2027-01')).toMatchObject([{ date: TODAY, text: 'before midnight' }]);
  await page.clock.fastForward('24:00:00');
  await expect(app('word')).toHaveText(spanish(2));
});

test('flying west with the app open shows the date already lived and keeps the streak', async ({
  app,
  page,
}) => {
  await app.start({ days: 'c', last: '2027-01-09' }, { at: '2027-01-10T09:00+09:00', zone: 'Asia/Tokyo' });
  await app.learn();
  await app.moveTo('Pacific/Honolulu');
  await page.clock.fastForward('00:20');
  await expect(app('word')).toHaveText(spanish(0));
  await expect(app('streak-today')).toHaveText('2');
  expect(await app.stored('days')).toHaveLength(2);
});

test('flying east over the date line breaks nothing', async ({ app }) => {
  await app.start({ days: 'c' }, { at: '2027-02-16T09:00-08:00', zone: 'America/Los_Angeles' });
  await app.learn();
  await app.moveTo('Pacific/Auckland');
  await app.reopenAt('2027-02-18T21:30+13:00');
  await app.learn();
  await app.tap('tab-calendar');
  await expect(app('streak-current')).toHaveText('2');
  await expect(app('day-2027-02-17')).toHaveAccessibleName(/, skipped by travel$/);
});

test('two tabs opened at once share one word', async ({ app, context }) => {
  await app.start({ days: 'c', last: '2027-01-05' }, { path: '/metadata.json' });
  const tabs = await Promise.all([context.newPage(), context.newPage()]);
  await Promise.all(tabs.map((tab) => tab.goto('/')));
  for (const tab of tabs) await expect(tab.getByTestId('word')).toHaveText(spanish(1));
  for (const tab of tabs) await tab.getByTestId('mark-learned').dblclick();
  await expect.poll(() => app.stored('streak')).toMatchObject({ current: 2 });
  expect(await app.stored('days')).toHaveLength(2);
});

test('opening the app reads one pack and no journal', async ({ app, page }) => {
  const packs = [];
  page.on('request', (request) => request.url().endsWith('.pack') && packs.push(request.url()));
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.reads = [];
    Storage.prototype.getItem = function (key) {
      window.reads.push(key);
      return getItem.call(this, key);
    };
  });
  await app.start({ days: 'c'.repeat(90), last: '2027-01-05', purposes: ['food', 'work'], journal: 'note' });
  await app.learn();
  expect(packs).toEqual([expect.stringContaining('/work.')]);
  const reads = await page.evaluate(() => window.reads.join());
  expect(reads).toContain('days');
  expect(reads).not.toMatch(/journal|recordings/);
});

test('from its first frame on, the word is on screen once, in its own font, and never moves', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.states = new Set();
    const look = () => {
      const words = [...document.querySelectorAll('[data-testid=word]')];
      const state = words.map((word) => [
        word.getBoundingClientRect(),
        document.fonts.check('1px NotoSansJP-Medium'),
      ]);
      if (words.length > 0 || window.states.size > 0) window.states.add(JSON.stringify(state));
    };
    // Observers run once React has finished a change, which is the soonest that it could be painted.
    new MutationObserver(look).observe(document, { childList: true, subtree: true });
  });
  await app.start({ days: 'v', settings: { targetLang: 'ja' } }, { voices: ['ja-JP'] });
  await expect(app('word')).toBeVisible();
  await app('mark-learned').hover();
  expect(await page.evaluate(() => [...window.states].map(JSON.parse))).toEqual([
    [[expect.anything(), true]],
  ]);
});

test.describe('at the end of a topic', () => {
  const levelFive = packOnDisk('travel').plan.filter(({ level }) => level === 5);
  const finished = { days: 'c'.repeat(levelFive.length), last: '2027-01-05', settings: { level: 5 } };

  test('a restart serves level 1 at once', async ({ app, page }) => {
    await app.start(finished);
    await expect(page.getByText('Topic complete')).toBeVisible();
    await app.tap('restart');
    await expect(app('word')).toHaveText(spanish(0));
    await expect(app('streak-today')).toHaveText(String(levelFive.length));
  });

  test('another purpose serves its word at once', async ({ app }) => {
    await app.start(finished);
    await app.tap('another-purpose', 'choice-academic');
    await app.learn();
    expect((await app.stored('days')).at(-1)).toMatchObject({ date: TODAY, purpose: 'academic', level: 5 });
  });
});
