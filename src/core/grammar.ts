/** German nouns are learned with their article. Other languages show gender alone: "la agua" would be wrong. */

import type { Form } from './word';

export function germanArticle({ text, gender }: Form): string | undefined {
  if (!gender) return undefined;
  const [article, adjectiveEnding] = gender.endsWith('pl')
    ? ['die', 'e']
    : { m: ['der', 'er'], f: ['die'], n: ['das', 'es'], mf: ['der/die', 'er'] }[gender as 'm']!;
  // Adjectives, and nouns made from them, change after an article (Angestellter, der Angestellte).
  const mayChange = text.includes(' ') || (adjectiveEnding !== undefined && text.endsWith(adjectiveEnding));
  return mayChange ? article : `${article} ${text}`;
}
