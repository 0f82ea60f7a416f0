import type {Instant} from '#common/domain/time';

/** The only source of the time. SQL never asks the database for it. */
export type Clock = () => Instant;

export const systemClock: Clock = () => Date.now();
