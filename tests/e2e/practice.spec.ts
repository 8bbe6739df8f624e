import { expect, test, TODAY } from './app';

const takes = (app) => app.stored('recordings.2027-01');

test('a denied microphone is explained, and listening still works', async ({ app }) => {
  await app.start({ days: 'v' }, { voices: ['es-MX'] });
  await app.tap('practice', 'record');
  await expect(app('microphone-denied')).toBeVisible();
  await app.tap('open-settings', 'play');
  await expect.poll(app.spoken).toHaveLength(1);
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test.beforeEach(async ({ app, page }) => {
    await page.addInitScript(() => {
      const { mediaDevices } = navigator;
      const open = mediaDevices.getUserMedia.bind(mediaDevices);
      const { play } = HTMLMediaElement.prototype;
      Object.assign(window, { streams: [], played: 0 });
      mediaDevices.getUserMedia = async (wanted) =>
        window.streams[window.streams.push(await open(wanted)) - 1];
      HTMLMediaElement.prototype.play = function () {
        this.addEventListener('pause', () => (window.played += 1), { once: true });
        return play.call(this);
      };
    });
    await app.start({ days: 'v' }, { voices: ['es-MX'] });
    await app.tap('practice');
  });

  const listening = (page) => page.evaluate(() => window.streams.some((stream) => stream.active));

  test('a fourth take replaces the oldest, file and all', async ({ app }) => {
    for (const count of [1, 2, 3]) {
      await app.record();
      await expect(app('take')).toHaveCount(count);
    }
    const [oldest, ...newer] = await takes(app);
    await app.record();
    await expect.poll(() => takes(app)).toEqual([...newer, expect.not.objectContaining({ id: oldest.id })]);
    await expect(app('take')).toHaveCount(3);
    await expect.poll(app.audioFiles).toEqual((await takes(app)).map((take) => take.fileName).sort());
  });

  test('a take outlives a reload, plays after the reference, and can be deleted', async ({ app, page }) => {
    await app.record();
    await expect(app('take')).toHaveCount(1);
    await page.goto(`/day/${TODAY}`);
    await app.tap('take-compare');
    await expect.poll(() => page.evaluate(() => [window.spoken.length, window.played])).toEqual([1, 1]);
    await app.tap('take-delete');
    await expect(app('take')).toHaveCount(0);
    await expect.poll(app.audioFiles).toEqual([]);
    await expect(app('notice')).toBeHidden();
  });

  test('recording stops by itself at ten seconds', async ({ app, page }) => {
    await app.tap('record');
    await expect(app('take')).toHaveCount(1, { timeout: 30_000 });
    const [{ durationMs, bars }] = await takes(app);
    expect(durationMs).toBe(10_000);
    expect(Math.max(...bars)).toBeGreaterThan(0);
    expect(await listening(page)).toBe(false);
  });

  test('a take that is too short saves nothing and says why', async ({ app, page }) => {
    await page.clock.pauseAt(new Date(`${TODAY}T10:00Z`));
    await app.tap('record');
    await expect(app('recording')).toBeVisible();
    await app.tap('record');
    await expect(app('notice')).toContainText('too short');
    expect(await app.audioFiles()).toEqual([]);
  });

  test('leaving the screen stops the microphone', async ({ app, page }) => {
    await app.tap('record');
    await expect(app('recording')).toBeVisible();
    expect(await listening(page)).toBe(true);
    await app.tap('back');
    await expect.poll(() => listening(page)).toBe(false);
  });

  test('so does leaving the app', async ({ app, page }) => {
    await app.tap('record');
    await expect(app('recording')).toBeVisible();
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(app('recording')).toBeHidden({ timeout: 5000 });
    expect(await listening(page)).toBe(false);
  });
});
