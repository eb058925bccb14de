// The fields of `fastEiendomSomUtleieobjekt` that hold the landlord's data, in the schema's order,
// with the labels that Skatteetaten publishes for them. Skatteetaten computes a derived field.

const createField = (name, nb, en, { type = 'kroner', isDerived = false } = {}) => ({
  name,
  label: { nb, en },
  type,
  isDerived,
});

const DERIVED = { isDerived: true };
const PERCENT = { type: 'percent' };

export const TENANT_FIELD = createField('navn', 'Navn på leietaker', 'Name of tenant', {
  type: 'text',
});

export const COST_FIELDS = [
  createField(
    'vedlikeholdskostnadVedUtleie',
    'Samlet beløp for vedlikehold',
    'Total amount for maintenance',
  ),
  createField('annenKostnadVedUtleie', 'Andre kostnader', 'Other expenses'),
  createField(
    'husleieFelleskostnadVedUtleie',
    'Husleie og felleskostnader',
    'Rent and common expenses',
  ),
  createField(
    'kommunalAvgift',
    'Kommunale avgifter (inkl. eiendomsskatt)',
    'Municipal taxes (incl. property tax)',
  ),
  createField('forsikringspremie', 'Forsikring', 'Insurance'),
];

export const INCOME_FIELDS = [
  createField(
    'bruttoLeieinntektVedSjablongbehandletUtleie',
    'Bruttoinntekt fra korttidsutleie',
    'Gross income from short-term rentals',
  ),
  createField(
    'bruttoLeieinntektVedRegnskapsbehandletUtleie',
    'Bruttoinntekt fra langtidsutleie',
    'Gross income from long-term rentals',
  ),
  createField(
    'andelAvNettoLeieinntektEllerUnderskudd',
    'Fordeling av nettoinntekt (min andel i prosent)',
    'Distribution of net income (my share as a percentage)',
    PERCENT,
  ),
  createField(
    'nettoLeieinntektForAndel',
    'Overskudd fra utleie av fast eiendom',
    'Profit from letting of property',
    DERIVED,
  ),
  createField(
    'underskuddForAndel',
    'Underskudd utleie av eiendom',
    'Loss from letting of property',
    DERIVED,
  ),
];

export const DEPRECIATION_FIELDS = [
  createField(
    'anskaffelseskost',
    'Ny anskaffelse / kjøp i inntektsåret',
    'New acquisition/purchase in the income year',
  ),
  createField('inngaaendeVerdi', 'Inngående verdi 1. januar', 'Opening value 1 January'),
  createField(
    'utgaaendeVerdi',
    'Utgående verdi 31. desember',
    'Closing value 31 December',
    DERIVED,
  ),
  createField(
    'avskrivningssats',
    'Sats for avskrivning eller inntektsføring (i prosent)',
    'Rate for depreciation or income recognition (in percent)',
    PERCENT,
  ),
  createField('avskrivning', 'Beregnet avskrivning', 'Calculated depreciation', DERIVED),
];

export const TOTAL_DEPRECIATION_FIELD = createField(
  'samletAvskrivning',
  'Sum avskrivninger',
  'Total depreciations',
  DERIVED,
);

export const RENTAL_TYPE_BY_METHOD = {
  ordinary: 'regnskapsbehandletUtleie',
  standard: 'sjablongbehandletUtleie',
};
