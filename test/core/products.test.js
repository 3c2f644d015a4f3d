import { formatDose } from '../../src/core/products';
import { buildProduct, FUMIGANT } from '../support/fumigation';

const SPRAY = buildProduct({ fumigant: null });

test.each([
  ['a fumigant by volume', FUMIGANT, 3.55, 'kg', 132, 790, '4.49 g/m³'],
  [
    'a fumigant without a volume',
    FUMIGANT,
    50,
    'tablets',
    100,
    null,
    '0.5 tablets/m²',
  ],
  ['another product by area', SPRAY, 5, 'L', 100, 790, '50 mL/m²'],
  ['another product without an area', SPRAY, 500, 'g', null, 250, '2 g/m³'],
  ['no size', SPRAY, 5, 'L', null, null, null],
  ['a size of 0', FUMIGANT, 5, 'kg', 0, 0, null],
])(
  'formats the dose for %s',
  (_name, product, amount, unit, areaM2, volumeM3, expected) => {
    expect(formatDose({ product, amount, unit }, { areaM2, volumeM3 })).toBe(
      expected,
    );
  },
);
