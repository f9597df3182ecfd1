/** The picker reports a cancellation until a test calls `setPickedFile`. */
export function createFakeImportFiles() {
  let pickedFile = null;
  return {
    pickFile: async () => pickedFile,
    /** `content` is a string or a Uint8Array. `overrides` replaces `size` or `readBytes`. */
    setPickedFile(name, content, overrides) {
      const bytes = Uint8Array.from(Buffer.from(content));
      pickedFile = { name, size: bytes.length, readBytes: async () => bytes, ...overrides };
    }
  };
}
