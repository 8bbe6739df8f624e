/** The same swell from public/index.html's keyframes, which keeps Reanimated out of the browser build. */

import type { JSX, ReactNode } from 'react';

export function Pop({ active, children }: { active: boolean; children: ReactNode }): JSX.Element {
  return <div className={active ? 'pop' : undefined}>{children}</div>;
}
