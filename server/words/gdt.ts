import type {StaffLanguage} from '#common/domain/languages';

/** For the results that go to the practice software. */
export const GDT_WORDS: Record<
  StaffLanguage,
  Record<'chat' | 'othersLeftOut' | 'continued' | 'testTitle' | 'testText', string>
> = {
  de: {
    chat: 'Chat',
    othersLeftOut: 'Nachrichten unter einem anderen Namen sind weggelassen.',
    continued: 'Der Rest steht im PDF.',
    testTitle: 'Test des Wartezimmers',
    testText: 'Dieser Eintrag kann gelöscht werden. Umlaute: ÄÖÜ äöü ß',
  },
  en: {
    chat: 'Chat',
    othersLeftOut: 'Messages under another name are left out.',
    continued: 'The rest is in the PDF.',
    testTitle: 'Test from the waiting room',
    testText: 'This entry can be deleted. Umlauts: ÄÖÜ äöü ß',
  },
  fr: {
    chat: 'Chat',
    othersLeftOut: 'Les messages envoyés sous un autre nom sont omis.',
    continued: 'La suite est dans le PDF.',
    testTitle: 'Test de la salle d’attente',
    testText: 'Cette entrée peut être supprimée. Trémas : ÄÖÜ äöü ß',
  },
  it: {
    chat: 'Chat',
    othersLeftOut: 'I messaggi inviati con un altro nome sono omessi.',
    continued: 'Il resto è nel PDF.',
    testTitle: 'Prova della sala d’attesa',
    testText: 'Questa voce può essere eliminata. Dieresi: ÄÖÜ äöü ß',
  },
};
