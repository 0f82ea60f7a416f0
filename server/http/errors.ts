import {commonProblems} from '#common/contract/problems';
import type {Log} from '#server/core/log';
import {invalidInput, Refusal} from '#server/core/refusal';
import {faultOf} from '#server/db/faults';

/** A database that is busy, down or restarting: nothing was saved, and trying again may work. `faultOf` knows the disk's errors. */
const TRANSIENT_CODES = /^(SQLITE_BUSY|ECONN|EPIPE|ETIMEDOUT|ENOENT|08|53|57P|40001|40P01)/;
const TRANSIENT_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function asRefusal(error: unknown, log: Log, task: string): Refusal {
  if (error instanceof Refusal) return error;
  const {statusCode = 500, code = '', message = ''} = error as {statusCode?: number; code?: string; message?: string};
  if (statusCode === 413) return new Refusal(commonProblems.too_large);
  if (statusCode === 403 || statusCode === 404 || statusCode === 414) return new Refusal(commonProblems.not_found);
  if (statusCode < 500) return invalidInput({'': {code: 'unreadable'}});
  log.error({task, err: error}, 'request failed');
  const isTransient = TRANSIENT_CODES.test(code) || TRANSIENT_MESSAGES.test(message) || faultOf(error) !== undefined;
  return new Refusal(isTransient ? commonProblems.unavailable : commonProblems.server_error);
}
