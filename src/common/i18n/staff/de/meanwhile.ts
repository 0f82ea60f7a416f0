import type {Words} from '../../words';
import type {meanwhile as english} from '../en/meanwhile';

export const meanwhile: Words<typeof english> = {
  title: 'Das wurde geändert, während Sie es bearbeitet haben',
  version: {theirs: 'Jetzt gespeichert', mine: 'Ihre Eingabe'},
  keep: {theirs: 'Gespeichertes behalten', mine: 'Meine Eingabe verwenden'},
  nothing: '(nichts)',
  field: 'Auch anderswo geändert. Wählen Sie oben eine Fassung.',
  chooseFirst: 'Wählen Sie zuerst oben eine Fassung.',
  gone: 'Das wurde inzwischen gelöscht',
  goneAdd: 'Ihre Eingaben sind noch da. Sie können sie neu anlegen.',
  goneCopy: 'Ihre Eingaben sind noch da, falls Sie sie anderswo brauchen.',
  cannotSave: 'Das gibt es nicht mehr.',
  saveAsNew: 'Neu anlegen',
  questions: 'Fragen',
  answer: 'Die Antwort auf diese Anfrage',
  logo: {
    title: 'Das Logo wurde gerade geändert',
    body: 'Jemand anderes hat es geändert, während Sie Ihres ausgewählt haben.',
  },
  problems: {
    changed_meanwhile:
      'Jemand anderes hat das gerade geändert, deshalb wurde nichts ausgeführt. Prüfen Sie den aktuellen Stand.',
  },
};
