import type {staffContact as english} from '../en/staffContact';
import type {Words} from '../words';

export const staffContact: Words<typeof english> = {
  contact: {
    title: 'Kontakt',
    ring: '{{phone}} anrufen',
    edit: 'Telefon und E-Mail',
    phone: 'Telefon',
    smsHint: 'An eine Handynummer gehen Link und Nachrichten per SMS.',
    email: 'E-Mail',
    language: 'Sprache der Nachrichten',
    replacing:
      'Wird eine Nummer oder Adresse ersetzt oder entfernt, an die SMS oder E-Mails gehen, gilt der alte Link nicht mehr, auch auf Zetteln.',
    link: 'Persönlicher Link',
    linkText: 'Der Code lässt sich vom Bildschirm scannen. Er öffnet nur diesen einen Eintrag.',
    locked:
      'Der Link ist nach zu vielen falschen Geburtsdaten gesperrt. Prüfen Sie das Datum und ziehen Sie den Link zurück; dabei entsteht ein neuer.',
    withdrawBody:
      'Er gilt dann nirgends mehr, und Geräte, die ihn geöffnet haben, verlieren den Zugang. Der neue Link geht an die hinterlegte Nummer oder Adresse; korrigieren Sie eine falsche also zuerst.',
    slip: 'Terminzettel drucken',
    write: {
      action: 'Nachricht schreiben',
      label: 'Was soll die Person lesen?',
      hint: 'Mitteilung, E-Mail und SMS sagen nur, dass es eine Nachricht gibt. Der Text steht hinter dem persönlichen Link.',
      open: 'Dies lässt sich allein mit dem Link lesen, ohne Geburtsdatum. Lassen Sie Namen und Medizinisches weg.',
      send: 'Senden',
      earlier: 'Geschrieben: {{when}}, von der Person noch nicht ausgeblendet',
    },
    required: 'Telefonnummer und Geburtsdatum verlangen',
    requiredHint: 'Bei Online-Buchungen. So können Sie alle anrufen, die gebucht haben.',
  },
};
