export const COUNTRIES = ['DE', 'AT', 'CH'] as const;
export type Country = (typeof COUNTRIES)[number];

interface CountryFacts {
  timeZone: string;
  emergency: string;
  /** Null where the number is regional, so that the practice sets it. */
  onCall: string | null;
  advice: string | null;
}

export const COUNTRY_FACTS: Record<Country, CountryFacts> = {
  DE: {timeZone: 'Europe/Berlin', emergency: '112', onCall: '116117', advice: null},
  AT: {timeZone: 'Europe/Vienna', emergency: '144', onCall: '141', advice: '1450'},
  CH: {timeZone: 'Europe/Zurich', emergency: '144', onCall: null, advice: null},
};
