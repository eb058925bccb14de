/** An expected failure. The app translates `code` and interpolates `details` into the text. */
export class AppError extends Error {
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
