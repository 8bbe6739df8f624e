/** A key-value store in memory whose writes can be made to fail, or to be the last before the app is killed. */

export function memoryStore(initial = {}) {
  const store = {
    values: new Map(Object.entries(initial)),
    reads: [],
    writes: 0,
    /** Called before each write or removal; true makes it fail. */
    failWhen: (_key) => false,
    async getItem(key) {
      store.reads.push(key);
      return store.values.get(key) ?? null;
    },
    async setItem(key, value) {
      store.writes += 1;
      if (store.failWhen(key)) throw new Error('disk full');
      store.values.set(key, value);
    },
    // Not atomic, like iOS and the browser.
    async multiRemove(keys) {
      for (const key of keys) {
        store.writes += 1;
        if (store.failWhen(key)) throw new Error('disk error');
        store.values.delete(key);
      }
    },
    getAllKeys: async () => [...store.values.keys()],
    /** Every write from the nth on fails, as if the app had been killed there. */
    dieAtWrite(n) {
      const at = store.writes + n;
      store.failWhen = () => store.writes >= at;
    },
    heal() {
      store.failWhen = () => false;
    },
    snapshot: () => Object.fromEntries(store.values),
  };
  return store;
}
