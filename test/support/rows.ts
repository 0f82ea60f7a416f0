import type {TestServer} from './server';

/** The tables in which any value of any row contains the text. */
export async function tablesHolding({services: {database}}: TestServer, text: string) {
  const holding = [];
  for (const table of database.catalog.all) {
    if (JSON.stringify(await database.db.selectFrom(table).selectAll().execute()).includes(text)) holding.push(table);
  }
  return holding;
}
