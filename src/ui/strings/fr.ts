/** French, as in France. */

import type { Strings } from './en';

export const fr: Strings = {
  ownName: 'Français',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  save: 'Enregistrer',
  next: 'Continuer',
  tryAgain: 'Réessayer',

  tabs: { today: 'Aujourd’hui', calendar: 'Calendrier', words: 'Mots', settings: 'Réglages' },
  languages: {
    en: 'Anglais',
    zh: 'Mandarin',
    yue: 'Cantonais',
    es: 'Espagnol',
    fr: 'Français',
    th: 'Thaï',
    ja: 'Japonais',
    ko: 'Coréen',
    de: 'Allemand',
    pt: 'Portugais',
  },
  purposes: {
    travel: 'Voyage',
    work: 'Travail',
    business: 'Affaires',
    daily: 'Conversation courante',
    food: 'Cuisine et restaurants',
    friends: 'Se faire des amis',
    culture: 'Culture',
    academic: 'Études',
  },
  level: (level) => `Niveau ${level}`,
  levels: { 1: 'Débutant', 2: 'Élémentaire', 3: 'Intermédiaire', 4: 'Intermédiaire supérieur', 5: 'Avancé' },
  partsOfSpeech: {
    noun: 'nom',
    verb: 'verbe',
    adjective: 'adjectif',
    adverb: 'adverbe',
    phrase: 'expression',
    other: 'mot',
  },
  genders: { m: 'm.', f: 'f.', n: 'neutre', mf: 'm./f.', pl: 'pl.' },

  dates: {
    months: [
      'janvier',
      'février',
      'mars',
      'avril',
      'mai',
      'juin',
      'juillet',
      'août',
      'septembre',
      'octobre',
      'novembre',
      'décembre',
    ],
    weekdays: ['D', 'L', 'M', 'M', 'J', 'V', 'S'],
    month: (month, year) => `${month} ${year}`,
    day: (day, month, year) => `${day === 1 ? '1er' : day} ${month} ${year}`,
  },

  onboarding: {
    step: (step, steps) => `Étape ${step} sur ${steps}`,
    targetLang: 'Quelle langue apprenez-vous ?',
    refLang: 'Quelle langue connaissez-vous le mieux ?',
    purpose: 'Quel est votre objectif ?',
    level: 'Par où voulez-vous commencer ?',
    reminder: 'Voulez-vous un rappel quotidien ?',
    promise: 'Un mot par jour. Sans compte, sans publicité, et rien ne quitte cet appareil.',
    finish: 'Voir mon premier mot',
  },

  word: {
    play: 'Écouter',
    playAt: { normal: 'Normal', slow: 'Lent' },
    playExample: { normal: 'Écouter l’exemple', slow: 'Écouter l’exemple lentement' },
    noVoice: 'Voix non installée sur cet appareil',
    showAll: 'Voir toutes les langues',
    practice: 'S’exercer',
    reflect: 'Écrire',
    markLearned: 'Marquer comme appris',
    learned: 'Appris',
    unavailable: 'Impossible d’ouvrir ce mot. S’il vient d’une sauvegarde, mettez l’appli à jour.',
  },

  today: {
    streakDays: (days) => (days < 2 ? 'jour de suite' : 'jours de suite'),
    place: (place, size) => `Mot ${place} sur ${size}`,
    seeYou: 'À demain',
    topicComplete: 'Thème terminé',
    topicCompleteText:
      'Vous êtes au bout de ce thème. Choisissez-en un autre ou reprenez-le depuis le début.',
    anotherPurpose: 'Choisir un autre objectif',
    restart: 'Reprendre au niveau 1',
    notReady: 'Impossible de préparer le mot du jour. Vérifiez qu’il reste de l’espace, puis réessayez.',
  },

  calendar: {
    current: 'Série en cours',
    longest: 'Meilleure série',
    total: 'Mots appris',
    previous: 'Mois précédent',
    next: 'Mois suivant',
    year: 'Vue de l’année',
    marks: {
      completed: 'terminé',
      late: 'terminé plus tard',
      viewed: 'vu',
      missed: 'manqué',
      flown: 'sauté en voyage',
      open: 'pas encore vu',
      future: 'à venir',
      beforeStart: 'avant vos débuts',
    },
    noWord: 'Il n’y a pas eu de mot ce jour-là.',
    lateNote: 'Il comptera comme appris, mais pas pour votre série.',
  },

  journal: {
    title: 'Journal',
    prompt: 'Où utiliseriez-vous ce mot ? À quoi vous fait-il penser ?',
    deleteQuestion: 'Supprimer cette note ?',
    leaveQuestion: 'Quitter sans enregistrer ?',
    discard: 'Abandonner les modifications',
    keepWriting: 'Continuer à écrire',
  },

  practice: {
    title: 'Prononciation',
    playReference: 'Écouter le modèle',
    guide: 'Modèle : repère des syllabes et de l’accent',
    record: 'Enregistrer',
    stop: 'Arrêter',
    recording: 'Enregistrement',
    takes: 'Vos prises',
    take: (number) => `Prise ${number}`,
    seconds: (seconds) => `${seconds.replace('.', ',')} s`,
    compare: 'Écouter le modèle, puis votre prise',
    hint: 'Enregistrez jusqu’à 10 secondes. Vos trois dernières prises du jour sont conservées.',
    denied:
      'L’enregistrement a besoin du micro. Autorisez-le dans les réglages. Vous pouvez toujours écouter.',
    openSettings: 'Ouvrir les réglages',
    browserSettings: 'Choisissez l’icône à côté de la barre d’adresse et autorisez le micro pour ce site.',
  },

  list: {
    title: 'Liste des mots',
    search: 'Rechercher un mot',
    status: 'État',
    level: 'Niveau',
    all: 'Tous',
    notYet: 'À apprendre',
    empty: 'Vos mots s’accumuleront ici.',
    noMatch: 'Aucun mot ne correspond. Essayez une autre recherche ou un autre filtre.',
  },

  settings: {
    learning: 'Apprentissage',
    targetLang: 'Langue apprise',
    refLang: 'Langue de référence',
    purpose: 'Objectif',
    level: 'Niveau de départ',
    changeTo: (name) => `Passer à « ${name} » ?`,
    change: 'Changer',
    languageEffect:
      'Le mot du jour reste le même et s’affiche dans la nouvelle langue. Votre série et vos jours passés sont conservés.',
    swapEffect: 'Vos deux langues seront inversées.',
    planEffect: 'Ce changement prend effet demain. Le mot du jour et votre série ne changent pas.',
    reminders: 'Rappels et widgets',
    reminder: 'Rappel quotidien',
    reminderTime: 'Heure',
    live: 'Activité en direct',
    liveHint: 'Garde le mot sur l’écran verrouillé jusqu’à ce qu’il soit appris.',
    widgetHint: 'Pour ajouter un widget, appuyez longuement sur l’écran d’accueil ou l’écran verrouillé.',
    remindersNeedApp: 'Les rappels ne fonctionnent que dans l’appli installée sur un téléphone.',
    widgetsNeedApp:
      'Les widgets et l’activité en direct ne fonctionnent que dans l’appli installée sur un téléphone.',
    theme: 'Apparence',
    themes: { system: 'Système', light: 'Claire', dark: 'Sombre' },
    speed: 'Vitesse de la voix',
    data: 'Vos données',
    deleteAll: 'Supprimer toutes les données',
    deleteText:
      'Votre série, vos mots, votre journal, vos prises et vos réglages seront effacés de cet appareil. C’est définitif.',
    deleteWord: 'SUPPRIMER',
    typeToConfirm: (word) => `Tapez ${word} pour confirmer`,
    about: 'À propos',
    version: (version) => `Version ${version}`,
    privacy:
      'Sans compte, sans publicité, sans mesure d’audience. Vos mots, votre journal et vos prises restent sur cet appareil.',
    wordsCredit:
      'Les mots ont été rédigés par un modèle d’IA et vérifiés dans des dictionnaires publics. Aucun locuteur natif ne les a relus.',
    fontsCredit: 'Polices : Fredoka, Nunito Sans et Noto Sans, sous licence SIL Open Font License.',
  },

  backup: {
    save: 'Créer une sauvegarde',
    restore: 'Restaurer une sauvegarde',
    hint: 'Une sauvegarde transfère votre série, vos mots, votre journal et vos réglages vers un autre appareil. Elle ne contient pas vos prises.',
    question: 'Restaurer cette sauvegarde ?',
    holds: (date, days, entries) => `Créée le ${date}. Jours : ${days}. Notes du journal : ${entries}.`,
    replaces: 'Elle remplace les jours, le journal et les réglages de cet appareil, et supprime vos prises.',
    confirm: 'Restaurer',
  },

  outside: {
    reminder: 'Le mot du jour vous attend',
    empty: 'Ouvrez l’appli pour voir le mot du jour',
    doneToday: 'C’est fait ?',
  },

  notices: {
    write:
      'L’enregistrement a échoué, mais vos données précédentes sont intactes. Libérez de l’espace et réessayez.',
    read: 'Impossible de lire vos données pour le moment. Rien n’a été modifié.',
    newer:
      'Vos données viennent d’une version plus récente. Mettez l’appli à jour pour les ouvrir. Rien n’a été modifié.',
    failed: 'Cela n’a pas fonctionné. Veuillez réessayer.',
    damagedData:
      'Certaines données étaient endommagées. Une copie a été mise de côté, et tout ce qui est lisible est toujours là.',
    notificationsOff:
      'Les notifications ne sont pas autorisées, cette option est donc désactivée. Autorisez-les dans les réglages du système.',
    reminderFailed:
      'Le rappel n’a pas pu être programmé et a été désactivé. Essayez de le réactiver dans les Réglages.',
    tooShort: 'Cette prise était trop courte et n’a pas été conservée.',
    recordingFailed: 'La prise a échoué, rien n’a été conservé.',
    playbackFailed: 'Lecture impossible.',
    restored: 'Votre sauvegarde a été restaurée.',
    tooLarge: 'Ce fichier dépasse 50 Mo, c’est trop pour une sauvegarde. Rien n’a été modifié.',
    foreign: 'Ce fichier n’est pas une sauvegarde Daily Word. Rien n’a été modifié.',
    newerBackup:
      'Cette sauvegarde vient d’une version plus récente. Mettez l’appli à jour, puis réessayez. Rien n’a été modifié.',
    damaged: 'Cette sauvegarde est incomplète ou endommagée. Rien n’a été modifié.',
  },
};
