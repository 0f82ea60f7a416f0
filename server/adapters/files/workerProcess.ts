import {fork, type ChildProcess} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {SECOND} from '#common/domain/time';
import type {Reply, Task} from './tasks';
import {UnusableFile} from './unusableFile';

const LONGEST_TASK = 45 * SECOND;
const LONGEST_IDLE = 10 * SECOND;

function startProcess(priority: number): ChildProcess {
  const isBuilt = import.meta.url.endsWith('.mjs');
  const entry = fileURLToPath(new URL(isBuilt ? 'fileWorker.mjs' : 'fileWorker.ts', import.meta.url));
  const started = fork(entry, [String(priority)], {
    execArgv: ['--expose-gc', '--max-semi-space-size=2', ...(isBuilt ? [] : ['--import', 'tsx'])],
    // None of the server's settings, which hold secrets. This one makes glibc give large buffers back when they are freed.
    env: {MALLOC_MMAP_THRESHOLD_: '65536'},
    serialization: 'advanced',
    // A decoder's warnings may quote the file.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  started.unref();
  started.channel?.unref();
  return started;
}

/** One file worker, which runs only while it has tasks, and does one at a time. */
export class WorkerProcess {
  private child?: ChildProcess;
  private idle?: NodeJS.Timeout;
  private isWorking = false;
  /** The waiting tasks of each practice. The practices take turns, in this order. */
  private readonly waiting = new Map<string, (() => Promise<void>)[]>();

  /** A nice value. The worker never runs above the server's own priority. */
  constructor(private readonly priority: number) {}

  run(practiceId: string, makeTask: () => Promise<Task>): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const tasks = this.waiting.get(practiceId) ?? [];
      tasks.push(() => this.perform(makeTask).then(resolve, reject));
      this.waiting.set(practiceId, tasks);
      if (!this.isWorking) void this.workOff();
    });
  }

  private async workOff(): Promise<void> {
    this.isWorking = true;
    clearTimeout(this.idle);
    for (const [practiceId, tasks] of this.waiting) {
      await tasks.shift()?.();
      this.waiting.delete(practiceId);
      if (tasks.length > 0) this.waiting.set(practiceId, tasks);
    }
    this.isWorking = false;
    this.idle = setTimeout(() => this.stop(), LONGEST_IDLE).unref();
  }

  private async perform(makeTask: () => Promise<Task>): Promise<unknown> {
    const reply = await this.ask(await makeTask());
    if (reply.isBloated) this.stop();
    if (reply.unusable) throw new UnusableFile(reply.unusable);
    if (reply.error) throw new Error(`The file worker failed with a ${reply.error}`);
    return reply.value;
  }

  private ask(task: Task): Promise<Reply> {
    const asked = (this.child ??= this.start());
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => this.stop(), LONGEST_TASK);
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

  private start(): ChildProcess {
    const started = startProcess(this.priority);
    const forget = (): void => void (this.child === started && (this.child = undefined));
    return started.on('exit', forget).on('error', forget);
  }

  private stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
