import {
  addIssue,
  amountField,
  createObjectSchema,
  dayField,
  depositField,
  idField,
  importFields,
  nameField,
  requireEndAfterStart,
} from './fields.js';

// The form shows one of the two fields, so the error is reported on both.
const requireOnePrice = ({ monthlyRent, totalPrice }, context) => {
  if ((monthlyRent === undefined) !== (totalPrice === undefined)) return;
  ['monthlyRent', 'totalPrice'].forEach((field) => addIssue(context, [field], 'required'));
};

export const shortTermRentalSchema = createObjectSchema(
  {
    houseId: idField,
    guestName: nameField,
    startDate: dayField,
    endDate: dayField,
    monthlyRent: amountField.optional(),
    totalPrice: amountField.optional(),
    deposit: depositField,
    ...importFields,
  },
  requireEndAfterStart,
  requireOnePrice,
);
