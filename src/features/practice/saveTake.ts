/** Decides what becomes of a finished recording. */

import type { LocalDate } from '../../core/dates';
import { MIN_TAKE_MS, meteredBars } from '../../core/takes';
import { TAKE_EXTENSION, type RawTake } from '../../device/audio/recorder';
import { readClock } from '../../device/clock';
import { logFailure } from '../../device/log';
import { takeFiles } from '../../storage/takeFiles';
import { takeData } from '../learner/data';
import { changeStored } from '../learner/useStored';
import { notify } from '../shell/notices';

export async function saveTake(date: LocalDate, { uri, durationMs, decibels }: RawTake): Promise<void> {
  if (durationMs < MIN_TAKE_MS) {
    notify('tooShort');
    return takeFiles.discard(uri).catch(logFailure);
  }
  const id = globalThis.expo.uuidv4();
  const take = {
    id,
    date,
    fileName: `take-${id}.${TAKE_EXTENSION}`,
    durationMs,
    createdAt: readClock().instant,
    bars: meteredBars(decibels),
  };
  await changeStored(() => takeData.add(take, uri));
}
