/** Day Detail: any day's word, with what the learner wrote and recorded. */

import { router } from 'expo-router';
import type { JSX } from 'react';
import type { DayEntry } from '../../core/records';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Message } from '../../ui/components/Message';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { dayTitle } from '../../ui/strings/dates';
import { useJournal } from '../journal/store';
import { useLearner, useNow } from '../learner/store';
import { GoHome } from '../shell/GoHome';
import { goBack, useRouteDate } from '../shell/navigation';
import { TakeList } from '../practice/TakeList';
import { AllLanguages } from '../word/AllLanguages';
import { MarkLearned } from '../word/MarkLearned';
import { WithWord } from '../word/WithWord';
import { WordCard } from '../word/WordCard';

function Journal({ entry: { date } }: { entry: DayEntry }): JSX.Element {
  const strings = useStrings();
  const text = useJournal(date);
  return (
    <>
      {!!text && (
        <Card>
          <Text variant="label" tone="soft" rank={2}>
            {strings.journal.title}
          </Text>
          <Text testID="journal-text" variant="typed" selectable>
            {text}
          </Text>
        </Card>
      )}
      <Button
        testID="reflect"
        icon="pen"
        label={strings.word.reflect}
        onPress={() => router.navigate(`/journal/${date}`)}
      />
    </>
  );
}

export function DayScreen(): JSX.Element {
  const strings = useStrings();
  const date = useRouteDate();
  const today = useNow().date;
  const entry = useLearner(({ days }) => (date ? days.get(date) : undefined));
  if (!date || (!entry && date > today)) return <GoHome />;

  const footer = entry && (date <= today || entry.status === 'completed') && (
    <>
      {date < today && entry.status !== 'completed' && (
        <Text variant="small" tone="soft" maxScale={1.3} centered>
          {strings.calendar.lateNote}
        </Text>
      )}
      <MarkLearned entry={entry} />
    </>
  );
  return (
    <Screen title={dayTitle(strings, date)} onBack={goBack} footer={footer}>
      {entry ? (
        <WithWord entry={entry}>
          {(shown) => (
            <>
              <WordCard {...shown} />
              <Journal entry={entry} />
              <TakeList shown={shown} />
              <AllLanguages word={shown.word} />
            </>
          )}
        </WithWord>
      ) : (
        <Message text={strings.calendar.noWord} />
      )}
    </Screen>
  );
}
