import { formatInstant } from '../../format.js';
import { createHeading, createLabelValueTable, createParagraph } from '../blocks.js';
import { LEASE_TEXTS_BY_LANGUAGE } from './createLease.js';

/**
 * Returns the document that follows an electronically signed lease. `signers` is a list of
 * `{ party, name, verifiedName, signedAt }`; `sha256` and `sizeBytes` describe the signed PDF.
 */
export const createSignatureRecord = ({
  language,
  homeLabel,
  orderId,
  sha256,
  sizeBytes,
  signers,
}) => {
  const leaseTexts = LEASE_TEXTS_BY_LANGUAGE[language];
  const texts = leaseTexts.signatureRecord;

  const createSignerBlocks = ({ party, name, verifiedName, signedAt }) => [
    createHeading(leaseTexts[party]),
    createLabelValueTable([
      [texts.name, name],
      [texts.verifiedName, verifiedName],
      [texts.signedAt, `${formatInstant(signedAt, language)} (${texts.timeZone})`],
    ]),
  ];

  return {
    title: texts.title,
    subtitle: `${leaseTexts.title}: ${homeLabel}`,
    language,
    blocks: [
      createParagraph(texts.introduction),
      ...signers.flatMap(createSignerBlocks),
      createHeading(texts.documentHeading),
      createParagraph(`SHA-256:\n${sha256}`),
      createParagraph(`${texts.orderId}:\n${orderId}`),
      createParagraph(texts.formatVerification(sizeBytes)),
    ],
  };
};
