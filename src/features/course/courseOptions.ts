/** The four choices that make up a course, as options for onboarding, Settings and Topic complete. */

import type { Course } from '../../core/settings';
import { LANGUAGES, LEVELS, PURPOSES } from '../../core/word';
import type { Option } from '../../ui/components/Options';
import { CATALOGUES, type Strings } from '../../ui/strings';

export const COURSE_FIELDS = ['targetLang', 'refLang', 'purpose', 'level'] as const;
export type CourseField = keyof Course;
export type CourseValue = Course[CourseField];

export function courseOptions(field: CourseField, strings: Strings): Option<CourseValue>[] {
  if (field === 'purpose') return PURPOSES.map((value) => ({ value, label: strings.purposes[value] }));
  if (field === 'level')
    return LEVELS.map((value) => ({ value, label: strings.level(value), detail: strings.levels[value] }));
  // Each language goes by its own name, so that it can be found from an interface that one cannot read.
  return LANGUAGES.map((value) => ({
    value,
    label: CATALOGUES[value].ownName,
    language: value,
    detail: CATALOGUES[value] === strings ? undefined : strings.languages[value],
  }));
}

export function courseLabel(field: CourseField, value: CourseValue, strings: Strings): string {
  const { label, detail, language } = courseOptions(field, strings).find((option) => option.value === value)!;
  return (language && detail) ?? label;
}
