import {expect, test} from 'vitest';
import {withSoftHyphens} from './hyphens';

test.each([
  'Arbeitsunfähigkeits|bescheinigung',
  'Hausärztliche Gemeinschafts|praxis Dres. Müller-Lüdenscheidt',
  'Ultraschall|untersuchungs|zimmer',
  'Zur Vorsorge|untersuchung (Infektions|sprechstunde)',
  'Behandlungszimmer 2',
  'https://praxis.example/Arbeitsunfähigkeitsbescheinigung',
])('%s', marked => expect(withSoftHyphens(marked.replaceAll('|', '')).replaceAll('\u00ad', '|')).toBe(marked));
