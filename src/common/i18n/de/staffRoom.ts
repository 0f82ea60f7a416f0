import type {staffRoom as english} from '../en/staffRoom';
import type {Words} from '../words';

export const staffRoom: Words<typeof english> = {
  whichRoom: {
    title: 'In welchen Raum rufen Sie?',
    text: '{{room}} ist mit {{number}} belegt, darum wurde noch niemand aufgerufen. Dieser Computer merkt sich Ihre Wahl für diese Warteschlange.',
  },
  localPoster: {
    title: 'Diesen QR-Code kann noch kein Handy öffnen',
    why: 'Er führt zu {{host}}. Diese Adresse funktioniert nur auf dem Computer, auf dem der Server läuft.',
    remedy:
      'Wer den Server betreut, setzt PUBLIC_URL auf dessen https-Adresse, mit Zertifikat oder Proxy, und startet ihn neu (siehe docs/server.md). Drucken Sie das Plakat erst danach.',
  },
  myRoom: {
    intro: 'Hier sehen Sie, wer bei Ihnen ist, und rufen den Nächsten auf. Dieses Gerät merkt sich Ihre Wahl.',
    whichRoom: 'In welchem Raum sind Sie?',
    whichQueue: 'Aus welcher Warteschlange rufen Sie auf?',
    needsRoom: 'Wählen Sie zuerst einen Raum.',
    needsQueue: 'Wählen Sie zuerst eine Warteschlange.',
    start: 'Auswahl übernehmen',
    change: 'Raum oder Warteschlange ändern',
    present: 'Jetzt bei Ihnen',
    free: 'Niemand',
    next: 'Als Nächstes',
    away: 'Kommen zu Ihnen zurück',
    waits: 'wartet seit {{minutes}} Min.',
    waited: '{{minutes}} Min. gewartet',
    doneAndNext: 'Fertig, Nächsten aufrufen',
    onlyDone: 'Fertig, niemanden aufrufen',
    thenBack: '{{queue}}, dann zurück zu mir',
    more: 'Mehr',
    sentOn: '{{who}}: erst {{queue}}, dann zurück',
    returned: '{{who}} geht zurück und wartet dort vorn',
    returnsTo: 'Danach: {{queue}}',
    backFrom: 'Zurück von „{{queue}}“',
  },
};
