import type {Words} from '../../words';
import type {rooms as english} from '../en/rooms';

export const rooms: Words<typeof english> = {
  intro: 'Una chiamata occupa la stanza, e la fine della visita la libera.',
  empty: 'Ancora nessuna stanza',
  emptyHint: 'Finché non ne aggiunge una, i pazienti vengono chiamati all’accettazione.',
  free: 'Libera',
  busy: 'Occupata',
  mark: {free: 'Libera', busy: 'Occupa'},
  add: 'Aggiungi stanza',
  newName: 'Nome della nuova stanza',
  name: 'Nome della stanza',
  nameHint: 'Come è scritto sulla porta. I pazienti lo leggono quando vengono chiamati.',
  rename: 'Rinomina {{name}}',
  delete: 'Elimina {{name}}',
  deleteTitle: 'Eliminare «{{name}}»?',
  deleteBody: 'Chi è stato chiamato lì sarà invitato a venire all’accettazione.',
  problems: {
    name_in_use: 'Questo nome è già in uso. Ne scelga un altro per evitare confusione.',
    room_limit: 'Il limite è di 50 stanze. Ne elimini una per aggiungerne un’altra.',
  },
};
