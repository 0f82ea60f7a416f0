import {randomInt} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createServer} from 'node:net';

/** Below the ports that Linux, macOS and Windows hand out by themselves. */
const OURS = [20_000, 32_000] as const;

/**
 * A loopback port that stays this process's, also while nothing listens there: one that the system chose could go to
 * another test during a restart. Other processes of ours see the claim by the UDP port of the same number.
 */
export async function reservePort(): Promise<number> {
  const port = randomInt(...OURS);
  const claim = createSocket('udp4').unref();
  try {
    await once(claim.bind(port, '127.0.0.1'), 'listening');
    const trial = createServer();
    await once(trial.listen(port, '127.0.0.1'), 'listening');
    await once(trial.close(), 'close');
    return port;
  } catch (error) {
    claim.close();
    if (error.code !== 'EADDRINUSE') throw error;
    return reservePort();
  }
}
