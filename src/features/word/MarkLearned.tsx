/** The day's one action, and what takes its place once that is saved. */

import { useState, type JSX } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { DayEntry } from '../../core/records';
import { feelSuccess } from '../../device/haptics';
import { Button } from '../../ui/components/Button';
import { Icon } from '../../ui/components/Icon';
import { layout } from '../../ui/components/layout';
import { Pop } from '../../ui/components/Pop';
import { Text } from '../../ui/components/Text';
import { themedStyles, useStrings } from '../../ui/look';
import { radius, size, space } from '../../ui/tokens';
import { act } from '../learner/store';

export function MarkLearned({ entry, farewell }: { entry: DayEntry; farewell?: string }): JSX.Element {
  const styles = useStyles();
  const { word: strings } = useStrings();
  const [tapped, setTapped] = useState(false);

  async function mark(): Promise<void> {
    setTapped(true);
    if (!(await act((data) => data.complete(entry.date)))) return;
    feelSuccess();
    AccessibilityInfo.announceForAccessibility(strings.learned);
  }

  if (entry.status !== 'completed')
    return <Button primary testID="mark-learned" label={strings.markLearned} onPress={mark} />;
  return (
    <View testID="learned" role="status" style={[layout.wrap, styles.learned]}>
      <Pop active={tapped}>
        <Icon name="check" />
      </Pop>
      <Text variant="button">{strings.learned}</Text>
      {farewell && <Text tone="soft">{farewell}</Text>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  learned: {
    justifyContent: 'center',
    alignContent: 'center',
    rowGap: 0,
    minHeight: 52 + size.edge,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.wash,
  },
}));
