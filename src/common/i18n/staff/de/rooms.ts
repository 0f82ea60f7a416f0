import type {Words} from '../../words';
import type {rooms as english} from '../en/rooms';

export const rooms: Words<typeof english> = {
  intro: 'Ein Aufruf belegt den Raum, das Ende des Besuchs gibt ihn wieder frei.',
  empty: 'Noch keine Räume',
  emptyHint: 'Bis Sie einen anlegen, werden Patienten zum Empfang gerufen.',
  free: 'Frei',
  busy: 'Belegt',
  mark: {free: 'Freigeben', busy: 'Belegen'},
  add: 'Raum hinzufügen',
  newName: 'Name des neuen Raums',
  name: 'Name des Raums',
  nameHint: 'So, wie er an der Tür steht. Patienten lesen ihn beim Aufruf.',
  rename: '{{name}} umbenennen',
  delete: '{{name}} löschen',
  deleteTitle: '„{{name}}“ löschen?',
  deleteBody: 'Wer gerade dorthin aufgerufen ist, wird zum Empfang gebeten.',
  problems: {
    name_in_use: 'Diesen Namen gibt es schon. Wählen Sie einen anderen, damit niemand sie verwechselt.',
    room_limit: 'Mehr als 50 Räume sind nicht möglich. Löschen Sie einen, um einen neuen anzulegen.',
  },
};
