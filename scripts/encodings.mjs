import {promisify} from 'node:util';
import {brotliCompress} from 'node:zlib';
import {gzipAsync} from '@gfx/zopfli';

/** By file ending. On plain http a browser takes only gzip, which Zopfli makes 3% smaller than zlib does. */
export const ENCODINGS = {br: promisify(brotliCompress), gz: bytes => gzipAsync(bytes, {numiterations: 1})};
