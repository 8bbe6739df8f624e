/** First launch: the four choices, then the reminder. */

import { router } from 'expo-router';
import { useEffect, type JSX } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Options } from '../../ui/components/Options';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { RestoreButton } from '../backup/RestoreButton';
import { COURSE_FIELDS, courseOptions } from '../course/courseOptions';
import { useLearnerStore } from '../learner/store';
import { ReminderControls } from '../outside/ReminderControls';
import { finishOnboarding, moveStep, resetOnboarding, useOnboarding } from './store';

const STEPS = COURSE_FIELDS.length + 1;

export function OnboardingScreen(): JSX.Element {
  const strings = useStrings();
  const draft = useOnboarding();
  const { step } = draft;
  const field = COURSE_FIELDS[step];
  const question = strings.onboarding[field ?? 'reminder'];

  useEffect(() => {
    if (Platform.OS !== 'android' || step === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      moveStep(-1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  // Finishing or restoring leads to Today, whichever address the app was opened at.
  useEffect(
    () => () => {
      if (!useLearnerStore.getState().learner) return;
      resetOnboarding();
      router.replace('/');
    },
    [],
  );

  return (
    <Screen
      key={step}
      onBack={step > 0 ? () => moveStep(-1) : undefined}
      header={<ProgressBar value={step + 1} max={STEPS} label={strings.onboarding.step(step + 1, STEPS)} />}
      footer={
        field ? (
          <Button
            primary
            testID="next"
            label={strings.next}
            disabled={!draft[field]}
            onPress={() => moveStep(1)}
          />
        ) : (
          <Button primary testID="finish" label={strings.onboarding.finish} onPress={finishOnboarding} />
        )
      }
    >
      <Text variant="title" rank={1}>
        {question}
      </Text>
      {step === 0 && <Text tone="soft">{strings.onboarding.promise}</Text>}
      {step === 0 && <RestoreButton quiet />}
      {field ? (
        <Options
          label={question}
          options={courseOptions(field, strings).filter(
            ({ value }) => field !== 'refLang' || value !== draft.targetLang,
          )}
          chosen={draft[field]}
          onChoose={(value) => useOnboarding.setState({ [field]: value })}
        />
      ) : (
        <Card>
          <ReminderControls value={draft} onChange={(change) => useOnboarding.setState(change)} />
        </Card>
      )}
    </Screen>
  );
}
