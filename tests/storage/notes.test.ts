import { describe, expect, it } from 'vitest';
import { readJournal, saveJournal } from '../../src/storage/journalData';
import { createTakeData } from '../../src/storage/takeData';
import { createPhone } from '../support/phone';

const DATE = '2027-01-06';

describe('a journal entry', () => {
  it('is trimmed, replaced, and deleted when empty, leaving its neighbours', async () => {
    const { records, now } = createPhone();
    await saveJournal(records, '2027-01-05', 'yesterday', now);
    await saveJournal(records, DATE, 'first', now);
    await saveJournal(records, DATE, '  second\n', now);
    expect(await readJournal(records, DATE)).toBe('second');
    await saveJournal(records, DATE, ' \u3000\n', now);
    expect([await readJournal(records, DATE), await readJournal(records, '2027-01-05')]).toEqual([
      '',
      'yesterday',
    ]);
  });

  it('survives a later save that fails', async () => {
    const { records, now, store } = createPhone();
    await saveJournal(records, DATE, 'kept', now);
    store.dieAtWrite(1);
    await expect(saveJournal(records, DATE, 'lost', now)).rejects.toMatchObject({ fault: 'write' });
    expect(await readJournal(records, DATE)).toBe('kept');
  });
});

describe('takes', () => {
  async function withTakes(...ids) {
    const { records, store } = createPhone();
    const disk = new Set();
    const files = {
      keep: async (_, name) => void disk.add(name),
      discard: async () => {},
      remove: async (name) => void disk.delete(name),
      names: async () => [...disk],
    };
    const takes = createTakeData(records, files);
    const add = (id, date = DATE) =>
      takes.add(
        { id, date, fileName: `take-${id}.m4a`, durationMs: 900, createdAt: '', bars: [] },
        'temporary',
      );
    for (const id of ids) await add(id);
    const state = async () => ({
      listed: (await takes.on(DATE)).map(({ id }) => id).join(''),
      onDisk: [...disk].map((name) => name[5]).join(''),
    });
    return { takes, add, state, store, files, disk };
  }

  it('keep the newest three of a day, without touching another day', async () => {
    const { add, state } = await withTakes('a', 'b', 'c');
    await add('x', '2027-01-05');
    await add('d');
    expect(await state()).toEqual({ listed: 'bcd', onDisk: 'bcxd' });
  });

  it.each(['file', 'record'])('all stay when the new one’s %s does not fit', async (part) => {
    const { add, state, store, files } = await withTakes('a', 'b', 'c');
    if (part === 'file') files.keep = () => Promise.reject(new Error('disk full'));
    else store.dieAtWrite(1);
    await expect(add('d')).rejects.toMatchObject({ fault: 'write' });
    expect(await state()).toEqual({ listed: 'abc', onDisk: 'abc' });
  });

  it('lose their audio when deleted, but not if the deletion was not saved', async () => {
    const { takes, state, store } = await withTakes('a', 'b');
    const [a, b] = await takes.on(DATE);
    await takes.remove(a);
    store.dieAtWrite(1);
    await expect(takes.remove(b)).rejects.toMatchObject({ fault: 'write' });
    expect(await state()).toEqual({ listed: 'b', onDisk: 'b' });
  });

  it('are swept of orphans, but not of audio that a damaged record names', async () => {
    const { takes, state, store, disk } = await withTakes('a');
    disk.add('take-o.m4a').add('take-d.m4a');
    store.values.set('dailyword.a.recordings.2026-12', '{"version":1,"data":[{"fileName":"take-d.m4a"');
    await takes.sweep();
    expect(await state()).toEqual({ listed: 'a', onDisk: 'ad' });
  });
});
