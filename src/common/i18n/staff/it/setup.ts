import type {Words} from '../../words';
import type {setup as english} from '../en/setup';

export const setup: Words<typeof english> = {
  intro: 'La Sua coda è già aperta. In cinque minuti il cartello è sulla porta.',
  progress: '{{done}} passi su {{all}}',
  done: 'Fatto',
  steps: {
    rooms: {title: 'Aggiunga le stanze', hint: 'Così i pazienti sanno in quale stanza andare.'},
    hours: {title: 'Indichi gli orari', hint: 'Così la coda si apre e si chiude da sola.'},
    details: {title: 'Aggiunga indirizzo e telefono', hint: 'I pazienti li vedono sulla Sua pagina.'},
    poster: {title: 'Stampi il cartello', hint: 'A4, nel Suo colore, con il codice QR. Lo appenda alla porta.'},
  },
  poster: {
    title: 'Cartello per la porta',
    hint: 'Lo provi: inquadri il codice con il Suo telefono e si metta in coda.',
    qr: 'Codice QR della pagina dello studio',
    language: 'Lingua del cartello',
    print: 'Stampa il cartello',
    save: 'Salva come PDF',
  },
  link: {
    title: 'Link per il Suo sito',
    hint: 'Così i pazienti si mettono in coda da casa. Va bene anche in un SMS o nella firma delle e-mail.',
    copy: 'Copia il link',
    copyHtml: 'Copia come HTML',
    text: 'Si metta in coda online',
    notCopied: 'Questo browser non consente di copiare. Selezioni il link e lo copi.',
  },
  toBoard: 'Vai alle code',
  hint: {text: 'I pazienti La trovano grazie al cartello sulla porta.', open: 'Completa la configurazione'},
};
