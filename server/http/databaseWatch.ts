import {SECOND} from '#common/domain/time';
import {pingDatabase, type Services} from '#server/core/services';

const PROBE_EVERY = 2 * SECOND;
/** A probe that hangs for this many rounds counts as failed. */
const ROUNDS_UNTIL_FAILED = 2;

/** Tells when the database stops or starts answering. One probe serves all sockets, and none is made without any. */
export function watchDatabase(services: Services, isNeeded: () => boolean, onResult: (answers: boolean) => void): void {
  let rounds = 0;
  async function probe(): Promise<void> {
    if (rounds > 0) return void (rounds++ >= ROUNDS_UNTIL_FAILED && onResult(false));
    if (!isNeeded()) return;
    rounds = 1;
    const answers = await pingDatabase(services).then(
      () => true,
      () => false,
    );
    rounds = 0;
    onResult(answers);
  }
  const timer = setInterval(() => void probe(), PROBE_EVERY).unref();
  services.onClose(() => clearInterval(timer));
}
