/** Puts the coming days into words for the widgets. */

import type { LocalDate } from '../../core/dates';
import type { Learner } from '../../core/records';
import { comingDays, type ComingDay, type WidgetFace, type WidgetSnapshot } from '../../core/snapshot';
import { plainExample } from '../../core/word';
import type { WordLibrary } from '../../storage/wordLibrary';
import { CATALOGUES } from '../../ui/strings';

export async function buildSnapshot(
  learner: Learner,
  today: LocalDate,
  words: WordLibrary,
): Promise<WidgetSnapshot> {
  const { targetLang, refLang, purpose, liveActivityOn } = learner.settings;
  const strings = CATALOGUES[refLang];

  async function faceOf({ date, status, word: coming }: ComingDay): Promise<WidgetFace> {
    const word = coming && (await words.find(coming.id, coming.purpose));
    return {
      date,
      status,
      wordText: word?.forms[targetLang].text ?? '',
      romanisation: word?.forms[targetLang].romanisation ?? '',
      translation: word?.forms[refLang].text ?? '',
      example: plainExample(word?.examples[targetLang] ?? ''),
      caption: status === 'completed' ? strings.word.learned : strings.tabs.today,
    };
  }

  const { plan } = await words.load(purpose);
  return {
    faces: await Promise.all(comingDays(learner, plan, today).map(faceOf)),
    targetLang,
    refLang,
    emptyText: strings.outside.empty,
    staleText: strings.outside.reminder,
    livePrompt: liveActivityOn ? strings.outside.doneToday : '',
  };
}
