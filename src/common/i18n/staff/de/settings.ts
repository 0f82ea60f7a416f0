import type {Words} from '../../words';
import type {settings as english} from '../en/settings';

export const settings: Words<typeof english> = {
  practice: {
    lead: 'Diese Angaben sehen Ihre Patienten.',
    address: 'Adresse',
    addressHint: 'Straße, Postleitzahl und Ort, wie auf einem Brief.',
    phone: 'Telefon',
    onCallPhone: 'Bereitschaftsdienst',
    onCallInstead: 'Ohne Angabe sehen Patienten die {{number}}.',
    onCallRegional: 'Die Nummer Ihrer Region für die Zeit außerhalb der Öffnungszeiten.',
    legal: 'Datenschutzhinweis und Impressum',
    legalHint:
      'Der Hinweis nennt Ihre Praxis als Verantwortliche für die Patientendaten, mit Adresse und Telefon von oben.',
    imprint: 'Impressum',
    imprintHint: 'Zum Beispiel Inhaber, Berufsbezeichnung, Kammer, Aufsichtsbehörde und Datenschutzbeauftragte.',
  },
  delete: {
    title: 'Nutzung beenden',
    hint: 'Das Löschen der Praxis entfernt alle ihre Daten und vernichtet den Schlüssel dazu.',
    button: 'Praxis löschen',
    question: '{{name}} löschen?',
    warning:
      'Warteschlangen, gebuchte Termine, Nachrichten und Einstellungen sind sofort weg. Das lässt sich nicht rückgängig machen.',
    bookings_one: '{{count}} Termin steht noch aus',
    bookings_other: '{{count}} Termine stehen noch aus',
    tellFirst:
      'Informieren Sie diese Personen zuerst. Wer telefonisch gebucht hat oder keine Mitteilungen erlaubt, bekommt keine Nachricht. Auch Namen und Rufnummern werden gelöscht.',
    openBookings: 'Termine öffnen',
    typeCode: 'Geben Sie zur Bestätigung den Praxiscode {{code}} ein',
    confirm: 'Endgültig löschen',
    done: '{{name}} ist gelöscht.',
  },
  roles: {admin: 'Admin', staff: 'Teammitglied'},
  roleHints: {
    admin: 'Verwaltet außerdem das Team, die Zahl der Warteschlangen, das Erscheinungsbild und die Praxis.',
    staff: 'Betreut Warteschlangen, Chat, Termine und Rezepte.',
  },
  team: {
    you: 'Sie',
    invitation: {
      sending: 'Einladung wird gesendet',
      sent: 'Eingeladen',
      delayed: 'E-Mail noch nicht gesendet, wir versuchen es weiter',
      refused: 'E-Mail abgelehnt: Prüfen Sie die Adresse',
      failed: 'E-Mail konnte nicht gesendet werden',
      unknown: 'Eingeladen',
      expired: 'Einladung abgelaufen',
    },
    validUntil: 'Gültig bis {{day}}',
    sendAgain: 'Erneut senden',
    actions: 'Aktionen für {{email}}',
    make: {admin: 'Zum Admin machen', staff: 'Admin-Rechte entziehen'},
    stepDown: 'Ihre Admin-Rechte abgeben?',
    stepDownHint: 'Nur ein anderer Admin kann sie Ihnen zurückgeben.',
    remove: 'Aus dem Team entfernen',
    removeQuestion: '{{email}} entfernen?',
    removeHint: 'Der Zugang zu dieser Praxis endet sofort, auf allen Geräten.',
    removed: '{{email}} gehört nicht mehr zum Team.',
    invite: 'Jemanden einladen',
    inviteHint: 'Wer dieses Postfach liest, kann danach Ihre Patienten sehen. Prüfen Sie also die Adresse.',
    role: 'Rolle',
    send: 'Einladung senden',
    sending: 'Die Einladung an {{email}} wird gesendet.',
  },
  problems: {
    already_member: 'Diese Adresse gehört schon zum Team.',
    already_joined: 'Diese Person hat die Einladung schon angenommen.',
    last_admin: 'Eine Praxis braucht einen Admin, der sich schon angemeldet hat. Ernennen Sie zuerst jemand anderen.',
    member_limit: 'Ein Team kann höchstens {{limit}} Personen haben.',
    not_this_practice: 'Das ist nicht der Code dieser Praxis.',
  },
};
