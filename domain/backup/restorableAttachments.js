import { createAttachmentName } from '../attachments/fileChecks.js';
import { AppError } from '../errors.js';
import { listLeaseFiles } from './leaseFiles.js';

/**
 * Returns the attachments that a restore creates, each with its file's `path` and `crc32`. A lease
 * PDF becomes a scan, because only the server's own signing may set `pdfKey` and `signedPdfKey`.
 */
export const listRestorableAttachments = (books) => {
  const fileByKey = new Map(books.files.map((file) => [file.fileKey, file]));

  const addFileFields = (attachment) => {
    const file = fileByKey.get(attachment.fileKey);
    if (!file) throw new AppError('backupRecordInvalid', { field: 'files' });
    return { ...attachment, ...file };
  };

  const convertToScan = (leaseFile) => ({
    ...leaseFile,
    kind: 'scan',
    name: createAttachmentName(leaseFile.path.split('/').pop(), leaseFile.mime),
    createdAt: books.createdAt,
  });

  return [
    ...books.attachments.map(addFileFields),
    ...listLeaseFiles(books.contracts).map(addFileFields).map(convertToScan),
  ];
};
