import {expect, test} from 'vitest';
import {readConfig} from './config';

// These are only parsed; nothing connects.
test.each([
  ['postgres://u:p@db.example/w', '?sslmode=verify-full'],
  ['postgres://u:p@db.example/w?application_name=x', '&sslmode=verify-full'],
  ['postgres:///w?host=db.example', '&sslmode=verify-full'],
  ['postgres://u:p@db.example/w?sslmode=disable', ''],
  ['postgres://u:p@127.0.0.1:5432/w', ''],
  ['postgres://u:p@[::1]/w', ''],
  ['postgres:///w', ''],
  ['postgres://u@/w?host=/run/postgresql', ''],
  ['postgres://u@%2Frun%2Fpostgresql/w', ''],
])('a database on another machine is reached over verified TLS, unless the URL says otherwise: %s', (url, added) => {
  expect(readConfig({DATABASE_URL: url}).databaseUrl).toBe(url + added);
});
