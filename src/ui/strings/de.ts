/** German, as in Germany. */

import type { Strings } from './en';

export const de: Strings = {
  ownName: 'Deutsch',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  save: 'Speichern',
  next: 'Weiter',
  tryAgain: 'Erneut versuchen',

  tabs: { today: 'Heute', calendar: 'Kalender', words: 'Wörter', settings: 'Einstellungen' },
  languages: {
    en: 'Englisch',
    zh: 'Mandarin',
    yue: 'Kantonesisch',
    es: 'Spanisch',
    fr: 'Französisch',
    th: 'Thailändisch',
    ja: 'Japanisch',
    ko: 'Koreanisch',
    de: 'Deutsch',
    pt: 'Portugiesisch',
  },
  purposes: {
    travel: 'Reisen',
    work: 'Arbeit',
    business: 'Geschäftsleben',
    daily: 'Alltagsgespräche',
    food: 'Essen & Trinken',
    friends: 'Freunde finden',
    culture: 'Kultur',
    academic: 'Studium',
  },
  level: (level) => `Stufe ${level}`,
  levels: { 1: 'Einstieg', 2: 'Grundlagen', 3: 'Mittelstufe', 4: 'Obere Mittelstufe', 5: 'Fortgeschritten' },
  partsOfSpeech: {
    noun: 'Substantiv',
    verb: 'Verb',
    adjective: 'Adjektiv',
    adverb: 'Adverb',
    phrase: 'Wendung',
    other: 'Wort',
  },
  genders: { m: 'm.', f: 'f.', n: 'n.', mf: 'm./f.', pl: 'Pl.' },

  dates: {
    months: [
      'Januar',
      'Februar',
      'März',
      'April',
      'Mai',
      'Juni',
      'Juli',
      'August',
      'September',
      'Oktober',
      'November',
      'Dezember',
    ],
    weekdays: ['So', 'Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa'],
    month: (month, year) => `${month} ${year}`,
    day: (day, month, year) => `${day}. ${month} ${year}`,
  },

  onboarding: {
    step: (step, steps) => `Schritt ${step} von ${steps}`,
    targetLang: 'Welche Sprache lernst du?',
    refLang: 'Welche Sprache kannst du am besten?',
    purpose: 'Wofür lernst du sie?',
    level: 'Wo möchtest du anfangen?',
    reminder: 'Möchtest du täglich erinnert werden?',
    promise: 'Ein Wort am Tag. Kein Konto, keine Werbung, und nichts verlässt dieses Gerät.',
    finish: 'Mein erstes Wort zeigen',
  },

  word: {
    play: 'Anhören',
    playAt: { normal: 'Normal', slow: 'Langsam' },
    playExample: { normal: 'Beispiel anhören', slow: 'Beispiel langsam anhören' },
    noVoice: 'Stimme auf diesem Gerät nicht installiert',
    showAll: 'Alle Sprachen zeigen',
    practice: 'Üben',
    reflect: 'Notieren',
    markLearned: 'Als gelernt markieren',
    learned: 'Gelernt',
    unavailable:
      'Dieses Wort ließ sich nicht öffnen. Falls es aus einer Sicherung stammt, aktualisiere die App.',
  },

  today: {
    streakDays: (days) => (days === 1 ? 'Tag in Folge' : 'Tage in Folge'),
    place: (place, size) => `Wort ${place} von ${size}`,
    seeYou: 'Bis morgen',
    topicComplete: 'Thema geschafft',
    topicCompleteText:
      'Du bist am Ende dieses Themas angekommen. Wähle ein anderes oder fang noch einmal an.',
    anotherPurpose: 'Anderes Ziel wählen',
    restart: 'Ab Stufe 1 neu beginnen',
    notReady:
      'Das heutige Wort ließ sich nicht vorbereiten. Prüfe, ob Speicher frei ist, und versuche es erneut.',
  },

  calendar: {
    current: 'Aktuelle Serie',
    longest: 'Längste Serie',
    total: 'Gelernte Wörter',
    previous: 'Voriger Monat',
    next: 'Nächster Monat',
    year: 'Jahresübersicht',
    marks: {
      completed: 'erledigt',
      late: 'nachgeholt',
      viewed: 'angesehen',
      missed: 'ausgelassen',
      flown: 'auf Reisen übersprungen',
      open: 'noch nicht angesehen',
      future: 'in der Zukunft',
      beforeStart: 'vor deinem Start',
    },
    noWord: 'An diesem Tag gab es kein Wort.',
    lateNote: 'Es zählt als gelernt, aber nicht für deine Serie.',
  },

  journal: {
    title: 'Tagebuch',
    prompt: 'Wo würdest du dieses Wort verwenden? Woran erinnert es dich?',
    deleteQuestion: 'Diesen Eintrag löschen?',
    leaveQuestion: 'Ohne Speichern verlassen?',
    discard: 'Änderungen verwerfen',
    keepWriting: 'Weiterschreiben',
  },

  practice: {
    title: 'Aussprache',
    playReference: 'Vorlage anhören',
    guide: 'Vorlage: Schema der Silben und Betonung',
    record: 'Aufnehmen',
    stop: 'Stopp',
    recording: 'Aufnahme läuft',
    takes: 'Deine Aufnahmen',
    take: (number) => `Aufnahme ${number}`,
    seconds: (seconds) => `${seconds.replace('.', ',')} s`,
    compare: 'Erst die Vorlage, dann deine Aufnahme anhören',
    hint: 'Nimm bis zu 10 Sekunden auf. Die drei neuesten Aufnahmen des Tages bleiben erhalten.',
    denied:
      'Zum Aufnehmen wird das Mikrofon gebraucht. Erlaube es in den Einstellungen. Anhören geht weiterhin.',
    openSettings: 'Einstellungen öffnen',
    browserSettings: 'Wähle das Symbol neben der Adressleiste und erlaube das Mikrofon für diese Seite.',
  },

  list: {
    title: 'Wortliste',
    search: 'Deine Wörter durchsuchen',
    status: 'Status',
    level: 'Stufe',
    all: 'Alle',
    notYet: 'Noch offen',
    empty: 'Hier sammeln sich deine Wörter.',
    noMatch: 'Keine Treffer. Versuche eine andere Suche oder einen anderen Filter.',
  },

  settings: {
    learning: 'Lernen',
    targetLang: 'Lernsprache',
    refLang: 'Ausgangssprache',
    purpose: 'Ziel',
    level: 'Startstufe',
    changeTo: (name) => `Zu „${name}“ wechseln?`,
    change: 'Wechseln',
    languageEffect:
      'Das heutige Wort bleibt dasselbe und erscheint in der neuen Sprache. Deine Serie und frühere Tage bleiben erhalten.',
    swapEffect: 'Deine beiden Sprachen tauschen die Plätze.',
    planEffect: 'Das gilt ab morgen. Das heutige Wort und deine Serie bleiben, wie sie sind.',
    reminders: 'Erinnerungen und Widgets',
    reminder: 'Tägliche Erinnerung',
    reminderTime: 'Uhrzeit',
    live: 'Live-Aktivität',
    liveHint: 'Zeigt das Wort auf dem Sperrbildschirm, bis du es als gelernt markierst.',
    widgetHint: 'Halte den Start- oder Sperrbildschirm gedrückt, um ein Widget hinzuzufügen.',
    remindersNeedApp: 'Erinnerungen gibt es nur in der installierten Handy-App.',
    widgetsNeedApp: 'Widgets und die Live-Aktivität gibt es nur in der installierten Handy-App.',
    theme: 'Darstellung',
    themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
    speed: 'Sprechtempo',
    data: 'Deine Daten',
    deleteAll: 'Alle Daten löschen',
    deleteText:
      'Serie, Wörter, Tagebuch, Aufnahmen und Einstellungen werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
    deleteWord: 'LÖSCHEN',
    typeToConfirm: (word) => `Gib zur Bestätigung ${word} ein`,
    about: 'Über die App',
    version: (version) => `Version ${version}`,
    privacy:
      'Kein Konto, keine Werbung, kein Tracking. Wörter, Tagebuch und Aufnahmen bleiben auf diesem Gerät.',
    wordsCredit:
      'Die Wörter wurden von einem KI-Modell geschrieben und mit öffentlichen Wörterbüchern abgeglichen. Muttersprachler haben sie nicht geprüft.',
    fontsCredit: 'Schriften: Fredoka, Nunito Sans und Noto Sans, unter der SIL Open Font License.',
  },

  backup: {
    save: 'Sicherung speichern',
    restore: 'Sicherung einspielen',
    hint: 'Eine Sicherung bringt Serie, Wörter, Tagebuch und Einstellungen auf ein anderes Gerät. Deine Aufnahmen enthält sie nicht.',
    question: 'Diese Sicherung einspielen?',
    holds: (date, days, entries) => `Gespeichert am ${date}. Tage: ${days}. Tagebucheinträge: ${entries}.`,
    replaces: 'Sie ersetzt Tage, Tagebuch und Einstellungen auf diesem Gerät und entfernt deine Aufnahmen.',
    confirm: 'Einspielen',
  },

  outside: {
    reminder: 'Das heutige Wort wartet auf dich',
    empty: 'Öffne die App für das heutige Wort',
    doneToday: 'Heute schon gelernt?',
  },

  notices: {
    write:
      'Das ließ sich nicht speichern. Alles Bisherige ist noch da. Gib Speicher frei und versuche es erneut.',
    read: 'Deine Daten lassen sich gerade nicht lesen. Es wurde nichts geändert.',
    newer:
      'Deine Daten stammen aus einer neueren Version. Aktualisiere die App, um sie zu öffnen. Es wurde nichts geändert.',
    failed: 'Das hat nicht geklappt. Bitte versuche es erneut.',
    damagedData:
      'Einige Daten waren beschädigt. Eine Kopie wurde beiseitegelegt, und alles Lesbare ist noch da.',
    notificationsOff:
      'Mitteilungen sind nicht erlaubt, daher ist dies ausgeschaltet. Du kannst sie in den Systemeinstellungen erlauben.',
    reminderFailed:
      'Die Erinnerung ließ sich nicht stellen und ist nun aus. Schalte sie in den Einstellungen wieder ein.',
    tooShort: 'Die Aufnahme war zu kurz und wurde nicht gespeichert.',
    recordingFailed: 'Die Aufnahme ist fehlgeschlagen. Es wurde nichts gespeichert.',
    playbackFailed: 'Das ließ sich nicht abspielen.',
    restored: 'Deine Sicherung wurde eingespielt.',
    tooLarge: 'Die Datei ist größer als 50 MB und kann keine Sicherung sein. Es wurde nichts geändert.',
    foreign: 'Die Datei ist keine Sicherung von Daily Word. Es wurde nichts geändert.',
    newerBackup:
      'Die Sicherung stammt aus einer neueren Version. Aktualisiere die App und versuche es erneut. Es wurde nichts geändert.',
    damaged: 'Die Sicherung ist unvollständig oder beschädigt. Es wurde nichts geändert.',
  },
};
