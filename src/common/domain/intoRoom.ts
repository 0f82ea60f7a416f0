/** The first that fits counts. Any other name has an unknown gender, so it follows "in den Raum". */
const PREPOSITIONS: [name: RegExp, words: string][] = [
  [/^(dr|prof)\.|^frau /i, 'zu'],
  [/^\S*(raum|zimmer|kabine|labor|behandlung|ordination)[ \d]|\D\s(\d+[a-z]?|[a-z]|[ivx]+)$/i, 'in'],
  [/^\S*(zimmer|labor|büro|ekg|röntgen)$/i, 'ins'],
  [/^\S*raum$/i, 'in den'],
  [/^\S*(ung|ion|ie|kabine)$/i, 'in die'],
  [/^(empfang|ultraschall)$/i, 'zum'],
];

/** Where to go, in German: "in Raum 2", but "ins Labor". */
export const intoRoom = (name: string): string =>
  `${PREPOSITIONS.find(([pattern]) => pattern.test(name))?.[1] ?? 'in den Raum'} ${name}`;
