import { Suspense, lazy, type JSX } from 'react';

const PracticeScreen = lazy(async () => ({
  default: (await import('../../src/features/practice/audioScreens')).PracticeScreen,
}));

export default function PracticeRoute(): JSX.Element {
  return (
    <Suspense>
      <PracticeScreen />
    </Suspense>
  );
}
