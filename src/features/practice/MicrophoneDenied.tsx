/** Why recording did not start, and the way to allow it. */

import { useState, type JSX } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { attempt } from '../shell/notices';

export function MicrophoneDenied(): JSX.Element {
  const { practice: strings } = useStrings();
  // A page cannot open the browser's settings, so there the button says where they are.
  const [explained, setExplained] = useState(false);
  const openSettings = (): unknown =>
    Platform.OS === 'web' ? setExplained(true) : attempt(() => Linking.openSettings());
  return (
    <Card testID="microphone-denied" role="alert">
      <Text>{strings.denied}</Text>
      <Button testID="open-settings" label={strings.openSettings} onPress={openSettings} />
      {explained && <Text tone="soft">{strings.browserSettings}</Text>}
    </Card>
  );
}
