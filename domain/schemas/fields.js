// Field schemas validate stored values. Every message is an error code that the app translates.
import { z } from 'zod/v3';

import { isInYearRange, isValidDay, MAX_YEAR, MIN_YEAR } from '../days.js';
import { isValidAccountNumber, isValidTaxId, removeSeparators } from '../identifiers.js';
import { MAX_AMOUNT } from '../money.js';
import { parseAmount } from '../parseAmount.js';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
const MAX_EMAIL_LENGTH = 254;

export const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

const createErrorOptions = (errorCode) => ({
  errorMap: (issue, { data }) => ({ message: isBlank(data) ? 'required' : errorCode }),
});

// A money field holds the typed text for as long as that text cannot be parsed.
const amountErrorMap = (issue, { data }) => {
  if (isBlank(data)) return { message: 'required' };
  return { message: parseAmount(String(data)).errorCode ?? 'amountInvalid' };
};

/** Replaces undefined, null and blank text with `blankValue` before `schema` runs. */
export const defaultWhenBlank = (schema, blankValue) =>
  z.preprocess((value) => (isBlank(value) ? blankValue : value), schema);

export const makeOptional = (schema) => defaultWhenBlank(schema.optional(), undefined);

/** An error code may carry one parameter after a colon, which the text shows as {{limit}}. */
export const createTextField = (maxLength) =>
  z
    .string(createErrorOptions('required'))
    .trim()
    .min(1, 'required')
    .max(maxLength, `tooLong:${maxLength}`);

export const createEnumField = (values) => z.enum(values, createErrorOptions('required'));

export const createNumberField = (min, max, errorCode) =>
  z.number(createErrorOptions(errorCode)).min(min, errorCode).max(max, errorCode);

export const createIntegerField = (min, max, errorCode) =>
  createNumberField(min, max, errorCode).int(errorCode);

export const idField = z.string(createErrorOptions('required')).uuid('required');

export const nameField = createTextField(MAX_NAME_LENGTH);

export const noteField = makeOptional(createTextField(MAX_NOTE_LENGTH));

export const emailField = createTextField(MAX_EMAIL_LENGTH).toLowerCase().email('emailInvalid');

const boundedAmountField = z
  .number({ errorMap: amountErrorMap })
  .int('amountInvalid')
  .max(MAX_AMOUNT, 'amountTooLarge');

export const amountField = boundedAmountField.positive('amountNotPositive');

export const depositField = defaultWhenBlank(
  boundedAmountField.nonnegative('amountNotPositive'),
  0,
);

export const yearField = createIntegerField(MIN_YEAR, MAX_YEAR, 'yearOutOfRange');

export const dayField = z
  .string(createErrorOptions('dayInvalid'))
  .refine(isValidDay, (text) => ({ message: isBlank(text) ? 'required' : 'dayInvalid' }))
  .pipe(z.string().refine(isInYearRange, 'yearOutOfRange'));

export const instantField = z.string().datetime();

export const taxIdField = z
  .string(createErrorOptions('taxIdInvalid'))
  .transform(removeSeparators)
  .refine(isValidTaxId, 'taxIdInvalid');

export const accountNumberField = z
  .string(createErrorOptions('accountNumberInvalid'))
  .transform(removeSeparators)
  .refine(isValidAccountNumber, 'accountNumberInvalid');

/** `importId` groups the records of one import; `importKey` identifies the source row. */
export const importFields = {
  importId: idField.optional(),
  importKey: z.string().max(64).optional(),
};

export const addIssue = (context, path, message) =>
  context.addIssue({ code: 'custom', path, message });

export const requireEndAfterStart = ({ startDate, endDate }, context) => {
  if (isValidDay(startDate) && isValidDay(endDate) && endDate <= startDate) {
    addIssue(context, ['endDate'], 'endNotAfterStart');
  }
};

/**
 * Builds an object schema whose cross-field `rules` run even while another field is invalid, so a
 * form shows all its errors at once. Each rule receives the unparsed input.
 */
export const createObjectSchema = (shape, ...rules) => {
  const fieldsSchema = z.object(shape);
  return z.any().transform((input, context) => {
    const result = fieldsSchema.safeParse(input);
    result.error?.issues.forEach((issue) => context.addIssue(issue));
    rules.forEach((rule) => rule(input ?? {}, context));
    return result.data;
  });
};
