import { PDF_MIME } from '../../domain/attachments/fileChecks.js';
import { getLeaseFileName } from '../../domain/documents/lease/createLease.js';
import { formatInstant } from '../../domain/format.js';
import { sendMail } from '../common/sendMail.js';
import { MAIL_TEXTS_BY_LANGUAGE } from './mailTexts.js';

/** A `catch` handler for a mail whose failure, which sendMail logs, must not fail the request. */
export const ignoreMailFailure = (error) => {
  if (error.code !== 'mailFailed') throw error;
};

const getTexts = ({ order }) => MAIL_TEXTS_BY_LANGUAGE[order.language];

const createContent = ({ contract, order }, formatContent, values) => {
  const { landlordName, homeLabel } = order;
  const { tenantName } = contract;
  const { subject, paragraphs } = formatContent({ landlordName, tenantName, homeLabel, ...values });
  return { subject: subject.replace(/\s+/g, ' '), text: paragraphs.join('\n\n') };
};

const createTenantMail = (records, formatContent, values) => ({
  to: records.contract.tenantEmail,
  replyTo: records.order.landlordEmail,
  ...createContent(records, formatContent, values),
});

export const createLinkMail = (records, { url, expiresAt }) =>
  createTenantMail(records, getTexts(records).formatLink, {
    url,
    expiresAt: formatInstant(expiresAt, records.order.language),
  });

export const createSignedCopyMail = (records, pdfBytes) => {
  const filename = getLeaseFileName(records.contract);
  return {
    ...createTenantMail(records, getTexts(records).formatSignedCopy),
    attachments: [{ filename, contentType: PDF_MIME, content: pdfBytes }],
  };
};

export const notifyTenantOfCancellation = (adapters, records) => {
  const message = createTenantMail(records, getTexts(records).formatCancellation);
  return sendMail(adapters, message).catch(ignoreMailFailure);
};

/** `tenantState` is 'signed' or 'rejected'. */
export const notifyLandlord = (adapters, records, tenantState) => {
  const { formatTenantSigned, formatTenantDeclined } = getTexts(records);
  const formatContent = tenantState === 'signed' ? formatTenantSigned : formatTenantDeclined;
  const message = { to: records.order.landlordEmail, ...createContent(records, formatContent) };
  return sendMail(adapters, message).catch(ignoreMailFailure);
};
