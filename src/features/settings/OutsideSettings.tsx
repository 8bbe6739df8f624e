/** The reminder, the live activity and a word on widgets. */

import type { JSX } from 'react';
import { Platform } from 'react-native';
import type { Settings } from '../../core/records';
import { widgetBridge } from '../../device/widgets/widgetBridge';
import { Divider } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { Toggle } from '../../ui/components/Toggle';
import { useStrings } from '../../ui/look';
import { act, useLearner } from '../learner/store';
import { ReminderControls } from '../outside/ReminderControls';
import { askToNotify } from '../outside/reminders';
import { notify } from '../shell/notices';

async function change(wanted: Partial<Settings>): Promise<void> {
  // On Android the live activity is a notification too.
  const needsPermission = wanted.reminderOn || (wanted.liveActivityOn && Platform.OS === 'android');
  if (needsPermission && !(await askToNotify())) notify('notificationsOff');
  else await act((data) => data.change(wanted));
}

export function OutsideSettings(): JSX.Element {
  const { settings: strings } = useStrings();
  const settings = useLearner((learner) => learner.settings);
  const { available } = widgetBridge;
  return (
    <>
      <ReminderControls value={settings} onChange={change} />
      <Divider />
      <Toggle
        testID="live-activity"
        label={strings.live}
        on={available && settings.liveActivityOn}
        disabled={!available}
        onChange={(liveActivityOn) => change({ liveActivityOn })}
      />
      {(available ? [strings.liveHint, strings.widgetHint] : [strings.widgetsNeedApp]).map((hint) => (
        <Text key={hint} variant="small" tone="soft">
          {hint}
        </Text>
      ))}
    </>
  );
}
