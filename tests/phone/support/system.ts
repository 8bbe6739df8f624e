/** What the phone's system holds for the app: its zone, permissions, pending notifications, widgets and live activity. */

const MINUTE_MS = 60_000;
const blank = () => ({
  utcOffset: 0,
  notificationsAllowed: true,
  schedulingFails: false,
  pending: new Map(),
  tapListeners: new Set(),
  sharedDefaults: new Map(),
  widgetReloads: 0,
  widgetTrees: {},
  widgetAlarm: null,
  live: null,
  pickedTime: null,
});

export const system = blank();
export const resetSystem = () => Object.assign(system, blank());

function ringsAt(trigger, epochMs) {
  if (trigger.type === 'date') return trigger.date === epochMs;
  const wall = new Date(epochMs + system.utcOffset * MINUTE_MS);
  const { year, month, day } = trigger;
  const onDate =
    trigger.type === 'daily' || Date.UTC(year, month - 1, day) === new Date(wall).setUTCHours(0, 0);
  return onDate && trigger.hour === wall.getUTCHours() && trigger.minute === wall.getUTCMinutes();
}

/** The wall-clock times at which notifications will ring if the app stays closed for some days. */
export function ringsWithin(days) {
  const start = Math.floor(Date.now() / MINUTE_MS) + 1;
  return Array.from({ length: days * 24 * 60 }, (_, minute) => (start + minute) * MINUTE_MS).flatMap(
    (epochMs) =>
      [...system.pending.values()]
        .filter(({ trigger }) => ringsAt(trigger, epochMs))
        .map(() =>
          new Date(epochMs + system.utcOffset * MINUTE_MS).toISOString().slice(5, 16).replace('T', ' '),
        ),
  );
}
