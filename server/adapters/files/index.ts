import {fork, type ChildProcess} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {SECOND} from '#common/domain/time';
import type {Reply, Task, Tasks} from './tasks';
import {UnusableFile} from './unusableFile';

export type {CleanFile} from './cleanFile';
export type {Block, RecordDocument} from './drawRecord';
export {UnusableFile};

const LONGEST_TASK = 45 * SECOND;
const LONGEST_IDLE = 10 * SECOND;

let worker: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;
let isWorking = false;
/** The waiting tasks of each practice. The practices take turns, in this order. */
const waiting = new Map<string, (() => Promise<void>)[]>();

function startWorker(): ChildProcess {
  const isBuilt = import.meta.url.endsWith('.mjs');
  const entry = fileURLToPath(new URL(isBuilt ? 'fileWorker.mjs' : 'fileWorker.ts', import.meta.url));
  const started = fork(entry, {
    execArgv: ['--expose-gc', '--max-semi-space-size=2', ...(isBuilt ? [] : ['--import', 'tsx'])],
    // None of the server's settings, which hold secrets. This one makes glibc give large buffers back when they are freed.
    env: {MALLOC_MMAP_THRESHOLD_: '65536'},
    serialization: 'advanced',
    // A decoder's warnings may quote the file.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const forget = (): void => void (worker === started && (worker = undefined));
  started.on('exit', forget).on('error', forget).unref();
  started.channel?.unref();
  return started;
}

function stopWorker(): void {
  worker?.kill('SIGKILL');
  worker = undefined;
}

function ask(task: Task): Promise<Reply> {
  const asked = (worker ??= startWorker());
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(stopWorker, LONGEST_TASK);
    const end = (reply: Reply | Error): void => {
      clearTimeout(timeout);
      asked.off('message', end).off('error', end).off('exit', onExit);
      if (reply instanceof Error) reject(reply);
      else resolve(reply);
    };
    // A signal means that the file took too much time or memory, or crashed its decoder.
    const onExit = (code: number | null): void =>
      end(code === null ? {unusable: 'file_unreadable'} : new Error(`The file worker ended with ${code}`));
    asked.on('message', end).on('error', end).on('exit', onExit).send(task);
  });
}

async function workOff(): Promise<void> {
  isWorking = true;
  clearTimeout(idle);
  for (const [practiceId, tasks] of waiting) {
    await tasks.shift()?.();
    waiting.delete(practiceId);
    if (tasks.length > 0) waiting.set(practiceId, tasks);
  }
  isWorking = false;
  idle = setTimeout(stopWorker, LONGEST_IDLE).unref();
}

/**
 * Reads and draws files in a process of its own, one at a time. So no request waits for that, memory is needed for one
 * file only, and a file that breaks its decoder breaks nothing else. `input` is called when the task's turn has come.
 */
export function inFileWorker<Name extends keyof Tasks>(
  practiceId: string,
  name: Name,
  input: () => Parameters<Tasks[Name]>[0] | Promise<Parameters<Tasks[Name]>[0]>,
): ReturnType<Tasks[Name]> {
  async function run(): Promise<unknown> {
    const reply = await ask({name, input: await input()});
    if (reply.isBloated) stopWorker();
    if (reply.unusable) throw new UnusableFile(reply.unusable);
    if (reply.error) throw new Error(`The file worker failed with a ${reply.error}`);
    return reply.value;
  }
  return new Promise<unknown>((resolve, reject) => {
    const tasks = waiting.get(practiceId) ?? [];
    tasks.push(() => run().then(resolve, reject));
    waiting.set(practiceId, tasks);
    if (!isWorking) void workOff();
  }) as ReturnType<Tasks[Name]>;
}
