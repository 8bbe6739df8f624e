/** Keeps recordings and their audio files in step. A file is saved before its record and removed after it. */

import { monthOf, type LocalDate } from '../core/dates';
import type { Recording } from '../core/records';
import { addTake, takesOn } from '../core/takes';
import { guarded } from './errors';
import type { RecordStore, Transaction } from './recordStore';
import { RECORDINGS_PREFIX, recordingsOf } from './recordTypes';

export interface TakeFiles {
  /** Moves the recorder's temporary file into lasting storage. */
  keep(temporaryUri: string, name: string): Promise<void>;
  discard(temporaryUri: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
  /** A URI to play, which is good until `release` is called. */
  open(name: string): Promise<{ uri: string; release: () => void }>;
}

export interface TakeData {
  on(date: LocalDate): Promise<Recording[]>;
  add(take: Recording, temporaryUri: string): Promise<void>;
  remove(take: Recording): Promise<void>;
  /** Removes audio that no record points to: what a restore, an erase or a kill between two steps left. */
  sweep(): Promise<void>;
}

export function createTakeData(records: RecordStore, files: TakeFiles): TakeData {
  async function update(
    tx: Transaction,
    date: LocalDate,
    change: (all: Recording[]) => Recording[],
  ): Promise<void> {
    const type = recordingsOf(monthOf(date));
    const before = await tx.read(type);
    const after = change(before);
    await tx.write(type, after);
    // A file that will not go now is left for the next sweep.
    await Promise.allSettled(
      before.filter((one) => !after.includes(one)).map((one) => files.remove(one.fileName)),
    );
  }

  return {
    on: (date) =>
      records.transaction(async (tx) => takesOn(await tx.read(recordingsOf(monthOf(date))), date)),
    add: (take, temporaryUri) =>
      records.transaction(async (tx) => {
        try {
          await guarded('write', () => files.keep(temporaryUri, take.fileName));
          await update(tx, take.date, (all) => addTake(all, take));
        } catch (error) {
          await Promise.allSettled([files.remove(take.fileName), files.discard(temporaryUri)]);
          throw error;
        }
      }),
    remove: (take) =>
      records.transaction((tx) => update(tx, take.date, (all) => all.filter((one) => one.id !== take.id))),
    sweep: () =>
      records.transaction(async (tx) => {
        const orphans = new Set(await files.names());
        for (const month of orphans.size > 0 ? await tx.list(RECORDINGS_PREFIX) : []) {
          for (const { fileName } of await tx.read(recordingsOf(month))) orphans.delete(fileName);
        }
        // Audio named in a damaged record is part of what was set aside.
        const damaged = orphans.size > 0 ? (await tx.setAside()).join() : '';
        await Promise.all(
          [...orphans].filter((name) => !damaged.includes(name)).map((name) => files.remove(name)),
        );
      }),
  };
}
