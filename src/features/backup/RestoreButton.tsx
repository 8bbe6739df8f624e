/** Picks a backup, says what it holds and what it replaces, and only then restores it. */

import { useState, type JSX } from 'react';
import type { Backup } from '../../storage/backup';
import { Button } from '../../ui/components/Button';
import { Dialog } from '../../ui/components/Dialog';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { dayTitle } from '../../ui/strings/dates';
import { chooseBackup, restore } from './actions';

export function RestoreButton(): JSX.Element {
  const strings = useStrings();
  const [backup, setBackup] = useState<Backup | null>(null);
  return (
    <>
      <Button
        testID="restore"
        label={strings.backup.restore}
        onPress={() => chooseBackup().then(setBackup)}
      />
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
