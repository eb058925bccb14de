import { getContractTerms } from '../../schemas/contract.js';
import { createGroup, createHeading, createPageBreak, createPhotoGrid } from '../blocks.js';
import { getHomeLabel } from '../homeLabel.js';
import { listLeaseSections } from './sections.js';
import { LEASE_TEXTS_EN } from './textsEn.js';
import { LEASE_TEXTS_NB } from './textsNb.js';

export const LEASE_TEXTS_BY_LANGUAGE = { nb: LEASE_TEXTS_NB, en: LEASE_TEXTS_EN };

const createNumberedSection = ({ heading, blocks: [firstBlock, ...otherBlocks] }, index) => [
  createGroup([createHeading(`${index + 1}. ${heading}`), firstBlock]),
  ...otherBlocks,
];

const createPhotoAppendix = (photos, { heading, formatCaption }) => {
  if (photos.length === 0) return [];
  const captionedPhotos = photos.map((bytes, index) => ({
    bytes,
    caption: formatCaption(index + 1, photos.length),
  }));
  return [createPageBreak(), createHeading(heading), createPhotoGrid(captionedPhotos)];
};

/**
 * Returns the lease as a document, in the language of the contract's terms. `landlord` is
 * `{ name, email? }` and `photos` is a list of JPEGs, each a Uint8Array.
 */
export const createLease = ({ contract, house, landlord, photos = [] }) => {
  const terms = getContractTerms(contract);
  const texts = LEASE_TEXTS_BY_LANGUAGE[terms.language];
  const sections = listLeaseSections({ texts, contract, terms, house, landlord, photos });
  return {
    title: texts.title,
    subtitle: getHomeLabel(house),
    language: terms.language,
    blocks: [
      ...sections.flatMap(createNumberedSection),
      ...createPhotoAppendix(photos, texts.appendix),
    ],
  };
};

export const getLeaseFileName = (contract) => {
  const texts = LEASE_TEXTS_BY_LANGUAGE[getContractTerms(contract).language];
  return `${contract.signedPdfKey ? texts.signedFileName : texts.fileName}-${contract.startDate}.pdf`;
};
