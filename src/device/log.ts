/** Failures that need no action from the learner go to the device's own log, and nowhere else. */

export function logFailure(error: unknown): void {
  console.warn('[daily-word]', error);
}
