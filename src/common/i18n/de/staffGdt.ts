import type {staffGdt as english} from '../en/staffGdt';
import type {Words} from '../words';

export const staffGdt: Words<typeof english> = {
  gdt: {
    fromSoftware: 'Aus der Praxissoftware',
    born: 'geb. {{date}}',
    noBirthDate: 'ohne Geburtsdatum',
    noName: 'Ohne Namen',
    number: 'Nr. {{number}}',
    book: 'Termin vergeben',
    whichBooking: 'Gehört einer der heutigen Termine zu dieser Person?',
    checkIn: 'Einchecken: {{booking}}',
    states: {
      checkedIn: 'Eingecheckt: {{number}}, {{queue}}',
      queued: 'Eingereiht: {{number}}, {{queue}}',
      hasTicket: 'Hat die Nummer {{number}}, {{queue}}',
    },
    queueGone:
      'Nicht eingereiht: Die dafür gewählte Warteschlange wurde gelöscht. Wählen Sie in den Einstellungen eine andere.',
    obstacles: {
      old: 'Nicht eingereiht oder eingecheckt: Die Datei lag über 10 Minuten im Ordner.',
      expected: 'Nicht eingereiht oder eingecheckt: Gerade war „In die Akte“ oder der Test geöffnet.',
      closed: 'Nicht eingereiht oder eingecheckt: Die Warteschlange ist geschlossen oder voll.',
      refused: 'Nicht automatisch eingereiht oder eingecheckt. Bitte entscheiden Sie hier.',
    },
    light: {
      off: 'Nicht verbunden',
      none: 'Kein Ordner: Austausch von Hand',
      opening: 'Ordner wird geöffnet',
      connected: 'Verbunden',
      offline: 'Offline: Dateien warten im Ordner',
      notAllowed: 'Der Ordner der Praxissoftware braucht Ihre Erlaubnis',
      lost: 'Der Ordner der Praxissoftware ist nicht erreichbar',
    },
    allow: 'Zugriff erlauben',
    allowHint:
      'Bis dahin kommt kein Patient an. Wählen Sie „Bei jedem Besuch zulassen“, wenn der Browser das anbietet.',
    lostHint:
      'Prüfen Sie das Netzlaufwerk oder wählen Sie den Ordner in den Einstellungen neu. Wir versuchen es weiter.',
    badFile: 'Liegt noch im Ordner: {{name}}',
    deleteFile: 'Datei löschen',
    deleteQuestion: '{{name}} aus dem Ordner löschen?',
    notDeleted: 'Die Datei ließ sich nicht löschen.',
    chooseFile: 'GDT-Datei wählen',
    howToSend:
      'Öffnen Sie den Patienten in der Praxissoftware und senden Sie ihn hierher, oder fragen Sie den geöffneten Patienten ab. Dabei wird niemand eingereiht.',
    howToDrop:
      'Senden Sie den Patienten aus der Praxissoftware und ziehen Sie die Datei auf diese Seite. Dabei wird niemand eingereiht.',
    ask: 'Praxissoftware fragen',
    asked: 'Mit {{name}} angefragt. Nicht jedes Programm antwortet; senden Sie den Patienten dann von dort.',
    askedByHand:
      'Die Anfrage liegt in Ihren Downloads. Verschieben Sie sie in den Ordner der Praxissoftware und ziehen Sie die Antwort hierher.',
    toRecord: 'In die Akte',
    file: {
      patientWrote: 'Angaben des Patienten',
      softwareSent: 'Von der Praxissoftware gesendet',
      under: 'Unter Nr. {{number}} ablegen',
      anyway: 'Trotzdem ablegen',
      question: 'Bei {{name}}, Nr. {{number}}, ablegen?',
      questionBody:
        'Gesendet wurde es als {{name}}. Aus einer Akte lässt es sich nur in der Praxissoftware wieder entfernen.',
      doubts: {
        same_name: 'Der Name stimmt überein, aber zum Vergleich fehlt ein Geburtsdatum. Ist es dieselbe Person?',
        similar: 'Das Geburtsdatum stimmt überein, der Name aber nicht ganz.',
        other: 'Name oder Geburtsdatum weichen ab. Das sieht nach einem anderen Patienten aus.',
        noNumber: 'Die Praxissoftware hat keine Patientennummer gesendet. Ohne sie lässt sich nichts ablegen.',
        twoNumbers:
          'Die Praxissoftware hat diesen Namen mit diesem Geburtsdatum unter mehreren Nummern gesendet. Dies ist die letzte.',
      },
      written: 'Im Ordner für die Praxissoftware: {{name}}, Nr. {{number}}',
      downloaded:
        'Heruntergeladen für {{name}}, Nr. {{number}}. Verschieben Sie beide Dateien in den Ordner der Praxissoftware.',
      handed: 'Für die Akte Nr. {{number}} übergeben, {{when}}',
      before:
        'Das wurde schon für die Akte Nr. {{number}} übergeben ({{when}}). Erneutes Ablegen ergibt einen zweiten Eintrag.',
    },
    setup: {
      intro:
        'Eine Taste in Ihrer Praxissoftware sendet den geöffneten Patienten hierher, und Anfragen, Formulare und Chats gehen zurück in die Akte. Das läuft über GDT-Dateien und wird an jedem Computer eingerichtet.',
      onComputer: 'Öffnen Sie diese Seite in Chrome oder Edge, an einem Computer mit der Praxissoftware.',
      untried:
        'Die Anbindung folgt dem GDT-Standard. Sie wurde mit keinem Herstellerprodukt erprobt; machen Sie daher zuerst den Test.',
      folder: '1. Ordner wählen',
      folderHint:
        'Legen Sie einen Ordner wie C:\\GDT oder einen auf einem Netzlaufwerk an und wählen Sie ihn aus oder ziehen Sie ihn hierher. Systemordner, etwa unter Programme und ProgramData, lehnt der Browser ab. Abgelegte PDFs bleiben dort unverschlüsselt liegen: Schützen Sie den Ordner wie Ihre Akten.',
      noFolders:
        'Dieser Browser kann keinen Ordner beobachten; Chrome und Edge am Computer können es. Hier können Sie die Dateien hereinziehen und herunterladen.',
      folderName: 'Ordner: {{name}}',
      chooseFolder: 'Ordner wählen',
      changeFolder: 'Anderen Ordner wählen',
      notPicked: 'Der Browser hat diesen Ordner nicht geöffnet. Wählen Sie einen anderen.',
      byHand: 'Dateien von Hand austauschen',
      byHandHint: 'Ziehen Sie eine GDT-Datei auf eine beliebige Seite der Praxis. Ergebnisse werden heruntergeladen.',
      switchOff: 'Ausschalten',
      keepOpen:
        'Lassen Sie einen Tab geöffnet und angemeldet, gern im Hintergrund. Tragen Sie diese Website in den Leistungseinstellungen des Browsers als immer aktiv ein.',
      enter: '2. In der Praxissoftware eintragen',
      enterHint:
        'Legen Sie in den GDT-Einstellungen ein Gerät an und geben Sie ihm eine Taste oder Schaltfläche. Dabei muss kein Programm gestartet werden. Bei manchen Herstellern muss der Support diese Einstellungen freischalten.',
      sameFolder: 'Der Ordner aus Schritt 1',
      recordTypes: 'Sendet 6301 oder 6302; liest 6310 und 6300',
      switches: 'Falls es solche Schalter gibt: Telefonnummern mitsenden und Ergebnisse ohne Auftrag annehmen.',
      change: 'Werte ändern',
      arrival: '3. Wenn ein Patient gesendet wird',
      arrivalHint: 'Mit einem Termin am selben Tag wird er eingecheckt.',
      withoutBooking: 'Was geschieht ohne Termin?',
      offer: 'Ich wähle: einreihen oder Termin',
      queueAtOnce: 'Sofort einreihen: {{queue}}',
    },
    fields: {
      ownName: 'GDT-ID dieses Platzes (Empfänger)',
      softwareName: 'GDT-ID der Praxissoftware (Sender)',
      directory: 'Verzeichnis für Export und Import',
      exportFile: 'Exportdatei',
      importFile: 'Importdatei',
      recordType: 'Satzarten',
      version: 'GDT-Version',
      charset: 'Zeichensatz',
      procedure: 'Verfahrenskennung (8402)',
      fileName: 'Fester Name der Importdatei',
      folderPath: 'Pfad des Ordners in der Praxissoftware',
    },
    hints: {
      ownName: 'Plätze mit derselben ID sehen dieselben Patienten. Mit eigenen IDs bleiben sie getrennt.',
      softwareName: 'Bis zu 8 Zeichen.',
      procedure: 'Sendet die Praxissoftware selbst eine Kennung mit, gilt diese.',
      fileName: 'Für Software, die nur einen Namen liest, etwa IMPORT.GDT.',
      folderPath: 'Etwa C:\\GDT. Nötig, wenn die Praxissoftware das PDF eines Ergebnisses nicht findet.',
    },
    test: {
      title: '4. Ausprobieren',
      hint: 'Nehmen Sie einen Testpatienten. Der Test holt ihn hierher und sendet ein kurzes Ergebnis zurück.',
      start: 'Austausch testen',
      firstStep: 'Erledigen Sie zuerst Schritt 1.',
      received: 'Der Hinweg funktioniert. Prüfen Sie die Umlaute im Namen.',
      back: 'Für den Rückweg kommt ein Testeintrag mit PDF in die Akte dieses Patienten.',
      send: 'Testergebnis senden',
      waiting:
        '{{name}} liegt im Ordner. Die Praxissoftware hat die Datei noch nicht abgeholt; manche tut das erst, wenn Sie den Import starten.',
      collected: '{{name}} wurde abgeholt. Prüfen Sie in der Akte den Eintrag, seine Umlaute und sein PDF.',
      downloaded:
        'Verschieben Sie beide heruntergeladenen Dateien in den Ordner der Praxissoftware und prüfen Sie den Eintrag in der Akte.',
    },
    problems: {
      gdt_not_gdt: 'Das ist keine GDT-Datei.',
      gdt_bad_line: 'Zeile {{line}} ist keine GDT-Zeile.',
      gdt_incomplete: 'Die Datei ist unvollständig. Senden Sie den Patienten noch einmal.',
      gdt_record_type:
        'Satzart {{type}} sendet keinen Patienten. Stellen Sie in der Praxissoftware 6301 oder 6302 ein.',
      gdt_no_patient: 'Die Datei enthält weder Patientennummer noch Namen. Öffnen Sie vor dem Senden einen Patienten.',
      gdt_bad_field: 'Feld {{field}} ist nicht lesbar.',
      gdt_several_patients: 'Die Datei enthält mehr als einen Patienten.',
      gdt_too_large: 'Die Datei ist für die GDT-Datei eines Patienten zu groß.',
      gdt_locked: 'Die Datei lässt sich nicht öffnen. Vielleicht hält ein anderes Programm sie fest.',
      gdt_not_deleted:
        'Die Datei wurde gelesen, lässt sich aber nicht löschen. Prüfen Sie die Rechte dieses Computers am Ordner.',
      gdt_other_receiver:
        'Die Datei trägt den Namen dieses Platzes, nennt aber einen anderen Empfänger. Vergleichen Sie die GDT-IDs in beiden Programmen.',
      gdt_no_number: 'Die Praxissoftware hat diesen Patienten ohne Nummer gesendet.',
      gdt_other_patient: 'Name und Geburtsdatum stimmen nicht überein. Es wurde nichts geschrieben.',
      gdt_not_connected: 'Es wurde nichts geschrieben: Der Ordner ist nicht verbunden.',
      gdt_not_written:
        'Die Dateien ließen sich nicht schreiben. Prüfen Sie den Ordner und die Rechte dieses Computers.',
      gdt_not_collected:
        'Es wurde nichts geschrieben: Die Praxissoftware hat die vorige Datei noch nicht abgeholt. Starten Sie dort den Import und versuchen Sie es erneut.',
      gdt_characters: 'Verwenden Sie nur A bis Z, Ziffern und den Unterstrich.',
      gdt_same_names: 'Die beiden IDs müssen verschieden sein.',
      gdt_file_name: 'Geben Sie einen Namen mit Endung ein, etwa IMPORT.GDT.',
      gdt_path: 'GDT kann einige dieser Zeichen nicht übertragen. Nehmen Sie einen Ordner mit einfacherem Namen.',
    },
  },
};
