import {startingAt, type Schema} from './columns';

const STARTER_LIST = [
  'Akute Beschwerden',
  'Krankschreibung',
  'Rezept oder Überweisung',
  'Kontrolle oder Befund',
  'Blutabnahme',
  'Impfung',
];

export async function visitReasons(schema: Schema): Promise<void> {
  await schema
    .alterTable('practices')
    .addColumn('visitReasons', 'json', startingAt(JSON.stringify(STARTER_LIST)))
    .execute();
}
