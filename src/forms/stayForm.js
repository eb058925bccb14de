import { z } from 'zod/v3';

import { computeStayIncome } from '../../domain/income/stayIncome';
import { shortTermRentalSchema } from '../../domain/schemas/shortTermRental';

// `priceField` names the one price that the form shows.
const omitHiddenPrice = (values) => {
  const { monthlyRent, totalPrice, priceField, ...otherValues } = values;
  return { ...otherValues, [priceField]: values[priceField] };
};

export const stayFormSchema = z.preprocess(omitHiddenPrice, shortTermRentalSchema);

export const getStayFormValues = (stay, houseId) => ({
  houseId,
  guestName: '',
  startDate: '',
  endDate: '',
  monthlyRent: '',
  totalPrice: '',
  ...stay,
  deposit: stay?.deposit || '',
  priceField: stay?.totalPrice ? 'totalPrice' : 'monthlyRent',
});

/** Returns undefined until the dates and the price are valid. The other fields do not matter. */
export const previewStayIncome = (values) => {
  const stay = stayFormSchema.safeParse({ ...values, guestName: '-', deposit: 0 }).data;
  return stay && computeStayIncome(stay);
};
