import escapeHtml from 'escape-html';

import { isAwaitingSignatures, PARTIES } from '../../../domain/contracts/signingStateMachine.js';
import { LEASE_TEXTS_BY_LANGUAGE } from '../../../domain/documents/lease/createLease.js';
import { formatInstant, formatLongDay, formatMoney } from '../../../domain/format.js';
import { isAwaitingTenant } from '../signingRecords.js';
import {
  renderCard,
  renderDetails,
  renderLayout,
  renderLinkButton,
  renderParagraph,
  renderPill,
  renderPostButton,
} from './renderParts.js';
import { PAGE_TEXTS_BY_LANGUAGE } from './texts.js';

const TONE_BY_STATE = { pending: 'warning', signed: 'success', rejected: 'error' };

/** Returns 'awaitingTenant', 'awaitingLandlord', 'signed' or 'rejected'. */
const getStage = (records) => {
  const { status } = records.contract;
  if (!isAwaitingSignatures(status)) return status;
  return isAwaitingTenant(records) ? 'awaitingTenant' : 'awaitingLandlord';
};

const renderLeaseLayout = ({ language, homeLabel }, partsHtml) => {
  const { title } = LEASE_TEXTS_BY_LANGUAGE[language];
  return renderLayout({ language, title, subtitle: homeLabel }, partsHtml);
};

const renderTermsCard = ({ contract, order: { language, landlordName } }) => {
  const texts = PAGE_TEXTS_BY_LANGUAGE[language];
  const { landlord, tenant, term, rent, deposit } = LEASE_TEXTS_BY_LANGUAGE[language];
  const rows = [
    [landlord, landlordName],
    [tenant, contract.tenantName],
    [term.startDate, formatLongDay(contract.startDate, language)],
    [term.endDate, contract.endDate ? formatLongDay(contract.endDate, language) : term.noEndDate],
    [rent.monthlyRent, formatMoney(contract.monthlyRent, language)],
    [deposit.heading, contract.deposit ? formatMoney(contract.deposit, language) : texts.noDeposit],
  ];
  const escapedRows = rows.map(([label, value]) => [label, escapeHtml(value)]);
  return renderCard({ title: texts.mainTerms }, [renderDetails(escapedRows)]);
};

const renderSignaturePill = ({ state, signedAt }, language) => {
  const label = PAGE_TEXTS_BY_LANGUAGE[language].states[state];
  const text = signedAt ? `${label} ${formatInstant(signedAt, language)}` : label;
  return renderPill(text, TONE_BY_STATE[state]);
};

const renderSignaturesCard = (records, pageUrl) => {
  const { language } = records.order;
  const texts = PAGE_TEXTS_BY_LANGUAGE[language];
  const leaseTexts = LEASE_TEXTS_BY_LANGUAGE[language];
  const rows = PARTIES.map((party) => [
    leaseTexts[party],
    renderSignaturePill(records.signatures[party], language),
  ]);
  const canSign = isAwaitingTenant(records);
  return renderCard({ title: leaseTexts.signatures.heading }, [
    renderDetails(rows),
    canSign && renderLinkButton(texts.sign, `${pageUrl}/sign`, 'primary'),
    canSign && renderLinkButton(texts.decline, `${pageUrl}/decline`, 'danger'),
  ]);
};

export const renderLeasePage = (records, { pageUrl, isUpToDate }) => {
  const { language, linkExpiresAt } = records.order;
  const texts = PAGE_TEXTS_BY_LANGUAGE[language];
  const stage = getStage(records);
  const pdfUrl = `${pageUrl}/pdf`;

  return renderLeaseLayout(records.order, [
    renderCard(texts[stage], [
      !isUpToDate && renderParagraph(texts.notUpToDate, 'banner warning'),
      stage === 'signed'
        ? renderLinkButton(texts.downloadSignedPdf, pdfUrl, 'primary')
        : renderLinkButton(texts.readPdf, pdfUrl),
    ]),
    renderTermsCard(records),
    renderSignaturesCard(records, pageUrl),
    renderParagraph(texts.formatExpiry(formatInstant(linkExpiresAt, language)), 'footnote'),
  ]);
};

export const renderDeclinePage = ({ order }, { pageUrl }) => {
  const texts = PAGE_TEXTS_BY_LANGUAGE[order.language];
  return renderLeaseLayout(order, [
    renderCard(texts.declineQuestion, [
      renderPostButton(texts.decline, 'danger'),
      renderLinkButton(texts.back, pageUrl),
    ]),
  ]);
};

/** A page with no data of any contract. `textKey` names a `{ title, message }` in the texts. */
export const renderMessagePage = (language, textKey) => {
  const { title, message } = PAGE_TEXTS_BY_LANGUAGE[language][textKey];
  return renderLayout({ language, title }, [renderCard({ message })]);
};
