import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request as requestPermission } from 'react-native-permissions';

import { filePicker } from '../../src/adapters/device/filePicker.js';
import { writeCacheFile } from '../support/doubles/expoFileSystem.js';

jest.useFakeTimers({ now: new Date(2027, 2, 15, 12, 30, 5) });

const createImageAsset = (fileName) => ({
  fileName,
  uri: writeCacheFile(fileName, Uint8Array.of(1, 2)),
});

beforeEach(() => jest.clearAllMocks());

describe('takePhoto', () => {
  beforeEach(() =>
    launchCamera.mockResolvedValue({
      assets: [createImageAsset('rn_image_picker_lib_temp_1.jpg')],
    }),
  );

  test('returns a file that can be read', async () => {
    const [{ file }] = await filePicker.takePhoto();
    expect(new Uint8Array(await file.arrayBuffer())).toEqual(Uint8Array.of(1, 2));
  });

  test('asks for the camera permission only on iOS', async () => {
    await filePicker.takePhoto();
    const expectedCalls = { android: [], ios: [['ios.permission.CAMERA']] }[Platform.OS];
    expect(requestPermission.mock.calls).toEqual(expectedCalls);
  });

  test('returns no file on cancel', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await filePicker.takePhoto()).toEqual([]);
  });

  test.each([
    ['permission', 'cameraDenied'],
    ['camera_unavailable', 'cameraDenied'],
    ['others', 'imageUnreadable'],
  ])('converts the error %s to %s', async (errorCode, expectedCode) => {
    launchCamera.mockResolvedValue({ errorCode });
    await expect(filePicker.takePhoto()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('pickImages', () => {
  beforeEach(() =>
    launchImageLibrary.mockResolvedValue({ assets: ['A1.jpg', 'B2.png'].map(createImageAsset) }),
  );

  test('asks for at most maxCount photos, in a compatible format', async () => {
    await filePicker.pickImages({ maxCount: 3 });
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
      assetRepresentationMode: 'compatible',
    });
  });

  test('names the photos by the current time and their index', async () => {
    const pickedFiles = await filePicker.pickImages({ maxCount: 3 });
    expect(pickedFiles.map(({ name }) => name)).toEqual([
      'IMG_20270315_123005_1.jpg',
      'IMG_20270315_123005_2.jpg',
    ]);
  });
});

describe('pickFiles', () => {
  test('returns the cached copy under its original name', async () => {
    const uri = writeCacheFile('DocumentPicker/1.pdf', Uint8Array.of(1, 2, 3));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Rør 2.pdf', uri }] });
    const [{ name, file }] = await filePicker.pickFiles();
    expect({ name, size: file.size }).toEqual({ name: 'Rør 2.pdf', size: 3 });
  });

  test('returns no file on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFiles()).toEqual([]);
  });
});
