/** Draws its children once a day's word is at hand. */

import type { JSX, ReactNode } from 'react';
import type { DayEntry } from '../../core/records';
import { Button } from '../../ui/components/Button';
import { Message } from '../../ui/components/Message';
import { useStrings } from '../../ui/look';
import { openDay } from '../learner/store';
import { useWord, type ShownWord } from './useWord';

export function WithWord({
  entry,
  children,
}: {
  entry: DayEntry;
  children: (shown: ShownWord) => ReactNode;
}): JSX.Element | null {
  const strings = useStrings();
  const shown = useWord(entry);
  if (shown === 'loading') return null;
  if (shown !== 'unavailable') return <>{children(shown)}</>;
  return (
    <Message text={strings.word.unavailable}>
      <Button testID="retry" label={strings.tryAgain} onPress={() => openDay(false)} />
    </Message>
  );
}
