import {constants} from 'node:os';
import type {Tasks} from './tasks';
import {WorkerProcess} from './workerProcess';

export type {CleanFile} from './cleanFile';
export type {Block, RecordDocument} from './drawRecord';
export {UnusableFile} from './unusableFile';

/** A calendar takes a second or two, which no photo should wait for, and on a busy machine five times that at a low priority. */
const forCalendars = new WorkerProcess(constants.priority.PRIORITY_NORMAL);
const forTheRest = new WorkerProcess(constants.priority.PRIORITY_BELOW_NORMAL);

/**
 * Reads and draws files in a process of its own, one at a time. So no request waits for that, memory is needed for one
 * file only, and a file that breaks its decoder breaks nothing else. `input` is called when the task's turn has come.
 */
export function inFileWorker<Name extends keyof Tasks>(
  practiceId: string,
  name: Name,
  input: () => Parameters<Tasks[Name]>[0] | Promise<Parameters<Tasks[Name]>[0]>,
): ReturnType<Tasks[Name]> {
  const worker = name === 'readCalendar' ? forCalendars : forTheRest;
  return worker.run(practiceId, async () => ({name, input: await input()})) as ReturnType<Tasks[Name]>;
}
