/** Every word served, newest first, with search and filters. */

import { useMemo, useState, type JSX } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { matcherFor } from '../../core/search';
import { LEVELS, type Level } from '../../core/word';
import { Field } from '../../ui/components/Field';
import { layout } from '../../ui/components/layout';
import { Message } from '../../ui/components/Message';
import { Options } from '../../ui/components/Options';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';
import { useLearner, useNow } from '../learner/store';
import { keysOf, rowsOf, wordOf, type Row } from './rows';
import { useIndexing } from './useIndexing';
import { WordRow } from './WordRow';

const SCREENFUL = 10;

export function WordListScreen(): JSX.Element {
  const strings = useStrings();
  const today = useNow().date;
  const days = useLearner((learner) => learner.days);
  const targetLang = useLearner(({ settings }) => settings.targetLang);
  const refLang = useLearner(({ settings }) => settings.refLang);
  const rows = useMemo(
    () => rowsOf(days, { targetLang, refLang }, today),
    [days, targetLang, refLang, today],
  );
  const arrivals = useIndexing(rows);
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<Level | 'all'>('all');
  const [status, setStatus] = useState<'all' | 'learned' | 'open'>('all');

  const matches = query.trim() ? matcherFor(query) : null;
  function isShown(row: Row): boolean {
    if (level !== 'all' && row.entry.level !== level) return false;
    if (status !== 'all' && (row.entry.status === 'completed') !== (status === 'learned')) return false;
    const keys = matches && keysOf(row);
    return !matches || (!!keys && matches(keys));
  }

  // Until the learner scrolls, only a screenful is looked for, so a keystroke costs the same in year five.
  const filters = `${level} ${status} ${query}`;
  const [scrolledWith, setScrolledWith] = useState<string | null>(null);
  const shown: Row[] = [];
  for (const row of rows) {
    if (isShown(row) && shown.push(row) === SCREENFUL && scrolledWith !== filters) break;
  }

  const all = { value: 'all', label: strings.list.all } as const;
  const controls = (
    <View style={[layout.stack, styles.controls]}>
      <Field
        testID="search"
        label={strings.list.search}
        placeholder={strings.list.search}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
      />
      <Options
        compact
        name="status"
        label={strings.list.status}
        chosen={status}
        onChoose={setStatus}
        options={[
          all,
          { value: 'learned', label: strings.word.learned },
          { value: 'open', label: strings.list.notYet },
        ]}
      />
      <Text variant="label" tone="soft">
        {strings.list.level}
      </Text>
      <Options
        compact
        name="level"
        label={strings.list.level}
        chosen={level}
        onChoose={setLevel}
        options={[
          all,
          ...LEVELS.map((value) => ({ value, label: String(value), spoken: strings.level(value) })),
        ]}
      />
    </View>
  );
  return (
    <Screen aboveTabs fixed title={strings.list.title}>
      <FlatList
        data={shown}
        onEndReached={() => setScrolledWith(filters)}
        onEndReachedThreshold={0.2}
        extraData={arrivals}
        // Keyed by place, rows are refilled as the results change, which is quicker than making new ones.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <WordRow {...item} word={wordOf(item.entry)} />}
        ListHeaderComponent={controls}
        ListEmptyComponent={<Message text={rows.length > 0 ? strings.list.noMatch : strings.list.empty} />}
        initialNumToRender={SCREENFUL}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.grow]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space.sm, paddingBottom: space.lg },
});
