import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {HEADERS, type Route} from '#common/contract/route';
import {SECOND} from '#common/domain/time';
import type {Caller} from '#server/core/caller';
import type {Endpoint, FileAnswer} from '#server/core/feature';
import {invalidInput, tooManyUntil} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {noteStaffSource} from '#server/features/identity';
import {authenticate, readCredentials} from './authenticate';
import {clientAddress} from './clientAddress';
import {dispatch, parseInput, parseParams, shapeAnswer} from './dispatch';
import {languageOf} from './language';
import {isLongList, writeInParts} from './longLists';
import {isOpenList, streamOf} from './openLists';
import {LARGE_ANSWER, readerOf, readLimitsOf, type Reader} from './readLimits';
import {parseShown} from './shown';
import {UploadReader} from './uploadReader';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
    /** Of a GET. */
    reader?: Reader;
  }
}

const LONGEST_KEY = 255;

function idempotencyKeyOf({headers}: FastifyRequest): string | undefined {
  const key = headers[HEADERS.idempotencyKey] as string | undefined;
  if (key && key.length > LONGEST_KEY) throw invalidInput({'Idempotency-Key': {code: 'too_long', limit: LONGEST_KEY}});
  return key || undefined;
}

const tokenOf = ({headers}: FastifyRequest): string | undefined => headers.authorization?.replace(/^bearer\s+/i, '');

function asFile(reply: FastifyReply, type: string, {bytes, name, immutable}: FileAnswer): FileAnswer['bytes'] {
  if (name) reply.header('content-disposition', `attachment; filename="${name.replace(/[^\w.-]/g, '_')}"`);
  if (immutable) reply.header('cache-control', 'public, max-age=31536000, immutable');
  reply.type(type);
  return bytes;
}

export const statusOf = (route: Route): number => (route.creates ? 201 : route.answer || route.file ? 200 : 204);

function mount(app: FastifyInstance, endpoint: Endpoint, services: Services, uploads?: UploadReader): void {
  const {route} = endpoint;
  const limits = readLimitsOf(services);
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.upload,
    // Before the body is read, so that a stranger cannot make us read one.
    async onRequest(request) {
      if (route.who.includes('anyone')) return void (request.caller = {kind: 'anyone'});
      const credentials = await readCredentials(services, request.headers[HEADERS.device], tokenOf(request));
      request.caller = await authenticate(services.database.db, services.clock(), route, credentials);
    },
    onSend({reader}, reply, payload, done) {
      const bytes = typeof payload === 'string' || Buffer.isBuffer(payload) ? payload.length : 0;
      if (!reader || bytes < LARGE_ANSWER || reply.raw.destroyed) return done();
      const release = limits.holdUnsent(reader, bytes);
      if (!release) return done(tooManyUntil(SECOND, 0));
      reply.raw.once('close', release);
      done();
    },
    async handler(request, reply) {
      const {caller} = request;
      const checked = {
        caller,
        services,
        params: parseParams(request.params as Record<string, string>),
        query: parseInput(route.query, request.query),
        body: parseInput(route.body, request.body),
        shown: parseShown(route, request),
        language: languageOf(request),
        address: clientAddress(request.ip),
      };
      const key = idempotencyKeyOf(request);
      if (caller.kind === 'staff') await noteStaffSource(services, caller.practiceId, checked.address);
      const answer = async (body: unknown): Promise<unknown> => {
        const {value, rev, isReplay} = await dispatch(endpoint, {...checked, body}, key);
        if (rev !== undefined) reply.header(HEADERS.revision, rev);
        reply.code(statusOf(route));
        if (route.file) return asFile(reply, route.file, value as FileAnswer);
        const shape = (part: unknown): unknown => shapeAnswer(route, caller, part, isReplay);
        if (!isOpenList(value) && !isLongList(value)) return shape(value);
        reply.type('application/json; charset=utf-8');
        return isOpenList(value) ? streamOf(value, shape) : writeInParts(value, shape);
      };
      if (uploads) return reply.send(await uploads.read(request, answer));
      if (route.method !== 'GET') return reply.send(await answer(checked.body));
      // Staff also read what is public, and are not counted with the patients on their Wi-Fi there either.
      const signed = caller.kind === 'anyone' && (await readCredentials(services, undefined, tokenOf(request)));
      request.reader = readerOf(checked, signed ? signed.claims : undefined);
      return reply.send(await limits.inTurn(request.reader, () => answer(undefined)));
    },
  });
}

export async function mountContract(app: FastifyInstance, endpoints: Endpoint[], services: Services): Promise<void> {
  app.decorateRequest('caller');
  app.decorateRequest('reader');
  await app.register(async json => {
    // Clients that always send the JSON content type may still leave the body out.
    const parse = json.getDefaultJsonParser('error', 'error');
    json.removeAllContentTypeParsers();
    json.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, text, done) =>
      text === '' ? done(null, undefined) : void parse(request, text, done),
    );
    json.addContentTypeParser<string>('*', {parseAs: 'string'}, (_request, text, done) =>
      done(text === '' ? null : invalidInput({'Content-Type': {code: 'not_json'}})),
    );
    for (const endpoint of endpoints) if (!endpoint.route.upload) mount(json, endpoint, services);
  });
  await app.register(async uploads => {
    uploads.removeAllContentTypeParsers();
    // The handler reads the body itself.
    uploads.addContentTypeParser('*', async () => undefined);
    const reader = new UploadReader();
    for (const endpoint of endpoints) if (endpoint.route.upload) mount(uploads, endpoint, services, reader);
  });
}
