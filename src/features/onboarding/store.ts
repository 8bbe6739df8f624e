/** The answers given so far. Nothing is stored until the last step. */

import { create } from 'zustand';
import { DEFAULT_REMINDER_TIME, newSettings, type Course } from '../../core/settings';
import { readClock } from '../../device/clock';
import { preferredLanguage } from '../../device/locale';
import { act } from '../learner/store';
import type { ReminderChoice } from '../outside/ReminderControls';
import { askToNotify } from '../outside/reminders';

export type Draft = Partial<Course> & ReminderChoice & { step: number };

const BLANK: Draft = { step: 0, level: 1, reminderOn: true, reminderTime: DEFAULT_REMINDER_TIME };

export const useOnboarding = create<Draft>(() => BLANK);

export function moveStep(by: 1 | -1): void {
  useOnboarding.setState(({ step, targetLang, refLang }) => {
    if (step + by !== 1 || (refLang && refLang !== targetLang)) return { step: step + by };
    return { step: 1, refLang: [preferredLanguage()].find((language) => language !== targetLang) };
  });
}

export function resetOnboarding(): void {
  useOnboarding.setState(BLANK, true);
}

/** A refusal of notifications still finishes, with the reminder off. */
export async function finishOnboarding(): Promise<void> {
  const draft = useOnboarding.getState();
  const reminderOn = draft.reminderOn && (await askToNotify());
  const settings = {
    ...newSettings(draft as Course, readClock().date),
    reminderOn,
    reminderTime: draft.reminderTime,
  };
  await act((data) => data.onboard(settings));
}
