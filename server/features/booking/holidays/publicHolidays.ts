import type Holidays from 'date-holidays';
import type {HolidaysTypes} from 'date-holidays';
import {isSameName} from '#common/domain/input/sameName';
import type {Country} from '#common/domain/practice/countries';
import {regionOf, type Place} from '#common/domain/practice/region';
import type {Day} from '#common/domain/time';

export interface Holiday {
  /** The same in every year and region: `12-24`, `easter 60`. */
  key: string;
  day: Day;
  name: string;
  /** Practices in this place usually close. */
  customary: boolean;
}

type Listed = HolidaysTypes.Holiday;

const PEACE_FESTIVAL = '08-08';
const EASTER_AND_WHIT_MONDAY = ['easter 1', 'easter 50'];
const EVES = ['12-24', '12-31'];
const CARNIVAL_MONDAY = 'easter -48';

/** The library holds the rules of every country, which take too long to load before the server listens. */
export async function rulesOf(country: Country, state?: string): Promise<Holidays> {
  const {default: Rules} = await import('date-holidays');
  // It files Bavaria's 15 August under sub-regions. Augsburg's has that, and the only other local day.
  return new Rules({country, state, region: state === 'BY' ? 'A' : undefined});
}

const keyOf = ({rule}: Listed): string => /^\d\d-\d\d/.exec(rule)?.[0] ?? rule;

/** One that begins at noon does not close the day. In Switzerland, many days are kept by custom and not by law. */
function isCustomary(holiday: Listed, country: Country): boolean {
  if (!holiday.date.includes(' 00:00:00')) return false;
  if (holiday.type === 'public') return true;
  return country === 'CH' && (holiday.type === 'optional' || EASTER_AND_WHIT_MONDAY.includes(holiday.rule));
}

async function listYear(country: Country, region: string | null, year: number, language: string): Promise<Holiday[]> {
  const listOf = async (...place: [Country, string?]): Promise<Listed[]> =>
    (await rulesOf(...place)).getHolidays(year, language);
  const national = await listOf(country);
  const local = region ? await listOf(country, region) : national;
  const eves = country === 'CH' ? (await listOf('DE')).filter(one => EVES.includes(keyOf(one))) : [];
  // Leaves out the likes of Mother's Day, but not a region's own feasts.
  const isOffered = ({type, rule}: Listed): boolean =>
    type !== 'observance' || rule === CARNIVAL_MONDAY || !national.some(one => one.rule === rule && one.type === type);
  const holidays = [...local.filter(isOffered), ...eves]
    .map(one => ({key: keyOf(one), day: one.date.slice(0, 10), name: one.name, customary: isCustomary(one, country)}))
    .sort((a, b) => a.day.localeCompare(b.day) || Number(b.customary) - Number(a.customary));
  return holidays.filter(({day}, index) => day !== holidays[index - 1]?.day);
}

const years = new Map<string, Promise<Holiday[]>>();

/** The days of a year on which a practice in this place may want to close, in order. */
export async function holidaysOf(place: Place, year: number, language = 'de'): Promise<Holiday[]> {
  const {country, city} = place;
  const region = regionOf(place);
  const key = `${country} ${region} ${year} ${language}`;
  const holidays = years.get(key) ?? listYear(country, region, year, language);
  years.set(key, holidays);
  return (await holidays).filter(one => one.key !== PEACE_FESTIVAL || isSameName(city, 'Augsburg'));
}

/** People look for Zürich under Z, not under "Kanton". */
const TITLE = /^(Hansestadt|Land|[KC]anton( de| du)?) /;

export async function regionsOf(country: Country): Promise<{code: string; name: string}[]> {
  const states = (await rulesOf(country)).getStates(country);
  return Object.entries(states)
    .map(([code, name]) => ({code, name: name.replace(TITLE, '')}))
    .sort((a, b) => a.name.localeCompare(b.name, 'de'));
}
