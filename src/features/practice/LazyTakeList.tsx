/** The audio and animation code is loaded only for a day that has takes. */

import { Suspense, lazy, type JSX } from 'react';
import type { ShownWord } from '../word/useWord';
import { useTakes } from './useTakes';

const TakeList = lazy(async () => ({ default: (await import('./audioScreens')).TakeList }));

export function LazyTakeList({ shown }: { shown: ShownWord }): JSX.Element {
  const takes = useTakes(shown.entry.date);
  return <Suspense>{takes.length > 0 && <TakeList shown={shown} takes={takes} />}</Suspense>;
}
