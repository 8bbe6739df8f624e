/** Delete all data, behind a typed confirmation. */

import { useState, type JSX } from 'react';
import { Button } from '../../ui/components/Button';
import { Dialog } from '../../ui/components/Dialog';
import { Field } from '../../ui/components/Field';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { eraseEverything } from '../backup/actions';

const plain = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

export function DeleteAll(): JSX.Element {
  const { settings: strings } = useStrings();
  // Null while the dialog is closed.
  const [typed, setTyped] = useState<string | null>(null);
  const instruction = strings.typeToConfirm(strings.deleteWord);

  function erase(): void {
    setTyped(null);
    void eraseEverything();
  }

  return (
    <>
      <Button testID="delete-all" icon="bin" label={strings.deleteAll} onPress={() => setTyped('')} />
      {typed !== null && (
        <Dialog
          title={strings.deleteAll}
          text={strings.deleteText}
          // The English word also works, for a keyboard that cannot type the interface's language.
          confirm={{
            label: strings.deleteAll,
            onPress: erase,
            disabled: ![plain(strings.deleteWord), 'delete'].includes(plain(typed)),
          }}
          onCancel={() => setTyped(null)}
        >
          <Text font="strong">{instruction}</Text>
          <Field
            testID="delete-input"
            label={instruction}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Dialog>
      )}
    </>
  );
}
