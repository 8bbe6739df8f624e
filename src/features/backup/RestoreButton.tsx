/** Picks a backup, says what it holds and what it replaces, and only then restores it. */

import { useState, type JSX } from 'react';
import type { Backup } from '../../storage/backup';
import { Button } from '../../ui/components/Button';
import { Dialog } from '../../ui/components/Dialog';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { dayTitle } from '../../ui/strings/dates';
import { chooseBackup, restore } from './actions';

export function RestoreButton({ quiet }: { quiet?: boolean }): JSX.Element {
  const strings = useStrings();
  const [backup, setBackup] = useState<Backup | null>(null);
  const choose = (): void => void chooseBackup().then(setBackup);
  return (
    <>
      {quiet ? (
        <Tappable testID="restore" onPress={choose}>
          <Text variant="button" style={{ textDecorationLine: 'underline' }}>
            {strings.backup.restore}
          </Text>
        </Tappable>
      ) : (
        <Button testID="restore" label={strings.backup.restore} onPress={choose} />
      )}
      {backup && (
        <Dialog
          title={strings.backup.question}
          text={strings.backup.holds(
            dayTitle(strings, backup.savedOn),
            backup.days.length,
            backup.journal.length,
          )}
          onCancel={() => setBackup(null)}
          confirm={{
            label: strings.backup.confirm,
            onPress: () => {
              setBackup(null);
              void restore(backup);
            },
          }}
        >
          <Text>{strings.backup.replaces}</Text>
        </Dialog>
      )}
    </>
  );
}
