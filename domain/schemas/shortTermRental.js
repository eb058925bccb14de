import {
  amountField,
  createObjectSchema,
  dayField,
  depositField,
  idField,
  importFields,
  nameField,
  requireEndAfterStart,
} from './fields.js';

const requireOnePrice = ({ monthlyRent, totalPrice }, context) => {
  if ((monthlyRent === undefined) === (totalPrice === undefined)) {
    context.addIssue({ code: 'custom', path: ['monthlyRent'], message: 'required' });
  }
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
