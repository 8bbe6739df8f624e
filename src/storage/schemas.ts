/** The shape of everything stored or backed up. A change here needs a new FORMAT_VERSION and a migration. */

import * as v from 'valibot';
import { isLocalDate } from '../core/dates';
import { SPEECH_RATES, STATUSES, THEMES } from '../core/records';
import { LANGUAGES, LEVELS, PURPOSES } from '../core/word';

export const FORMAT_VERSION = 1;

export const dateSchema = v.custom<string>((value) => typeof value === 'string' && isLocalDate(value));
const date = dateSchema;
const count = v.custom<number>((value) => Number.isSafeInteger(value) && (value as number) >= 0);
const language = v.picklist(LANGUAGES);
const purpose = v.picklist(PURPOSES);
const level = v.picklist(LEVELS);

export const settingsSchema = v.object({
  targetLang: language,
  refLang: language,
  purpose,
  level,
  startDate: date,
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  liveActivityOn: v.boolean(),
  theme: v.picklist(THEMES),
  ttsRate: v.picklist(SPEECH_RATES),
  onboarded: v.boolean(),
  choices: v.array(
    v.object({
      kind: v.picklist(['level', 'restart']),
      purpose,
      level,
      targetLang: language,
      afterTurn: count,
    }),
  ),
});

export const daySchema = v.object({
  date,
  turn: count,
  wordId: v.string(),
  purpose,
  level,
  seq: count,
  targetLang: language,
  refLang: language,
  status: v.picklist(STATUSES),
  viewedAt: v.nullable(v.string()),
  completedAt: v.nullable(v.string()),
  completedOn: v.nullable(date),
  utcOffset: v.number(),
  completedOffset: v.nullable(v.number()),
});

export const progressSchema = v.object({ purpose, nextSeq: count, currentLevel: level });

export const streakSchema = v.object({ current: count, longest: count, lastCompletedDate: v.nullable(date) });

export const journalSchema = v.object({ date, text: v.string(), updatedAt: v.string() });

export const recordingSchema = v.object({
  id: v.string(),
  date,
  fileName: v.pipe(v.string(), v.regex(/^take-[\w-]+\.\w+$/)),
  durationMs: count,
  createdAt: v.string(),
  bars: v.array(count),
});
