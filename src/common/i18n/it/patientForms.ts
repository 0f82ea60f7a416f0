import type {patientForms as english} from '../en/patientForms';
import type {Words} from '../words';

export const patientForms: Words<typeof english> = {
  questions: {
    birthHint: 'Per esempio 14.03.1948',
    dateHint: 'Per esempio {{date}}',
    unitHint: 'In {{unit}}',
    chooseOption: 'Scelga una risposta.',
    severalHint: 'Scelga tutte le risposte valide.',
    chooseSome: 'Scelga almeno una risposta.',
    problems: {
      date_in_future: 'Inserisca la data di oggi o una precedente.',
      date_in_past: 'Inserisca la data di oggi o una successiva.',
      invalid_number: 'Inserisca un numero, per esempio 72 o 37,5.',
      ambiguous_number: 'Si può leggere in due modi. Scriva le migliaia come 1250 e i decimali come 1,25.',
    },
  },
  signature: {
    hint: 'Firmi nel riquadro con il dito o con il mouse.',
    typedHint: 'Scriva il Suo nome completo come firma.',
    missing: 'Firmi per continuare.',
    clear: 'Cancella',
    type: 'Scrivo invece il mio nome',
    draw: 'Traccio invece la firma',
    drawn: 'Firmato sullo schermo',
    typed: '{{name}} (digitato come firma)',
    problems: {signature_too_short: 'È troppo breve per una firma. Firmi per esteso.'},
  },
  files: {
    label: 'Desidera allegare foto o un PDF?',
    limits: 'Fino a {{files}} foto, o un PDF di massimo {{pages}} pagine. Al massimo {{megabytes}} MB ciascuno.',
    camera: 'Scatta una foto',
    gallery: 'Scegli foto',
    pdf: 'Scegli un PDF',
    photoName: 'Foto {{number}}',
    pdfName: 'PDF',
    remove: 'Rimuovi {{name}}',
    preparing: 'Preparazione…',
    uploading: 'Caricamento, {{percent}}%',
    ready: 'Pronto per l’invio',
    lost: 'Non è più su questo dispositivo. Lo rimuova e lo alleghi di nuovo.',
    full: 'Non si possono allegare altri file.',
    missing: 'Alleghi una foto o un PDF per continuare.',
    count_one: '{{count}} file',
    count_other: '{{count}} file',
    problems: {
      too_many_files: 'Può allegare al massimo 5 file. Gli altri sono stati esclusi.',
      second_pdf: 'Può allegare un solo PDF.',
      file_too_large: 'Questo file supera i 10 MB. Ne scelga uno più piccolo o fotografi le pagine.',
      file_unreadable:
        'Questo file non è una foto né un PDF, oppure è danneggiato. Ne scelga un altro o scatti una foto.',
      pdf_locked: 'Questo PDF richiede una password. Fotografi invece le pagine.',
      pdf_too_many_pages: 'Questo PDF ha più di 30 pagine. Invii solo quelle importanti.',
      photo_too_many_pixels: 'Questa foto supera i 50 megapixel. La scatti di nuovo in formato normale.',
      upload_limit: 'Al momento non si possono ricevere altri file. Riprovi tra due ore o invii senza.',
      file_gone: 'Una foto o un PDF non è più su questo dispositivo. Lo rimuova e lo alleghi di nuovo.',
      camera_refused:
        'L’app non può usare la fotocamera. Lo consenta nelle impostazioni del telefono o scelga una foto.',
      photos_refused: 'L’app non può aprire le Sue foto. Lo consenta nelle impostazioni del telefono.',
    },
  },
};
