import type {staffRoom as english} from '../en/staffRoom';
import type {Words} from '../words';

export const staffRoom: Words<typeof english> = {
  whichRoom: {
    title: 'In welchen Raum rufen Sie?',
    text: '{{room}} ist mit {{number}} belegt, darum wurde noch niemand aufgerufen. Dieser Computer merkt sich Ihre Wahl für diese Warteschlange.',
  },
  localPoster: {
    title: 'Diesen Code kann noch kein Handy öffnen',
    why: 'Er führt zu {{host}}, und das meint auf jedem Gerät das Gerät selbst. Ein Handy würde Ihre Praxis also bei sich selbst suchen.',
    remedy:
      'Wer den Server betreut, setzt PUBLIC_URL auf dessen https-Adresse, mit Zertifikat oder Proxy, und startet ihn neu (siehe docs/server.md). Drucken Sie das Plakat erst danach.',
  },
  myRoom: {
    intro: 'Wer bei Ihnen ist, wer folgt, und ein Knopf. Dieses Gerät merkt sich Ihre Wahl.',
    whichRoom: 'In welchem Raum sind Sie?',
    whichQueue: 'Aus welcher Warteschlange rufen Sie auf?',
    needsRoom: 'Wählen Sie zuerst einen Raum.',
    needsQueue: 'Wählen Sie zuerst eine Warteschlange.',
    start: 'Mein Zimmer öffnen',
    change: 'Raum oder Warteschlange ändern',
    present: 'Jetzt bei Ihnen',
    free: 'Niemand',
    next: 'Als Nächstes',
    away: 'Kommen zurück',
    waits: 'wartet seit {{minutes}} Min.',
    waited: '{{minutes}} Min. gewartet',
    doneAndNext: 'Fertig, Nächsten aufrufen',
    onlyDone: 'Fertig, niemanden aufrufen',
    thenBack: '{{queue}}, dann zurück zu mir',
    more: 'Mehr',
    sentOn: '{{who}}: erst {{queue}}, dann zurück',
    returned: '{{who}} geht zurück und wartet dort vorn',
    returnsTo: 'Danach {{queue}}',
    backFrom: 'Zurück von {{queue}}',
  },
};
