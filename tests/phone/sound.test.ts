import { setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { takeData } from '../../src/features/learner/data';
import { takeFiles } from '../../src/storage/takeFiles';
import { launch, planned, tap } from './support/app';

it('Play names a listed voice, in a form the platform can parse, and ignores the silent switch', async () => {
  await launch({ days: 'v' });
  await tap('play');
  const language = Platform.OS === 'android' ? 'es' : 'es-MX';
  expect(speak).toHaveBeenCalledWith(
    planned(0).forms.es.text,
    expect.objectContaining({ voice: 'mexican', language }),
  );
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

it('a take is still found after an update moves the document folder', async () => {
  const recorded = new File(Paths.cache, 'recording.m4a');
  recorded.write('sound');
  const take = {
    id: '1',
    date: '2027-01-06',
    fileName: 'take-1.m4a',
    durationMs: 900,
    createdAt: '',
    bars: [],
  };
  await takeData.add(take, recorded.uri);

  const moved = new Directory('file:///mock/after-update/');
  moved.create({ intermediates: true });
  await new Directory(Paths.document, 'takes').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  await takeData.sweep();
  const [{ fileName }] = await takeData.on('2027-01-06');
  const { uri } = await takeFiles.open(fileName);
  expect([uri, await new File(uri).text()]).toEqual([`${moved.uri}takes/take-1.m4a`, 'sound']);
});
