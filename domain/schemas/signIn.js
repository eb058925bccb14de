import { z } from 'zod/v3';

import { LANGUAGES } from '../format.js';
import { removeSeparators } from '../identifiers.js';
import { createEnumField, createTextField, emailField } from './fields.js';

export const SIGN_IN_CODE_LENGTH = 6;

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

const codeField = createTextField(20)
  .transform(removeSeparators)
  .refine((code) => CODE_PATTERN.test(code), 'codeInvalid');

export const requestSignInCodeSchema = z.object({
  email: emailField,
  language: createEnumField(LANGUAGES),
});

export const verifySignInCodeSchema = z.object({ email: emailField, code: codeField });
