import { EXTENSION_BY_MIME } from '../attachments/fileChecks.js';
import { getYear } from '../days.js';
import { sortBy } from '../sortBy.js';
import { COLLECTION_BY_OWNER_TYPE } from '../schemas/attachment.js';
import { listLeaseFiles } from './leaseFiles.js';

// Keeps a path under 150 characters, which leaves room within Windows' limit of 260.
const MAX_SEGMENT_LENGTH = 50;

// Dots are replaced too, so a segment is never "..", hidden, or the name of the books file.
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N},&'()+-]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)\p{N})$/iu;

const sanitizeSegment = (text) => {
  const segment = text
    .normalize('NFC')
    .slice(0, MAX_SEGMENT_LENGTH)
    .replace(UNSAFE_CHARACTERS, ' ')
    .trim();
  return segment === '' || WINDOWS_DEVICE_NAME.test(segment) ? `${segment}_` : segment;
};

/** Returns a function that appends " (2)", " (3)" and so on until a path is unique, ignoring case. */
const createPathAllocator = () => {
  const usedPaths = new Set();
  return (basePath, extension = '') => {
    let path = basePath + extension;
    for (let number = 2; usedPaths.has(path.toUpperCase()); number += 1) {
      path = `${basePath} (${number})${extension}`;
    }
    usedPaths.add(path.toUpperCase());
    return path;
  };
};

const SEGMENT_LISTER_BY_OWNER_TYPE = {
  expense: ({ date, supplier }) => [String(getYear(date)), `${date} ${supplier}`],
  depreciation: ({ purchaseDate, name }) => [`${purchaseDate} ${name}`],
  contract: ({ startDate, tenantName }, kindLabel) => [`${startDate} ${tenantName}`, kindLabel],
};

/**
 * Returns `{ fileKey, path }` for every stored file of `books`. `labels` has a text for each owner
 * type and for each kind of file on a contract.
 */
export const listFilePaths = (books, labels) => {
  const allocatePath = createPathAllocator();
  const directoryByHouseId = new Map(
    books.houses.map(({ id, name }) => [id, allocatePath(sanitizeSegment(name))]),
  );
  const owners = Object.values(COLLECTION_BY_OWNER_TYPE).flatMap((collection) => books[collection]);
  const ownerById = new Map(owners.map((owner) => [owner.id, owner]));
  const files = [...sortBy(books.attachments, 'createdAt'), ...listLeaseFiles(books.contracts)];

  return files.map(({ fileKey, houseId, ownerType, ownerId, kind, mime }) => {
    const listSegments = SEGMENT_LISTER_BY_OWNER_TYPE[ownerType];
    const segments = [labels[ownerType], ...listSegments(ownerById.get(ownerId), labels[kind])];
    const basePath = [directoryByHouseId.get(houseId), ...segments.map(sanitizeSegment)].join('/');
    return { fileKey, path: allocatePath(basePath, EXTENSION_BY_MIME[mime]) };
  });
};
