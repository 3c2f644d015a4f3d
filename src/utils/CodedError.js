/** A failure on the phone. Its `code` selects the text that the user sees. */
export default class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}
