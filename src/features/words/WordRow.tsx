/** One served word in the list. */

import { router } from 'expo-router';
import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/components/Icon';
import { layout } from '../../ui/components/layout';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { themedStyles, useStrings } from '../../ui/look';
import { dayTitle } from '../../ui/strings/dates';
import { size, space } from '../../ui/tokens';
import type { Listing, Row } from './rows';

export const WordRow = memo(function WordRow({
  entry,
  targetLang,
  refLang,
  listing,
}: Row & { listing?: Listing }): JSX.Element {
  const styles = useStyles();
  const strings = useStrings();
  const learned = entry.status === 'completed';
  const { text = '…', translation = '' } = listing ?? {};
  const details = `${dayTitle(strings, entry.date)} · ${strings.level(entry.level)}`;
  return (
    <Tappable
      testID="word-row"
      aria-label={[text, translation, details, learned ? strings.word.learned : strings.list.notYet].join(
        ', ',
      )}
      onPress={() => router.navigate(`/day/${entry.date}`)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <View style={[layout.wrap, styles.pair]}>
          <Text variant="word" size={19} language={targetLang}>
            {text}
          </Text>
          <Text tone="soft" language={refLang}>
            {translation}
          </Text>
        </View>
        <Text variant="small" tone="soft">
          {details}
        </Text>
      </View>
      {learned && <Icon name="check" size={20} />}
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.option,
    paddingVertical: space.md,
    borderRadius: 0,
    borderTopWidth: size.border,
    borderColor: palette.border,
  },
  pair: { alignItems: 'baseline', rowGap: 0 },
}));
