import { randomBytes } from 'node:crypto';

import { createLease } from '../../../domain/documents/lease/createLease.js';
import { buildContract, buildHouse } from '../../support/books.js';

export const NAME_WITH_MARKUP = 'Bjørn Łukasz Čáppa & <Sønn>';

const GREY_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////2wBDAVVaWnhpeOuCguv/////////////////////////////////////////////////////////////////////////wAARCAADAAQDASIAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAUAQEAAAAAAAAAAAAAAAAAAAAA/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AAA//2Q==',
  'base64',
);

/** A distinct JPEG of `sizeBytes`. The padding is incompressible, and decoders ignore it. */
export const buildPhoto = (sizeBytes = 1000) =>
  new Uint8Array(Buffer.concat([GREY_JPEG, randomBytes(sizeBytes - GREY_JPEG.length)]));

export const buildLease = ({ house, photos, ...contractFields } = {}) =>
  createLease({
    contract: buildContract(contractFields),
    house: buildHouse(house),
    landlord: { name: 'Kari Nordmann', email: 'kari@example.com' },
    photos,
  });

export const buildDocument = (blocks) => ({ title: 'Statement', language: 'en', blocks });
