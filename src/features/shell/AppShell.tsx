/** The root: opens the day, sets the look, and shows onboarding until there is a learner. */

import { SplashScreen, Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type JSX } from 'react';
import { View, useColorScheme } from 'react-native';
import { watchClock } from '../../device/clock';
import { preferredLanguage } from '../../device/locale';
import { applyLook } from '../../ui/applyLook';
import { Button } from '../../ui/components/Button';
import { layout } from '../../ui/components/layout';
import { Message } from '../../ui/components/Message';
import { Screen } from '../../ui/components/Screen';
import { LanguageContext, PaletteContext, usePalette, useStrings } from '../../ui/look';
import { PALETTES } from '../../ui/tokens';
import { openDay, useLearnerStore } from '../learner/store';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { useOnboarding } from '../onboarding/store';
import { useOutside } from '../outside/useOutside';
import { NoticeBar } from './NoticeBar';

void SplashScreen.preventAutoHideAsync();

function Content(): JSX.Element | null {
  const strings = useStrings();
  const palette = usePalette();
  const phase = useLearnerStore((state) => state.phase);
  const onboarded = useLearnerStore((state) => state.learner !== null);

  if (phase === 'loading') return null;
  if (phase !== 'ready') {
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
  const pathname = usePathname();
  const [startsOnToday] = useState(pathname === '/');
  const [deviceLanguage] = useState(preferredLanguage);
  const loading = useLearnerStore((state) => state.phase === 'loading');
  const theme = useLearnerStore((state) => state.learner?.settings.theme ?? 'system');
  const refLang = useLearnerStore((state) => state.learner?.settings.refLang);
  const draftLanguage = useOnboarding((state) => state.refLang);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];
  const language = refLang ?? draftLanguage ?? deviceLanguage;

  useEffect(() => {
    void openDay(startsOnToday);
    return watchClock(() => void openDay(false));
  }, [startsOnToday]);
  useEffect(() => applyLook(theme, palette, language), [theme, palette, language]);
  useEffect(() => {
    if (!loading) void SplashScreen.hideAsync();
  }, [loading]);
  useOutside();

  return (
    <PaletteContext value={palette}>
      <LanguageContext value={language}>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        <View role="main" style={[layout.fill, { backgroundColor: palette.page }]}>
          <NoticeBar />
          <Content />
        </View>
      </LanguageContext>
    </PaletteContext>
  );
}
