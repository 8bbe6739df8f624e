/** The same swell from public/index.html's keyframes, which keeps Reanimated out of the first screen's code. */

import type { JSX, ReactNode } from 'react';

export function Pop({ active, children }: { active: boolean; children: ReactNode }): JSX.Element {
  return <div className={active ? 'pop' : undefined}>{children}</div>;
}
