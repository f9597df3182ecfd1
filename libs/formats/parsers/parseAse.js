import { convertCmykToHex } from '../../color/cmyk';
import { convertRgbToHex } from '../../color/hex';
import { convertLabToHex } from '../../color/lab';
import { ASE_BLOCK_TYPES, ASE_COLOR_MODELS } from '../aseConstants';
import { createColor, parseName } from './importedNames';
import { assertColorCount, ImportError } from './importError';

const BLOCK_COUNT_OFFSET = 8;
const KNOWN_BLOCK_TYPES = Object.values(ASE_BLOCK_TYPES);

const COLOR_MODELS = {
  [ASE_COLOR_MODELS.rgb]: {
    channelCount: 3,
    convertToHex: ([r, g, b]) => convertRgbToHex({ r: r * 255, g: g * 255, b: b * 255 })
  },
  [ASE_COLOR_MODELS.gray]: {
    channelCount: 1,
    convertToHex: ([gray]) => convertRgbToHex({ r: gray * 255, g: gray * 255, b: gray * 255 })
  },
  [ASE_COLOR_MODELS.lab]: {
    channelCount: 3,
    convertToHex: ([l, a, b]) => convertLabToHex({ l: l * 100, a, b })
  },
  [ASE_COLOR_MODELS.cmyk]: {
    channelCount: 4,
    convertToHex: ([c, m, y, k]) => convertCmykToHex({ c, m, y, k })
  }
};

/** Reads big-endian values in sequence. Reading past the end throws an error with `errorCode`. */
function createReader(bytes, errorCode) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;

  function advanceOffset(byteLength) {
    if (offset + byteLength > bytes.length) {
      const message = `ASE data is ${errorCode}: expected ${byteLength} bytes at offset ${offset}`;
      throw new ImportError(errorCode, message);
    }
    offset += byteLength;
    return offset - byteLength;
  }

  return {
    peekUint16: () => (offset + 2 <= bytes.length ? view.getUint16(offset) : null),
    readUint16: () => view.getUint16(advanceOffset(2)),
    readUint32: () => view.getUint32(advanceOffset(4)),
    readFloat32: () => view.getFloat32(advanceOffset(4)),
    readBytes(byteLength) {
      const start = advanceOffset(byteLength);
      return bytes.subarray(start, start + byteLength);
    }
  };
}

function readName(reader) {
  const length = reader.readUint16();
  return Array.from({ length }, () => String.fromCharCode(reader.readUint16())).join('');
}

function readColor(reader) {
  const name = readName(reader);
  const modelTag = String.fromCharCode(...reader.readBytes(4));
  const model = COLOR_MODELS[modelTag];
  if (!model) throw new ImportError('damaged', `Unknown ASE color model "${modelTag}"`);

  const channels = Array.from({ length: model.channelCount }, reader.readFloat32);
  if (!channels.every(Number.isFinite)) {
    throw new ImportError('damaged', `ASE color channels are not finite: ${channels}`);
  }
  const color = createColor(model.convertToHex(channels), name);
  return modelTag === ASE_COLOR_MODELS.cmyk ? { ...color, isApproximate: true } : color;
}

function* readBlocks(bytes) {
  const reader = createReader(bytes, 'truncated');
  reader.readBytes(BLOCK_COUNT_OFFSET);
  let remainingCount = reader.readUint32();
  // Some writers leave group blocks out of the count, so blocks can follow the last counted one.
  while (remainingCount > 0 || KNOWN_BLOCK_TYPES.includes(reader.peekUint16())) {
    const type = reader.readUint16();
    yield { type, body: reader.readBytes(reader.readUint32()) };
    remainingCount -= 1;
  }
}

/** Parses Adobe Swatch Exchange. Colors outside every group form one group without a name. */
export function parseAse(bytes) {
  const groups = new Set();
  const ungrouped = { name: null, colors: [] };
  let currentGroup = ungrouped;
  let colorCount = 0;

  for (const { type, body } of readBlocks(bytes)) {
    if (type === ASE_BLOCK_TYPES.color) {
      colorCount += 1;
      assertColorCount(colorCount);
      currentGroup.colors.push(readColor(createReader(body, 'damaged')));
      groups.add(currentGroup);
    } else if (type === ASE_BLOCK_TYPES.groupStart && body.length > 0) {
      // Some writers put a group start without a body before every color; it opens no group.
      currentGroup = { name: parseName(readName(createReader(body, 'damaged'))), colors: [] };
      groups.add(currentGroup);
    } else if (type === ASE_BLOCK_TYPES.groupEnd) {
      currentGroup = ungrouped;
    }
  }
  return [...groups];
}
