import {dayOf, type Day} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {invalidInput} from './refusal';

/** The contract knows no clock, so it cannot check this. */
export function refuseFutureBirth({now, practice}: Scope, birthDate: Day | null | undefined): void {
  if (birthDate && birthDate > dayOf(now, practice.timeZone)) throw invalidInput({birthDate: {code: 'born_in_future'}});
}
