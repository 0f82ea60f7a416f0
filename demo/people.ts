import type {Language} from '#common/domain/languages';

export interface Person {
  name: string;
  /** Of their phone. */
  language: Language;
}

/** Invented names. Each first name goes with each surname of its language. */
const NAMES: [language: Language, firstNames: string, surnames: string][] = [
  ['de', 'Helga Jonas Mia Karl-Heinz Ingrid Finn Renate', 'Brandt Petersen Möller Schröder Lehmann Jäger'],
  ['tr', 'Ayşe Mehmet Elif Emre Zeynep', 'Yılmaz Demir Şahin Öztürk Aydın Koç'],
  ['de', 'Lena Paul Werner Gisela Tim Hanna Uwe', 'Hansen Vogel Hoffmann Krause Weiß Thomsen'],
  ['uk', 'Олена Андрій Оксана Тарас Ірина', 'Коваленко Шевчук Бондар Мельник Ткаченко Кравець'],
  ['de', 'Petra Dieter Sabine Lukas Marie Horst Anja', 'Albrecht Bergmann Claußen Dietrich Engel Fröhlich'],
  ['it', 'Zoë Sofia Marco Giulia Luca', 'D’Angelo Conti Ferri Greco Marino Rizzo'],
  ['de', 'Birgit Jens Emma Günter Katrin Ole Ursula', 'Lorenz Martens Nissen Otto Reimers Seidel'],
  ['fr', 'Amélie Hugo Chloé Benoît Inès', 'Rousseau Lefèvre Girard Moreau Faure Blanc'],
  ['en', 'Daniel Grace Oliver Priya Sam', 'Okafor Bennett Walsh Nair Hughes Clarke'],
  ['ar', 'ليلى عمر سلمى يوسف نور', 'حداد منصور خليل صالح حمدان ناصر'],
];

const nth = <Item>(items: Item[], place: number): Item => items[place % items.length] as Item;

/** No name comes twice among the first 300. */
export function* people(): Generator<Person, never> {
  for (let round = 0; ; round++) {
    for (const [language, firstNames, surnames] of NAMES)
      yield {name: `${nth(firstNames.split(' '), round)} ${nth(surnames.split(' '), round)}`, language};
  }
}

/** From the range that is set aside for films. */
export const mobileNumber = (place: number): string => `0171 39200${String(place % 100).padStart(2, '0')}`;
