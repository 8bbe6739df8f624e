/** Pronunciation: hear the word, record it, and compare. Record is a tap, not a hold, so that screen readers can use it. */

import { useEffect, useState, type JSX } from 'react';
import type { DayEntry } from '../../core/records';
import { BAR_COUNT, guideBars, meteredBars } from '../../core/takes';
import { spokenText } from '../../core/voices';
import { useRecorder } from '../../device/audio/recorder';
import { stopSpeaking } from '../../device/audio/speech';
import { logFailure } from '../../device/log';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { DayRoute } from '../day/DayRoute';
import { takeData } from '../learner/data';
import { goBack } from '../shell/navigation';
import { clearFailure, notify } from '../shell/notices';
import { Headword } from '../word/Headword';
import { SpeechButtons } from '../word/SpeechButtons';
import { useSpeech } from '../word/useSpeech';
import type { ShownWord } from '../word/useWord';
import { WithWord } from '../word/WithWord';
import { MicrophoneDenied } from './MicrophoneDenied';
import { saveTake } from './saveTake';
import { TakeList, durationLabel } from './TakeList';
import { Waveform } from './Waveform';

function Reference({
  shown: { word, targetLang },
  silenced,
}: {
  shown: ShownWord;
  silenced: boolean;
}): JSX.Element {
  const { practice: strings } = useStrings();
  const speech = useSpeech(targetLang);
  const form = word.forms[targetLang];
  return (
    <Card>
      <Headword form={form} language={targetLang} />
      <Waveform faint testID="guide-bars" bars={guideBars(targetLang, form)} />
      <Text variant="small" tone="soft" centered>
        {strings.guide}
      </Text>
      <SpeechButtons
        speech={speech}
        text={spokenText(form)}
        label={strings.playReference}
        disabled={silenced}
      />
    </Card>
  );
}

function Practice({ entry }: { entry: DayEntry }): JSX.Element {
  const strings = useStrings();
  const { live, record, stop } = useRecorder();
  const [denied, setDenied] = useState(false);
  useEffect(() => void takeData.sweep().catch(logFailure), []);

  async function makeTake(): Promise<void> {
    clearFailure();
    setDenied(false);
    void stopSpeaking();
    const outcome = await record();
    if (outcome === 'denied') setDenied(true);
    else if (outcome === 'failed') notify('recordingFailed');
    else if (outcome !== 'busy') await saveTake(entry.date, outcome);
  }

  const footer = (
    <>
      {live && (
        <Card>
          <Text
            testID="recording"
            variant="label"
            tone="soft"
          >{`${strings.practice.recording} · ${durationLabel(strings, live.durationMs)}`}</Text>
          <Waveform
            testID="live-bars"
            bars={meteredBars([...Array<number>(BAR_COUNT).fill(-160), ...live.decibels].slice(-BAR_COUNT))}
          />
        </Card>
      )}
      <Button
        primary
        testID="record"
        icon={live ? 'stop' : 'microphone'}
        label={live ? strings.practice.stop : strings.practice.record}
        onPress={live ? stop : makeTake}
      />
    </>
  );
  return (
    <Screen title={strings.practice.title} onBack={goBack} footer={footer}>
      {denied && <MicrophoneDenied />}
      <WithWord entry={entry}>
        {(shown) => (
          <>
            <Reference shown={shown} silenced={!!live} />
            <TakeList shown={shown} silenced={!!live} />
          </>
        )}
      </WithWord>
      <Text variant="small" tone="soft" centered>
        {strings.practice.hint}
      </Text>
    </Screen>
  );
}

export function PracticeScreen(): JSX.Element {
  return <DayRoute screen={Practice} />;
}
