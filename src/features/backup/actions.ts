/** Saving, restoring and erasing all of a learner's data. */

import { offerFile, pickFile, removeOfferedFiles } from '../../device/backupFile';
import { readClock } from '../../device/clock';
import { logFailure } from '../../device/log';
import { backupText, readBackup, restoreBackup, type Backup } from '../../storage/backup';
import { dropDrafts } from '../journal/store';
import { records, takeData } from '../learner/data';
import { act } from '../learner/store';
import { askToNotify } from '../outside/reminders';
import { attempt, clearFailure, notify } from '../shell/notices';

const FILE_PREFIX = 'daily-word-';

export async function saveBackup(): Promise<void> {
  clearFailure();
  const now = readClock();
  await attempt(async () => {
    await removeOfferedFiles(FILE_PREFIX);
    await offerFile(`${FILE_PREFIX}${now.date}.json`, await backupText(records, now));
  });
}

/** Null if the learner picked nothing, or was told why the file will not do. */
export async function chooseBackup(): Promise<Backup | null> {
  clearFailure();
  let backup: Backup | null = null;
  await attempt(async () => {
    const file = await pickFile();
    const result = file && (await readBackup(file));
    if (typeof result === 'string') notify(result);
    else backup = result;
  });
  return backup;
}

export async function restore(backup: Backup): Promise<void> {
  // A new phone has not been asked yet, and the reminder would otherwise be turned off.
  if (backup.settings.reminderOn) await askToNotify();
  await act(async (data) => {
    await restoreBackup(records, backup);
    notify('restored');
    dropDrafts();
    await takeData.sweep().catch(logFailure);
    return data.open(false);
  });
}

/** The reminder, the widgets and the live activity follow once there is no learner. */
export async function eraseEverything(): Promise<void> {
  notify(null);
  await act(async (data) => {
    await records.transaction((tx) => tx.erase());
    dropDrafts();
    await Promise.all([takeData.sweep(), removeOfferedFiles(FILE_PREFIX)]);
    return data.load();
  });
}
