/** The one place that reads the device's clock and zone. */

import { AppState } from 'react-native';
import { addDays, momentAt, type LocalDate, type Moment } from '../core/dates';
import { wordPresence } from './nativeModule';

const MINUTE_MS = 60_000;
const CHECK_EVERY_MS = 15_000;

const engineOffset = (): number => 0 - new Date().getTimezoneOffset();

// Hermes can keep the zone it started in, which is wrong for an app left open through a flight.
const utcOffset = (): number => wordPresence?.utcOffsetMinutes() ?? engineOffset();

export function readClock(): Moment {
  return momentAt(Date.now(), utcOffset());
}

/** When the wall clock will read this date and time, in milliseconds since 1970. */
export function instantOf(date: LocalDate, time: string): number {
  return new Date(`${date}T${time}:00`).getTime() + (engineOffset() - utcOffset()) * MINUTE_MS;
}

export function endOf(date: LocalDate): number {
  return instantOf(addDays(date, 1), '00:00');
}

/** Calls back on return to the foreground, and while in it at midnight or a change of clock or zone. */
export function watchClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function wait(): void {
    const before = readClock();
    const delay = Math.max(50, Math.min(CHECK_EVERY_MS, endOf(before.date) - Date.now()));
    const due = Date.now() + delay;
    timer = setTimeout(() => {
      const now = readClock();
      const jumped = Math.abs(Date.now() - due) > MINUTE_MS;
      const changed = jumped || now.date !== before.date || now.utcOffset !== before.utcOffset;
      // Only opening the app assigns a word, so a timer that fires in the background must not.
      if (changed && AppState.currentState !== 'background') onChange();
      wait();
    }, delay);
  }

  wait();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onChange();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
