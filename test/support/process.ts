import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';
import {eventually} from './eventually';

const BIN = resolve('bin/waiting-room.mjs');

type Env = Record<string, string | undefined>;

/** The built `waiting-room` command, with only the given settings. Needs `npm run build:server`. */
export function spawnCommand(args: string[], env: Env, {bin = BIN, nodeArgs = [] as string[]} = {}) {
  const child = spawn(process.execPath, [...nodeArgs, bin, ...args], {
    env: {METADATA_SERVER_DETECTION: 'none', ...env},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', data => (output.stdout += data));
  child.stderr.on('data', data => (output.stderr += data));
  return {child, output, ended: once(child, 'close').then(([status]) => ({status, ...output}))};
}

export const runCommand = (args: string[], env: Env = {}) => spawnCommand(args, env).ended;

/** `waiting-room serve` in a process of its own, once it is ready. */
export async function spawnServer(env: Env, options?: Parameters<typeof spawnCommand>[2]) {
  const {child, output, ended} = spawnCommand(['serve'], {PORT: '0', ...env}, options);
  const url = await eventually(
    () => {
      if (child.exitCode !== null) throw new Error(`The server stopped: ${output.stderr}`);
      return /running at (\S+)/.exec(output.stdout)?.[1];
    },
    'the server to start',
    60_000,
  );
  return {
    url,
    pid: child.pid,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
