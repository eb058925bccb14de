// Each method resolves to a list of { name, uri, file }, which is empty when the user cancels.
// `file` has Blob's `size`, `arrayBuffer()` and `stream()`.
import { lightFormat } from 'date-fns/lightFormat';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request as requestPermission, RESULTS } from 'react-native-permissions';

import { AppError } from '../../../domain/errors';

const createPickedFile = (name, uri) => ({ name, uri, file: new File(uri) });

// The image picker's own names are UUIDs, and the name is shown in the viewer and in a backup.
const createPhotoName = (index) =>
  `IMG_${lightFormat(new Date(), 'yyyyMMdd_HHmmss')}_${index + 1}.jpg`;

const convertImageResponse = ({ assets = [], errorCode, errorMessage }) => {
  if (errorCode === 'permission' || errorCode === 'camera_unavailable')
    throw new AppError('cameraDenied');
  if (errorCode) throw new AppError('imageUnreadable', {}, { cause: errorMessage });
  return assets.map(({ uri }, index) => createPickedFile(createPhotoName(index), uri));
};

// On iOS the image picker shows a black preview instead of reporting a denial. Android opens the
// system's camera app, which needs no permission.
const isCameraAllowed = async () =>
  Platform.OS !== 'ios' || (await requestPermission(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;

export const filePicker = {
  takePhoto: async () => {
    if (!(await isCameraAllowed())) throw new AppError('cameraDenied');
    return convertImageResponse(await launchCamera({ mediaType: 'photo' }));
  },

  pickImages: async ({ maxCount }) =>
    convertImageResponse(
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        // Otherwise iOS may return the original in a format such as RAW.
        assetRepresentationMode: 'compatible',
      }),
    ),

  pickFiles: async ({ mimeTypes = ['*/*'], isMultiple = false } = {}) => {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    return (assets ?? []).map(({ name, uri }) => createPickedFile(name, uri));
  },
};
