import { createEnumField } from '../../domain/schemas/fields';
import { houseSchema } from '../../domain/schemas/house';
import { ALL_YEARS, listTaxSettings, removeRedundantSettings } from '../../domain/tax/taxSettings';

export const DEPRECIATION_METHODS = ['straightLine', 'decliningBalance'];

export const houseFormSchema = houseSchema.extend({
  depreciationMethod: createEnumField(DEPRECIATION_METHODS),
});

/** `house` is undefined for a new house, whose settings apply to all years. */
export const createHouseFormValues = (house, currentYear) => ({
  name: '',
  address: '',
  unitType: 'apartment',
  note: '',
  decliningFromYear: house ? currentYear : ALL_YEARS,
  ...house,
  taxSettings: listTaxSettings(house),
  depreciationMethod: house?.decliningFromYear ? 'decliningBalance' : 'straightLine',
});

export const convertToHouse = ({ depreciationMethod, ...fields }) => ({
  ...fields,
  taxSettings: removeRedundantSettings(fields.taxSettings),
  decliningFromYear:
    depreciationMethod === 'decliningBalance' ? fields.decliningFromYear : undefined,
});
