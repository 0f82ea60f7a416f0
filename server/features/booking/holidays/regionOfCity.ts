import {isSameName} from '#common/domain/input/sameName';
import type {Country} from '#common/domain/practice/countries';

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

/** A new practice's state or canton, where its city tells. */
export const regionOfCity = (country: Country, city: string): string | undefined =>
  Object.entries(CITIES[country]).find(([, cities]) => cities.split(',').some(one => isSameName(one, city)))?.[0];
