import { convertDisplayP3ToRgb } from '../../color/displayP3';
import { convertRgbToHex } from '../../color/hex';
import { clamp, wrapAround } from '../../math';
import { createColor, parseName } from './importedNames';
import { assertColorCount, ImportError } from './importError';
import { readZipEntry } from './readZipEntry';

const ENTRY_PATH = /(^|\/)Swatches\.json$/i;
const DISPLAY_P3_COLOR_SPACE = 1;

// tinycolor rounds to 8 bits, which would add an error before the conversion from Display P3.
function convertHsbToChannels({ hue, saturation, brightness }) {
  function getChannel(sectorOffset) {
    const sector = wrapAround(sectorOffset + hue * 6, 6);
    return brightness * (1 - saturation * clamp(Math.min(sector, 4 - sector), 0, 1));
  }
  return { r: getChannel(5), g: getChannel(3), b: getChannel(1) };
}

function parseSwatch(swatch) {
  if (![swatch.hue, swatch.saturation, swatch.brightness].every(Number.isFinite)) {
    throw new ImportError('damaged', 'A swatch lacks a numeric hue, saturation or brightness');
  }
  const { r, g, b } = convertHsbToChannels(swatch);
  const rgb =
    swatch.colorSpace === DISPLAY_P3_COLOR_SPACE
      ? convertDisplayP3ToRgb({ r, g, b })
      : { r: r * 255, g: g * 255, b: b * 255 };
  return createColor(convertRgbToHex(rgb), swatch.name);
}

function parsePaletteList(json) {
  try {
    // Procreate 4 writes an array of palettes, and Procreate 5 writes one palette.
    return [JSON.parse(json)].flat();
  } catch (error) {
    throw new ImportError('damaged', `Swatches.json is not valid JSON: ${error.message}`);
  }
}

export async function parseProcreate(bytes) {
  const json = await readZipEntry(bytes, ENTRY_PATH);
  if (json === null) throw new ImportError('unsupported', 'Unsupported zip: no Swatches.json');

  let colorCount = 0;
  return parsePaletteList(json).map((palette) => {
    if (!Array.isArray(palette?.swatches)) {
      throw new ImportError('damaged', 'A palette in Swatches.json has no swatches array');
    }
    const swatches = palette.swatches.filter((swatch) => swatch !== null);
    colorCount += swatches.length;
    assertColorCount(colorCount);
    return { name: parseName(palette.name), colors: swatches.map(parseSwatch) };
  });
}
