// A workbook stores "€ 120" as the number 120 with a format, and read-excel-file drops the format.
import { strFromU8, strToU8 } from 'fflate';

import { hasForeignCurrency } from './currency.js';

const STYLES_PATH = 'xl/styles.xml';
const SHEET_DIRECTORY = 'xl/worksheets/';

const NUMBER_FORMAT_TAG = /<numFmt\s[^<>]*>/g;
const STYLE_TAG = /<xf\b[^<>]*>/g;
// Captures the attributes and the value of a cell that holds a number.
const NUMBER_CELL = /<c(\s[^<>]*)>(?:<f\b[^<]*(?:<\/f>)?)?<v>(-?[\d.]+)<\/v><\/c>/g;
// "[$" opens a currency or locale code, and "_€" only pads by the width of the character.
const FORMAT_SYNTAX = /\[\$|_./g;
const WORD_OR_SYMBOL = /[a-z]+|\S/gi;

const getAttribute = (tag, name) => tag.split(` ${name}="`)[1]?.split('"')[0];

const findForeignCurrency = (formatCode = '') =>
  formatCode.replace(FORMAT_SYNTAX, ' ').match(WORD_OR_SYMBOL)?.find(hasForeignCurrency);

/** Returns the foreign currency, or undefined, at each index of the cell styles. */
const listStyleCurrencies = (stylesXml) => {
  const [formatsXml, cellStylesXml = ''] = stylesXml.split('cellXfs');
  const currencyByFormatId = new Map(
    formatsXml
      .match(NUMBER_FORMAT_TAG)
      ?.map((tag) => [
        getAttribute(tag, 'numFmtId'),
        findForeignCurrency(getAttribute(tag, 'formatCode')),
      ]),
  );
  const styleTags = cellStylesXml.match(STYLE_TAG) ?? [];
  return styleTags.map((tag) => currencyByFormatId.get(getAttribute(tag, 'numFmtId')));
};

const convertCurrencyCells = (sheetXml, styleCurrencies) =>
  sheetXml.replace(NUMBER_CELL, (cellXml, attributes, value) => {
    const currency = styleCurrencies[getAttribute(attributes, 's')];
    const isNumber = (getAttribute(attributes, 't') ?? 'n') === 'n';
    if (!currency || !isNumber) return cellXml;
    return `<c r="${getAttribute(attributes, 'r')}" t="str"><v>${value} ${currency}</v></c>`;
  });

/** Returns the XML `entries` with each number in a foreign currency as text, such as "120 €". */
export const inlineForeignCurrencies = (entries) => {
  if (!entries[STYLES_PATH]) return entries;
  const styleCurrencies = listStyleCurrencies(strFromU8(entries[STYLES_PATH]));
  if (!styleCurrencies.some(Boolean)) return entries;

  const sheetEntries = Object.entries(entries)
    .filter(([path]) => path.startsWith(SHEET_DIRECTORY))
    .map(([path, bytes]) => [
      path,
      strToU8(convertCurrencyCells(strFromU8(bytes), styleCurrencies)),
    ]);
  return { ...entries, ...Object.fromEntries(sheetEntries) };
};
