export {cannotBeHereYet, DEFAULT_TRAVEL_MINUTES, pickNext} from './arrival';
export {forecastQueue} from './forecast';
export {HISTORY_DAYS} from './pace';
export {learnFromDay} from './record';
export type * from './types';
