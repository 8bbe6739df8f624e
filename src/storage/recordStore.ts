/**
 * Reads and writes records, one transaction at a time. Nothing is written over a value that is
 * newer, or damaged and not yet set aside.
 */

import { createQueue } from '../core/queue';
import { guarded } from './errors';
import { encode, type RecordType } from './recordTypes';

/** The part of AsyncStorage that is used. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type Replacement = [RecordType<unknown>, unknown];

export interface Transaction {
  read<T>(type: RecordType<T>): Promise<T>;
  /** Does nothing if the value is already stored. */
  write<T>(type: RecordType<T>, value: T): Promise<void>;
  /** What follows the prefix, for each record whose name starts with it. */
  list(prefix: string): Promise<string[]>;
  /** The damaged values that were set aside. */
  setAside(): Promise<string[]>;
  /** Swaps every record for these: all or nothing, even if the app is killed. */
  replaceAll(records: Replacement[]): Promise<void>;
  erase(): Promise<void>;
}

export interface RecordStore {
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
}

const KEY_PREFIX = 'dailyword.';
const DAMAGED_PREFIX = `${KEY_PREFIX}damaged.`;
// Records live on one of two sides. A restore fills the other, then turns over with a single write.
export const SIDE_A = `${KEY_PREFIX}a.`;
const SIDE_B = `${KEY_PREFIX}b.`;
const ON_SIDE_B = `${KEY_PREFIX}on-side-b`;

interface Known {
  raw: string | null;
  value: unknown;
  /** Damaged, and the copy has not been saved yet. */
  unsafe: boolean;
}

export function createRecordStore(store: KeyValueStore, onDamage: () => void): RecordStore {
  // Every read goes to storage, which another browser tab may have changed; only decoding is skipped.
  const known = new Map<string, Known>();
  const enqueue = createQueue();

  const get = (key: string): Promise<string | null> => guarded('read', () => store.getItem(key));
  const set = (key: string, raw: string): Promise<void> => guarded('write', () => store.setItem(key, raw));
  const remove = async (keys: string[]): Promise<void> => {
    if (keys.length > 0) await guarded('write', () => store.multiRemove(keys));
  };
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await guarded('read', () => store.getAllKeys())).filter((key) => key.startsWith(prefix)).sort();
  const valuesUnder = async (prefix: string): Promise<string[]> =>
    (await Promise.all((await keysUnder(prefix)).map(get))).map((raw) => raw ?? '');

  /** True if this value had not been set aside before. */
  async function copyAside(name: string, raw: string): Promise<boolean> {
    const prefix = `${DAMAGED_PREFIX}${name}.`;
    const copies = await valuesUnder(prefix);
    if (copies.includes(raw)) return false;
    await set(prefix + (copies.length + 1), raw);
    return true;
  }

  async function load(key: string, type: RecordType<unknown>): Promise<Known> {
    const raw = await get(key);
    const cached = known.get(key);
    if (cached && cached.raw === raw) return cached;

    const { value, damaged } = raw === null ? { value: type.empty, damaged: false } : type.decode(raw);
    const loaded = { raw, value, unsafe: false };
    if (damaged) {
      // With no room for the copy, reading carries on and writing tries it again.
      const isNews = await copyAside(type.name, raw!).catch(() => (loaded.unsafe = true));
      if (isNews) onDamage();
    }
    known.set(key, loaded);
    return loaded;
  }

  async function save(key: string, type: RecordType<unknown>, value: unknown): Promise<void> {
    const before = await load(key, type);
    const raw = encode(value);
    if (raw === before.raw) return;
    if (before.unsafe) await copyAside(type.name, before.raw!);
    try {
      await set(key, raw);
    } catch (error) {
      // iOS keeps a failed write in its memory cache, from where it would be read back as if saved.
      await Promise.allSettled([before.raw === null ? remove([key]) : set(key, before.raw)]);
      throw error;
    }
    known.set(key, { raw, value, unsafe: false });
  }

  async function begin(): Promise<Transaction> {
    const [side, spare] = (await get(ON_SIDE_B)) === null ? [SIDE_A, SIDE_B] : [SIDE_B, SIDE_A];
    return {
      read: async <T>(type: RecordType<T>) => (await load(side + type.name, type)).value as T,
      write: (type, value) => save(side + type.name, type, value),
      list: async (prefix) =>
        (await keysUnder(side + prefix)).map((key) => key.slice((side + prefix).length)),
      setAside: () => valuesUnder(DAMAGED_PREFIX),
      async replaceAll(records) {
        const clear = async (prefix: string): Promise<void> => remove(await keysUnder(prefix));
        await clear(spare);
        try {
          for (const [type, value] of records) await set(spare + type.name, encode(value));
        } catch (error) {
          await Promise.allSettled([clear(spare)]);
          throw error;
        }
        await (spare === SIDE_B ? set(ON_SIDE_B, 'true') : remove([ON_SIDE_B]));
        // The swap has happened. Whatever is left of the old side goes with the next restore or erase.
        await Promise.allSettled([clear(side)]);
      },
      async erase() {
        // The marker goes last: without it, what is left on the other side would come back to life.
        await remove((await keysUnder(KEY_PREFIX)).filter((key) => key !== ON_SIDE_B));
        await remove([ON_SIDE_B]);
        known.clear();
      },
    };
  }

  return { transaction: (work) => enqueue(() => begin().then(work)) };
}
