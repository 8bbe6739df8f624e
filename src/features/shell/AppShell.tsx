/** The router's root: notices, and onboarding until there is a learner. */

import { Stack } from 'expo-router';
import { useLayoutEffect, type JSX } from 'react';
import { Button } from '../../ui/components/Button';
import { Message } from '../../ui/components/Message';
import { Screen } from '../../ui/components/Screen';
import { usePalette, useStrings } from '../../ui/look';
import { handOver } from '../launch/store';
import { openDay, useLearnerStore } from '../learner/store';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { useOutside } from '../outside/useOutside';
import { NoticeBar } from './NoticeBar';

function Content(): JSX.Element {
  const strings = useStrings();
  const palette = usePalette();
  const phase = useLearnerStore((state) => state.phase);
  const onboarded = useLearnerStore((state) => state.learner !== null);

  if (phase === 'read' || phase === 'newer') {
    return (
      <Screen
        footer={<Button primary label={strings.tryAgain} testID="retry" onPress={() => openDay(false)} />}
      >
        <Message text={strings.notices[phase]} />
      </Screen>
    );
  }
  if (!onboarded) return <OnboardingScreen />;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />;
}

export function AppShell(): JSX.Element {
  useLayoutEffect(handOver, []);
  useOutside();

  return (
    <>
      <NoticeBar />
      <Content />
    </>
  );
}
