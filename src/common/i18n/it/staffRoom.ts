import type {staffRoom as english} from '../en/staffRoom';
import type {Words} from '../words';

export const staffRoom: Words<typeof english> = {
  whichRoom: {
    title: 'In quale stanza chiama?',
    text: 'In {{room}} c’è {{number}}, quindi non è stato ancora chiamato nessuno. Questo computer ricorda la scelta per questa coda.',
  },
  localPoster: {
    title: 'Nessun telefono può ancora aprire questo codice',
    why: 'Porta a {{host}}, che su ogni dispositivo indica il dispositivo stesso. Un telefono cercherebbe quindi il suo studio su sé stesso.',
    remedy:
      'Chi gestisce il server imposta PUBLIC_URL sul suo indirizzo https, con un certificato o un proxy, e lo riavvia (vedi docs/server.md). Stampi il poster solo dopo.',
  },
  myRoom: {
    intro: 'Il paziente presente, il prossimo e un solo pulsante. Questo dispositivo ricorda la scelta.',
    whichRoom: 'In quale stanza si trova?',
    whichQueue: 'Da quale coda chiama?',
    needsRoom: 'Scelga prima una stanza.',
    needsQueue: 'Scelga prima una coda.',
    start: 'Apri la mia stanza',
    change: 'Cambia stanza o coda',
    present: 'Ora da lei',
    free: 'Nessuno',
    next: 'A seguire',
    away: 'Devono tornare',
    waits: 'attende da {{minutes}} min',
    waited: 'ha atteso {{minutes}} min',
    doneAndNext: 'Fatto, chiama il prossimo',
    onlyDone: 'Fatto, non chiamare nessuno',
    thenBack: '{{queue}}, poi di nuovo da me',
    more: 'Altro',
    sentOn: '{{who}}: prima {{queue}}, poi torna',
    returned: '{{who}} torna in testa alla coda',
    returnsTo: 'Poi {{queue}}',
    backFrom: 'Di ritorno da {{queue}}',
  },
};
