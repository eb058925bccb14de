import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { appFiles } from './appFiles';
import { connectivity } from './connectivity';
import { createDeviceFiles } from './deviceFiles';
import { filePicker } from './filePicker';
import { fileReader } from './fileReader';
import { imageDecoder } from './imageDecoder';
import { keyValueStore } from './keyValueStore';
import { pdfRenderer } from './pdfRenderer';
import { sharing } from './sharing';

export const createDeviceAdapters = () => ({
  appFiles,
  clipboard: { copyText: setStringAsync },
  clock: { now: () => new Date() },
  connectivity,
  createId: randomUUID,
  deviceFiles: createDeviceFiles('attachments'),
  deviceLanguages: getLocales().map((locale) => locale.languageCode),
  filePicker,
  fileReader,
  imageDecoder,
  keyValueStore,
  pdfRenderer,
  sharing,
});
