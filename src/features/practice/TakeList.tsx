/** Takes, newest first, each to play, compare with the reference or delete. */

import { useEffect, useRef, type JSX } from 'react';
import { View } from 'react-native';
import type { Recording } from '../../core/records';
import { spokenText } from '../../core/voices';
import { playAudio } from '../../device/audio/player';
import { stopSpeaking } from '../../device/audio/speech';
import { takeFiles } from '../../storage/takeFiles';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { layout } from '../../ui/components/layout';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import type { Strings } from '../../ui/strings';
import { takeData } from '../learner/data';
import { changeStored, useStored } from '../learner/useStored';
import { attempt } from '../shell/notices';
import { useSpeech } from '../word/useSpeech';
import type { ShownWord } from '../word/useWord';
import { Waveform } from './Waveform';

interface TakeListProps {
  shown: ShownWord;
  /** While recording, so that the microphone does not pick them up. */
  silenced?: boolean;
}

export function durationLabel(strings: Strings, durationMs: number): string {
  return strings.practice.seconds((durationMs / 1000).toFixed(1));
}

export function TakeList({
  shown: { word, entry, targetLang },
  silenced,
}: TakeListProps): JSX.Element | null {
  const takes = useStored(takeData.on, entry.date);
  const strings = useStrings();
  const speech = useSpeech(targetLang);
  const playing = useRef<AbortController>(null);
  useEffect(() => () => playing.current?.abort(), [silenced]);

  async function play(take: Recording, referenceFirst: boolean): Promise<void> {
    playing.current?.abort();
    const { signal } = (playing.current = new AbortController());
    await (referenceFirst ? speech.say(spokenText(word.forms[targetLang])) : stopSpeaking());
    await attempt(async () => {
      const { uri, release } = await takeFiles.open(take.fileName);
      await playAudio(uri, take.durationMs, signal).finally(release);
    }, 'playbackFailed');
  }

  function remove(take: Recording): void {
    playing.current?.abort();
    void changeStored(() => takeData.remove(take));
  }

  if (!takes?.length) return null;

  const cards = takes.map((take, index) => {
    const name = strings.practice.take(index + 1);
    return (
      <Card key={take.id} testID="take" style={layout.stack}>
        <Text variant="label" tone="soft">{`${name} · ${durationLabel(strings, take.durationMs)}`}</Text>
        <Waveform testID="take-bars" bars={take.bars} />
        <View style={layout.wrap}>
          <Button
            testID="take-play"
            icon="play"
            label={strings.word.play}
            aria-label={`${strings.word.play}, ${name}`}
            disabled={silenced}
            style={layout.grow}
            onPress={() => play(take, false)}
          />
          {speech.state === 'ready' && (
            <Button
              testID="take-compare"
              label="A/B"
              aria-label={`A/B, ${strings.practice.compare}`}
              disabled={silenced}
              style={layout.grow}
              onPress={() => play(take, true)}
            />
          )}
          <IconButton
            testID="take-delete"
            icon="bin"
            label={`${strings.delete}, ${name}`}
            disabled={silenced}
            onPress={() => remove(take)}
          />
        </View>
      </Card>
    );
  });
  return (
    <>
      <Text variant="heading" rank={2}>
        {strings.practice.takes}
      </Text>
      {cards.reverse()}
    </>
  );
}
