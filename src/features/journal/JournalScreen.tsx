/** The journal editor. It belongs to the date it was opened for, even past midnight. */

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type JSX } from 'react';
import { View } from 'react-native';
import { JOURNAL_LIMIT, journalLength } from '../../core/journal';
import type { DayEntry } from '../../core/records';
import { Button } from '../../ui/components/Button';
import { Dialog } from '../../ui/components/Dialog';
import { layout } from '../../ui/components/layout';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { DayRoute } from '../day/DayRoute';
import { goBack } from '../shell/navigation';
import { WithWord } from '../word/WithWord';
import { JournalField } from './JournalField';
import { setDraft, useDrafts, useJournal, writeJournal } from './store';

function Editor({ entry }: { entry: DayEntry }): JSX.Element {
  const { date } = entry;
  const strings = useStrings();
  const navigation = useNavigation();
  const saved = useJournal(date);
  const text = useDrafts((drafts) => drafts[date]) ?? saved;
  const length = journalLength(text ?? '');
  const [question, setQuestion] = useState<'delete' | { leave: () => void } | null>(null);
  const [exit, setExit] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(!exit && text?.trim() !== saved, ({ data }) =>
    setQuestion({ leave: () => navigation.dispatch(data.action) }),
  );
  // Leaving waits for a render, by which time the guard above has let go.
  useEffect(() => {
    if (!exit) return;
    setDraft(date, undefined);
    exit.leave();
  }, [exit, date]);

  async function save(next: string): Promise<void> {
    setQuestion(null);
    if (await writeJournal(date, next)) setExit((already) => already ?? { leave: goBack });
  }

  const footer = (
    <View style={layout.wrap}>
      {!!saved && (
        <Button
          testID="journal-delete"
          icon="bin"
          label={strings.delete}
          onPress={() => setQuestion('delete')}
        />
      )}
      <Button
        primary
        testID="journal-save"
        label={strings.save}
        disabled={text === undefined || length > JOURNAL_LIMIT}
        style={layout.grow}
        onPress={() => save(text!)}
      />
    </View>
  );
  return (
    <Screen title={strings.journal.title} onBack={goBack} footer={footer}>
      <WithWord entry={entry}>
        {({ word, targetLang, refLang }) => (
          <View style={layout.wrap}>
            <Text variant="word" language={targetLang} maxScale={1.2}>
              {word.forms[targetLang].text}
            </Text>
            <Text tone="soft" language={refLang}>
              {word.forms[refLang].text}
            </Text>
          </View>
        )}
      </WithWord>
      {text !== undefined && <JournalField text={text} onChange={(next) => setDraft(date, next)} />}
      <Text testID="journal-counter" variant="small" tone="soft" style={{ textAlign: 'right' }}>
        {`${length}/${JOURNAL_LIMIT}`}
      </Text>

      {question === 'delete' && (
        <Dialog
          title={strings.journal.deleteQuestion}
          confirm={{ label: strings.delete, onPress: () => save('') }}
          onCancel={() => setQuestion(null)}
        />
      )}
      {question && question !== 'delete' && !exit && (
        <Dialog
          title={strings.journal.leaveQuestion}
          confirm={{ label: strings.journal.discard, onPress: () => setExit(question) }}
          cancelLabel={strings.journal.keepWriting}
          onCancel={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}

export function JournalScreen(): JSX.Element {
  return <DayRoute screen={Editor} />;
}
