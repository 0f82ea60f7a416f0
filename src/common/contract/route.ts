import type * as z from 'zod/mini';
import type {Problem} from './problems';

/** `account` is anyone signed in, with or without a practice; `staff` includes admins; `display` is a paired TV. */
export type Who = 'anyone' | 'patient' | 'account' | 'staff' | 'admin' | 'display';

export interface RateLimit {
  /** Routes that count the same thing share its allowance. */
  counts: string;
  /** Every caller, unless given. */
  by?: readonly Exclude<Who, 'admin'>[];
  /** A limit per address has to leave room for a whole waiting room on one Wi-Fi. */
  per: 'device' | 'account' | 'address' | 'address and practice';
  most: number;
  window: number;
  /** What each practice may still do once others at its address have used the allowance up. */
  leavesEachPractice?: number;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `/tickets/:id` */
  path: string;
  summary: string;
  who: readonly [Who, ...Who[]];
  query?: z.ZodMiniType;
  body?: z.ZodMiniType;
  /** The body is one file of at most this many bytes, instead of JSON. */
  upload?: number;
  /**
   * The record that this write changes, as staff read it. A request may then say which of its values the person
   * was shown, and is refused with `changed_meanwhile` if one of them is no longer so.
   */
  shown?: z.ZodMiniObject;
  /** Without `answer` or `file`, the route answers 204. */
  answer?: z.ZodMiniType;
  /** What staff get instead, where patients may call the route too. */
  staffAnswer?: z.ZodMiniType;
  /** The answer is a file of this media type. */
  file?: string;
  /** Answers 201. */
  creates?: true;
  /** Refusals beyond those that every route has. */
  problems?: readonly Problem[];
  /** Counted with each write that succeeds, and answered with 429. */
  limits?: readonly RateLimit[];
  /** This GET is also a live topic, named by its URL without the first slash. */
  live?: true;
  /** Also answers for a suspended practice, whose patients may still see their own data. */
  whileSuspended?: true;
  /** Takes the caller's own access away. The app may hear of that first, and still waits for the answer. */
  endsAccess?: true;
}

export const route = <const R extends Route>(declared: R): R => declared;

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<R extends Route> = Record<ParamNames<R['path']>, string>;

type Some<Value> = Value extends unknown[]
  ? Value
  : Value extends object
    ? {[Key in keyof Value]?: Some<Value[Key]>}
    : Value;

/** Some of the record's values. Of a nested object, some of its keys are enough. */
export type Shown<R extends Route> = R extends {shown: infer Schema} ? Some<z.output<Schema>> : never;

/** Optional in the API, but the screens cannot forget it where only staff call the route. */
type ShownInput<R extends Route> = R extends {shown: unknown; who: readonly ('staff' | 'admin')[]}
  ? {shown: Shown<R>}
  : {shown?: Shown<R>};

/** What a client hands over to call the route. */
export type Input<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? {params?: never}
  : {params: Params<R>}) &
  (R extends {query: infer Query} ? {query: z.input<Query>} : {query?: never}) &
  (R extends {body: infer Body}
    ? {body: z.input<Body>}
    : R extends {upload: number}
      ? {body: Blob | ArrayBuffer}
      : {body?: never}) &
  ShownInput<R>;

export type Answer<R extends Route> = R extends {answer: infer Schema}
  ? z.output<Schema>
  : R extends {file: string}
    ? ArrayBuffer
    : undefined;

export type StaffAnswer<R extends Route> = R extends {staffAnswer: infer Schema} ? z.output<Schema> : Answer<R>;

export const PARAM = /:(\w+)/g;

/** The route's URL without its first slash, which is also the name of its live topic. */
export function addressOf(declared: Route, input: {params?: object; query?: unknown}): string {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = declared.path.slice(1).replace(PARAM, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}

export const HEADERS = {
  device: 'x-device-id',
  idempotencyKey: 'idempotency-key',
  /** The practice's revision that an answer was built from. */
  revision: 'x-revision',
  /** The server's clock, so that a device's wrong clock does no harm. */
  now: 'x-now',
} as const;
