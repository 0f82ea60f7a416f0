import type {patientVisit as english} from '../en/patientVisit';
import type {Words} from '../words';

export const patientVisit: Words<typeof english> = {
  wait: {
    travel: {
      title: 'Wegzeit',
      add: 'Wegzeit angeben',
      why: 'Wir sagen, wann Sie losmüssen',
      change: 'Wegzeit: {{minutes}} Min.',
    },
    advice: {
      stayHome: 'Sie können zu Hause bleiben.',
      onWay: 'Die Praxis weiß, dass Sie unterwegs sind.',
      here: 'Die Praxis weiß, dass Sie da sind. Bitte nehmen Sie Platz.',
      hold: 'Ihr Platz bleibt erhalten. Bitte fragen Sie in der Praxis nach, bevor Sie losgehen.',
      noTelling: 'Ihr Platz bleibt erhalten. Sobald die Wartezeit absehbar ist, sagen wir Ihnen, wann Sie losmüssen.',
      toBeSafe: 'Es wurde länger niemand aufgerufen. Sicherheitshalber bleiben wir bei der genannten Zeit.',
    },
    window: {
      show: 'Wann bin ich dran?',
      span: 'Voraussichtlich {{from}} bis {{until}}',
      around: 'Voraussichtlich gegen {{time}}',
      hint: 'Das ist eine Schätzung. Sie kann sich noch ändern.',
    },
    reason: {
      doctors: '{{count}} Personen behandeln gleichzeitig',
      oneDoctor: 'Nur 1 Person behandelt gerade',
      bookings_one: '{{count}} Person mit Termin ist vor Ihnen dran',
      bookings_other: '{{count}} Personen mit Termin sind vor Ihnen dran',
      returning_one: 'Vor Ihnen kommt {{count}} Person von einer Untersuchung zurück',
      returning_other: 'Vor Ihnen kommen {{count}} Personen von einer Untersuchung zurück',
      visit: 'Eine Behandlung läuft noch',
      appointment: 'Mit Ihrem Termin haben Sie ab {{time}} Vorrang',
      opening: 'Der erste Aufruf ist um {{time}}',
      break: 'Eine Pause bis {{time}} ist eingerechnet',
      faster: 'Es geht gerade schneller voran',
      slower: 'Es geht gerade langsamer voran',
    },
    afterwards: {
      title: 'Danach: zurück zu „{{queue}}“',
      text: 'Sie müssen sich nicht neu anstellen und kommen nach vorn.',
      likely: 'Dort sind Sie voraussichtlich gegen {{time}} dran.',
    },
    passedOver: 'Jemand, der schon da war, kam vor Ihnen dran. Ihr Platz bleibt erhalten.',
    onWay: 'Bin unterwegs',
    here: 'Bin da',
    stillHome: 'Noch zu Hause',
    notHere: 'Bin noch nicht da',
    options: 'Während Sie warten',
    letAhead: {
      action: 'Eine Person vorlassen',
      hint: 'Wenn Sie mehr Zeit brauchen',
      question: 'Eine Person vorlassen?',
      body: 'Sie tauschen den Platz mit der Person hinter Ihnen.',
    },
    fetch: 'Im Wartezimmer abholen lassen',
    fetchHint: 'Falls Sie den Aufruf schlecht sehen oder hören können, kommt das Team zu Ihnen.',
    leave: {
      action: 'Warteschlange verlassen',
      question: 'Warteschlange verlassen?',
      body: 'Sie verlieren Ihren Platz. Wenn Sie sich neu anstellen, beginnen Sie am Ende.',
      confirm: 'Ja, verlassen',
      stay: 'Platz behalten',
    },
    called: {title: 'Sie sind dran', fetching: 'Die Praxis weiß, dass Sie abgeholt werden möchten.'},
    end: {
      in_room: {text: 'Sie können Ihr Handy weglegen.'},
      done: {title: 'Ihr Besuch ist beendet', text: 'Danke für Ihren Besuch. Alles Gute.'},
      no_show: {
        title: 'Sie haben Ihren Aufruf verpasst',
        text: 'Die Praxis hat Sie nicht angetroffen. Fragen Sie am Empfang oder stellen Sie sich neu an.',
      },
      left: {title: 'Sie haben die Warteschlange verlassen', text: 'Die Praxis erwartet Sie nicht mehr.'},
      none: {
        title: 'Sie stehen in keiner Warteschlange',
        text: 'Ein Platz gilt einen Tag lang und nur auf dem Gerät, mit dem Sie sich angestellt haben.',
      },
      home: 'Zurück zur Praxis',
      again: 'Neu anstellen',
    },
    claim: {
      title: 'Wartezeit auf diesem Handy verfolgen',
      text: 'Dann können Sie draußen warten, und Ihr Handy meldet, wenn Sie dran sind. Der Code auf Ihrem Zettel gilt einmal.',
      action: 'Meine Wartezeit anzeigen',
    },
  },
};
