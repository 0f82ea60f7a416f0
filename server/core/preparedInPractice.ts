import type {Compilable} from 'kysely';
import {Statement} from '../adapters/database/prepared';
import type {PracticeRow, Tables} from '../adapters/database/tables';
import {isWholeTable} from './marks';
import {PracticeQueries} from './practiceQueries';

/** `prepared` for a query on a scope. In `build`, the practice has only its id, and that and `now` are blanks too. */
export function preparedInPractice<Values, Result>(
  build: (scope: PracticeQueries, values: Values) => Compilable<Result>,
): (scope: PracticeQueries, values: Values) => Promise<Result[]> {
  const statement = new Statement();
  const [read, touched] = [new Set<string>(), new Set<string>()];
  return async (scope, values) => {
    const {sitting, shared} = scope;
    const query = statement.bind(shared, {id: scope.practice.id, now: scope.now, values}, blanks => {
      const standIn = {
        ...sitting,
        memos: new Map(),
        now: blanks.now,
        practice: {id: blanks.id} as PracticeRow,
        writing: sitting.writing && {...sitting.writing, touched},
      };
      return build(new PracticeQueries(standIn, read), blanks.values);
    });
    for (const table of read) scope.noteRead(table as keyof Tables);
    for (const table of touched) if (isWholeTable(table)) scope.touch(table as keyof Tables);
    return (await shared.executeQuery(query)).rows;
  };
}
