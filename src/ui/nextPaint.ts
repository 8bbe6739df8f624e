/** Resolves once what is on screen has been painted. A frame's own callback runs just before that. */

export function nextPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
