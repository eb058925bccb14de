// Each section builder returns `{ heading, blocks }`. The first block stays on the heading's page,
// so a long free text must not be first: it would leave the preceding page partly blank.
import { formatAccountNumber, formatLongDay, formatMoney } from '../../format.js';
import { DEFAULT_DUE_DAY, INCLUDED_ITEMS } from '../../schemas/contract.js';
import { joinLines } from '../../text.js';
import {
  createGroup,
  createLabelValueTable,
  createParagraph,
  createSignatureLines,
} from '../blocks.js';
import { getHomeLabel } from '../homeLabel.js';

/** Builds a section from an optional label/value table and paragraphs. Omits falsy paragraphs. */
const createSection = ({ heading, rows, paragraphs = [] }) => ({
  heading,
  blocks: [
    ...(rows ? [createLabelValueTable(rows)] : []),
    ...paragraphs.filter(Boolean).map(createParagraph),
  ],
});

const splitLines = (text) => text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim());

// Hermes has no Intl.ListFormat.
const formatList = (items, conjunction) =>
  items.length === 1 ? items[0] : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;

const createPartiesSection = ({ texts, contract, terms, landlord }) => {
  const landlordLines = [landlord.name, terms.landlordAddress, landlord.email, terms.landlordPhone];
  return createSection({
    heading: texts.parties.heading,
    rows: [
      [texts.landlord, joinLines(landlordLines)],
      [texts.tenant, joinLines([contract.tenantName, contract.tenantEmail])],
    ],
  });
};

const createHomeSection = ({ texts: { home }, house, terms, photos }) =>
  createSection({
    heading: home.heading,
    rows: [
      house.address ? [home.address, house.address] : [home.name, house.name],
      [home.unitType, home.unitTypes[house.unitType]],
    ],
    paragraphs: [
      terms.homeDescription && home.formatDescription(terms.homeDescription),
      home.handover,
      photos.length > 0 && home.photos,
    ],
  });

const createTermSection = ({ texts: { term }, contract: { startDate, endDate }, terms }) => {
  const fixedTermParagraphs = [
    term.fixed,
    terms.landlordLivesInHouse && term.landlordLivesInHouse,
    terms.shortTermReason && term.formatReason(terms.shortTermReason),
  ];
  return createSection({
    heading: term.heading,
    rows: [
      [term.startDate, formatLongDay(startDate, terms.language)],
      [term.endDate, endDate ? formatLongDay(endDate, terms.language) : term.noEndDate],
    ],
    paragraphs: endDate ? fixedTermParagraphs : [term.openEnded],
  });
};

const createNoticeSection = ({ texts: { notice }, contract: { endDate }, terms }) => {
  if (endDate && !terms.canEndEarly) {
    return createSection({ heading: notice.heading, paragraphs: [notice.cannotEndEarly] });
  }
  return createSection({
    heading: notice.heading,
    paragraphs: [
      endDate && notice.canEndEarly,
      notice.formatPeriod(terms.noticeMonths),
      notice.landlordNotice,
    ],
  });
};

const createRentSection = ({ texts: { rent }, contract, terms: { language, rentAccount } }) =>
  createSection({
    heading: rent.heading,
    rows: [
      [rent.monthlyRent, formatMoney(contract.monthlyRent, language)],
      [rent.dueDay, rent.formatDueDay(contract.dueDay ?? DEFAULT_DUE_DAY)],
      [rent.account, rentAccount && formatAccountNumber(rentAccount)],
    ],
    paragraphs: [rent.payment, !rentAccount && rent.noAccount],
  });

const createIncludedSection = ({ texts: { included }, terms }) => {
  const orderedItems = INCLUDED_ITEMS.filter((item) => terms.included.includes(item));
  const itemNames = orderedItems.map((item) => included.items[item]);
  return createSection({
    heading: included.heading,
    paragraphs: [
      included.base,
      itemNames.length > 0 && included.formatItems(formatList(itemNames, included.conjunction)),
      !terms.included.includes('electricity') && included.electricityExcluded,
    ],
  });
};

const createIndexRisesSection = ({ texts: { indexRises }, terms }) =>
  createSection({
    heading: indexRises.heading,
    paragraphs: [
      terms.hasIndexRises ? indexRises.allowed : indexRises.waived,
      indexRises.marketRent,
    ],
  });

const createDepositSection = ({ texts: { deposit }, contract, terms }) => {
  if (contract.deposit === 0) {
    return createSection({ heading: deposit.heading, paragraphs: [deposit.none] });
  }
  const accountNumber = contract.depositType === 'account' ? contract.depositAccount : undefined;
  return createSection({
    heading: deposit.heading,
    rows: [
      [deposit.amount, formatMoney(contract.deposit, terms.language)],
      [deposit.account, accountNumber && formatAccountNumber(accountNumber)],
    ],
    paragraphs: [deposit.purpose, deposit.types[contract.depositType]],
  });
};

const createUpkeepSection = ({ texts: { upkeep }, terms }) =>
  createSection({
    heading: upkeep.heading,
    paragraphs: [upkeep.options[terms.upkeep], upkeep.care],
  });

const createBreachSection = ({ texts: { breach }, contract: { endDate } }) =>
  createSection({
    heading: breach.heading,
    paragraphs: [breach.termination, endDate ? breach.evictionFixed : breach.evictionOpenEnded],
  });

const createOwnTermsSection = ({ texts, terms: { ownTerms } }) =>
  createSection({
    heading: texts.ownTerms.heading,
    paragraphs: ownTerms ? [texts.ownTerms.introduction, ...splitLines(ownTerms)] : [],
  });

// The agreement names the home because this section can be alone on its page.
const createSignaturesSection = ({ texts, contract, house, landlord }) => {
  const { heading, formatAgreement, dateLabel } = texts.signatures;
  const agreement = formatAgreement(getHomeLabel(house));
  const signers = [
    { role: texts.landlord, name: landlord.name },
    { role: texts.tenant, name: contract.tenantName },
  ];
  const blocks = [createParagraph(agreement), createSignatureLines({ dateLabel, signers })];
  return { heading, blocks: [createGroup(blocks)] };
};

/** `context` is `{ texts, contract, terms, house, landlord, photos }`. Omits empty sections. */
export const listLeaseSections = (context) =>
  [
    createPartiesSection(context),
    createHomeSection(context),
    createTermSection(context),
    createRentSection(context),
    createIncludedSection(context),
    createIndexRisesSection(context),
    createDepositSection(context),
    createNoticeSection(context),
    createUpkeepSection(context),
    createSection(context.texts.use),
    createBreachSection(context),
    createSection(context.texts.movingOut),
    createOwnTermsSection(context),
    createSection(context.texts.law),
    createSignaturesSection(context),
  ].filter(({ blocks }) => blocks.length > 0);
