/** The word as large as it fits, with its reading. */

import type { JSX } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { fittedSize } from '../../core/typesetting';
import type { Form, Language } from '../../core/word';
import { Text } from '../../ui/components/Text';
import { size, space } from '../../ui/tokens';

const SMALLEST = 15;
const IN_IPA: Language[] = ['en', 'es', 'fr', 'de', 'pt'];
/** The page's padding and the card's, on both sides. */
const MARGINS = 2 * (space.xl + space.sm + size.border);

export function pronunciationOf(language: Language, { romanisation }: Form): string {
  return IN_IPA.includes(language) ? `/${romanisation}/` : romanisation;
}

export function Headword({ form, language }: { form: Form; language: Language }): JSX.Element {
  const { width, height } = useWindowDimensions();
  const room = Math.min(width, size.column) - MARGINS;
  const largest = height < size.shortScreen ? 48 : height < size.tallScreen ? 64 : 76;
  return (
    <View style={styles.headword}>
      {form.kana && form.kana !== form.text.replace(/[？！]/, '') && (
        <Text testID="kana" language="ja" tone="soft" centered>
          {form.kana}
        </Text>
      )}
      {/* It already fills the width, so larger text settings could only break it. */}
      <Text
        testID="word"
        variant="word"
        rank={1}
        language={language}
        size={fittedSize(form.text, room, largest, SMALLEST)}
        maxScale={1}
        centered
        selectable
      >
        {form.text}
      </Text>
      <Text
        testID="pronunciation"
        variant="phonetic"
        language="en"
        size={fittedSize(form.romanisation, room, 19, 14)}
        maxScale={1.5}
        tone="soft"
        centered
      >
        {pronunciationOf(language, form)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headword: { marginHorizontal: -space.sm },
});
