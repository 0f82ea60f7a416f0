import type {IncomingMessage} from 'node:http';
import {finished} from 'node:stream/promises';
import type {FastifyRequest} from 'fastify';
import {commonProblems} from '#common/contract/problems';
import {SECOND} from '#common/domain/time';
import {invalidInput, Refusal} from '#server/core/refusal';

const MEGABYTE = 1024 * 1024;
/** Twelve of the largest files. Past it, an upload is answered with 503, which the app tries again. */
const MOST_BYTES_HELD = 120 * MEGABYTE;
/** Large uploads take turns, and those that wait stay with their senders. A shrunk photo is not large. */
const LARGE = 2 * MEGABYTE;
const LARGE_AT_ONCE = 2;
/** A sender that takes longer goes on beside the others, so that it holds nobody up. */
const LONGEST_TURN_TO_SEND = SECOND;

type Work<Result> = (file: Buffer) => Promise<Result>;

/** Reads uploads into memory, and bounds what they hold together. */
export class UploadReader {
  private bytesHeld = 0;
  private freeTurns = LARGE_AT_ONCE;
  private readonly waiting: (() => void)[] = [];

  async read<Result>({headers, routeOptions, raw}: FastifyRequest, work: Work<Result>): Promise<Result> {
    const room = Number(headers['content-length'] ?? routeOptions.bodyLimit);
    if (room > routeOptions.bodyLimit) throw new Refusal(commonProblems.too_large);
    if (room <= LARGE) return this.hold(raw, room, work);
    const endTurn = await this.takeTurn();
    const tooSlow = setTimeout(() => raw.readableEnded || endTurn(), LONGEST_TURN_TO_SEND);
    return this.hold(raw, room, work).finally(() => {
      clearTimeout(tooSlow);
      endTurn();
    });
  }

  /** Gives the function that ends the turn, which may be called twice. */
  private async takeTurn(): Promise<() => void> {
    if (this.freeTurns > 0) this.freeTurns--;
    else await new Promise<void>(begin => this.waiting.push(begin));
    let isOver = false;
    return () => {
      if (isOver) return;
      isOver = true;
      const next = this.waiting.shift();
      if (next) next();
      else this.freeTurns++;
    };
  }

  /** The bytes count as held until `work` has ended, also if the caller has hung up by then. */
  private async hold<Result>(stream: IncomingMessage, room: number, work: Work<Result>): Promise<Result> {
    // The system provides this memory only as it is filled, so an upload that stalls costs what it has sent.
    const file = Buffer.allocUnsafeSlow(room);
    let size = 0;
    try {
      await readChunks(stream, chunk => {
        if (size + chunk.length > room) return new Refusal(commonProblems.too_large);
        if (this.bytesHeld + chunk.length > MOST_BYTES_HELD) return new Refusal(commonProblems.unavailable);
        size += chunk.copy(file, size);
        this.bytesHeld += chunk.length;
        return undefined;
      });
      return await work(file.subarray(0, size));
    } finally {
      this.bytesHeld -= size;
    }
  }
}

/** After a refusal the rest is read and dropped: a caller that is cut off while it sends would never see the answer. */
function readChunks(stream: IncomingMessage, take: (chunk: Buffer) => Refusal | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    stream.on('data', function onData(chunk: Buffer) {
      const refusal = take(chunk);
      if (!refusal) return;
      stream.off('data', onData);
      reject(refusal);
    });
    finished(stream).then(resolve, () => reject(invalidInput({'': {code: 'unreadable'}})));
  });
}
