import {plain} from './headings';

const TITLES = /(?<!\p{L})(dr|dre|dott|med|dent|prof|univ|dipl|frau|herr)(?!\p{L})/giu;

const bare = (name: string): string => plain(name.replace(TITLES, ''));

type Queues = readonly {id: string; name: string}[];

const only = (queues: Queues): string | null => (queues.length === 1 ? (queues[0]?.id ?? null) : null);

/** The queue of the same name, titles aside. A file's only calendar goes to a practice's only queue. */
export const queueFor = (calendar: string | null, queues: Queues, isOnlyCalendar: boolean): string | null =>
  only(isOnlyCalendar ? queues : []) ??
  only(queues.filter(({name}) => name === calendar)) ??
  only(queues.filter(({name}) => calendar && bare(name) && bare(name) === bare(calendar)));
