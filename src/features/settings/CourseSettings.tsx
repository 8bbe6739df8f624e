/** The languages, purpose and level, each changed only after a confirmation that says what will happen. */

import { useState, type JSX } from 'react';
import { View } from 'react-native';
import type { Level } from '../../core/word';
import { Dialog } from '../../ui/components/Dialog';
import { Icon } from '../../ui/components/Icon';
import { layout } from '../../ui/components/layout';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { COURSE_FIELDS, courseLabel, type CourseField, type CourseValue } from '../course/courseOptions';
import { CoursePicker } from '../course/CoursePicker';
import { act, useLearner } from '../learner/store';

export function CourseSettings(): JSX.Element {
  const strings = useStrings();
  const settings = useLearner((learner) => learner.settings);
  const [pending, setPending] = useState<{ field: CourseField; value?: CourseValue } | null>(null);
  const close = (): void => setPending(null);

  function dialog({ field, value }: NonNullable<typeof pending>): JSX.Element {
    if (value === undefined) {
      // The same level can be chosen again: that is how a new language is started from the beginning.
      const choose = (next: CourseValue): void =>
        setPending(field !== 'level' && next === settings[field] ? null : { field, value: next });
      return <CoursePicker field={field} onChoose={choose} onCancel={close} />;
    }
    const isLanguage = field === 'targetLang' || field === 'refLang';
    const swaps = value === settings.targetLang || value === settings.refLang;
    function confirm(): void {
      close();
      void act((data) =>
        field === 'level' ? data.chooseLevel(value as Level) : data.change({ [field]: value }),
      );
    }
    return (
      <Dialog
        title={strings.settings.changeTo(courseLabel(field, value, strings))}
        text={isLanguage ? strings.settings.languageEffect : strings.settings.planEffect}
        confirm={{ label: strings.settings.change, onPress: confirm }}
        onCancel={close}
      >
        {swaps && <Text>{strings.settings.swapEffect}</Text>}
      </Dialog>
    );
  }

  return (
    <>
      {COURSE_FIELDS.map((field) => (
        <Tappable
          key={field}
          testID={`setting-${field}`}
          onPress={() => setPending({ field })}
          style={layout.row}
        >
          <View style={layout.fill}>
            <Text variant="small" tone="soft">
              {strings.settings[field]}
            </Text>
            <Text font="strong">{courseLabel(field, settings[field], strings)}</Text>
          </View>
          <Icon name="forward" tone="soft" size={18} />
        </Tappable>
      ))}
      {pending && dialog(pending)}
    </>
  );
}
