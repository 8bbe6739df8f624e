/** A phone keeps takes in the app's document folder. */

import { Directory, File, Paths } from 'expo-file-system';
import type { TakeFiles } from './takeData';

const folder = (): Directory => new Directory(Paths.document, 'takes');

async function deleteIfPresent(file: File): Promise<void> {
  if (file.exists) file.delete();
}

export const takeFiles: TakeFiles = {
  async keep(temporaryUri, name) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(new File(folder(), name));
  },
  discard: (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
  remove: (name) => deleteIfPresent(new File(folder(), name)),
  names: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
  open: async (name) => ({ uri: new File(folder(), name).uri, release: () => {} }),
};
