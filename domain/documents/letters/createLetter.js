import {
  formatAccountNumber,
  formatDecimal,
  formatLongDay,
  formatMoney,
  formatPercent,
} from '../../format.js';
import { getContractTerms } from '../../schemas/contract.js';
import { computeIndexChangePercent, getBaseRent } from '../../tenancy/indexRise.js';
import { computeSettlement } from '../../tenancy/settlement.js';
import { joinLines } from '../../text.js';
import {
  createGroup,
  createLabelValueTable,
  createParagraph,
  createSignatureLines,
  createTable,
} from '../blocks.js';
import { getHomeLabel } from '../homeLabel.js';
import { LETTER_TEXTS_BY_LANGUAGE } from './texts.js';

const createFiguresTable = ([itemLabel, valueLabel], rows, totalRow) =>
  createTable({
    columns: [
      { label: itemLabel, weight: 3 },
      { label: valueLabel, isAmount: true },
    ],
    rows,
    totalRow,
  });

const listIndexRiseBlocks = ({ texts, language, terms, landlord, change }) => {
  const { indexRise: letterTexts, formatClosing } = texts;
  const { indexRise } = change;
  const baseRent = getBaseRent(terms, change.date);
  const newRent = formatMoney(change.monthlyRent, language);
  const riseDay = formatLongDay(change.date, language);
  const rows = [
    [
      letterTexts.formatOldRent(formatLongDay(baseRent.date, language)),
      formatMoney(baseRent.monthlyRent, language),
    ],
    [letterTexts.oldIndex, formatDecimal(indexRise.oldIndex, language)],
    [letterTexts.newIndex, formatDecimal(indexRise.newIndex, language)],
    [letterTexts.indexChange, formatPercent(computeIndexChangePercent(indexRise), language)],
  ];
  return [
    createParagraph(letterTexts.formatIntroduction(newRent, riseDay)),
    createFiguresTable(letterTexts.columns, rows, [letterTexts.formatNewRent(riseDay), newRent]),
    ...[letterTexts.action, letterTexts.law, formatClosing(landlord.name)].map(createParagraph),
  ];
};

const listSettlementBlocks = ({ texts, language, contract, landlord, change }) => {
  const letterTexts = texts.settlement;
  const { refund, shortfall } = computeSettlement(contract.deposit, change);
  const formatRow = ([label, amount]) => [label, formatMoney(amount, language)];
  const rows = [
    [letterTexts.deposit, contract.deposit],
    [letterTexts.arrears, -change.arrears],
    [letterTexts.damage, -change.damage],
  ];
  const totalRow =
    shortfall > 0 ? [letterTexts.shortfall, shortfall] : [letterTexts.refund, refund];
  const closingParagraphs = [
    letterTexts.dispute,
    contract.depositAccount &&
      letterTexts.formatAccountNote(formatAccountNumber(contract.depositAccount)),
  ];
  const signatureLines = createSignatureLines({
    dateLabel: letterTexts.signatureDate,
    signers: [
      { role: letterTexts.landlord, name: landlord.name },
      { role: letterTexts.tenant, name: contract.tenantName },
    ],
  });
  return [
    createParagraph(letterTexts.formatIntroduction(formatLongDay(contract.startDate, language))),
    createFiguresTable(letterTexts.columns, rows.map(formatRow), formatRow(totalRow)),
    ...(change.damage > 0 && change.damageNote
      ? [createParagraph(letterTexts.formatDamageNote(change.damageNote))]
      : []),
    createGroup([...closingParagraphs.filter(Boolean).map(createParagraph), signatureLines]),
  ];
};

const describeLetter = (change) =>
  change.kind === 'settlement'
    ? { type: 'settlement', date: change.date, listBlocks: listSettlementBlocks }
    : { type: 'indexRise', date: change.indexRise.noticeDate, listBlocks: listIndexRiseBlocks };

export const hasLetter = (change) => change.kind === 'settlement' || Boolean(change.indexRise);

/**
 * Returns `{ document, fileName }` of the letter for `change`, an index rise or a settlement, in
 * the language of the lease. `terms` is from getTenancyTerms and `landlord` is `{ name }`.
 */
export const createLetter = ({ contract, terms, house, landlord, change }) => {
  const { language, landlordAddress, landlordPhone } = getContractTerms(contract);
  const texts = LETTER_TEXTS_BY_LANGUAGE[language];
  const { type, date, listBlocks } = describeLetter(change);
  const letterhead = createLabelValueTable([
    [texts.recipient, contract.tenantName],
    [texts.sender, joinLines([landlord.name, landlordAddress, landlordPhone])],
    [texts.date, formatLongDay(date, language)],
  ]);
  return {
    fileName: `${texts[type].fileName}-${date}.pdf`,
    document: {
      title: texts[type].title,
      subtitle: getHomeLabel(house),
      language,
      blocks: [letterhead, ...listBlocks({ texts, language, contract, terms, landlord, change })],
    },
  };
};
