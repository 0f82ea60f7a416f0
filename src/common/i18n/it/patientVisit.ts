import type {patientVisit as english} from '../en/patientVisit';
import type {Words} from '../words';

export const patientVisit: Words<typeof english> = {
  wait: {
    travel: {
      title: 'Tempo di viaggio',
      add: 'Indica il tempo di viaggio',
      why: 'Per dirLe quando partire',
      change: 'Viaggio: {{minutes}} min',
    },
    advice: {
      stayHome: 'Può restare a casa.',
      onWay: 'Lo studio sa che sta arrivando.',
      here: 'Lo studio sa che è qui. Si accomodi.',
      hold: 'Mantiene il Suo posto. Senta lo studio prima di partire.',
      noTelling: 'Mantiene il Suo posto. Le diremo quando partire appena sarà più chiaro.',
      toBeSafe: 'La coda è ferma da un po’. Per prudenza manteniamo l’orario indicato.',
    },
    window: {
      show: 'Quando tocca a me?',
      span: 'Probabilmente tra le {{from}} e le {{until}}',
      around: 'Probabilmente verso le {{time}}',
      hint: 'È una previsione e può ancora cambiare.',
    },
    reason: {
      doctors: '{{count}} medici stanno visitando',
      oneDoctor: 'Sta visitando 1 solo medico',
      bookings_one: 'C’è prima {{count}} appuntamento',
      bookings_other: 'Ci sono prima {{count}} appuntamenti',
      visit: 'Una visita è ancora in corso',
      appointment: 'Con il Suo appuntamento ha la precedenza dalle {{time}}',
      opening: 'Le chiamate iniziano alle {{time}}',
      break: 'È inclusa una pausa fino alle {{time}}',
      faster: 'La coda scorre più in fretta',
      slower: 'La coda scorre più lentamente',
    },
    passedOver: 'È passata prima una persona già presente. Lei mantiene il Suo posto.',
    onWay: 'Sto arrivando',
    here: 'Sono qui',
    stillHome: 'Ancora a casa',
    notHere: 'Non sono ancora lì',
    options: 'Durante l’attesa',
    letAhead: {
      action: 'Fai passare una persona',
      hint: 'Se Le serve più tempo',
      question: 'Far passare una persona?',
      body: 'Scambia il posto con la persona dietro di Lei.',
    },
    fetch: 'Venite a prendermi',
    fetchHint: 'Se rischia di non vedere o sentire la chiamata, il personale viene da Lei in sala d’attesa.',
    leave: {
      action: 'Lascia la coda',
      question: 'Lasciare la coda?',
      body: 'Perde il Suo posto. Se si rimette in coda, riparte dal fondo.',
      confirm: 'Sì, lascia',
      stay: 'Tieni il posto',
    },
    called: {title: 'È il Suo turno', fetching: 'Lo studio sa che desidera che qualcuno venga a prenderLa.'},
    end: {
      in_room: {text: 'Può mettere via il telefono.'},
      done: {title: 'La Sua visita è terminata', text: 'Grazie della visita. Si riguardi.'},
      no_show: {
        title: 'Ha perso il Suo turno',
        text: 'Lo studio non L’ha trovata. Chieda all’accettazione o si rimetta in coda.',
      },
      left: {title: 'Ha lasciato la coda', text: 'Lo studio non La aspetta più.'},
      none: {title: 'Non è in nessuna coda', text: 'Un posto vale un giorno, sul dispositivo con cui è stato preso.'},
      home: 'Torna allo studio',
      again: 'Rimettiti in coda',
    },
    claim: {
      title: 'Segua l’attesa su questo telefono',
      text: 'Potrà aspettare fuori: il telefono Le dirà quando è il Suo turno. Il codice sul biglietto vale una sola volta.',
      action: 'Mostra la mia attesa',
    },
  },
};
