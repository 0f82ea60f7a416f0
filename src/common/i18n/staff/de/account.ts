import type {Words} from '../../words';
import type {account as english} from '../en/account';

export const account: Words<typeof english> = {
  signIn: {
    title: 'Anmelden',
    lead: 'Für das Praxisteam. Sie erhalten einen Code per E-Mail und brauchen kein Passwort.',
    email: 'E-Mail-Adresse',
    ended:
      'Ihre Sitzung ist abgelaufen oder wurde von einem anderen Gerät beendet. Melden Sie sich an, um weiterzuarbeiten.',
    sendCode: 'Code senden',
    newHere:
      'Neu hier? Melden Sie sich genauso an und legen Sie dann kostenlos Ihre Praxis an. Patienten brauchen kein Konto.',
    checkMail: 'Sehen Sie in Ihr Postfach',
    sentTo: 'Wir haben einen Code an {{email}} gesendet. Er gilt 10 Minuten.',
    sendingTo: 'Wir senden einen Code an {{email}}.',
    delayed: 'Die E-Mail ist noch nicht hinausgegangen. Wir versuchen es weiter, solange der Code gilt.',
    usedUp: 'Dieser Code gilt nicht mehr. Verwenden Sie eine neuere E-Mail oder fordern Sie einen neuen Code an.',
    notSent: 'Kein Code gesendet',
    refused:
      'Der Mailserver hat unsere E-Mail an {{email}} abgelehnt. Prüfen Sie die Adresse. Stimmt sie, wenden Sie sich an den Betreiber dieses Dienstes.',
    changeAddress: 'Adresse ändern',
    code: '8-stelliger Code',
    trusted: 'Dies ist ein Computer der Praxis',
    trustedHint: '30 Tage statt 12 Stunden angemeldet bleiben.',
    sendAgain: 'Neuen Code senden',
    sentAgain: 'Ein neuer Code ist unterwegs. Verwenden Sie die neueste E-Mail.',
  },
  countries: {DE: 'Deutschland', AT: 'Österreich', CH: 'Schweiz'},
  create: {
    title: 'Praxis anlegen',
    lead: 'Es ist kostenlos, und in einer Minute können sich Patienten anstellen.',
    name: 'Name der Praxis',
    country: 'Land',
    countryHint: 'Bestimmt Notrufnummern und Feiertage. Lässt sich später nicht ändern.',
    city: 'Ort',
    askForInvitation: 'Ist Ihre Praxis schon dabei, lassen Sie sich von einem Admin mit Ihrer E-Mail-Adresse einladen.',
  },
  created: {
    title: '{{name}} ist startklar',
    code: 'Ihr Praxiscode',
    codeHint: 'Mit diesem Code finden Patienten Ihre Praxis.',
    ready: 'Eine Warteschlange ist geöffnet, und die Erinnerungen an {{card}} und {{referral}} sind eingeschaltet.',
    goOn: 'Weiter zur Einrichtung',
  },
  problems: {
    wrong_code: 'Der Code ist falsch, verbraucht oder zu alt. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    invalid_code: 'Geben Sie die 8 Ziffern aus der E-Mail ein.',
    membership_ended: 'Sie haben keinen Zugang mehr zu dieser Praxis.',
    sign_up_closed: 'Dieser Dienst nimmt keine neuen Praxen auf.',
    last_admin_of:
      'Sie sind der letzte Admin von {{practice}}. Ernennen Sie jemand anderen zum Admin oder löschen Sie zuerst die Praxis.',
  },
  lost: {
    removed: 'Sie gehören nicht mehr zum Team von {{name}}',
    removedHint: 'Ein Admin dieser Praxis kann Sie wieder einladen. Ihr Konto bleibt bestehen.',
    deleted: '{{name}} wurde gelöscht',
    deletedHint: 'Warteschlangen, Termine und Nachrichten der Praxis sind entfernt. Ihr Konto bleibt bestehen.',
  },
  signedInAs: 'Angemeldet als {{email}}',
  practices: {
    title: 'Ihre Praxen',
    current: 'Ausgewählt',
    switch: 'Wechseln',
    switchTo: 'Zu {{name}} wechseln',
    menu: 'Praxis wechseln',
    add: 'Weitere Praxis anlegen',
  },
  delete: {
    title: 'Konto aufgeben',
    hint: 'Mit dem Löschen Ihres Kontos verlassen Sie alle Teams und werden überall abgemeldet. Die Praxen behalten ihre Daten, und Ihre Einträge bleiben bis zum Ablauf im Protokoll.',
    button: 'Konto löschen',
    question: 'Ihr Konto löschen?',
    done: 'Ihr Konto ist gelöscht.',
  },
};
