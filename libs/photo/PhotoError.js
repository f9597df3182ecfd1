/** `code` is 'unreadable', 'transparent', 'missing' or 'notStored': a key of `photo.errors`. */
export class PhotoError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'PhotoError';
    this.code = code;
  }
}
