/** Chooses the palette and the interface language for everything below it. */

import { StatusBar } from 'expo-status-bar';
import { useEffect, type JSX, type ReactNode } from 'react';
import { View, useColorScheme } from 'react-native';
import { preferredLanguage } from '../../device/locale';
import { applyLook } from '../../ui/applyLook';
import { layout } from '../../ui/components/layout';
import { LanguageContext, PaletteContext } from '../../ui/look';
import { PALETTES } from '../../ui/tokens';
import { useLearnerStore } from '../learner/store';
import { useOnboarding } from '../onboarding/store';

export function Look({ children }: { children: ReactNode }): JSX.Element {
  const loading = useLearnerStore((state) => state.phase === 'loading');
  const theme = useLearnerStore((state) => state.learner?.settings.theme ?? 'system');
  const refLang = useLearnerStore((state) => state.learner?.settings.refLang);
  const draftLanguage = useOnboarding((state) => state.refLang);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];
  // Asking the device is slow, and no text is drawn while loading.
  const language = refLang ?? draftLanguage ?? (loading ? 'en' : preferredLanguage());

  useEffect(() => applyLook(theme, palette, language), [theme, palette, language]);

  return (
    <PaletteContext value={palette}>
      <LanguageContext value={language}>
        <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
        <View role="main" style={[layout.fill, { backgroundColor: palette.page }]}>
          {children}
        </View>
      </LanguageContext>
    </PaletteContext>
  );
}
