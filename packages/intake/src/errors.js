/** Why a file cannot be read. The message is for the person, and `code` is for programs. */
export class Unreadable extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** A short piece of a file, to quote in a message. */
export const quoted = (text) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
