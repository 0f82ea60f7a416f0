import {expect, test} from 'vitest';
import {addresseeOf, nextFileName} from './files';

const PARTNERS = {ownName: 'WARTE', softwareName: 'EDV1'};

test.each([
  ['WARTEEDV1.001', '', 'us'],
  ['warte_edv1.gdt', '01380006301\r\n0148315WAR', 'us'],
  ['patient.gdt', '01380006301\r\n0148315warte  \r\n', 'us'],
  ['WARTE2EDV1.001', '01380006301\r\n0158315WARTE2\r\n', 'other'],
  ['EDV1WARTE.000', '01380006310\r\n0138315EDV1\r\n', 'other'],
  ['EKG1EDV1.gdt', '01380006301\r\n', 'other'],
  ['WARTEEDV1.GDT', '01380006301\r\n0138315EKG1\r\n', 'unclear'],
])('%s with %j is for %s', (name, content, addressee) => {
  expect(addresseeOf(name, content, PARTNERS)).toBe(addressee);
});

test('the counter goes on from the last file, and starts again after 999', () => {
  expect(nextFileName(PARTNERS, ['WARTEEDV1.004'])).toBe('EDV1WARTE.000');
  expect(nextFileName(PARTNERS, ['edv1warte.004'])).toBe('EDV1WARTE.005');
  expect(nextFileName(PARTNERS, ['EDV1WARTE.000', 'EDV1WARTE.999'])).toBe('EDV1WARTE.001');
});
