import type {FastifyReply, FastifyRequest} from 'fastify';

/** A built script's name ends in a hash of its content. */
export const wantsBuiltScript = ({method, url}: FastifyRequest): boolean =>
  method === 'GET' && /^\/assets\/[\w.-]+-[\w-]{8}\.js$/.test(url);

// Once for each script, so that a file that is really missing shows an error instead of reloading for ever.
const RELOAD = `const key = 'reloaded for ' + import.meta.url;
if (!sessionStorage.getItem(key)) {
  sessionStorage.setItem(key, 'yes');
  location.reload();
  await new Promise(resolve => setTimeout(resolve, 10000));
}
throw new Error('An upgrade has replaced this script');
`;

/** A page that stayed open over an upgrade asks for a screen by its old name. This takes it to the new release. */
export const sendReload = (reply: FastifyReply): FastifyReply =>
  reply.header('cache-control', 'no-store').type('text/javascript; charset=utf-8').send(RELOAD);
