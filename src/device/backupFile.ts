/** A backup leaves a phone through the share sheet, and comes back through the file picker. */

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function offerFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Android's receiving app reads the file after the sheet closes, so copies are removed later, with this. */
export async function removeOfferedFiles(prefix: string): Promise<void> {
  for (const file of Paths.cache.list()) if (file.name.startsWith(prefix)) file.delete();
}

/** Any type may be picked, since mail and chat apps often relabel JSON. */
export async function pickFile(): Promise<Pick<Blob, 'size' | 'text'> | null> {
  return (await File.pickFileAsync({ mimeTypes: '*/*' })).result;
}
