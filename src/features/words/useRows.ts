/** The list's rows. Their words and search keys load in short slices, newest first, so that neither opening the list nor typing waits for five years of them. */

import { useEffect, useMemo, useState } from 'react';
import { nextPaint } from '../../ui/nextPaint';
import { useLearner, useNow } from '../learner/store';
import { attempt } from '../shell/notices';
import { fetchListing, isListed, listingOf, rowsOf, type Row } from './rows';

const SLICE_ROWS = 40;

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export interface Rows {
  rows: Row[];
  /** Changes whenever more words have become available. */
  arrivals: number;
}

/** Loading rests while `busy`, or its slices would take turns with those that draw a search's results. */
export function useRows(busy: boolean): Rows {
  const today = useNow().date;
  const days = useLearner((learner) => learner.days);
  const targetLang = useLearner(({ settings }) => settings.targetLang);
  const refLang = useLearner(({ settings }) => settings.refLang);
  const rows = useMemo(
    () => rowsOf(days, { targetLang, refLang }, today),
    [days, targetLang, refLang, today],
  );

  const [arrivals, setArrivals] = useState(0);
  useEffect(() => {
    if (busy) return;
    let wanted = true;
    void attempt(async () => {
      await nextPaint();
      const waiting = rows.filter((row) => !isListed(row));
      // A row of each purpose goes first: once its pack is in, a search can reach all of that purpose's words.
      const samples = new Map(waiting.map((row) => [row.entry.purpose, row])).values();
      for (const [index, row] of [...samples, ...waiting].entries()) {
        if (index > 0 && index % SLICE_ROWS === 0) await pause();
        if (!wanted) return;
        if (!listingOf(row)) {
          await fetchListing(row);
          setArrivals((count) => count + 1);
        }
      }
    });
    return () => {
      wanted = false;
    };
  }, [rows, busy]);
  return { rows, arrivals };
}
