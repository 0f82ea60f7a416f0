import type {patientLink as english} from '../en/patientLink';
import type {Words} from '../words';

export const patientLink: Words<typeof english> = {
  link: {
    title: 'Ihr persönlicher Link',
    about: {ticket: 'Ihr Platz in der Warteschlange: {{number}}', request: 'Ihre Anfrage an die Praxis'},
    open: {ticket: 'Meine Wartezeit anzeigen', booking: 'Meinen Termin öffnen', request: 'Meine Anfrage öffnen'},
    stays: 'Danach bleibt der Eintrag auf diesem Gerät, bis er gelöscht wird oder Sie ihn entfernen.',
    birthDate: 'Wie lautet das Geburtsdatum der Patientin oder des Patienten?',
    gone: 'Dieser Link gilt nicht mehr',
    goneText:
      'Der Eintrag ist vorbei oder abgesagt, oder der Link wurde zurückgezogen oder ist unvollständig. Suchen Sie nach einer neueren Nachricht oder fragen Sie die Praxis.',
    expected: 'Die Praxis erwartet Sie am {{when}}.',
    options: 'Kontakt und Link',
    limited: 'Per Link ohne Geburtsdatum geöffnet. Name und Angaben werden deshalb nicht angezeigt.',
    question:
      'Die Praxis hat eine Frage. Antworten Sie auf dem Gerät, mit dem Sie die Anfrage gesendet haben, oder rufen Sie die Praxis an.',
    other: {
      title: 'Dieser Link gehört zu {{slip}}, aber dieses Gerät zeigt {{held}}',
      text: 'Ein Gerät zeigt nur eine Nummer. {{slip}} behält den Platz, und der Link gilt weiter auf einem anderen Gerät.',
      instead: 'Stattdessen {{slip}} anzeigen',
    },
    share: {
      title: 'Auf einem anderen Gerät öffnen',
      text: 'Scannen Sie dort den Code, oder fügen Sie den Link im Browser oder in der App ins Feld für den Praxiscode ein.',
      private: 'Geben Sie ihn nur Menschen, denen Sie vertrauen. Er öffnet nur diesen einen Eintrag.',
      code: 'QR-Code des persönlichen Links',
      copy: 'Link kopieren',
      devices: 'Geräte, die den Link geöffnet haben: {{number}}',
    },
    withdraw: {
      action: 'Link zurückziehen',
      question: 'Link zurückziehen?',
      body: 'Er gilt dann nicht mehr in früheren Nachrichten, Kalendereinträgen und auf Zetteln. Andere Geräte, die ihn geöffnet haben, verlieren den Zugang. Sie erhalten einen neuen Link.',
      done: 'Der alte Link gilt nicht mehr. Dies ist der neue.',
    },
    leave: 'Von diesem Gerät entfernen',
    left: 'Von diesem Gerät entfernt. Es wurde nichts abgesagt.',
    iphone: {
      title: 'Mitteilungen auf dem iPhone',
      why: 'Ein iPhone zeigt sie nur für eine Seite auf dem Home-Bildschirm.',
      copy: '1. Kopieren Sie Ihren Link mit der Schaltfläche unten.',
      add: '2. Tippen Sie im Browser auf „Teilen“, dann auf „Zum Home-Bildschirm“.',
      paste: '3. Öffnen Sie das neue Symbol und fügen Sie den Link ins Feld für den Praxiscode ein.',
      allow: '4. Erlauben Sie dort Mitteilungen.',
    },
    problems: {
      birth_date_needed: 'Geben Sie das Geburtsdatum ein, um fortzufahren.',
      birth_date_wrong: 'Bei der Praxis ist ein anderes Geburtsdatum hinterlegt. Verbleibende Versuche: {{triesLeft}}.',
      link_locked:
        'Dieser Link ist nach zu vielen falschen Geburtsdaten gesperrt. Es wurde nichts abgesagt. Bitten Sie die Praxis um einen neuen Link.',
    },
  },
  contact: {
    title: 'So erreichen wir Sie',
    phone: 'Wie lautet Ihre Telefonnummer?',
    phoneHint: 'Damit die Praxis Sie anrufen kann.',
    smsHint: 'Die Praxis kann Sie anrufen. An eine Handynummer kommen Nachrichten auch per SMS.',
    email: 'Wie lautet Ihre E-Mail-Adresse?',
    emailHint: 'Für Nachrichten und einen Link, der auch auf einem anderen Gerät gilt.',
    kept: 'Gilt nur für diesen Eintrag und wird mit ihm gelöscht. Ersetzen oder entfernen Sie eine Adresse, gilt der dorthin gesendete Link nicht mehr.',
    stopped: 'E-Mails und SMS dazu sind abbestellt. Es wurde nichts abgesagt.',
    stop: 'E-Mails und SMS abbestellen',
    resume: 'E-Mails und SMS wieder erhalten',
    offerSms: 'Stattdessen per SMS benachrichtigen',
    bySms: 'Wir benachrichtigen Sie per SMS',
    noSms:
      'Gespeichert, aber an diese Nummer geht keine SMS. Es muss eine Handynummer aus einem Land sein, in das die Praxis schreiben kann.',
  },
};
