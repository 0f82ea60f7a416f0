import {expect, test} from 'vitest';
import {intoRoom} from './intoRoom';

test.each([
  ['in', ['Raum 2', 'Sprechzimmer 1', 'Zimmer Blau', 'Raum 2.14', 'Labor 2', 'EKG 1', 'Sono B', 'Ordination II']],
  ['ins', ['Labor', 'EKG', 'Sprechzimmer', 'Röntgen']],
  ['in den', ['Behandlungsraum', 'EKG-Raum']],
  ['in die', ['Anmeldung', 'Sonografie', 'Ordination']],
  ['zum', ['Ultraschall', 'Empfang']],
  ['zu', ['Dr. Weber', 'Frau Yılmaz']],
  ['in den Raum', ['3', 'Sonnenblume', 'Großes Labor', 'Mia & Ben <Kind>']],
])('says "%s" before %j, and keeps the name as it is', (words, names) => {
  expect(names.map(intoRoom)).toEqual(names.map(name => `${words} ${name}`));
});
