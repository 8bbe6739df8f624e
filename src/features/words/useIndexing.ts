/** Loads the rows' words and search keys in short slices, newest first, so that neither opening the list nor typing waits for five years of them. */

import { useEffect, useState } from 'react';
import { attempt } from '../shell/notices';
import { fetchWord, keysOf, wordOf, type Row } from './rows';

const SLICE_ROWS = 40;

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Returns a number that changes whenever more words have become available. */
export function useIndexing(rows: Row[]): number {
  const [arrivals, setArrivals] = useState(0);
  useEffect(() => {
    let wanted = true;
    void attempt(async () => {
      for (const [index, row] of rows.entries()) {
        if (index % SLICE_ROWS === 0) await pause();
        if (!wanted) return;
        if (!wordOf(row.entry)) {
          await fetchWord(row.entry);
          setArrivals((count) => count + 1);
        }
        keysOf(row);
      }
    });
    return () => {
      wanted = false;
    };
  }, [rows]);
  return arrivals;
}
