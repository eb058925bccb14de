import { z } from 'zod/v3';

import { createNumberField, makeOptional, nameField, taxIdField } from './fields.js';

export const DEFAULT_TAX_RATE = 0.22;

export const profileSchema = z.object({
  name: nameField,
  taxId: makeOptional(taxIdField),
  taxRate: createNumberField(0, 1, 'taxRateInvalid'),
});
