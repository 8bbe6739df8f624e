/** The reminder's rules, over any source of local notifications. */

import type { LocalDate, Moment } from '../../core/dates';
import { createQueue } from '../../core/queue';
import { planReminders, type Reminder } from '../../core/reminders';

type Permission = 'granted' | 'denied' | 'unavailable';

export interface ReminderText {
  message: string;
  /** The name of the Android channel, shown in system settings. */
  channel: string;
}

export interface Notifier {
  permission(ask: ReminderText | null): Promise<Permission>;
  /** Makes these the only pending reminders. */
  replace(reminders: Reminder[], text: ReminderText): Promise<void>;
  onTap(listener: () => void): () => void;
}

export interface ReminderScheduler {
  /** `ask` may show the system's question. */
  permission(ask?: boolean): Promise<Permission>;
  /** Null turns reminders off. */
  schedule(timeHHmm: string | null): Promise<void>;
  cancelToday(): Promise<void>;
  /** Brings the schedule up to date with the clock, the zone and the language. */
  rebuild(): Promise<void>;
}

export function createReminderScheduler(
  notifier: Notifier,
  clock: () => Moment,
  text: () => ReminderText,
): ReminderScheduler {
  let time: string | null = null;
  let doneOn: LocalDate | null = null;
  let applied: string | undefined;
  const enqueue = createQueue();

  async function apply(): Promise<void> {
    const now = clock();
    const reminders = time ? planReminders(time, doneOn, now) : [];
    // Android turns each reminder into a fixed instant, so a new date or zone needs new ones.
    const wanted = JSON.stringify([reminders, text(), now.date, now.utcOffset]);
    if (wanted === applied) return;
    applied = undefined;
    await notifier.replace(reminders, text());
    applied = wanted;
  }

  // Calls made together are applied as one, so that today's reminder is never set only to be cancelled.
  const update = (): Promise<void> => enqueue(apply);

  return {
    permission: (ask) => notifier.permission(ask ? text() : null),
    schedule(timeHHmm) {
      time = timeHHmm;
      doneOn = null;
      return update();
    },
    cancelToday() {
      doneOn = clock().date;
      return update();
    },
    rebuild() {
      applied = undefined;
      return update();
    },
  };
}
