// Preloaded into a command: kills its process as it is about to note the migration step KILL_AT_STEP as done.
const isThatNote = (sql, values) =>
  /^insert into "kysely_migration"/.test(sql) && [values].flat(2).includes(process.env.KILL_AT_STEP);

function killBefore(prototype, method, isDue) {
  const real = prototype[method];
  prototype[method] = function (...args) {
    if (isDue(this, args)) process.kill(process.pid, 'SIGKILL');
    return real.apply(this, args);
  };
}

const sqliteStatement = Object.getPrototypeOf(require('better-sqlite3')(':memory:').prepare('select 1'));
killBefore(sqliteStatement, 'run', ({source}, values) => isThatNote(source, values));
killBefore(require('pg').Client.prototype, 'query', (_, [query, values]) =>
  isThatNote(query.text ?? query, query.values ?? values),
);
