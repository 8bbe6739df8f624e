import { expect, planned, test, TODAY } from './app';

test('a new target language shows the same word at once', async ({ app }) => {
  await app.start({ days: 'cv' }, { path: '/settings' });
  await app.tap('setting-targetLang', 'choice-ko', 'cancel', 'setting-targetLang', 'choice-ja', 'confirm');
  await app.tap('tab-today');
  await expect(app('word')).toHaveText(planned(1).forms.ja.text);
  await expect(app('pronunciation')).toHaveText(planned(1).forms.ja.romanisation);
  await app.tap('tab-calendar', 'day-2027-01-05');
  await expect(app('word')).toHaveText(planned(0).forms.es.text);
});

test('choosing the other side’s language swaps the two, interface and all', async ({ app }) => {
  await app.start({ days: 'v' }, { path: '/settings' });
  await app.tap('setting-refLang', 'choice-es', 'confirm', 'tab-today');
  await expect(app('word')).toHaveText(planned(0).forms.en.text);
  await expect(app('tab-today')).toHaveText('Hoy');
});

test('a new purpose and level apply from tomorrow', async ({ app }) => {
  await app.start({ days: 'v' }, { path: '/settings' });
  await app.tap(
    'setting-purpose',
    'choice-work',
    'confirm',
    'setting-level',
    'choice-2',
    'confirm',
    'tab-today',
  );
  await expect(app('word')).toHaveText(planned(0).forms.es.text);
  await app.reopenAt('2027-01-07T09:00Z');
  await expect(app('word')).toHaveText(planned(366, 'work').forms.es.text);
});

test('the chosen theme and speech speed are kept', async ({ app, page }) => {
  await app.start({ days: 'v' }, { path: '/settings', voices: ['es-MX'] });
  await app.tap('theme-dark', 'speed-slow');
  await expect(app('speed-slow')).toBeChecked();
  await page.goto('/');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 14, 14)');
  await app.tap('play', 'play-normal');
  await expect.poll(app.spoken).toHaveLength(2);
  const [usual, normal] = await app.spoken();
  expect(usual.rate).toBeLessThan(normal.rate);
});

test('what only a phone can do says so in place', async ({ app, page }) => {
  await app.start({ days: 'v' }, { path: '/settings' });
  await expect(app('reminder')).toBeDisabled();
  await expect(app('live-activity')).toBeDisabled();
  await expect(page.getByText('only in the installed phone app')).toHaveCount(2);
});

test.describe('Delete all data', () => {
  test.use({ permissions: ['microphone'] });

  test('needs the typed word, leaves nothing and returns to onboarding', async ({ app }) => {
    await app.start({ days: 'cccv', journal: 'note' });
    await app.tap('practice');
    await app.record();
    await expect(app('take')).toHaveCount(1);
    await app.tap('back', 'tab-settings', 'delete-all');
    await expect(app('confirm')).toBeDisabled();
    await app('delete-input').fill('delete ');
    await app.tap('confirm', 'choice-fr');
    expect([await app.everything(), await app.audioFiles()]).toEqual([{}, []]);

    await app.tap('next', 'next', 'choice-food', 'next', 'next', 'finish');
    await expect(app('word')).toHaveText(planned(0, 'food').forms.fr.text);
    await app.tap('tab-calendar');
    await expect(app('learned-total')).toHaveText('0');
    await expect(app('streak-longest')).toHaveText('0');
    await expect(app('day-2027-01-05')).toBeDisabled();
    await expect(app(`day-${TODAY}`)).toHaveAccessibleName(/, viewed$/);
  });
});
