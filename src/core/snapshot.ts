/** What widgets are handed: finished text for today and for the days after, so that they only have to draw. */

import { nextSlot } from './assignment';
import { addDays, type LocalDate } from './dates';
import type { Learner, Status } from './records';
import type { Language, Purpose, Slot } from './word';

/** Keep these two in step with targets/widget/Snapshot.swift; a test compares them. */
export interface WidgetFace {
  /** The first date on which this face shows. */
  date: LocalDate;
  /** Empty when the topic has no word left. */
  wordText: string;
  romanisation: string;
  translation: string;
  example: string;
  status: Status;
  caption: string;
}

export interface WidgetSnapshot {
  faces: WidgetFace[];
  targetLang: Language;
  refLang: Language;
  emptyText: string;
  /** What the live activity says once its day is over. */
  staleText: string;
  /** Empty when no live activity is wanted. */
  livePrompt: string;
}

export interface ComingDay {
  date: LocalDate;
  status: Status;
  word?: { id: string; purpose: Purpose };
}

/** Today and any later dates already lived, then the word that the next open will assign. Nothing is consumed. */
export function comingDays(learner: Learner, plan: readonly Slot[], today: LocalDate): ComingDay[] {
  const coming: ComingDay[] = [];
  let date = today;
  for (let entry; (entry = learner.days.get(date)); date = addDays(date, 1)) {
    coming.push({ date, status: entry.status, word: { id: entry.wordId, purpose: entry.purpose } });
  }
  const slot = nextSlot(learner, plan);
  return [
    ...coming,
    { date, status: 'assigned', word: slot && { id: slot.id, purpose: learner.settings.purpose } },
  ];
}

export function faceOn(snapshot: WidgetSnapshot | null, date: LocalDate): WidgetFace | undefined {
  const face = snapshot?.faces.findLast((one) => one.date <= date) ?? snapshot?.faces[0];
  return face?.wordText ? face : undefined;
}
