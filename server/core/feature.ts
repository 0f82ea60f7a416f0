import type * as z from 'zod/mini';
import type {Answer, Params, Route, StaffAnswer} from '#common/contract/route';
import type {Language} from '#common/domain/languages';
import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Transaction} from '#server/db/store';
import type {PracticeTable} from '#server/db/tables';
import type {Caller, CallerFor} from './caller';
import type {Event, EventType} from './events';
import type {Services} from './services';

export interface FileAnswer {
  bytes: Buffer | string;
  /** Offered as a download under this name. */
  name?: string;
  /** The URL changes with the content, and the content is public. */
  immutable?: true;
}

/** A list too long to hold in memory: its first items, and a way to the others. */
export interface OpenList<Item> {
  items: Item[];
  rest?: AsyncIterable<Item[]>;
}

export interface Request<R extends Route> {
  caller: CallerFor[R['who'][number]];
  params: Params<R>;
  query: R extends {query: infer Query} ? z.output<Query> : undefined;
  body: R extends {body: infer Body} ? z.output<Body> : R extends {upload: number} ? Buffer : undefined;
  language: Language;
  /** The client's network address. */
  address: string;
  services: Services;
}

type Result<R extends Route> = R extends {file: string}
  ? FileAnswer
  : R extends {answer: unknown}
    ? Answer<R> | StaffAnswer<R>
    : void;

type ScopedHandler<R extends Route> = (request: Request<R> & {scope: Scope}) => Result<R> | Promise<Result<R>>;

/** In the practice of the caller's token, or else of `:code`. Each call is a transaction of its own. */
type Read = <Value>(work: (scope: Scope) => Promise<Value>) => Promise<Value>;

export interface OwnTransactions<R extends Route> {
  read: Read;
  /** This and `write` honour the request's Idempotency-Key, so a handler calls one of them once, for its whole answer. */
  transaction: (work: (transaction: Transaction) => Promise<Result<R>>) => Promise<Result<R>>;
  write: (practiceId: string, work: (scope: Scope) => Promise<Result<R>>) => Promise<Result<R>>;
}

/**
 * A function runs in the practice of the caller's token, or else of `:code`.
 * `via` finds a patient's practice through a row. `{unscoped}` opens its own transactions.
 * A route with `shown` also needs `current`, which reads the record before the write.
 */
export type Handler<R extends Route> = R extends {shown: infer Schema}
  ? HandlerParts<R> & {current: (request: Request<R> & {scope: Scope}) => z.output<Schema> | Promise<z.output<Schema>>}
  : ScopedHandler<R> | HandlerParts<R>;

type HandlerParts<R extends Route> = {
  via?: (request: Request<R>) => [table: PracticeTable | 'practices', id: string];
} & (
  {run: ScopedHandler<R>} | {unscoped: (request: Request<R> & OwnTransactions<R>) => Result<R> | Promise<Result<R>>}
);

/** A request once its route's own types no longer matter. */
export interface AnyRequest {
  caller: Caller;
  params: Record<string, string>;
  query: unknown;
  body: unknown;
  shown?: Record<string, unknown>;
  language: Language;
  address: string;
  services: Services;
}

export interface ScopedEndpoint {
  route: Route;
  via?: (request: AnyRequest) => [table: PracticeTable | 'practices', id: string];
  run: (request: AnyRequest & {scope: Scope}) => unknown;
}

export interface UnscopedEndpoint {
  route: Route;
  unscoped: (
    request: AnyRequest & {
      read: Read;
      transaction: (work: (transaction: Transaction) => Promise<unknown>) => Promise<unknown>;
      write: (practiceId: string, work: (scope: Scope) => Promise<unknown>) => Promise<unknown>;
    },
  ) => unknown;
}

export type Endpoint = (ScopedEndpoint | UnscopedEndpoint) & {current?: ScopedEndpoint['run']};

/** Pairs a contract's routes with their handlers. A missing handler or a wrong answer is a compile error. */
export function implement<Routes extends Record<string, Route>>(
  routes: Routes,
  handlers: NoInfer<{[Name in keyof Routes]: Handler<Routes[Name]>}>,
): Endpoint[] {
  return Object.entries(routes).map(([name, route]) => {
    const handler: unknown = handlers[name];
    return {route, ...(typeof handler === 'function' ? {run: handler} : (handler as object))} as Endpoint;
  });
}

export interface Delivery {
  practiceId: string | null;
  createdAt: Instant;
  attempts: number;
}

/** Takes events from the outbox, apart from every other consumer. */
export type Consumer<Type extends EventType = EventType> = {
  name: string;
  events: readonly Type[];
  /** Asked as a scope raises the event, so that one with nothing to do costs no row and no second transaction. */
  wants?: (scope: Scope, event: Event<Type>) => Promise<boolean>;
} & (
  | {
      /** Runs in the transaction that takes the event out of the outbox, so exactly once. */
      apply(scope: Scope, event: Event<Type>): Promise<void>;
    }
  | {
      /** Talks to the outside, at least once, and gives up within 20 seconds. Throw to be tried again. */
      deliver(event: Event<Type>, delivery: Delivery): Promise<void>;
    }
);

export const consumer = <Type extends EventType>(declared: Consumer<Type>): Consumer => declared as unknown as Consumer;

/** Thrown by a consumer that was told how long to wait. */
export class RetryLater extends Error {
  constructor(
    readonly delay: number,
    /** For what is still worth sending after the outbox's usual day. */
    readonly worthUntil?: number,
  ) {
    super('retry later');
  }
}

/** Runs at start-up and then regularly, in every process, so it must be safe to run twice. */
export interface Job {
  name: string;
  every: number;
  /** It would do harm under a clock that has jumped ahead, so it waits while there is doubt. */
  needsSureClock?: true;
  run: (services: Services) => Promise<void>;
}

export type Listeners = {[Type in EventType]?: (scope: Scope, event: Event<Type>) => Promise<unknown>};

export interface Feature {
  /** Throws to stop the start. */
  checkSettings?: (services: Services) => unknown;
  endpoints?: Endpoint[];
  /** Run inside the transaction that raised the event. */
  listeners?: Listeners;
  /** Called once at start-up. */
  consumers?: (services: Services) => Consumer[];
  jobs?: Job[];
}

/** The `via` of a route whose `:id` names a row of this table. */
export const idIn =
  (table: PracticeTable) =>
  ({params}: {params: {id: string}}): [PracticeTable, string] => [table, params.id];

/** A handler, or a `current`, that needs only the route's `:id`. */
export const byId =
  <Value>(work: (scope: Scope, id: string) => Value) =>
  ({scope, params}: {scope: Scope; params: {id: string}}): Value =>
    work(scope, params.id);
