import type {staffKinds as english} from '../en/staffKinds';
import type {Words} from '../words';

export const staffKinds: Words<typeof english> = {
  kinds: {
    intro: 'Eine Terminart sagt, worum es geht, wie lange es dauert und wer es macht.',
    none: 'Keine Terminarten',
    noneHint:
      'Ohne Terminarten sind alle Termine so lang wie der Takt im Kalender. Mit ihnen sagen Patienten zuerst, worum es geht, und bekommen die passende Zeit.',
    noneOnline:
      'Keine davon ist online buchbar. Patienten werden daher nicht nach der Terminart gefragt und buchen im Takt des Kalenders.',
    leftOut:
      'Bei {{names}} können Patienten nicht online buchen. Um das zu ändern, wählen Sie sie in einer online buchbaren Terminart aus.',
    add: 'Terminart hinzufügen',
    edit: 'Terminart bearbeiten',
    name: 'Wie heißt die Terminart?',
    asWritten: 'Patienten lesen Name und Hinweis so, wie Sie sie schreiben.',
    translated: 'Die Texte der Vorlage lesen Patienten in ihrer Sprache. Was Sie umschreiben, wird nicht übersetzt.',
    minutes: 'Wie viele Minuten dauert der Termin?',
    minutesHint: 'Schon gebuchte Termine behalten ihre Länge.',
    doctors: 'Bei wem findet der Termin statt?',
    chooseDoctor: 'Wählen Sie mindestens einen Eintrag.',
    noDoctor: 'Niemand zugeordnet',
    color: 'Welche Farbe im Kalender?',
    colors: {
      blue: 'Blau',
      teal: 'Türkis',
      green: 'Grün',
      yellow: 'Gelb',
      orange: 'Orange',
      red: 'Rot',
      purple: 'Violett',
      grey: 'Grau',
    },
    hint: 'Was sollen Patienten vorher wissen?',
    hintExample: 'Zum Beispiel „Bitte nüchtern kommen“.',
    online: 'Online buchbar',
    internal:
      'Nicht bei {{names}}: Eine interne Warteschlange bucht nur der Empfang. Das ändern Sie unter Warteschlangen.',
    deskOnly: 'Nur Empfang',
    needsReferral: '{{referral}} nötig',
    referralHint: 'Nur dann werden Patienten daran erinnert.',
    withReferral: 'Mit {{referral}}',
    deleteTitle: '„{{name}}“ löschen?',
    deleteBody:
      'Sie kann dann nicht mehr gebucht werden. Zeiten im Wochenplan, die nur für sie gelten, vergibt dann nur noch der Empfang.',
    starters: {
      open: 'Vorlage für Hausarztpraxen verwenden',
      title: 'Vorlage für Hausarztpraxen',
      intro: 'Patienten lesen diese Terminarten in ihrer Sprache. Sie können jede danach ändern.',
      lab: 'Welche Warteschlange ist das Labor?',
      noLab: 'Keine',
      chooseOne: 'Wählen Sie mindestens eine Terminart.',
      add_one: '{{count}} Terminart hinzufügen',
      add_other: '{{count}} Terminarten hinzufügen',
    },
    rule: {
      question: 'Für welche Terminart?',
      any: 'Jede oder keine',
      checkedIn: 'Eine Terminart hat nur, wer mit einem Termin eingecheckt wurde.',
      choose: 'Wählen Sie eine Terminart oder jede.',
      only: '{{when}} (nur „{{kind}}“)',
      referral: 'Braucht die Terminart keine {{referral}}, wird sie nicht genannt',
    },
    problems: {
      kind_limit: 'Mehr als {{limit}} Terminarten sind nicht möglich. Löschen Sie zuerst eine.',
      kind_in_use:
        'Für diese Terminart stehen noch Termine an. Schalten Sie die Online-Buchung aus und löschen Sie sie nach dem letzten.',
    },
  },
};
