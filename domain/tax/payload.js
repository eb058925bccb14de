// A payload uses the element names of Skatteetaten's schema, without its value wrappers.
import { sumAmounts } from '../money.js';
import { isReported } from './houseYears.js';
import { createResultField, getSignedResult } from './rentalElements.js';

const identifyHouse = (house) => ({ id: house.id, eiendommensNavn: house.name });

const sumResults = (elements) => createResultField(sumAmounts(elements, getSignedResult));

const BUILDER_BY_FORM_TYPE = {
  rental_attachment: (houseYears) => ({
    fastEiendom: houseYears.map(({ house, elements }) => ({
      ...identifyHouse(house),
      fastEiendomSomUtleieobjekt: elements,
    })),
  }),
  tax_return_income: (houseYears) => ({
    fastEiendom: houseYears.map(({ house, elements }) => ({
      ...identifyHouse(house),
      ...sumResults(elements),
    })),
    total: sumResults(houseYears.flatMap(({ elements }) => elements)),
  }),
};

export const FORM_TYPES = Object.keys(BUILDER_BY_FORM_TYPE);

export const DEFAULT_FORM_TYPE = 'rental_attachment';

export const buildPayload = (houseYears, { year, formType, taxId }) => {
  if (!FORM_TYPES.includes(formType)) {
    throw new RangeError(`formType must be ${FORM_TYPES.join(' or ')}, received ${formType}`);
  }
  return {
    formType,
    taxId: taxId ?? null,
    inntektsaar: year,
    ...BUILDER_BY_FORM_TYPE[formType](houseYears.filter(isReported)),
  };
};
