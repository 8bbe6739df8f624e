/** A browser keeps takes in IndexedDB, because the recorder's blob URL dies with the page. */

import { createStore, del, get, keys, set } from 'idb-keyval';
import type { TakeFiles } from './takeData';

const takes = createStore('dailyword', 'takes');

export const takeFiles: TakeFiles = {
  async keep(temporaryUri, name) {
    await set(name, await (await fetch(temporaryUri)).blob(), takes);
    URL.revokeObjectURL(temporaryUri);
  },
  discard: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
  remove: (name) => del(name, takes),
  names: () => keys<string>(takes),
  async open(name) {
    const audio = await get<Blob>(name, takes);
    if (!audio) throw new Error(`No audio is stored as ${name}`);
    const uri = URL.createObjectURL(audio);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
