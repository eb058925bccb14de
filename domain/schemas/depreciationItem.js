import { z } from 'zod/v3';

import { amountField, createIntegerField, dayField, idField, nameField } from './fields.js';

export const depreciationItemSchema = z.object({
  houseId: idField,
  name: nameField,
  cost: amountField,
  purchaseDate: dayField,
  lifetimeYears: createIntegerField(1, 30, 'lifetimeInvalid'),
});
