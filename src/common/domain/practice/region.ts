import {bareName} from '../input/sameName';
import type {Country} from './countries';

/** Capitals and large cities, by the holiday library's codes. Names that two regions share are left out. */
const CITIES: Record<Country, Record<string, string>> = {
  DE: {
    BB: 'Potsdam, Cottbus, Frankfurt (Oder)',
    BE: 'Berlin',
    BW: 'Stuttgart, Karlsruhe, Mannheim, Freiburg, Freiburg im Breisgau, Heidelberg, Ulm, Heilbronn',
    BY: 'München, Muenchen, Munich, Nürnberg, Augsburg, Regensburg, Ingolstadt, Würzburg, Fürth, Erlangen',
    HB: 'Bremen, Bremerhaven',
    HE: 'Frankfurt am Main, Wiesbaden, Kassel, Darmstadt, Offenbach',
    HH: 'Hamburg',
    MV: 'Schwerin, Rostock',
    NI: 'Hannover, Braunschweig, Osnabrück, Wolfsburg, Göttingen',
    NW: 'Köln, Cologne, Düsseldorf, Dortmund, Essen, Duisburg, Bochum, Wuppertal, Bielefeld, Bonn, Münster, Aachen',
    RP: 'Mainz, Ludwigshafen, Koblenz, Trier',
    SH: 'Kiel, Lübeck',
    SL: 'Saarbrücken',
    SN: 'Dresden, Leipzig, Chemnitz',
    ST: 'Magdeburg, Halle (Saale)',
    TH: 'Erfurt, Jena',
  },
  // Austria's states all close on the same days.
  AT: {},
  CH: {
    AG: 'Aarau',
    BE: 'Bern, Berne, Biel, Bienne, Thun',
    BS: 'Basel, Bâle',
    FR: 'Freiburg, Fribourg',
    GE: 'Genève, Genf, Geneva',
    GR: 'Chur',
    LU: 'Luzern, Lucerne',
    NE: 'Neuchâtel, La Chaux-de-Fonds',
    SG: 'St. Gallen',
    SH: 'Schaffhausen',
    SO: 'Solothurn, Olten',
    TI: 'Lugano, Bellinzona, Locarno',
    VD: 'Lausanne',
    VS: 'Sion',
    ZG: 'Zug',
    ZH: 'Zürich, Zuerich, Zurich, Winterthur',
  },
};

const REGIONS = new Map(
  Object.entries(CITIES).flatMap(([country, regions]) =>
    Object.entries(regions).flatMap(([region, cities]) =>
      cities.split(',').map(city => [`${country} ${bareName(city)}`, region]),
    ),
  ),
);

export interface Place {
  country: Country;
  /** The state or canton that the practice has chosen. */
  region: string | null;
  city: string;
}

/** Whose holidays apply: the chosen state or canton, or else that of the city. */
export const regionOf = ({country, region, city}: Place): string | null =>
  region ?? REGIONS.get(`${country} ${bareName(city)}`) ?? null;
