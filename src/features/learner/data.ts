/** Joins the storage layer to this device's AsyncStorage, clock and packs. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { readClock } from '../../device/clock';
import { logFailure } from '../../device/log';
import { createLearnerData } from '../../storage/learnerData';
import { words } from '../../storage/packAssets';
import { createRecordStore } from '../../storage/recordStore';
import { createTakeData } from '../../storage/takeData';
import { takeFiles } from '../../storage/takeFiles';
import { notify } from '../shell/notices';

export const records = createRecordStore(AsyncStorage, () => notify('damagedData'));

export const learnerData = createLearnerData({
  records,
  clock: readClock,
  loadPlan: async (purpose) => (await words.load(purpose)).plan,
  logFailure,
});

export const takeData = createTakeData(records, takeFiles);
