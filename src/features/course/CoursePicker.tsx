/** Offers one of the course's choices in a dialog. */

import type { JSX } from 'react';
import { Dialog } from '../../ui/components/Dialog';
import { Options } from '../../ui/components/Options';
import { useStrings } from '../../ui/look';
import { useLearner } from '../learner/store';
import { courseOptions, type CourseField, type CourseValue } from './courseOptions';

interface CoursePickerProps {
  field: CourseField;
  onChoose: (value: CourseValue) => void;
  onCancel: () => void;
}

export function CoursePicker({ field, onChoose, onCancel }: CoursePickerProps): JSX.Element {
  const strings = useStrings();
  const chosen = useLearner(({ settings }) => settings[field]);
  const title = strings.settings[field];
  return (
    <Dialog title={title} onCancel={onCancel}>
      <Options label={title} options={courseOptions(field, strings)} chosen={chosen} onChoose={onChoose} />
    </Dialog>
  );
}
