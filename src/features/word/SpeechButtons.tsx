/** Play at the usual speed and at the other one, or the reason why not. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/components/Button';
import { layout } from '../../ui/components/layout';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { size } from '../../ui/tokens';
import type { Speech } from './useSpeech';

interface SpeechButtonsProps {
  speech: Speech;
  text: string;
  label: string;
  disabled?: boolean;
}

export function SpeechButtons({ speech, text, label, disabled }: SpeechButtonsProps): JSX.Element {
  const { word: strings } = useStrings();
  const other = speech.rate === 'slow' ? 'normal' : 'slow';
  return (
    <View style={[layout.wrap, styles.buttons]}>
      {speech.state === 'ready' && (
        <>
          <Button
            testID="play"
            icon="speaker"
            label={label}
            disabled={disabled}
            onPress={() => speech.say(text)}
          />
          <Button
            testID={`play-${other}`}
            icon={other}
            label={strings.playAt[other]}
            disabled={disabled}
            onPress={() => speech.say(text, other)}
          />
        </>
      )}
      {speech.state === 'missing' && (
        <Text variant="small" tone="soft" centered>
          {strings.noVoice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The room is held while voices are looked up, so that nothing jumps.
  buttons: { justifyContent: 'center', alignContent: 'center', minHeight: size.touch + size.edge },
});
