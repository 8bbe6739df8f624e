/** The word of a day, and the languages to show it in. */

import { useEffect, useState } from 'react';
import { languagesOf, type LanguagePair } from '../../core/day';
import type { DayEntry } from '../../core/records';
import type { Word } from '../../core/word';
import { logFailure } from '../../device/log';
import { words } from '../../storage/packAssets';
import { useLearner, useLearnerStore, useNow } from '../learner/store';

export interface ShownWord extends LanguagePair {
  word: Word;
  entry: DayEntry;
}

export function useWord(entry: DayEntry): ShownWord | 'loading' | 'unavailable' {
  const { wordId, purpose } = entry;
  const settings = useLearner((learner) => learner.settings);
  const today = useNow().date;
  const opens = useLearnerStore((state) => state.opens);
  const [found, setFound] = useState<{ wordId: string; word?: Word }>();
  const answer = found?.wordId === wordId ? found : undefined;
  const word = words.loaded(purpose)?.word(wordId) ?? answer?.word;

  // Each open of the app tries again after a failure.
  useEffect(() => {
    if (word) return;
    let wanted = true;
    void words
      .find(wordId, purpose)
      .catch(logFailure)
      .then((result) => wanted && setFound({ wordId, word: result ?? undefined }));
    return () => {
      wanted = false;
    };
  }, [word, wordId, purpose, opens]);

  if (word) return { word, entry, ...languagesOf(entry, settings, today) };
  return answer ? 'unavailable' : 'loading';
}
