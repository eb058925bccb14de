// Firestore does not keep the key order of a stored payload, so the field lists set the row order.
import {
  COST_FIELDS,
  DEPRECIATION_FIELDS,
  INCOME_FIELDS,
  RENTAL_TYPE_BY_METHOD,
  TENANT_FIELD,
  TOTAL_DEPRECIATION_FIELD,
} from './returnFields.js';

const createRow = ({ name, ...description }, value, key = name) => ({
  key,
  field: name,
  ...description,
  value,
});

const listRows = (fields, values = {}) =>
  fields.filter(({ name }) => name in values).map((field) => createRow(field, values[field.name]));

const listElementRows = (element) => [
  ...(element.leietaker ?? []).map((tenant) => createRow(TENANT_FIELD, tenant.navn, tenant.id)),
  ...listRows(COST_FIELDS, element.kostnaderVedUtleie),
  ...listRows(INCOME_FIELDS, element),
  ...listRows(DEPRECIATION_FIELDS, element.avskrivningAvAnleggsmiddel),
  ...listRows([TOTAL_DEPRECIATION_FIELD], element),
];

const createSection = (kind, element, property) => ({
  key: element.id ?? kind,
  kind,
  houseId: property?.id ?? null,
  houseName: property?.eiendommensNavn ?? null,
  rows: listElementRows(element),
});

const getMethod = ({ utleietype }) =>
  utleietype === RENTAL_TYPE_BY_METHOD.standard ? 'standard' : 'ordinary';

/**
 * Returns `[{ key, kind, houseId, houseName, rows }]` for a payload. `kind` is 'ordinary' or
 * 'standard' in the rental attachment, and 'result' or 'total' in the income section. A row is
 * `{ key, field, label: { nb, en }, type, isDerived, value }`.
 */
export const listTaxSheetSections = (payload) => {
  if (payload.formType === 'tax_return_income') {
    return [
      ...payload.fastEiendom.map((property) => createSection('result', property, property)),
      createSection('total', payload.total),
    ];
  }
  return payload.fastEiendom.flatMap((property) =>
    property.fastEiendomSomUtleieobjekt.map((element) =>
      createSection(getMethod(element), element, property),
    ),
  );
};
