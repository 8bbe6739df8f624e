/** The one message shown over whichever screen is open. */

import { create } from 'zustand';
import { logFailure } from '../../device/log';
import { StorageError } from '../../storage/errors';
import type { Strings } from '../../ui/strings';

export type Notice = keyof Strings['notices'];

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function notify(notice: Notice | null): void {
  useNotice.setState({ notice });
}

export function noticeFor(error: unknown, otherwise: Notice = 'failed'): Notice {
  return error instanceof StorageError ? error.fault : otherwise;
}

/** Runs a step that the learner asked for. If it fails they are told, and the result is false. */
export async function attempt(step: () => Promise<unknown>, otherwise?: Notice): Promise<boolean> {
  try {
    await step();
    return true;
  } catch (error) {
    logFailure(error);
    notify(noticeFor(error, otherwise));
    return false;
  }
}

/** For the start of a new try, whose outcome replaces the last one's. News of damage stays until it is closed. */
export function clearFailure(): void {
  if (useNotice.getState().notice !== 'damagedData') notify(null);
}
