export const getErrorMessage = (t, error) =>
  t([`errors.${error.code}`, 'errors.unknown'], { replace: error.details });

/** `errorCode` comes from a schema, and may carry a limit after a colon. */
export const getValidationMessage = (t, errorCode = '') => {
  const [code, limit] = errorCode.split(':');
  return t([`validation.${code}`, 'validation.invalid'], { limit });
};
