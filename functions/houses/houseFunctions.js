import { idField, makeOptional } from '../../domain/schemas/fields.js';
import { houseSchema } from '../../domain/schemas/house.js';
import { defineCallable } from '../common/defineCallable.js';
import { createHouse } from './createHouse.js';

const createHouseSchema = houseSchema.extend({
  id: idField,
  // The callable protocol sends undefined as null.
  taxSettings: makeOptional(houseSchema.shape.taxSettings),
});

export const createHouseFunctions = (adapters) => ({
  createHouse: defineCallable({ schema: createHouseSchema }, async ({ input, userId }) => {
    await createHouse(adapters, userId, input);
    return { id: input.id };
  }),
});
