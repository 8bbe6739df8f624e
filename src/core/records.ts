/** What the app keeps about a learner. Days and choices are the facts; the rest is rebuilt from them. */

import type { LocalDate } from './dates';
import type { Language, Level, Purpose } from './word';

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const SPEECH_RATES = ['normal', 'slow'] as const;
export type SpeechRate = (typeof SPEECH_RATES)[number];

/** A move to another place in a purpose's plan. */
export interface Choice {
  kind: 'level' | 'restart';
  purpose: Purpose;
  level: Level;
  targetLang: Language;
  /** The last turn served before the choice was made. */
  afterTurn: number;
}

export interface Settings {
  targetLang: Language;
  refLang: Language;
  purpose: Purpose;
  /** Where a purpose starts when it is first used. */
  level: Level;
  startDate: LocalDate;
  reminderOn: boolean;
  reminderTime: string;
  liveActivityOn: boolean;
  theme: ThemeChoice;
  ttsRate: SpeechRate;
  onboarded: boolean;
  /** Kept here so that a new level and its choice are saved in one write. */
  choices: Choice[];
}

export const STATUSES = ['assigned', 'viewed', 'completed'] as const;
export type Status = (typeof STATUSES)[number];

export interface DayEntry {
  date: LocalDate;
  /** Counts assignments from 1. Dates cannot give their order, since clocks move backwards. */
  turn: number;
  wordId: string;
  purpose: Purpose;
  level: Level;
  seq: number;
  targetLang: Language;
  refLang: Language;
  status: Status;
  viewedAt: string | null;
  completedAt: string | null;
  /** The local date at completion, which settles for good whether it was on time. */
  completedOn: LocalDate | null;
  /** Minutes east of UTC, at assignment and at completion. */
  utcOffset: number;
  completedOffset: number | null;
}

export interface Progress {
  purpose: Purpose;
  nextSeq: number;
  currentLevel: Level;
}

export interface Streak {
  current: number;
  longest: number;
  lastCompletedDate: LocalDate | null;
}

export interface JournalEntry {
  date: LocalDate;
  text: string;
  updatedAt: string;
}

export interface Recording {
  id: string;
  date: LocalDate;
  /** A name, not a path: the document folder moves when iOS updates the app. */
  fileName: string;
  durationMs: number;
  createdAt: string;
  /** Loudness over time, 0 to 99. */
  bars: number[];
}

/** The days by date, in the order of their turns. */
export type Days = ReadonlyMap<LocalDate, DayEntry>;

export interface Learner {
  settings: Settings;
  days: Days;
  progress: Progress[];
  streak: Streak;
}

export function indexDays(entries: DayEntry[]): Days {
  return new Map(entries.map((entry) => [entry.date, entry]));
}
