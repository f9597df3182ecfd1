import { differenceEuclidean, oklab } from 'culori';
import { convertHexToOklab, convertOklabToHex, getDeltaE } from '../../../libs/color/oklab';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test.each(['l', 'a', 'b'])('OKLab coordinate %s matches culori', (coordinate) => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertHexToOklab(hex)[coordinate]).toBeCloseTo(oklab(hex)[coordinate], 6);
  });
});

test('a hex survives a round trip through OKLab', () => {
  assertProperty(hexArbitrary, (hex) => {
    expect(convertOklabToHex(convertHexToOklab(hex))).toBe(hex);
  });
});

test("ΔE is 100 times culori's OKLab distance", () => {
  assertProperty(hexArbitrary, hexArbitrary, (first, second) => {
    const deltaE = getDeltaE(convertHexToOklab(first), convertHexToOklab(second));

    expect(deltaE).toBeCloseTo(differenceEuclidean('oklab')(first, second) * 100, 4);
  });
});
