/** The generated packs, read from disk, for tests, screenshots and the benchmark. */

import { readFileSync } from 'node:fs';
import { parsePack, type Pack, type PackName } from '../../src/storage/pack';

const packs = new Map<PackName, Pack>();

export function packOnDisk(name: PackName): Pack {
  if (!packs.has(name)) packs.set(name, parsePack(readFileSync(`content/packs/${name}.pack`, 'utf8')));
  return packs.get(name)!;
}
