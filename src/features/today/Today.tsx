/** Today: the word, and Mark learned within reach. */

import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/components/Button';
import { layout } from '../../ui/components/layout';
import { Message } from '../../ui/components/Message';
import { Screen } from '../../ui/components/Screen';
import { useStrings } from '../../ui/look';
import { act, useLearner, useLearnerStore, useNow } from '../learner/store';
import { AllLanguages } from '../word/AllLanguages';
import { MarkLearned } from '../word/MarkLearned';
import { WithWord } from '../word/WithWord';
import { WordCard } from '../word/WordCard';
import { LevelProgress } from './LevelProgress';
import { StreakStrip } from './StreakStrip';
import { TopicComplete } from './TopicComplete';

export function Today({ onOpen }: { onOpen: (path: string) => void }): JSX.Element {
  const strings = useStrings();
  const { date } = useNow();
  const entry = useLearner(({ days }) => days.get(date));
  const failed = useLearnerStore((state) => state.failed);

  return (
    <Screen
      key={date}
      aboveTabs
      header={<StreakStrip onPress={() => onOpen('/calendar')} />}
      footer={entry && <MarkLearned entry={entry} farewell={strings.today.seeYou} />}
    >
      {entry ? (
        <WithWord entry={entry}>
          {(shown) => (
            <>
              <WordCard {...shown} />
              <LevelProgress entry={entry} />
              <View style={layout.wrap}>
                <Button
                  testID="practice"
                  icon="microphone"
                  label={strings.word.practice}
                  style={layout.grow}
                  onPress={() => onOpen(`/practice/${date}`)}
                />
                <Button
                  testID="reflect"
                  icon="pen"
                  label={strings.word.reflect}
                  style={layout.grow}
                  onPress={() => onOpen(`/journal/${date}`)}
                />
              </View>
              <AllLanguages word={shown.word} />
            </>
          )}
        </WithWord>
      ) : failed ? (
        <Message text={strings.today.notReady}>
          <Button
            primary
            testID="retry"
            label={strings.tryAgain}
            onPress={() => act((data) => data.open(true))}
          />
        </Message>
      ) : (
        <TopicComplete />
      )}
    </Screen>
  );
}
