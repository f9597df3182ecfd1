// Builders for the files of other apps, including forms that Fandeck's own encoders never write.
import JSZip from 'jszip';

function encodeUint(value, byteLength) {
  const bytes = Buffer.alloc(byteLength);
  bytes.writeUIntBE(value, 0, byteLength);
  return bytes;
}

function encodeName(name) {
  if (name === null) return encodeUint(0, 2);
  return Buffer.concat([
    encodeUint(name.length + 1, 2),
    Buffer.from(`${name}\0`, 'utf16le').swap16()
  ]);
}

export function createAseBlock(type, ...parts) {
  const body = Buffer.concat(parts);
  return Buffer.concat([encodeUint(type, 2), encodeUint(body.length, 4), body]);
}

export function createAseColor(model, channels, name = null) {
  const channelBytes = Buffer.from(Float32Array.from(channels).buffer).swap32();
  return createAseBlock(
    0x0001,
    encodeName(name),
    Buffer.from(model),
    channelBytes,
    encodeUint(2, 2)
  );
}

export function createAseGroup(name, colorBlocks) {
  return [createAseBlock(0xc001, encodeName(name)), ...colorBlocks, createAseBlock(0xc002)];
}

export function createAseFile(blocks, blockCount = blocks.length) {
  return Buffer.concat([
    Buffer.from('ASEF'),
    encodeUint(0x00010000, 4),
    encodeUint(blockCount, 4),
    ...blocks
  ]);
}

export function createZipFile(path, content) {
  return new JSZip()
    .file(path, content)
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
