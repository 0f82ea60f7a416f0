/** Invented names, each with the language of their phone. */
const PEOPLE: [name: string, language: string][] = [
  ['Helga Brandt', 'de'],
  ['Ayşe Yılmaz', 'tr'],
  ['Jonas Petersen', 'de'],
  ['Олена Коваленко', 'uk'],
  ['Zoë D’Angelo-Weiß', 'it'],
  ['Karl-Heinz Möller', 'de'],
  ['Amélie Rousseau', 'fr'],
  ['Mia Schröder', 'de'],
  ['Daniel Okafor', 'en'],
  ['Ingrid Lehmann', 'de'],
  ['Finn Hansen', 'de'],
  ['Renate Vogel', 'de'],
  ['Mehmet Demir', 'tr'],
  ['Lena Hoffmann', 'de'],
  ['Paul Jäger', 'de'],
  ['Sofia Conti', 'it'],
  ['Werner Krause', 'de'],
];

let turn = 0;

export function nextPerson(): {name: string; language: string} {
  const [name = '', language = 'de'] = PEOPLE[turn++ % PEOPLE.length] ?? [];
  return {name, language};
}
