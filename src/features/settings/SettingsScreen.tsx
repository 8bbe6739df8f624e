/** The Settings tab. */

import Constants from 'expo-constants';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPEECH_RATES, THEMES } from '../../core/records';
import { Button } from '../../ui/components/Button';
import { Card, Divider } from '../../ui/components/Card';
import { layout } from '../../ui/components/layout';
import { Options } from '../../ui/components/Options';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';
import { saveBackup } from '../backup/actions';
import { RestoreButton } from '../backup/RestoreButton';
import { act, useLearner } from '../learner/store';
import { CourseSettings } from './CourseSettings';
import { DeleteAll } from './DeleteAll';
import { OutsideSettings } from './OutsideSettings';

function Section({ title, children }: { title: string; children: ReactNode }): JSX.Element {
  return (
    <View style={[layout.stack, styles.section]}>
      <Text variant="button" tone="soft" rank={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SettingsScreen(): JSX.Element {
  const { tabs, settings: strings, word, backup } = useStrings();
  const { theme, ttsRate } = useLearner((learner) => learner.settings);
  return (
    <Screen aboveTabs title={tabs.settings}>
      <Section title={strings.learning}>
        <Card>
          <CourseSettings />
        </Card>
      </Section>
      <Section title={strings.reminders}>
        <Card>
          <OutsideSettings />
        </Card>
      </Section>
      <Section title={strings.theme}>
        <Options
          compact
          name="theme"
          label={strings.theme}
          options={THEMES.map((value) => ({ value, label: strings.themes[value] }))}
          chosen={theme}
          onChoose={(next) => act((data) => data.change({ theme: next }))}
        />
      </Section>
      <Section title={strings.speed}>
        <Options
          compact
          name="speed"
          label={strings.speed}
          options={SPEECH_RATES.map((value) => ({ value, label: word.playAt[value] }))}
          chosen={ttsRate}
          onChoose={(next) => act((data) => data.change({ ttsRate: next }))}
        />
      </Section>
      <Section title={strings.data}>
        <Card>
          <Text variant="small" tone="soft">
            {backup.hint}
          </Text>
          <Button testID="backup" label={backup.save} onPress={saveBackup} />
          <RestoreButton />
          <Divider />
          <DeleteAll />
        </Card>
      </Section>
      <Section title={strings.about}>
        <Card testID="about">
          <Text font="strong">{`Daily Word · ${strings.version(Constants.expoConfig?.version ?? '')}`}</Text>
          {[strings.privacy, strings.wordsCredit, strings.fontsCredit].map((line) => (
            <Text key={line} variant="small" tone="soft">
              {line}
            </Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: space.sm },
});
