/** Gender in the interface's words, with the article for German. */

import { germanArticle } from '../../core/grammar';
import type { Form, Language } from '../../core/word';
import type { Strings } from '../../ui/strings';

export function genderLabel({ gender }: Form, strings: Strings): string | undefined {
  return gender
    ?.split(' ')
    .map((part) => strings.genders[part as keyof Strings['genders']])
    .join(' ');
}

export function grammarLine(partOfSpeech: string, form: Form, language: Language, strings: Strings): string {
  return [partOfSpeech, genderLabel(form, strings), language === 'de' && germanArticle(form)]
    .filter(Boolean)
    .join(' · ');
}
