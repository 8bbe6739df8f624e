/** A day's word: what it is, how it sounds, what it means and how it is used. */

import type { JSX } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { SPEECH_RATES } from '../../core/records';
import { spokenText } from '../../core/voices';
import { plainExample } from '../../core/word';
import { Card, Divider } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { layout } from '../../ui/components/layout';
import { Text } from '../../ui/components/Text';
import { themedStyles, useStrings } from '../../ui/look';
import { radius, size, space } from '../../ui/tokens';
import { Example } from './Example';
import { grammarLine } from './grammarLine';
import { Headword } from './Headword';
import { SpeechButtons } from './SpeechButtons';
import { useSpeech } from './useSpeech';
import type { ShownWord } from './useWord';

export function WordCard({ word, entry, targetLang, refLang }: ShownWord): JSX.Element {
  const styles = useStyles();
  const strings = useStrings();
  const speech = useSpeech(targetLang);
  const short = useWindowDimensions().height < size.shortScreen;
  const form = word.forms[targetLang];
  return (
    <Card style={layout.grow}>
      <View style={[layout.wrap, layout.between]}>
        <Text variant="label" tone="soft">
          {strings.purposes[entry.purpose]}
        </Text>
        <Text testID="level" variant="label" style={styles.badge}>
          {strings.level(entry.level)}
        </Text>
      </View>

      <View style={styles.middle}>
        <Headword form={form} language={targetLang} />
        <View>
          <Text testID="translation" variant="word" language={refLang} maxScale={1.5} centered selectable>
            {word.forms[refLang].text}
          </Text>
          <Text testID="grammar" variant="small" tone="soft" centered>
            {grammarLine(strings.partsOfSpeech[word.partOfSpeech], form, targetLang, strings)}
          </Text>
        </View>
        <SpeechButtons speech={speech} text={spokenText(form)} label={strings.word.play} />
      </View>

      <Divider />
      <View style={layout.row}>
        <View style={[layout.fill, styles.examples]}>
          <Example testID="example" variant={short ? 'body' : 'lead'} word={word} language={targetLang} />
          <Example testID="example-translation" tone="soft" word={word} language={refLang} />
        </View>
        {speech.state !== 'missing' && (
          <View style={styles.exampleButtons}>
            {speech.state === 'ready' &&
              SPEECH_RATES.map((rate) => (
                <IconButton
                  key={rate}
                  testID={`play-example-${rate}`}
                  icon={rate === 'slow' ? 'slow' : 'speaker'}
                  label={strings.word.playExample[rate]}
                  onPress={() => speech.say(plainExample(word.examples[targetLang]), rate)}
                />
              ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: palette.wash,
  },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  examples: { gap: space.xs },
  // The room is held while voices are looked up, so that nothing jumps.
  exampleButtons: {
    width: size.touch,
    height: 2 * size.touch,
    marginRight: -space.sm,
    marginVertical: -space.xs,
  },
}));
