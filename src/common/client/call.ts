import axios, {type AxiosError, type AxiosRequestConfig} from 'axios';
import type {ProblemBody} from '#common/contract/problems';
import {addressOf, HEADERS, type Answer, type Input, type Route, type StaffAnswer} from '#common/contract/route';
import {SECOND} from '#common/domain/time';
import {useTranslations} from '#common/i18n';
import {reportApiError} from '#common/platform/crashReports';
import {serverUrl} from '#common/platform/device/settings';
import {newId} from '#common/platform/storage/ids';
import {ApiProblem} from './ApiProblem';
import {heardFromServer, isOnline, useConnection} from './connection';
import {credentialOf, dropToken, type Identity} from './identity';
import {noteSend} from './sends';

export type AnswerFor<I extends Identity, R extends Route> = I extends 'staff' ? StaffAnswer<R> : Answer<R>;

export interface Reply<Body> {
  answer: Body;
  /** The practice's revision that the answer shows. */
  rev?: number;
}

export interface CallOptions {
  /** For a write that outlives this call, such as a queued chat message. Otherwise each call gets its own. */
  idempotencyKey?: string;
  signal?: AbortSignal;
  retries?: number;
  /** A try has failed, and another will follow. */
  onRetry?: () => void;
  /** How much of an upload has left, from 0 to 1. */
  onProgress?: (share: number) => void;
}

const RETRIES = 3;
const FIRST_BACKOFF = 400;

const client = axios.create({baseURL: serverUrl});

const isUnanswered = ({response}: AxiosError): boolean =>
  !response || (response.status >= 502 && response.status <= 504);

// The only place that retries. The request goes again as it is, with the same idempotency key.
client.interceptors.response.use(undefined, async (error: AxiosError) => {
  const config = error.config as
    (AxiosRequestConfig & {retries: number; tried?: number; onRetry?: () => void}) | undefined;
  const tried = config?.tried ?? 0;
  if (!config || config.signal?.aborted || !isUnanswered(error) || tried >= config.retries) throw error;
  config.onRetry?.();
  await new Promise(resolve => setTimeout(resolve, FIRST_BACKOFF * 2 ** tried * (0.5 + Math.random())));
  return client.request({...config, tried: tried + 1} as AxiosRequestConfig);
});

function problemOf(route: Route, error: AxiosError<ProblemBody>): ApiProblem {
  const {status = 0, data} = error.response ?? {};
  if (status) reportApiError({method: route.method, route: route.path, status});
  if (isUnanswered(error) && !data?.code) {
    if (!axios.isCancel(error)) useConnection.setState({serverAnswers: false});
    return new ApiProblem(0, {code: 'network'});
  }
  return new ApiProblem(status, data?.code ? data : {code: {404: 'not_found', 413: 'too_large'}[status]});
}

function payloadOf(route: Route, {body, shown}: {body?: unknown; shown?: unknown}): AxiosRequestConfig {
  if (!shown) return {data: body};
  return route.upload ? {data: body, params: {shown: JSON.stringify(shown)}} : {data: {...(body as object), shown}};
}

/** Calls any route of the contract. Rejects with an `ApiProblem`. */
export async function call<I extends Identity, R extends Route>(
  identity: I,
  route: R,
  input: Input<R>,
  {idempotencyKey, signal, retries = RETRIES, onRetry, onProgress}: CallOptions = {},
): Promise<Reply<AnswerFor<I, R>>> {
  const writes = route.method !== 'GET';
  if (writes ? !isOnline() : !useConnection.getState().hasNetwork) throw new ApiProblem(0, {code: 'offline'});
  const {deviceId, token} = credentialOf(identity);
  const request = {
    method: route.method,
    url: addressOf(route, input),
    ...payloadOf(route, input),
    responseType: route.file ? 'arraybuffer' : 'json',
    timeout: (route.upload ? 120 : route.file ? 60 : 10) * SECOND,
    signal,
    retries,
    onRetry,
    onUploadProgress: onProgress && (({progress = 0}: {progress?: number}) => onProgress(progress)),
    headers: {
      'accept-language': useTranslations.getState().language,
      'content-type': route.upload ? 'application/octet-stream' : 'application/json',
      authorization: token && `Bearer ${token}`,
      [HEADERS.device]: deviceId,
      [HEADERS.idempotencyKey]: writes ? (idempotencyKey ?? newId()) : undefined,
    },
  } as const;
  try {
    const {data, headers, status} = await client.request<AnswerFor<I, R>>(request);
    heardFromServer(Number(headers[HEADERS.now]) || undefined);
    if (identity === 'patient') noteSend(route);
    return {
      answer: (status === 204 ? undefined : data) as AnswerFor<I, R>,
      rev: Number(headers[HEADERS.revision]) || undefined,
    };
  } catch (error) {
    const problem = problemOf(route, error as AxiosError<ProblemBody>);
    if (problem.status !== 0) heardFromServer();
    if (problem.code === 'unauthorized') dropToken(identity, token);
    throw problem;
  }
}
