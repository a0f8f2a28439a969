import * as fc from 'fast-check';

import { createFileName } from './fileName';

test.each([
  ['QR Computer Lab 104', 'Raumpult-QR-Computer-Lab-104.png'],
  ['QR Übungsraum Größe', 'Raumpult-QR-Uebungsraum-Groesse.png'],
  ['QR U\u0308bung Café', 'Raumpult-QR-Uebung-Cafe.png'],
  ['QR ../../"a"/<b>', 'Raumpult-QR-a-b.png'],
  ['QR 🤖', 'Raumpult-QR.png'],
])('the title %s gives %s', (title, expectedFileName) => {
  expect(createFileName(title, 'png')).toBe(expectedFileName);
});

test('every title gives a short name of letters, digits and hyphens', () => {
  const titles = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
  const property = fc.property(titles, (title) => {
    expect(createFileName(title, 'pdf')).toMatch(/^Raumpult[A-Za-z0-9-]{0,72}\.pdf$/);
  });

  fc.assert(property, { seed: 20270111 });
});
