import { z } from 'zod/v3';

import {
  addIssue,
  createEnumField,
  createNumberField,
  createTextField,
  defaultWhenBlank,
  makeOptional,
  noteField,
  yearField,
} from './fields.js';

export const MAX_HOUSES = 4;
export const MAX_TAX_SETTINGS = 10;
export const UNIT_TYPES = ['apartment', 'house', 'room', 'cabin'];
export const HOUSE_USES = ['rental', 'own_home_half', 'own_home_most', 'own_holiday_home'];

const taxSettingSchema = z.object({
  fromYear: yearField,
  use: createEnumField(HOUSE_USES),
  sharePercent: createNumberField(0, 100, 'shareInvalid'),
});

const requireDistinctYears = (taxSettings, context) =>
  taxSettings.forEach(({ fromYear }, index) => {
    if (taxSettings.findIndex((setting) => setting.fromYear === fromYear) < index) {
      addIssue(context, [index, 'fromYear'], 'yearRepeated');
    }
  });

export const houseSchema = z.object({
  name: createTextField(60),
  address: defaultWhenBlank(createTextField(200).or(z.literal('')), ''),
  unitType: createEnumField(UNIT_TYPES),
  note: noteField,
  taxSettings: z
    .array(taxSettingSchema)
    .max(MAX_TAX_SETTINGS)
    .superRefine(requireDistinctYears)
    .optional(),
  decliningFromYear: makeOptional(yearField),
});
