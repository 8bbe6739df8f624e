/** Finds words, loading each pack once and only when it is asked for. */

import { PURPOSES, type Purpose, type Word } from '../core/word';
import { parsePack, type Pack, type PackName } from './pack';

export interface WordLibrary {
  load(name: PackName): Promise<Pack>;
  /** The pack if it is already in memory, for drawing without a wait. */
  loaded(name: PackName): Pack | undefined;
  /** A word that has left its purpose since it was served is found in another pack, or among the retired. */
  find(id: string, purpose: Purpose): Promise<Word | undefined>;
}

export function createWordLibrary(readText: (name: PackName) => Promise<string>): WordLibrary {
  const loading = new Map<PackName, Promise<Pack>>();
  const packs = new Map<PackName, Pack>();

  async function read(name: PackName): Promise<Pack> {
    const pack = parsePack(await readText(name));
    packs.set(name, pack);
    return pack;
  }

  function load(name: PackName): Promise<Pack> {
    const pack = packs.get(name);
    if (pack) return Promise.resolve(pack);
    const pending = loading.get(name) ?? read(name).finally(() => loading.delete(name));
    loading.set(name, pending);
    return pending;
  }

  return {
    load,
    loaded: (name) => packs.get(name),
    async find(id, purpose) {
      for (const name of new Set<PackName>([purpose, 'retired', ...PURPOSES])) {
        const word = (await load(name)).word(id);
        if (word) return word;
      }
      return undefined;
    },
  };
}
