import { XMLBuilder } from 'fast-xml-parser';

import { COST_FIELDS } from '../../domain/tax/returnFields.js';

export const FIRST_SCHEMA_YEAR = 2025;

const NAMESPACE_PREFIX = 'urn:no:skatteetaten:fastsetting:formueinntekt:skattemelding:ekstern';
const PARTY_REFERENCE = 1;
// XML 1.0 cannot represent most of these, even escaped.
const UNSUPPORTED_CHARACTERS = /[\p{Control}\p{Noncharacter_Code_Point}]/gu;

const builder = new XMLBuilder({ format: true, ignoreAttributes: false });

const encodeVerbatim = (value) => value;
const encodeText = (text) => ({ tekst: text.replace(UNSUPPORTED_CHARACTERS, ' ') });
// The schema allows ten decimals and no exponent.
const encodePercent = (percent) => ({ prosent: percent.toFixed(10).replace(/\.?0+$/, '') });
const encodeAmount = (kroner) => ({ beloep: { beloepSomHeltall: kroner } });
const encodeCurrencyAmount = (kroner) => ({
  beloep: { beloepINok: { beloepSomHeltall: kroner }, beloepIValuta: { beloep: kroner } },
});

/** Returns an encoder that writes an element's fields in the key order of `encoderByField`. */
const createSequenceEncoder = (encoderByField) => (element) =>
  Object.fromEntries(
    Object.entries(encoderByField)
      .filter(([field]) => field in element)
      .map(([field, encode]) => [field, [element[field]].flat().map(encode)]),
  );

const encodeRentalElement = createSequenceEncoder({
  leietaker: createSequenceEncoder({ id: encodeVerbatim, navn: encodeText }),
  kostnaderVedUtleie: createSequenceEncoder(
    Object.fromEntries(COST_FIELDS.map(({ name }) => [name, encodeCurrencyAmount])),
  ),
  id: encodeVerbatim,
  utleietype: (rentalType) => ({ utleietype: rentalType }),
  benytterEiendommenSelvSomFritidseiendom: (isHolidayHome) => ({ boolsk: isHolidayHome }),
  bruttoLeieinntektVedSjablongbehandletUtleie: encodeCurrencyAmount,
  bruttoLeieinntektVedRegnskapsbehandletUtleie: encodeCurrencyAmount,
  andelAvNettoLeieinntektEllerUnderskudd: encodePercent,
  nettoLeieinntektForAndel: encodeAmount,
  underskuddForAndel: (kroner) => ({
    fradragsberettigetBeloep: encodeAmount(kroner),
    beloepUtenHensynTilValgtPrioritertFradragstype: encodeAmount(kroner),
  }),
  avskrivningAvAnleggsmiddel: createSequenceEncoder({
    id: encodeVerbatim,
    saldogruppe: (balanceGroup) => ({ saldogruppe: balanceGroup }),
    anskaffelseskost: encodeCurrencyAmount,
    inngaaendeVerdi: encodeAmount,
    utgaaendeVerdi: encodeAmount,
    avskrivningssats: encodePercent,
    avskrivning: encodeAmount,
  }),
  samletAvskrivning: encodeAmount,
});

const encodeProperty = createSequenceEncoder({
  eiendommensNavn: encodeText,
  id: encodeVerbatim,
  fastEiendomSomUtleieobjekt: encodeRentalElement,
});

/** Serialises a rental attachment payload: schema v13 for 2025, and v14 from 2026. */
export const buildReturnXml = ({ inntektsaar, fastEiendom }) =>
  builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    skattemelding: {
      '@_xmlns': `${NAMESPACE_PREFIX}:${inntektsaar === FIRST_SCHEMA_YEAR ? 'v13' : 'v14'}`,
      partsreferanse: PARTY_REFERENCE,
      inntektsaar,
      boligOgEiendeler: { fasteEiendommer: { fastEiendom: fastEiendom.map(encodeProperty) } },
    },
  });
