import type {patientForms as english} from '../en/patientForms';
import type {Words} from '../words';

export const patientForms: Words<typeof english> = {
  questions: {
    birthHint: 'Zum Beispiel 14.03.1948',
    dateHint: 'Zum Beispiel {{date}}',
    unitHint: 'In {{unit}}',
    chooseOption: 'Wählen Sie eine Antwort.',
    severalHint: 'Wählen Sie alles, was zutrifft.',
    chooseSome: 'Wählen Sie mindestens eine Antwort.',
    problems: {
      date_in_future: 'Geben Sie das heutige oder ein früheres Datum ein.',
      date_in_past: 'Geben Sie das heutige oder ein späteres Datum ein.',
      invalid_number: 'Geben Sie eine Zahl ein, etwa 72 oder 37,5.',
      ambiguous_number: 'Diese Zahl ist nicht eindeutig. Schreiben Sie Tausender wie 1250 und Kommazahlen wie 1,25.',
    },
  },
  signature: {
    hint: 'Unterschreiben Sie im Feld mit dem Finger oder der Maus.',
    typedHint: 'Geben Sie als Unterschrift Ihren vollen Namen ein.',
    missing: 'Unterschreiben Sie, um fortzufahren.',
    clear: 'Löschen',
    type: 'Stattdessen Namen eingeben',
    draw: 'Stattdessen unterschreiben',
    drawn: 'Auf dem Bildschirm unterschrieben',
    typed: '{{name}} (als Unterschrift eingegeben)',
    problems: {signature_too_short: 'Das ist zu kurz für eine Unterschrift. Bitte unterschreiben Sie vollständig.'},
  },
  files: {
    label: 'Möchten Sie Fotos oder ein PDF anhängen?',
    limits: 'Bis zu {{files}} Fotos oder ein PDF mit bis zu {{pages}} Seiten. Jeweils höchstens {{megabytes}} MB.',
    camera: 'Foto aufnehmen',
    gallery: 'Fotos auswählen',
    pdf: 'PDF auswählen',
    photoName: 'Foto {{number}}',
    pdfName: 'PDF',
    remove: '{{name}} entfernen',
    preparing: 'Wird vorbereitet …',
    uploading: 'Wird hochgeladen, {{percent}} %',
    ready: 'Bereit zum Senden',
    lost: 'Nicht mehr auf diesem Gerät. Bitte entfernen und neu anhängen.',
    full: 'Weitere Dateien sind nicht möglich.',
    missing: 'Hängen Sie ein Foto oder ein PDF an, um fortzufahren.',
    count_one: '{{count}} Datei',
    count_other: '{{count}} Dateien',
    problems: {
      too_many_files: 'Sie können höchstens 5 Dateien anhängen. Die übrigen wurden weggelassen.',
      second_pdf: 'Sie können nur ein PDF anhängen.',
      file_too_large: 'Diese Datei ist größer als 10 MB. Wählen Sie eine kleinere oder fotografieren Sie die Seiten.',
      file_unreadable:
        'Diese Datei ist kein Foto und kein PDF, oder sie ist beschädigt. Wählen Sie eine andere oder nehmen Sie ein Foto auf.',
      pdf_locked: 'Dieses PDF braucht ein Passwort. Fotografieren Sie stattdessen die Seiten.',
      pdf_too_many_pages: 'Dieses PDF hat mehr als 30 Seiten. Senden Sie nur die wichtigen Seiten.',
      photo_too_many_pixels: 'Dieses Foto hat mehr als 50 Megapixel. Nehmen Sie es in normaler Größe neu auf.',
      upload_limit:
        'Zurzeit können keine weiteren Dateien angenommen werden. Versuchen Sie es in zwei Stunden wieder oder senden Sie ohne sie.',
      file_gone: 'Ein Foto oder PDF ist nicht mehr auf diesem Gerät. Bitte entfernen Sie es und hängen Sie es neu an.',
      camera_refused:
        'Die App darf die Kamera nicht nutzen. Erlauben Sie es in den Einstellungen des Handys oder wählen Sie ein Foto aus.',
      photos_refused: 'Die App darf Ihre Fotos nicht öffnen. Erlauben Sie es in den Einstellungen des Handys.',
    },
  },
};
