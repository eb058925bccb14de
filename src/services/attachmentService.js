import pLimit from 'p-limit';

import { createAttachmentName, PDF_MIME } from '../../domain/attachments/fileChecks';
import { LIMITS_BY_ATTACHMENT_KIND } from '../../domain/attachments/limits';
import { prepareFile } from './prepareFile';

const MAX_CONCURRENT_DOWNLOADS = 3;

/** A draft is an attachment that is not saved yet. It has `bytes` and no `fileKey`. */
export const createAttachmentService = ({ adapters, sync, server }) => {
  const { clock, createId, filePicker, imageDecoder, mediaStore, sharing } = adapters;
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);

  /** Returns the bytes of a draft, or of anything with a `fileKey`, from the device if possible. */
  const getBytes = async ({ bytes, fileKey }, { shouldCache = true } = {}) => {
    const { files } = sync.getEngine();
    const localBytes = bytes ?? (await files.get(fileKey));
    if (localBytes) return localBytes;

    server.assertOnline();
    const downloadedBytes = await limitDownloads(() => mediaStore.get(fileKey));
    // A full disk must not prevent a share.
    if (shouldCache) await files.put(fileKey, downloadedBytes).catch(console.warn);
    return downloadedBytes;
  };

  return {
    getBytes,

    /** `source` is 'camera', 'gallery' or 'files'. */
    pickFiles: ({ source, kind, maxCount }) => {
      if (source === 'camera') return filePicker.takePhoto();
      if (source === 'gallery') return filePicker.pickImages({ maxCount });
      const mimeTypes = LIMITS_BY_ATTACHMENT_KIND[kind].acceptsPdf
        ? ['image/*', PDF_MIME]
        : ['image/*'];
      return filePicker.pickFiles({ mimeTypes, isMultiple: true });
    },

    createDraft: async (pickedFile, kind) => {
      const file = await prepareFile(pickedFile, {
        limits: LIMITS_BY_ATTACHMENT_KIND[kind],
        imageDecoder,
      });
      const name = createAttachmentName(pickedFile.name, file.mime);
      return { ...file, id: createId(), kind, name, createdAt: clock.now().toISOString() };
    },

    getImageUri: async (attachment) => {
      const { files } = sync.getEngine();
      const localUri = attachment.uri ?? (await files.getUri(attachment.fileKey));
      if (localUri) return localUri;
      await getBytes(attachment);
      return files.getUri(attachment.fileKey);
    },

    shareAttachment: async (attachment) =>
      sharing.shareFile({
        name: attachment.name,
        mime: attachment.mime,
        bytes: await getBytes(attachment),
      }),
  };
};
