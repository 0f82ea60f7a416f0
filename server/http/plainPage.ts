import {createHash} from 'node:crypto';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {directionOf} from '#common/domain/direction';
import {dialled} from '#common/domain/input/dialled';
import type {Language} from '#common/domain/languages';
import {COUNTRY_FACTS, type Country} from '#common/domain/practice/countries';
import {WORDS} from '#server/words';
import {inOwnOrder} from '#server/words/inOrder';
import {languageOf} from './language';

// For browsers of any age.
const STYLE =
  'body{max-width:30em;margin:0 auto;padding:24px;font:1.125em/1.45 sans-serif;color:#1c2733;background:#f0f3f5}' +
  'h1{font-size:1.6em;line-height:1.2;word-wrap:break-word}a{display:inline-block;padding:10px 0;color:#005ea5;font-weight:bold}' +
  '.phone{font-size:1.6em}@media (prefers-color-scheme:dark){body{color:#f0f3f5;background:#11171d}a{color:#8ec5ff}}';

export const sourceHash = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

const POLICY = `default-src 'none'; style-src ${sourceHash(STYLE)}; img-src 'self'; frame-ancestors 'none'`;

const escaped = (text: string): string => text.replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);
const paragraph = (text: string): string => `<p>${escaped(text)}</p>`;
const phoneLink = (phone: string): string => `<a href="tel:${dialled(phone)}" dir="ltr">${escaped(phone)}</a>`;

function send(reply: FastifyReply, language: Language, title: string, body: string[]): FastifyReply {
  return reply
    .headers({'content-security-policy': POLICY, 'cache-control': 'no-store', 'referrer-policy': 'no-referrer'})
    .type('text/html; charset=utf-8')
    .send(
      `<!doctype html><html lang="${language}" dir="${directionOf(language)}"><head><meta charset="utf-8">` +
        `<meta name="viewport" content="width=device-width, initial-scale=1"><title>${escaped(title)}</title>` +
        `<style>${STYLE}</style></head><body><main><h1>${escaped(title)}</h1>${body.join('')}</main></body></html>`,
    );
}

export interface PracticeToRing {
  name: string;
  phone: string | null;
  country: Country;
}

/** In place of the app, for a browser that is too old or runs no script. */
export function sendPlainPage(request: FastifyRequest, reply: FastifyReply, practice?: PracticeToRing): FastifyReply {
  const language = languageOf(request);
  const {page, paper} = WORDS[language];
  const retry = `<p><a href="${escaped(request.url.split('?')[0]!)}">${escaped(page.tryAgain)}</a></p>`;
  const why = [paragraph(page.whatItNeeds), retry];
  if (!practice) return send(reply, language, page.cannotShow, why);
  const {name, phone, country} = practice;
  return send(reply, language, inOwnOrder(language, name), [
    paragraph(`${page.cannotShow}. ${phone ? page.pleaseRing : page.pleaseComeIn}`),
    phone ? `<p class="phone">${phoneLink(phone)}</p>` : '',
    `<p>${escaped(paper.emergency)} ${phoneLink(COUNTRY_FACTS[country].emergency)}</p>`,
    ...why,
  ]);
}

/** For an address that leads nowhere, or to a server in trouble. The reply keeps its status. */
export function sendErrorPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const language = languageOf(request);
  const {page} = WORDS[language];
  const isPassing = reply.statusCode === 429 || reply.statusCode >= 500;
  const [title, advice] = isPassing ? [page.unavailable, page.tryLater] : [page.notFound, page.checkAddress];
  return send(reply, language, title, [paragraph(advice), `<p><a href="/">${escaped(page.findPractice)}</a></p>`]);
}

/** A person has opened the address. Programs, and the app's own requests, do not ask for HTML. */
export const wantsPage = ({method, headers}: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') && /^text\/html/.test(headers.accept ?? '');
