import {randomUUID} from 'node:crypto';
import {addressOf, HEADERS, type Input, type Route, type StaffAnswer} from '#common/contract/route';
import type {Person} from './people';

/** Rejects on a refusal. A patient's answers hold less than their type says; the demo reads only their ids. */
export type Api = <R extends Route>(route: R, input: Input<R>) => Promise<StaffAnswer<R>>;

export function apiOf(url: string, headers: Record<string, string> = {}): Api {
  return async (route, input) => {
    const response = await fetch(`${url}/${addressOf(route, input)}`, {
      method: route.method,
      headers: {...headers, 'content-type': 'application/json'},
      body: input.body === undefined ? undefined : JSON.stringify(input.body),
    });
    if (!response.ok) throw new Error(`${route.method} ${route.path}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  };
}

export const withToken = (url: string, token: string): Api =>
  apiOf(url, {authorization: `Bearer ${token}`, 'accept-language': 'de'});

export interface Patient extends Person {
  deviceId: string;
  phone: Api;
}

export function withPhone(url: string, person: Person): Patient {
  const deviceId = randomUUID();
  return {...person, deviceId, phone: apiOf(url, {[HEADERS.device]: deviceId, 'accept-language': person.language})};
}
