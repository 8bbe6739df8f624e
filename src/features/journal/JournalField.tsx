/** The journal's text field. It holds the limit without cutting into a character that is still being composed. */

import { useRef, type JSX } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { JOURNAL_LIMIT, journalLength, limitEdit, mayBeSpelling } from '../../core/journal';
import { Field } from '../../ui/components/Field';
import { useStrings } from '../../ui/look';
import { useLearner } from '../learner/store';
import { useCompositionEnd } from './useCompositionEnd';

const SPELT_LANGUAGES = ['zh', 'yue', 'ja'];

export function JournalField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): JSX.Element {
  const { journal: strings } = useStrings();
  const spells = useLearner(({ settings }) =>
    [settings.targetLang, settings.refLang].some((one) => SPELT_LANGUAGES.includes(one)),
  );
  // The last text within the limit: what an overlong edit is measured against.
  const settled = useRef(text);
  const field = useCompositionEnd((composed) => edit(composed, false));

  function edit(next: string, composing: boolean): void {
    const kept = composing ? next : limitEdit(settled.current, next);
    if (journalLength(kept) <= JOURNAL_LIMIT) settled.current = kept;
    onChange(kept);
  }

  return (
    <Field
      ref={field}
      testID="journal-input"
      label={strings.title}
      placeholder={strings.prompt}
      multiline
      autoFocus
      value={text}
      onChange={({ nativeEvent }) => {
        const { text: next, isComposing } = nativeEvent as { text: string; isComposing?: boolean };
        edit(next, Platform.OS === 'web' ? !!isComposing : spells && mayBeSpelling(text, next));
      }}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  // With no height of its own it would grow with its text, and on iOS the page does not follow the caret.
  field: { flexGrow: 1, height: 120, textAlignVertical: 'top' },
});
