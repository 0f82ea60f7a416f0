import type {staffKinds as english} from '../en/staffKinds';
import type {Words} from '../words';

export const staffKinds: Words<typeof english> = {
  kinds: {
    intro: 'Un tipo indica il motivo, la durata e chi se ne occupa.',
    none: 'Nessun tipo di appuntamento',
    noneHint:
      'Senza tipi, ogni prenotazione occupa una fascia. Con i tipi, i pazienti indicano prima il motivo e ottengono il tempo necessario.',
    noneOnline: 'Nessuno è prenotabile online: i pazienti quindi non scelgono un tipo e prenotano singole fasce.',
    leftOut:
      'I pazienti non possono prenotare online con {{names}}. Per cambiare, li scelga in un tipo prenotabile online.',
    add: 'Aggiungi tipo',
    edit: 'Modifica tipo',
    name: 'Come si chiama?',
    asWritten: 'I pazienti leggono nome e indicazione così come li scrive.',
    translated: 'I pazienti leggono i testi del modello nella propria lingua. Ciò che riscrive non viene tradotto.',
    minutes: 'Quanti minuti dura?',
    minutesHint: 'Gli appuntamenti già prenotati mantengono la loro durata.',
    doctors: 'Chi se ne occupa?',
    chooseDoctor: 'Scelga almeno una voce.',
    noDoctor: 'Nessuno se ne occupa',
    color: 'Quale colore nel calendario?',
    colors: {
      blue: 'Blu',
      teal: 'Turchese',
      green: 'Verde',
      yellow: 'Giallo',
      orange: 'Arancione',
      red: 'Rosso',
      purple: 'Viola',
      grey: 'Grigio',
    },
    hint: 'Che cosa devono sapere prima i pazienti?',
    hintExample: 'Per esempio «Venire a digiuno».',
    online: 'I pazienti possono prenotarlo online',
    internal:
      'Non con {{names}}: in una coda interna prenota solo la segreteria. Può cambiarlo nelle impostazioni delle code.',
    deskOnly: 'Solo in segreteria',
    needsReferral: 'Serve: {{referral}}',
    referralHint: 'Solo in questo caso i promemoria la chiedono.',
    withReferral: 'Con {{referral}}',
    deleteTitle: 'Eliminare «{{name}}»?',
    deleteBody: 'Non potrà più essere prenotato. Le fasce riservate solo a questo tipo restano poi all’accettazione.',
    starters: {
      open: 'Usa il modello per la medicina generale',
      title: 'Modello per la medicina generale',
      intro: 'I pazienti li leggono nella propria lingua. Potrà modificare ciascuno in seguito.',
      lab: 'Quale coda è il laboratorio?',
      noLab: 'Nessuna',
      chooseOne: 'Selezioni almeno un tipo.',
      add_one: 'Aggiungi {{count}} tipo',
      add_other: 'Aggiungi {{count}} tipi',
    },
    rule: {
      question: 'Per quale tipo di appuntamento?',
      any: 'Qualsiasi, o nessuno',
      checkedIn: 'Un biglietto ha un tipo quando proviene da un appuntamento.',
      choose: 'Scelga un tipo o qualsiasi.',
      only: '{{when}} (solo «{{kind}}»)',
      referral: 'Se il tipo di appuntamento non richiede {{referral}}, non viene citata',
    },
    problems: {
      kind_limit: 'Il limite è di {{limit}} tipi. Ne elimini prima uno.',
      kind_in_use:
        'Ci sono ancora appuntamenti di questo tipo. Disattivi la prenotazione online e lo elimini dopo l’ultimo.',
    },
  },
};
