// The entry of the process that `inFileWorker` starts. It ends with the server, since only their channel keeps it running.
import {getPriority, setPriority} from 'node:os';
import {Worker} from 'node:worker_threads';
import {TASKS, type Reply, type Task} from './tasks';
import {UnusableFile} from './unusableFile';

const MEGABYTE = 1024 * 1024;
const BLOATED = 170 * MEGABYTE;
/** A HEIC photo of the largest size fits. */
const MOST_MEMORY = 470 * MEGABYTE;

setPriority(Math.max(getPriority(), Number(process.argv[2])));
// These reach the whole process group, while the server still wants to finish its requests.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

// A small PDF can unpack to gigabytes, outside the heap and its limit, while this thread is too busy to notice.
new Worker(
  `setInterval(() => process.memoryUsage.rss() > ${MOST_MEMORY} && process.kill(process.pid, 'SIGKILL'), 10)`,
  {eval: true, execArgv: []},
).unref();

async function perform({name, input}: Task): Promise<Reply> {
  // Left to itself, V8 lets the buffers of several files pile up first.
  globalThis.gc?.();
  try {
    return {value: await TASKS[name](input as never)};
  } catch (error) {
    return error instanceof UnusableFile ? {unusable: error.fault} : {error: (error as Error).name};
  }
}

process.on('message', (task: Task) => {
  void perform(task).then(reply => process.send?.({...reply, isBloated: process.memoryUsage.rss() > BLOATED}));
});
