// The server builds every payload itself, except one that is restored from a backup.
import { z } from 'zod/v3';

import { FORM_TYPES } from '../tax/payload.js';
import {
  COST_FIELDS,
  DEPRECIATION_FIELDS,
  INCOME_FIELDS,
  RENTAL_TYPE_BY_METHOD,
  TOTAL_DEPRECIATION_FIELD,
} from '../tax/returnFields.js';
import {
  createEnumField,
  createTextField,
  instantField,
  makeOptional,
  nameField,
  taxIdField,
  yearField,
} from './fields.js';
import { MAX_HOUSES } from './house.js';

// The same amount in øre is still a safe integer.
const MAX_KRONER = 1e13;

const SCHEMA_BY_FIELD_TYPE = {
  kroner: z.number().int().min(-MAX_KRONER).max(MAX_KRONER),
  percent: z.number().finite(),
};

const createFigureShape = (fields) =>
  Object.fromEntries(fields.map(({ name, type }) => [name, SCHEMA_BY_FIELD_TYPE[type].optional()]));

const elementIdField = createTextField(100);

const resultSchema = z.object(createFigureShape(INCOME_FIELDS));

const rentalElementSchema = resultSchema.extend({
  id: elementIdField,
  utleietype: createEnumField(Object.values(RENTAL_TYPE_BY_METHOD)),
  benytterEiendommenSelvSomFritidseiendom: z.boolean().optional(),
  leietaker: z.array(z.object({ id: elementIdField, navn: nameField })).optional(),
  kostnaderVedUtleie: z.object(createFigureShape(COST_FIELDS)).optional(),
  avskrivningAvAnleggsmiddel: z
    .object({
      id: elementIdField,
      saldogruppe: z.literal('d'),
      ...createFigureShape(DEPRECIATION_FIELDS),
    })
    .optional(),
  ...createFigureShape([TOTAL_DEPRECIATION_FIELD]),
});

const propertySchema = resultSchema.extend({
  id: elementIdField,
  eiendommensNavn: nameField,
  fastEiendomSomUtleieobjekt: z.array(rentalElementSchema).optional(),
});

export const formTypeField = createEnumField(FORM_TYPES);

const hasPartsOfFormType = ({ formType, fastEiendom, total }) =>
  formType === 'tax_return_income'
    ? total !== undefined
    : fastEiendom.every((property) => property.fastEiendomSomUtleieobjekt);

export const payloadSchema = z
  .object({
    formType: formTypeField,
    taxId: taxIdField.nullable(),
    inntektsaar: yearField,
    fastEiendom: z.array(propertySchema).max(MAX_HOUSES),
    total: resultSchema.optional(),
  })
  .refine(hasPartsOfFormType, 'required');

export const filedSubmissionSchema = z.object({
  year: yearField,
  formType: formTypeField,
  payload: payloadSchema,
  sentAt: instantField,
  receiptRef: makeOptional(createTextField(200)),
});
