/** The word list tab: a search field over the list. */

import { useDeferredValue, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../ui/components/Field';
import { layout } from '../../ui/components/layout';
import { Screen } from '../../ui/components/Screen';
import { useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';
import { useRows } from './useRows';
import { WordList } from './WordList';

export function WordListScreen(): JSX.Element {
  const { list: strings } = useStrings();
  const [typed, setTyped] = useState('');
  // The letter shows at once and the results follow, so quick typing never waits for them.
  const query = useDeferredValue(typed);
  const searching = query !== typed;
  const rows = useRows(searching);

  return (
    <Screen aboveTabs fixed title={strings.title}>
      <View style={[layout.column, styles.search]}>
        <Field
          testID="search"
          label={strings.search}
          placeholder={strings.search}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      </View>
      <View aria-busy={searching} style={layout.fill}>
        <WordList {...rows} query={query} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: space.sm },
});
