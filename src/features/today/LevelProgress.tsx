/** How far today's word is into its level. */

import type { JSX } from 'react';
import { View } from 'react-native';
import { placeInLevel } from '../../core/assignment';
import type { DayEntry } from '../../core/records';
import { words } from '../../storage/packAssets';
import { layout } from '../../ui/components/layout';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';

export function LevelProgress({ entry }: { entry: DayEntry }): JSX.Element {
  const strings = useStrings();
  const { place, size } = placeInLevel(entry, words.loaded(entry.purpose)?.plan ?? []);
  return (
    <View style={layout.wrap}>
      <ProgressBar value={place} max={size} label={strings.level(entry.level)} />
      <Text testID="place" variant="small" tone="soft">
        {strings.today.place(place, size)}
      </Text>
    </View>
  );
}
