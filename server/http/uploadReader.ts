import type {IncomingMessage} from 'node:http';
import {finished} from 'node:stream/promises';
import type {FastifyRequest} from 'fastify';
import {commonProblems} from '#common/contract/problems';
import {invalidInput, Refusal} from '#server/core/refusal';

/** Twelve of the largest files. Past it, an upload is answered with 503, which the app tries again. */
const MOST_BYTES_HELD = 120 * 1024 * 1024;

/** Reads uploads into memory, and bounds what they hold together. */
export class UploadReader {
  private bytesHeld = 0;

  /** The bytes count as held until `work` has ended, also if the caller has hung up by then. */
  async read<Result>(request: FastifyRequest, work: (file: Buffer) => Promise<Result>): Promise<Result> {
    const {headers, routeOptions} = request;
    const room = Number(headers['content-length'] ?? routeOptions.bodyLimit);
    if (room > routeOptions.bodyLimit) throw new Refusal(commonProblems.too_large);
    // The system provides this memory only as it is filled, so an upload that stalls costs what it has sent.
    const file = Buffer.allocUnsafeSlow(room);
    let size = 0;
    try {
      await readChunks(request.raw, chunk => {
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
