/** Every word served that matches, newest first. */

import { memo, useMemo, useState, type JSX } from 'react';
import { FlatList } from 'react-native';
import { matcherFor } from '../../core/search';
import { layout } from '../../ui/components/layout';
import { Message } from '../../ui/components/Message';
import { useStrings } from '../../ui/look';
import { useLearner, useNow } from '../learner/store';
import { Filters, passes, type Filter } from './Filters';
import { keysOf, rowsOf, wordOf, type Row } from './rows';
import { useIndexing } from './useIndexing';
import { WordRow } from './WordRow';

const SCREENFUL = 8;

export const WordList = memo(function WordList({ query }: { query: string }): JSX.Element {
  const { list: strings } = useStrings();
  const today = useNow().date;
  const days = useLearner((learner) => learner.days);
  const targetLang = useLearner(({ settings }) => settings.targetLang);
  const refLang = useLearner(({ settings }) => settings.refLang);
  const rows = useMemo(
    () => rowsOf(days, { targetLang, refLang }, today),
    [days, targetLang, refLang, today],
  );
  const arrivals = useIndexing(rows);
  const [filter, setFilter] = useState<Filter>({ status: 'all', level: 'all' });

  const matches = query.trim() ? matcherFor(query) : null;
  function isShown(row: Row): boolean {
    if (!passes(row.entry, filter)) return false;
    const keys = matches && keysOf(row);
    return !matches || (!!keys && matches(keys));
  }

  // Until the end comes into view only a screenful is looked for, so a keystroke costs the same in year five.
  const search = `${filter.level} ${filter.status} ${query}`;
  const [scrolledIn, setScrolledIn] = useState<string | null>(null);
  const shown: Row[] = [];
  for (const row of rows) {
    if (isShown(row) && shown.push(row) === SCREENFUL && scrolledIn !== search) break;
  }

  return (
    <FlatList
      data={shown}
      extraData={arrivals}
      onEndReached={() => setScrolledIn(search)}
      onEndReachedThreshold={0.1}
      // Keyed by place, rows are refilled as the results change, which is quicker than making new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <WordRow {...item} word={wordOf(item.entry)} />}
      ListHeaderComponent={<Filters filter={filter} onChange={setFilter} />}
      ListEmptyComponent={<Message text={rows.length > 0 ? strings.noMatch : strings.empty} />}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.grow]}
    />
  );
});
