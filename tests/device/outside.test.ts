import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { faceOn } from '../../src/core/snapshot';
import { buildSnapshot } from '../../src/features/outside/snapshot';
import { createWordLibrary } from '../../src/storage/wordLibrary';
import { packOnDisk } from '../../tools/samples/packFiles';
import { localReminderScheduler, localWidgetBridge } from '../support/localDevices';
import { createPhone } from '../support/phone';

it('cancelling today leaves tomorrow’s reminder', async () => {
  const phone = createPhone().at('2027-01-06 08:58');
  const scheduler = localReminderScheduler(() => phone.now);
  const ringsAt = (wallClock) => phone.at(wallClock) && scheduler.fire().length;
  await scheduler.schedule('09:00');
  await scheduler.cancelToday();
  expect(['2027-01-06 09:00', '2027-01-07 08:59', '2027-01-07 09:00'].map(ringsAt)).toEqual([0, 0, 1]);
});

it('an unchanged schedule is left alone, unless the zone changed or a rebuild is asked for', async () => {
  const phone = createPhone();
  const scheduler = localReminderScheduler(() => phone.now);
  await scheduler.schedule('20:00');
  await scheduler.schedule('20:00');
  expect(scheduler.rebuilds).toBe(1);
  phone.at('2027-01-06', 'Asia/Tokyo');
  await scheduler.schedule('20:00');
  await scheduler.rebuild();
  expect(scheduler.rebuilds).toBe(3);
});

it('after flying west, the widget shows each date already lived before it shows a new word', async () => {
  const words = createWordLibrary(async (name) => readFileSync(`content/packs/${name}.pack`, 'utf8'));
  const pack = packOnDisk('travel');
  const phone = await createPhone({ planOf: () => pack.plan })
    .at('2027-01-09', 'Asia/Tokyo')
    .onboard();
  await phone.at('2027-01-10', 'Asia/Tokyo').complete();
  const bridge = localWidgetBridge();
  await bridge.write(
    await buildSnapshot(await phone.at('2027-01-09', 'Pacific/Honolulu').open(), '2027-01-09', words),
  );
  expect(
    ['2027-01-09', '2027-01-10', '2027-01-11'].map((date) => faceOn(bridge.last, date).wordText),
  ).toEqual(pack.plan.slice(0, 3).map(({ id }) => pack.word(id).forms.es.text));
});
