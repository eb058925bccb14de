import { Paths } from 'expo-file-system';

import { removeExpiredSharedFiles } from './sharing';

// The libraries never delete their copies, which include whole backups and photos with a location.
const TEMPORARY_NAME_PATTERNS = [
  /^(DocumentPicker|ImageManipulator|Print)$/,
  /^rn_image_picker_lib_temp_/,
  /\.(pdf|partial)$/,
];

/** Call this only at launch, when no form or viewer refers to a file in the cache directory. */
export const removeTemporaryFiles = async () => {
  Paths.cache
    .list()
    .filter(({ name }) => TEMPORARY_NAME_PATTERNS.some((pattern) => pattern.test(name)))
    .forEach((entry) => entry.delete());
  removeExpiredSharedFiles();
};
