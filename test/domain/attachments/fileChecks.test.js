import {
  assertFileSize,
  createAttachmentName,
  detectAttachmentMime,
} from '../../../domain/attachments/fileChecks.js';
import { getMaxImageScale, LIMITS_BY_ATTACHMENT_KIND } from '../../../domain/attachments/limits.js';

const JPEG = [0xff, 0xd8, 0xff, 0xe0];
const PNG = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const HEIC = '\0\0\0\x18ftypheic';

const detectMime = (name, content) =>
  detectAttachmentMime({ name, bytes: new Uint8Array(Buffer.from(content)) });

describe('assertFileSize', () => {
  test.each([
    ['a.pdf', 1],
    ['a.pdf', 10_485_760],
    ['IMG.HEIC', 52_428_800],
  ])('accepts %s of %i bytes', (name, sizeBytes) => {
    expect(() => assertFileSize({ name, sizeBytes })).not.toThrow();
  });

  test.each([
    ['a.pdf', 0, 'fileEmpty'],
    ['a.pdf', 10_485_761, 'fileTooLarge'],
    ['IMG.HEIC', 52_428_801, 'imageTooLarge'],
  ])('refuses %s of %i bytes', (name, sizeBytes, code) => {
    expect(() => assertFileSize({ name, sizeBytes })).toThrow(code);
  });
});

describe('detectAttachmentMime', () => {
  test.each([
    ['KVITTERING.PDF', '%PDF-1.4', 'application/pdf'],
    ['padded.pdf', '\ufeff\r\n%PDF-1.4', 'application/pdf'],
    ['no extension', '%PDF-1.4', 'application/pdf'],
    ['photo.jpeg', JPEG, 'image/jpeg'],
    ['screenshot.jpg', PNG, 'image/png'],
    ['IMG_1.HEIC', HEIC, 'image/heif'],
  ])('reads %s by its content', (name, content, expected) => {
    expect(detectMime(name, content)).toBe(expected);
  });

  test.each([
    ['photo.pdf', JPEG, 'fileNotPdf'],
    ['invoice.jpg', '%PDF-1.4', 'fileNotImage'],
    ['text.png', 'Maxbo', 'fileNotImage'],
    ['letter.docx', 'PK\x03\x04', 'fileTypeUnsupported'],
    ['drawing.svg', '<svg></svg>', 'fileTypeUnsupported'],
  ])('refuses %s', (name, content, code) => {
    expect(() => detectMime(name, content)).toThrow(code);
  });
});

describe('createAttachmentName', () => {
  test('gives a converted photo the extension of its new format', () => {
    expect(createAttachmentName('IMG_1.HEIC', 'image/jpeg')).toBe('IMG_1.jpg');
  });

  test('truncates a long name between characters', () => {
    expect(createAttachmentName(`${'a'.repeat(115)}🏠.pdf`, 'application/pdf')).toBe(
      `${'a'.repeat(115)}.pdf`,
    );
  });
});

test.each([
  ['receipt', 1000, 4000, 1],
  ['receipt', 5000, 4000, 0.5],
  ['photo', 4000, 3000, 0.4],
])('a %s of %i × %i pixels is scaled by %d', (kind, width, height, expected) => {
  expect(getMaxImageScale({ width, height }, LIMITS_BY_ATTACHMENT_KIND[kind])).toBe(expected);
});
