/** The local versions of the two device interfaces: everything stays in memory. */
import { createReminderScheduler } from '../../src/device/reminders/scheduler';

export function localReminderScheduler(clock) {
  const local = {
    scheduled: [],
    rebuilds: 0,
    /** What rings if the clock now reads one of the scheduled times. */
    fire: () =>
      local.scheduled.filter(
        ({ time, date = clock().date }) => time === clock().time && date === clock().date,
      ),
  };
  const notifier = {
    permission: async () => 'granted',
    async replace(reminders) {
      local.scheduled = reminders;
      local.rebuilds += 1;
    },
  };
  return Object.assign(
    local,
    createReminderScheduler(notifier, clock, () => ({ message: '', channel: '' })),
  );
}

export function localWidgetBridge() {
  const bridge = { available: true, last: null, write: async (snapshot) => void (bridge.last = snapshot) };
  return bridge;
}
