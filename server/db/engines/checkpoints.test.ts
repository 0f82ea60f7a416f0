import {statSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {expect, onTestFinished, test} from 'vitest';
import {scratchFolder} from '#test/support/scratchFolder';
import {Checkpoints, LONGEST_LOG} from './checkpoints';

test('a log that grew behind a long read is moved by a thread, and not by the next commit', async () => {
  const name = join(scratchFolder(), 'test.sqlite');
  const file = new Sqlite(name).exec('pragma page_size = 512; pragma journal_mode = wal; create table rows (bytes)');
  const checkpoints = new Checkpoints(file);
  onTestFinished(() => checkpoints.close().then(() => void file.close()));
  const reader = new Sqlite(name).exec('begin; select * from rows');
  const bytes = 2 * LONGEST_LOG * 512;
  file.exec(`insert into rows values (zeroblob(${bytes}))`);
  checkpoints.flush();
  expect(file.pragma('wal_autocheckpoint', {simple: true})).toBe(0);

  reader.close();
  await expect.poll(() => file.pragma('wal_autocheckpoint', {simple: true}), {timeout: 30_000}).toBe(LONGEST_LOG);
  expect(statSync(name).size).toBeGreaterThan(bytes);
  checkpoints.truncate();
  expect(statSync(`${name}-wal`).size).toBe(0);
});

test('a large log is emptied a piece at a time, and the rows stay', () => {
  const name = join(scratchFolder(), 'test.sqlite');
  const file = new Sqlite(name).exec('pragma journal_mode = wal; create table rows (bytes)');
  onTestFinished(() => void file.close());
  file.exec('insert into rows values (zeroblob(40000000))');
  const checkpoints = new Checkpoints(file);
  const megabytes: number[] = [];
  for (let hasMore = true; hasMore; megabytes.push(Math.floor(statSync(`${name}-wal`).size / 1e6)))
    hasMore = checkpoints.truncate();
  expect(megabytes).toEqual([24, 8, 0]);
  expect(file.prepare('select length(bytes) from rows').pluck().get()).toBe(40_000_000);
});
