// Playwright drives only its own builds of Firefox and WebKit, which no registry has. These take the WebDriver standards.
import {spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {reservePort} from '../ports';

/** The little that both protocols have in common. */
export interface Driver {
  goto(url: string): Promise<unknown>;
  reload(): Promise<unknown>;
  /** The value of an expression in the page, awaited. It counts as no tap. */
  evaluate(expression: string): Promise<unknown>;
  /** One input source of WebDriver's "perform actions". */
  perform(source: object): Promise<unknown>;
}

export const START_TIMEOUT = 90_000;

/** A home folder and the processes of one browser. All but loopback goes to a proxy port where nothing listens. */
export async function createSandbox() {
  const home = mkdtempSync(join(tmpdir(), 'waiting-room-browser-'));
  const deadProxyPort = await reservePort();
  const children: ChildProcess[] = [];
  return {
    home,
    deadProxyPort,
    spawn(
      command: string,
      args: string[],
      env: object = {},
      stdio: SpawnOptions['stdio'] = ['ignore', 'ignore', 'pipe'],
    ) {
      const child = spawn(command, args, {
        env: {PATH: process.env.PATH, HOME: home, XDG_RUNTIME_DIR: home, TMPDIR: home, LANG: 'C.UTF-8', ...env},
        stdio,
        // A group of its own, so that its helper processes end with it.
        detached: true,
      });
      children.unshift(child);
      const output = {text: ''};
      for (const stream of [child.stdout, child.stderr]) stream?.on('data', data => (output.text += data));
      return output;
    },
    async close() {
      for (const child of children.filter(({exitCode, signalCode}) => exitCode === null && signalCode === null)) {
        process.kill(-child.pid, child.spawnfile === 'Xvfb' ? 'SIGTERM' : 'SIGKILL');
        await once(child, 'exit');
      }
      rmSync(home, {recursive: true, force: true, maxRetries: 10});
    },
  };
}

export type Sandbox = Awaited<ReturnType<typeof createSandbox>>;
