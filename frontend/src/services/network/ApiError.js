const NO_ANSWER = 'The shop did not answer. Check your connection and try again.';
const SERVER_FAULT = 'Something went wrong at our end. Try again in a moment.';

/** A failed call. `status` is 0 when no reply came; `body` is the server's `{ code, message, fields? }`. */
export class ApiError extends Error {
  constructor(status, body = {}) {
    super(status === 0 ? NO_ANSWER : (status < 500 && body.message) || SERVER_FAULT);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.body = body;
  }

  /** The server said no, so nothing was written. After any other failure, a write may have happened. */
  get refused() {
    return this.status >= 400 && this.status < 500 && this.status !== 408;
  }
}

/** A read that the app gave up on, which says nothing about the connection. */
export class Abandoned extends ApiError {
  constructor() {
    super(0);
  }
}

export const NOT_KNOWN = 'We don’t know yet whether this went through.';

/** A write that may have happened. `findOut()` asks again, and resolves with its reply if it did. */
export class Unconfirmed extends ApiError {
  constructor({ status }, findOut) {
    super(status >= 500 ? status : 0);
    this.message = `${this.status ? 'Something went wrong at our end.' : 'The shop did not answer.'} ${NOT_KNOWN}`;
    this.findOut = findOut;
  }
}
