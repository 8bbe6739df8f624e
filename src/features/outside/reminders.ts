/** Keeps the reminder in step with the settings and with today. */

import type { Learner } from '../../core/records';
import type { Language } from '../../core/word';
import { readClock } from '../../device/clock';
import { preferredLanguage } from '../../device/locale';
import { logFailure } from '../../device/log';
import { notifier } from '../../device/reminders/notifier';
import { createReminderScheduler } from '../../device/reminders/scheduler';
import { CATALOGUES } from '../../ui/strings';
import { act, useLearnerStore } from '../learner/store';
import { notify, type Notice } from '../shell/notices';

const language = (): Language => useLearnerStore.getState().learner?.settings.refLang ?? preferredLanguage();

const scheduler = createReminderScheduler(notifier, readClock, () => {
  const strings = CATALOGUES[language()];
  return { message: strings.outside.reminder, channel: strings.settings.reminder };
});

/** May show the system's question. */
export function askToNotify(): Promise<boolean> {
  return scheduler.permission(true).then(
    (permission) => permission === 'granted',
    (error) => {
      logFailure(error);
      return false;
    },
  );
}

async function applyReminder(learner: Learner | null, rebuild: boolean): Promise<Notice | null> {
  const time = learner?.settings.reminderOn ? learner.settings.reminderTime : null;
  if (time && (await scheduler.permission()) === 'denied') return 'notificationsOff';
  const done = learner?.days.get(readClock().date)?.status === 'completed';
  await Promise.all([
    scheduler.schedule(time),
    done && scheduler.cancelToday(),
    rebuild && scheduler.rebuild(),
  ]);
  return null;
}

export async function syncReminder(learner: Learner | null, rebuild: boolean): Promise<void> {
  const trouble = await applyReminder(learner, rebuild).catch((error): Notice => {
    logFailure(error);
    return 'reminderFailed';
  });
  // A toggle that showed on would promise a reminder that is not coming.
  const turnOff = trouble && learner?.settings.reminderOn && !useLearnerStore.getState().failed;
  if (turnOff && (await act((data) => data.change({ reminderOn: false })))) notify(trouble);
}
