/** The reminder's switch and time, in onboarding and in Settings. */

import type { JSX } from 'react';
import { View } from 'react-native';
import type { Settings } from '../../core/records';
import { canRemind } from '../../device/reminders/notifier';
import { layout } from '../../ui/components/layout';
import { Text } from '../../ui/components/Text';
import { TimeField } from '../../ui/components/TimeField';
import { Toggle } from '../../ui/components/Toggle';
import { useStrings } from '../../ui/look';

export type ReminderChoice = Pick<Settings, 'reminderOn' | 'reminderTime'>;

interface ReminderControlsProps {
  value: ReminderChoice;
  onChange: (change: Partial<ReminderChoice>) => void;
}

export function ReminderControls({ value, onChange }: ReminderControlsProps): JSX.Element {
  const { settings: strings } = useStrings();
  return (
    <>
      <Toggle
        testID="reminder"
        label={strings.reminder}
        on={canRemind && value.reminderOn}
        disabled={!canRemind}
        onChange={(reminderOn) => onChange({ reminderOn })}
      />
      <View style={[layout.wrap, layout.between]}>
        <Text>{strings.reminderTime}</Text>
        <TimeField
          label={strings.reminderTime}
          time={value.reminderTime}
          onChange={(reminderTime) => onChange({ reminderTime })}
        />
      </View>
      {!canRemind && (
        <Text variant="small" tone="soft">
          {strings.remindersNeedApp}
        </Text>
      )}
    </>
  );
}
