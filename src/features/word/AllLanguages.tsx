/** The word and its example in all ten languages, on request. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES, type Word } from '../../core/word';
import { Card, Divider } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { layout } from '../../ui/components/layout';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';
import { Example } from './Example';
import { genderLabel } from './grammarLine';
import { pronunciationOf } from './Headword';

export function AllLanguages({ word }: { word: Word }): JSX.Element {
  const strings = useStrings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        testID="all-languages"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[layout.row, styles.toggle]}
      >
        <Text variant="button" tone="soft" centered style={styles.label}>
          {strings.word.showAll}
        </Text>
        <Icon name={open ? 'up' : 'down'} tone="soft" size={18} />
      </Tappable>
      {open && (
        <Card>
          {LANGUAGES.map((language, index) => {
            const form = word.forms[language];
            return (
              <View key={language} testID={`language-${language}`} style={styles.language}>
                {index > 0 && <Divider />}
                <Text variant="label" tone="soft" style={index > 0 && styles.name}>
                  {[strings.languages[language], genderLabel(form, strings)].filter(Boolean).join(' · ')}
                </Text>
                <View style={[layout.wrap, styles.form]}>
                  <Text variant="word" size={19} language={language} selectable>
                    {form.text}
                  </Text>
                  <Text variant="phonetic" size={16} language="en" tone="soft">
                    {pronunciationOf(language, form)}
                  </Text>
                </View>
                <Example word={word} language={language} />
              </View>
            );
          })}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -space.xs },
  label: { flexShrink: 1 },
  language: { gap: 2 },
  name: { marginTop: space.sm },
  form: { alignItems: 'baseline', rowGap: 0 },
});
