/** Every word served that matches, newest first. */

import { memo, useState, type JSX } from 'react';
import { FlatList } from 'react-native';
import { matcherFor } from '../../core/search';
import { layout } from '../../ui/components/layout';
import { Message } from '../../ui/components/Message';
import { useStrings } from '../../ui/look';
import { Filters, passes, type Filter } from './Filters';
import { listingOf, type Row } from './rows';
import type { Rows } from './useRows';
import { WordRow } from './WordRow';

const SCREENFUL = 8;

export const WordList = memo(function WordList({
  rows,
  arrivals,
  query,
}: Rows & { query: string }): JSX.Element {
  const { list: strings } = useStrings();
  const [filter, setFilter] = useState<Filter>({ status: 'all', level: 'all' });

  const matches = query.trim() ? matcherFor(query) : null;
  function isShown(row: Row): boolean {
    if (!passes(row.entry, filter)) return false;
    const listing = matches && listingOf(row);
    return !matches || (!!listing && matches(listing.keys));
  }

  // Until the end comes into view only a screenful is looked for, so a keystroke seldom walks the whole history.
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
      renderItem={({ item }) => <WordRow {...item} listing={listingOf(item)} />}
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
