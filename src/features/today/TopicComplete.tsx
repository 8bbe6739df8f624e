/** The end of a purpose. Either way on applies at once, since today has no word yet. */

import { useState, type JSX } from 'react';
import type { Purpose } from '../../core/word';
import { Button } from '../../ui/components/Button';
import { Message } from '../../ui/components/Message';
import { useStrings } from '../../ui/look';
import { CoursePicker } from '../course/CoursePicker';
import { act } from '../learner/store';

export function TopicComplete(): JSX.Element {
  const { today: strings } = useStrings();
  const [choosing, setChoosing] = useState(false);
  return (
    <Message title={strings.topicComplete} text={strings.topicCompleteText}>
      <Button
        primary
        testID="another-purpose"
        label={strings.anotherPurpose}
        onPress={() => setChoosing(true)}
      />
      <Button testID="restart" label={strings.restart} onPress={() => act((data) => data.restartTopic())} />
      {choosing && (
        <CoursePicker
          field="purpose"
          onCancel={() => setChoosing(false)}
          onChoose={(purpose) => {
            setChoosing(false);
            void act((data) => data.change({ purpose: purpose as Purpose }));
          }}
        />
      )}
    </Message>
  );
}
