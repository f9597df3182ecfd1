import { i18n } from '../../../i18n';
import { describeColor } from '../../../libs/color/describeColor';
import { getHueFamily, HUE_FAMILY_SWATCHES } from '../../../libs/color/hueFamily';
import { convertHexToOklch } from '../../../libs/color/oklch';

test.each([
  ['#1E3A5F', 'dark muted blue'],
  ['#FF0000', 'vivid red'],
  ['#FFA500', 'vivid orange'],
  ['#FFFF00', 'light vivid yellow'],
  ['#808000', 'green'],
  ['#FFC0CB', 'light muted pink'],
  ['#4B0082', 'dark vivid purple'],
  ['#8B4513', 'brown'],
  ['#D3D3D3', 'light gray'],
  ['#000000', 'black'],
  ['#FFFFFF', 'white']
])('describes %s as "%s"', (hex, expected) => {
  expect(describeColor(hex, i18n.t)).toBe(expected);
});

test.each(Object.entries(HUE_FAMILY_SWATCHES))(
  'the %s swatch is in its own family',
  (family, hex) => {
    expect(getHueFamily(convertHexToOklch(hex))).toBe(family);
  }
);
