export {cannotBeHereYet, DEFAULT_TRAVEL_MINUTES, isAlertDue, pickNext} from './arrival';
export {forecastQueue} from './forecast';
export {learnFromDay} from './learn';
export {HISTORY_DAYS} from './pace';
export type * from './types';
