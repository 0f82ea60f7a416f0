import type {Words} from '../../words';
import type {prescriptions as english} from '../en/prescriptions';

export const prescriptions: Words<typeof english> = {
  title: 'Rezept anfragen',
  yours: 'Ihre Rezepte',
  medication: 'Welches Medikament brauchen Sie?',
  medicationHint: 'Name und Stärke, wie auf der Packung.',
  name: 'Wie heißt die Patientin oder der Patient?',
  note: 'Hinweis für die Praxis',
  send: 'Anfrage senden',
  sent: 'Ihre Anfrage wurde gesendet.',
  sentAt: 'Angefragt am {{when}}',
  another: 'Weiteres Rezept anfragen',
  continueDraft: 'Entwurf fortsetzen',
  next: {
    open: 'Die Praxis hat Ihre Anfrage. Die Antwort erscheint hier.',
    card_needed: 'Bitte bringen Sie zuerst Ihre {{card}} in die Praxis.',
    declined: 'Bei Fragen wenden Sie sich bitte an die Praxis.',
  },
  pickup: {
    e_prescription: 'Es ist ein E-Rezept. Gehen Sie mit Ihrer {{card}} direkt in eine Apotheke.',
    paper: 'Holen Sie das Papierrezept am Empfang der Praxis ab.',
    medicine: 'Holen Sie das Medikament am Empfang der Praxis ab.',
    unknown: 'Bitte melden Sie sich am Empfang der Praxis.',
  },
  problems: {prescription_limit: 'Sie haben zu viele offene Anfragen. Warten Sie die Antwort der Praxis ab.'},
};
