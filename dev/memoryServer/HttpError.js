export default class HttpError extends Error {
  constructor(status, code, details = {}) {
    super(`The request failed with code=${code}`);
    this.status = status;
    this.body = { code, message: this.message, details };
  }
}
