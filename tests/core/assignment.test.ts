import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/core/dates';
import { countLearned } from '../../src/core/day';
import { comingDays } from '../../src/core/snapshot';
import { createPhone, smallPlan } from '../support/phone';

async function nextDays(phone, count) {
  const served = [];
  for (let day = 0; day < count; day++) {
    served.push(await phone.at(addDays(phone.now.date, 1)).word());
    await phone.complete();
  }
  return served;
}

describe('the daily word', () => {
  it('stays the same all day, however often the app is restarted', async () => {
    const phone = await createPhone().onboard();
    const before = await phone.open();
    await phone.relaunch().open();
    expect(await phone.relaunch().open()).toEqual(before);
    expect(before.progress).toEqual([{ purpose: 'travel', nextSeq: 2, currentLevel: 1 }]);
  });

  it('advances by one however many days were skipped', async () => {
    const phone = await createPhone().onboard();
    expect(await phone.at('2027-03-01').word()).toBe('travel-2');
    expect((await phone.open()).days.size).toBe(2);
  });

  it('starts at the chosen level and rises through the next', async () => {
    const phone = await createPhone().onboard({ level: 3 });
    expect([await phone.word(), ...(await nextDays(phone, 3))]).toEqual([
      'travel-7',
      'travel-8',
      'shared-9',
      'travel-10',
    ]);
    expect((await phone.open()).progress[0]).toMatchObject({ currentLevel: 4, nextSeq: 11 });
  });

  it('is only assigned, not viewed, when the app opens on another screen', async () => {
    const phone = await createPhone().onboard();
    expect((await phone.data.open(false)).learner.days.get('2027-01-06').status).toBe('assigned');
    expect((await phone.open()).days.get('2027-01-06').status).toBe('viewed');
  });

  it('is assigned and completed once when asked twice at the same moment', async () => {
    const phone = (await createPhone().onboard()).at('2027-01-07');
    const [, , first, second] = await Promise.all([
      phone.open(),
      phone.open(),
      phone.complete(),
      phone.complete(),
    ]);
    expect(second).toEqual(first);
    expect([...second.days.values()].map((entry) => entry.wordId)).toEqual(['travel-1', 'travel-2']);
  });

  it('neither repeats nor skips when a release reorders the pack', async () => {
    const phone = await createPhone().onboard();
    await nextDays(phone, 1);
    const ids = ['new-word', 'travel-2', 'shared-3', 'travel-1'];
    phone.planOf = () => ids.map((id, index) => ({ id, level: 1, seq: index + 1 }));
    expect(await nextDays(phone, 3)).toEqual(['new-word', 'shared-3', undefined]);
  });

  it('can be foreseen without being consumed', async () => {
    const phone = await createPhone().onboard();
    const [, tomorrow] = comingDays(await phone.open(), smallPlan('travel'), '2027-01-06');
    expect(tomorrow).toEqual({
      date: '2027-01-07',
      status: 'assigned',
      word: { id: 'travel-2', purpose: 'travel' },
    });
    expect(await phone.at('2027-01-09').word()).toBe('travel-2');
  });
});

describe('changing the course', () => {
  it('to another purpose applies tomorrow, skips shared words, and keeps each purpose’s place', async () => {
    const phone = await createPhone().onboard();
    await nextDays(phone, 3);
    await phone.data.change({ purpose: 'food' });
    expect(await phone.word()).toBe('travel-4');
    expect(await nextDays(phone, 3)).toEqual(['food-1', 'food-2', 'food-4']);
    await phone.data.change({ purpose: 'travel' });
    expect(await nextDays(phone, 1)).toEqual(['travel-5']);
  });

  it('to another language keeps the word, and completed days keep their languages', async () => {
    const phone = await createPhone().onboard();
    expect((await phone.data.change({ targetLang: 'ja' })).learner.days.get('2027-01-06')).toMatchObject({
      wordId: 'travel-1',
      targetLang: 'ja',
    });
    await phone.complete();
    expect((await phone.data.change({ targetLang: 'ko' })).learner.days.get('2027-01-06').targetLang).toBe(
      'ja',
    );
  });

  it.each(['targetLang', 'refLang'])(
    'swaps the languages rather than make %s the same as the other',
    async (field) => {
      const phone = await createPhone().onboard();
      const { learner } = await phone.data.change({ [field]: field === 'targetLang' ? 'en' : 'es' });
      expect(learner.settings).toMatchObject({ targetLang: 'en', refLang: 'es' });
    },
  );

  it('to another level applies tomorrow, and going back down repeats nothing', async () => {
    const phone = await createPhone().onboard();
    await phone.data.chooseLevel(4);
    expect(await phone.word()).toBe('travel-1');
    expect(await nextDays(phone, 1)).toEqual(['travel-10']);
    await phone.data.chooseLevel(1);
    expect(await nextDays(phone, 1)).toEqual(['travel-2']);
  });

  it('to level 1 in a new language reopens its words, which count again', async () => {
    const phone = await createPhone().onboard();
    await phone.complete();
    await nextDays(phone, 2);
    await phone.data.change({ targetLang: 'ja' });
    await phone.data.chooseLevel(1);
    expect(await nextDays(phone, 1)).toEqual(['travel-1']);
    expect(countLearned((await phone.open()).days)).toBe(4);
    await phone.data.change({ targetLang: 'es' });
    expect(await nextDays(phone, 1)).toEqual(['travel-4']);
  });
});

describe('a complete topic', () => {
  async function finished() {
    const phone = await createPhone().onboard({ level: 5 });
    expect(await nextDays(phone, 3)).toEqual(['travel-14', 'shared-15', undefined]);
    return phone;
  }

  it('restarts from level 1 at once, and words already learned count once', async () => {
    const phone = await finished();
    await phone.data.restartTopic();
    expect((await phone.complete()).streak.current).toBe(3);
    expect([await phone.word(), ...(await nextDays(phone, 15))]).toEqual([
      ...smallPlan('travel').map(({ id }) => id),
      undefined,
    ]);
    expect(countLearned((await phone.open()).days)).toBe(15);
  });

  it('moves to another purpose at once, at the level in the settings', async () => {
    const phone = await finished();
    await phone.data.change({ purpose: 'food' });
    expect(await phone.word()).toBe('food-13');
  });
});
