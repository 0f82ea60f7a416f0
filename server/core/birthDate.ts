import {dayOf, type Day} from '../../src/common/domain/time';
import {invalidInput} from './refusal';
import type {Scope} from './scope';

/** The contract knows no clock, so it cannot check this. */
export function refuseFutureBirth({now, practice}: Scope, birthDate: Day | null | undefined): void {
  if (birthDate && birthDate > dayOf(now, practice.timeZone)) throw invalidInput({birthDate: {code: 'born_in_future'}});
}
