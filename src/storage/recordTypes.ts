/** Each kind of record: its name, and how to read it back, saving whatever is readable when it is damaged. */

import * as v from 'valibot';
import type { Month } from '../core/dates';
import type { DayEntry, JournalEntry, Progress, Recording, Settings, Streak } from '../core/records';
import { StorageError } from './errors';
import {
  FORMAT_VERSION,
  daySchema,
  journalSchema,
  progressSchema,
  recordingSchema,
  settingsSchema,
  streakSchema,
} from './schemas';

export interface RecordType<T> {
  name: string;
  empty: T;
  decode: (raw: string) => { value: T; damaged: boolean };
}

export function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Undefined when the envelope itself is damaged. */
function unwrap(raw: string): unknown {
  const { version, data } = (parseJson(raw) ?? {}) as { version?: unknown; data?: unknown };
  if (typeof version === 'number' && version > FORMAT_VERSION) throw new StorageError('newer');
  return version === FORMAT_VERSION ? data : undefined;
}

// These two pick whole rows, or whole fields, out of JSON that is cut off or garbled in places.
const ROW = /\{"\w+":(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;
const FIELD = /"\w+":(?:"[^"]*"|\w+|\[[^\]]*\])(?=[,}])/g;

function rows<T>(name: string, schema: v.GenericSchema<T>): RecordType<T[]> {
  return {
    name,
    empty: [],
    decode(raw) {
      const data = unwrap(raw);
      const found: unknown[] = Array.isArray(data) ? data : (raw.match(ROW) ?? []).map(parseJson);
      const value = found.filter((row) => v.is(schema, row));
      return { value, damaged: found !== data || value.length < found.length };
    },
  };
}

function fields<T extends object>(name: string, schemas: v.ObjectEntries): RecordType<Partial<T>> {
  return {
    name,
    empty: {},
    decode(raw) {
      const data = unwrap(raw);
      const salvage = (): unknown[] => (raw.match(FIELD) ?? []).map((field) => parseJson(`{${field}}`));
      const found: Record<string, unknown> = data ?? Object.assign({}, ...salvage());
      const readable = Object.keys(schemas).filter((key) => v.is(schemas[key]!, found[key]));
      return {
        value: Object.fromEntries(readable.map((key) => [key, found[key]])) as Partial<T>,
        damaged: found !== data || readable.length < Object.keys(schemas).length,
      };
    },
  };
}

export const SETTINGS = fields<Settings>('settings', settingsSchema.entries);
export const DAYS = rows<DayEntry>('days', daySchema);
export const PROGRESS = rows<Progress>('progress', progressSchema);
export const STREAK = fields<Streak>('streak', streakSchema.entries);

// A key per month, because Android cannot read back a value of more than about 2 MB.
export const JOURNAL_PREFIX = 'journal.';
export const RECORDINGS_PREFIX = 'recordings.';

export function journalOf(month: Month): RecordType<JournalEntry[]> {
  return rows(JOURNAL_PREFIX + month, journalSchema);
}

export function recordingsOf(month: Month): RecordType<Recording[]> {
  return rows(RECORDINGS_PREFIX + month, recordingSchema);
}
