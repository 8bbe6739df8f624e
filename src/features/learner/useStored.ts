/** A day's journal or takes, read when a screen needs them and again after each change. */

import { useEffect, useState } from 'react';
import { create } from 'zustand';
import type { LocalDate } from '../../core/dates';
import { attempt, clearFailure } from '../shell/notices';

const useRevision = create(() => 0);

/** Undefined until it has been read. `read` must keep one identity. */
export function useStored<T>(read: (date: LocalDate) => Promise<T>, date: LocalDate): T | undefined {
  const revision = useRevision();
  const [stored, setStored] = useState<{ date: LocalDate; value: T }>();
  useEffect(() => {
    // Transactions answer in order, so the newest read is also the last to arrive.
    void attempt(async () => setStored({ date, value: await read(date) }));
  }, [read, date, revision]);
  return stored?.date === date ? stored.value : undefined;
}

/** False means that it was not saved, and that the learner was told. */
export async function changeStored(write: () => Promise<void>): Promise<boolean> {
  clearFailure();
  const saved = await attempt(write);
  useRevision.setState((revision) => revision + 1, true);
  return saved;
}
