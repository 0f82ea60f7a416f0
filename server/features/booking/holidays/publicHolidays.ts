import type Holidays from 'date-holidays';
import type {Country} from '#common/domain/practice/countries';
import type {Day} from '#common/domain/time';

export interface Place {
  country: Country;
  region: string | null;
}

/** The library holds the rules of every country, which take too long to load at start-up. */
async function rulesOf({country, region}: Place): Promise<Holidays> {
  const {default: Rules} = await import('date-holidays');
  return new Rules({country, state: region ?? undefined}, {types: ['public']});
}

const years = new Map<string, Promise<Map<Day, string>>>();

/** A year's public holidays with their names. One that begins at noon does not close the day. */
export function publicHolidays(place: Place, year: number, language = 'de'): Promise<Map<Day, string>> {
  const key = `${place.country} ${place.region} ${year} ${language}`;
  const holidays =
    years.get(key) ??
    rulesOf(place).then(rules => {
      const wholeDays = rules.getHolidays(year, language).filter(({date}) => date.includes(' 00:00:00'));
      return new Map(wholeDays.map(({date, name}) => [date.slice(0, 10), name]));
    });
  years.set(key, holidays);
  return holidays;
}

/** People look for Zürich under Z, not under "Kanton". */
const TITLE = /^(Hansestadt|Land|[KC]anton( de| du)?) /;

export async function regionsOf(country: Country): Promise<{code: string; name: string}[]> {
  const states = (await rulesOf({country, region: null})).getStates(country);
  return Object.entries(states)
    .map(([code, name]) => ({code, name: name.replace(TITLE, '')}))
    .sort((a, b) => a.name.localeCompare(b.name, 'de'));
}
