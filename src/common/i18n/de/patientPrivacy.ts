import type {patientPrivacy as english} from '../en/patientPrivacy';
import type {Words} from '../words';

export const patientPrivacy: Words<typeof english> = {
  privacy: {
    delete: {
      button: 'Meine Daten löschen',
      question: 'Alle Ihre Daten löschen?',
      warning:
        'Sie verlieren Ihren Platz in der Warteschlange, Ihre Termine werden abgesagt und Ihre Nachrichten, Anfragen und Formulare gelöscht: bei allen Praxen und auf diesem Gerät. Was Sie nur über einen persönlichen Link geöffnet haben, bleibt in der Praxis, und dieses Gerät verliert den Zugang: Sagen Sie es vorher ab, wenn es auch wegfallen soll. Das lässt sich nicht rückgängig machen.',
      confirm: 'Alles löschen',
      done: 'Ihre Daten sind gelöscht.',
      onlyOnServer:
        'Bei den Praxen gelöscht, aber der Speicher dieses Geräts ließ sich nicht leeren. Bitte leeren Sie ihn in den Geräteeinstellungen.',
    },
  },
  privacyPage: {
    title: 'Datenschutz und Impressum',
    inShort:
      'Sie brauchen kein Konto. Was Sie senden, geht an {{practice}} und wird 24 Stunden nach der Zustellung gelöscht, ein Termin 24 Stunden nach seinem Ende. Es gibt keine Werbung und kein Tracking.',
    stored: {
      title: 'Ihre Daten bei dieser Praxis',
      hint: 'Alles, was mit diesem Gerät verknüpft ist. Zu Angaben am Telefon oder am Empfang gibt die Praxis Auskunft.',
      none: 'Zu diesem Gerät ist hier nichts gespeichert.',
      chat: 'Chat',
      message: 'Ihre Nachricht',
      reply: 'Nachricht der Praxis',
      card: 'Hinweis',
      push: 'Adresse für Mitteilungen',
      link: 'Zugang über einen persönlichen Link',
      upload: 'Ein noch nicht gesendetes Foto oder PDF',
      copies: 'Technische Kopien Ihrer Eingaben',
      block: 'Sperre dieses Geräts',
      line: '{{label}}: {{value}}',
      ticket: 'Platz in der Warteschlange',
      visit: 'Frühere Station mit dieser Nummer',
      booking: 'Termin',
      prescription: 'Rezeptanfrage',
      form: 'Formular',
      request: 'Anfrage',
    },
    facts: {
      name: 'Name',
      birthDate: 'Geburtsdatum',
      phone: 'Telefon',
      email: 'E-Mail',
      patientNumber: 'Patientennummer',
      language: 'Sprache',
      number: 'Nummer',
      queue: 'Warteschlange',
      room: 'Raum',
      persons: 'Personen',
      travelMinutes: 'Wegzeit',
      createdAt: 'Erstellt',
      start: 'Zeit',
      setOffAt: 'Losgegangen',
      arrivedAt: 'Angekommen',
      calledAt: 'Aufgerufen',
      doneAt: 'Beendet',
      expiresAt: 'Gespeichert bis',
      urgent: 'Dringend',
      infectious: 'Möglicherweise ansteckend',
      fetching: 'Wird abgeholt',
      signed: 'Ihre Unterschrift',
      hasFiles: 'Ihre angehängten Fotos oder Ihr PDF',
      noShow: 'Beim Aufruf nicht erschienen',
      cancelled: 'Abgesagt',
      wantsEarlier: 'Früherer Termin gewünscht',
      reason: 'Grund',
      note: 'Ihre Notiz',
      practiceNote: 'Notiz der Praxis',
      deliverAt: 'Zustellung',
    },
    what: {
      title: 'Was erhoben wird',
      text: 'Was Sie eingeben: Ihr Name und, soweit Sie sie angeben, Wegzeit, Nachrichten, Medikament, Geburtsdatum, Telefonnummer, Besuchsgrund, Formularantworten, Unterschriften, Fotos und PDFs. Dazu kommen die Zeiten Ihres Besuchs, Notizen der Praxis und eine Adresse für Mitteilungen. Eine Zufallszahl steht für Ihr Gerät, und Ihre Sprache wird vermerkt. Ihre IP-Adresse dient dem Betrieb und dem Schutz vor Missbrauch; ein unlesbarer Fingerabdruck davon bleibt bei dem, was Sie senden, oder bei einer Sperre, und wird damit gelöscht. Ihr Standort wird nie abgefragt und aus Fotos entfernt. Geben Sie oder der Empfang eine Handynummer oder E-Mail-Adresse an, wird sie für diesen einen Warteplatz, Termin oder diese Anfrage gespeichert, dazu der persönliche Link, die Geräte, die ihn geöffnet haben, und ob unsere Nachrichten gesendet wurden.',
    },
    why: {
      title: 'Wozu die Daten dienen',
      text: '{{practice}} ist für diese Daten verantwortlich und nutzt sie, um Ihren Besuch und Ihre Behandlung zu organisieren ({{law}}). Sie müssen diesen Dienst nicht nutzen: Sie können auch anrufen oder zum Empfang kommen.',
    },
    kept: {
      title: 'Wie lange sie bleiben',
      text: 'Wartenummern, Nachrichten, Anfragen und Formulare werden nach 24 Stunden gelöscht, Termine 24 Stunden nach ihrem Ende. Es bleiben nur anonyme Zahlen und Zeiten. Ein gelöschter Termin bleibt noch bis zu 25 Stunden in den verschlüsselten stündlichen Sicherungen, länger nur nach einer Störung oder in einer Kopie, die der Betreiber angelegt hat. Was die Praxis in Ihre Patientenakte übernimmt, wird nach den Regeln dafür aufbewahrt. Nummer, Adresse und Link werden mit dem Eintrag gelöscht, zu dem sie gehören; steht noch eine letzte Nachricht dazu aus, versuchen wir zuvor bis zu 24 Stunden lang, sie zu senden.',
    },
    held: {
      title: 'Wenn die Praxis geschlossen ist',
      text: 'Eine Anfrage oder ein Formular kann zugestellt werden, wenn die Praxis öffnet. Bis dahin liegt es höchstens 7 Tage verschlüsselt auf dem Server, und keine Sicherung enthält es. Das Team sieht nur die Anzahl, sofern es sie nicht früher zustellen lässt. Bis zur Zustellung können Sie es zurückziehen; mit ihr beginnen die 24 Stunden. Nach der Antwort bleiben Anfrage und Antwort 24 Stunden für Sie gespeichert, ebenso Ihr Link und das Geburtsdatum, das ihn schützt. Ob etwas erledigt wurde, bleibt bis zu 15 Tage ohne Namen und Inhalt vermerkt, damit Ihr Gerät nachfragen kann. Dieses Gerät behält Gesendetes 14 Tage, damit Sie es erneut senden können, und auf Ihren Wunsch Medikamente ein Jahr.',
    },
    readers: {
      title: 'Wer sie lesen kann',
      text: 'Das Team der Praxis. Der Bildschirm im Wartezimmer zeigt Nummern, nie Namen. Ihr Name und Ihre Texte werden verschlüsselt übertragen und gespeichert. Der Server entschlüsselt sie, um sie Ihnen und der Praxis anzuzeigen. Sein Betreiber, der im Auftrag der Praxis arbeitet, könnte sie daher technisch lesen. Wer Ihren persönlichen Link hat, sieht Zeit, Ort und die Hinweise der Praxis zu diesem einen Eintrag und kann ihn verschieben oder absagen. Ihr Name und Ihre Angaben erscheinen erst nach Eingabe Ihres Geburtsdatums.',
    },
    others: {
      title: 'Weitere Dienste',
      text: 'Wenn Sie Mitteilungen erlauben, laufen diese über Google, Apple oder den Hersteller Ihres Browsers. Falls der Betreiber es eingerichtet hat, erreichen Ihr Platz in der Warteschlange und Ihr Raum die Handy-App über Google Firebase, und technische Absturzberichte gehen an Sentry oder Bugsnag. Keiner dieser Dienste erhält Ihren Namen oder Ihre Texte. Diese Dienste können Daten außerhalb Europas verarbeiten. E-Mails laufen über den Mail-Anbieter des Betreibers und über Ihren. SMS laufen über das SMS-Gateway des Betreibers (den Anbieter seven.io oder ein eigenes) und die Mobilfunknetze. Sie alle sehen Ihre Adresse oder Nummer, den Namen der Praxis, einen festen Satz, eine Zeit und Ihren Link, nie aber Ihren Namen oder was Sie schreiben.',
    },
    device: {
      title: 'Auf diesem Gerät',
      text: 'Die Zufallszahl, Ihre Praxen, die eingegebenen Namen und Geburtsdaten, Ihre Einstellungen, Entwürfe und eine Kopie Ihrer letzten Ansichten werden hier gespeichert, damit der Dienst funktioniert. Ebenso die zuletzt angegebene Telefonnummer und E-Mail-Adresse. Löschen Sie Ihre Daten nach dem Besuch, wenn Sie das Gerät mit anderen teilen.',
    },
    rights: {
      title: 'Ihre Rechte',
      text: 'Sie können von der Praxis Auskunft, Berichtigung, Herausgabe, Einschränkung oder Löschung verlangen und der Nutzung widersprechen. Sie können sich auch beschweren, und zwar {{authority}}.',
    },
    law: {EU: 'Art. 6 Abs. 1 lit. b und Art. 9 Abs. 2 lit. h DSGVO', CH: 'Bundesgesetz über den Datenschutz'},
    authority: {
      DE: 'bei der Datenschutzbehörde Ihres Bundeslandes',
      AT: 'bei der österreichischen Datenschutzbehörde',
      CH: 'beim Eidgenössischen Datenschutz- und Öffentlichkeitsbeauftragten',
    },
    imprint: {
      title: 'Impressum und Kontakt',
      practice: 'Verantwortlich für Ihre Daten',
      operator: 'Betreiber dieses Dienstes',
      noOperator: 'Wer diesen Dienst betreibt, erfahren Sie bei der Praxis.',
    },
  },
};
