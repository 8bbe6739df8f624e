/** An example sentence with its word picked out. */

import type { JSX } from 'react';
import { Text as Span } from 'react-native';
import { SCRIPT_FAMILIES } from '../../core/typesetting';
import { exampleSpans, type Language, type Word } from '../../core/word';
import { Text, type TextProps } from '../../ui/components/Text';
import { themedStyles } from '../../ui/look';

export function Example({
  word,
  language,
  ...rest
}: TextProps & { word: Word; language: Language }): JSX.Element {
  const styles = useStyles();
  // The other scripts ship in one weight, so the wash alone marks the word there.
  const marked = [styles.marked, !SCRIPT_FAMILIES[language] && styles.bold];
  return (
    <Text {...rest} language={language} selectable>
      {exampleSpans(word.examples[language]).map((span, index) => (
        <Span key={index} style={span.marked && marked}>
          {span.text}
        </Span>
      ))}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  marked: { color: palette.ink, backgroundColor: palette.wash, borderRadius: 4 },
  bold: { fontFamily: 'NunitoSans-Bold' },
}));
