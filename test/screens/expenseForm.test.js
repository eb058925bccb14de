import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { request as requestPermission, RESULTS } from 'react-native-permissions';

import { buildBooks } from '../support/books.js';
import { writeCacheFile } from '../support/doubles/expoFileSystem.js';
import { encodeImage } from '../support/doubles/expoImageManipulator.js';
import {
  createScreenAdapters,
  fillField,
  pressButton,
  renderApp,
} from '../support/phone/renderApp.js';

const STORAGE_ERROR = /could not use the storage on this device/;

let adapters;

const listSaved = (collection) => adapters.database.listDocuments(collection);

const takePhoto = () => {
  const uri = writeCacheFile('camera.jpg', encodeImage({ width: 3024, height: 4032 }));
  launchCamera.mockResolvedValue({ assets: [{ uri }] });
  return pressButton('Camera');
};

const pickDate = Platform.select({
  android: (date) =>
    act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date)),
  ios: (date) => fireEventAsync(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date),
});

const denyCamera = Platform.select({
  android: () => launchCamera.mockResolvedValue({ errorCode: 'permission' }),
  ios: () => requestPermission.mockResolvedValueOnce(RESULTS.BLOCKED),
});

// On iOS the native stack cancels the back button or swipe, and reports the attempt.
const goBack = Platform.select({
  android: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
  ios: () =>
    fireEventAsync(
      screen.UNSAFE_getByProps({ preventNativeDismiss: true }),
      'nativeDismissCancelled',
      {
        nativeEvent: { dismissCount: 1 },
      },
    ),
});

beforeEach(async () => {
  jest.clearAllMocks();
  adapters = await renderApp('expense', createScreenAdapters({ books: buildBooks() }));
  await fillField('Amount', '1 250,50');
  await fillField('Supplier', 'Maxbo');
  await pressButton(/^Category/);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Insurance' }));
});

describe('the date picker', () => {
  beforeEach(() => pressButton('Date: 15 March 2027'));

  test('sets the local day that was picked', async () => {
    await pickDate(new Date(2027, 1, 28, 23, 30));
    await pressButton('Save');
    expect(listSaved('expenses')).toMatchObject([{ date: '2027-02-28' }]);
  });

  test('opens a dialog only on Android, and not again when the form renders', async () => {
    await fireEventAsync(screen.getByLabelText('Recurring'), 'valueChange', true);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes({ android: 1, ios: 0 }[Platform.OS]);
  });
});

test('a camera photo is shrunk and uploaded with the expense', async () => {
  await takePhoto();
  await pressButton('Save');
  const [{ ownerId, fileKey }] = listSaved('attachments');
  expect(listSaved('expenses')).toMatchObject([{ id: ownerId, amount: 1_250_50 }]);
  expect(await adapters.mediaStore.get(fileKey)).toEqual(
    encodeImage({ width: 1936, height: 2582 }),
  );
});

test('a denied camera falls back to the file picker, with a note', async () => {
  const uri = writeCacheFile('DocumentPicker/1.pdf', new TextEncoder().encode('%PDF-1.7'));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Faktura.pdf', uri }] });
  denyCamera();
  await pressButton('Camera');
  expect(screen.getByText(/has no access to the camera/)).toBeVisible();
  expect(screen.getByLabelText('Open Faktura.pdf')).toBeVisible();
});

describe('when Save is tapped during the check of a file that is then refused', () => {
  beforeEach(async () => {
    let finishReading;
    const file = {
      size: 4,
      arrayBuffer: () => new Promise((resolve) => (finishReading = resolve)),
    };
    jest
      .spyOn(adapters.filePicker, 'pickFiles')
      .mockResolvedValueOnce([{ name: 'page.pdf', file }]);
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Files' }));
    });
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    });
    await act(async () => finishReading(new ArrayBuffer(4)));
  });

  test('the form stays open and shows the refusal', () => {
    expect(screen.getByText('page.pdf was not added')).toBeVisible();
    expect(screen.getByText(/^Not saved yet/)).toBeVisible();
    expect(listSaved('expenses')).toEqual([]);
  });

  test('a second Save stores the expense', async () => {
    await pressButton('Save');
    expect(listSaved('expenses')).toMatchObject([{ supplier: 'Maxbo' }]);
  });
});

test('a double tap on Save writes once', async () => {
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(listSaved('expenses')).toMatchObject([{ supplier: 'Maxbo', revision: 1 }]);
});

describe.each(['keyValueStore', 'deviceFiles'])('when %s is on a full disk', (storeName) => {
  beforeEach(async () => {
    await takePhoto();
    adapters[storeName].isFull = true;
    await pressButton('Save');
  });

  test('the error is shown and announced', () => {
    expect(screen.getByText(STORAGE_ERROR)).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toMatch(STORAGE_ERROR);
  });

  test('the form keeps its values and photo for the next attempt', async () => {
    adapters[storeName].isFull = false;
    await pressButton('Save');
    expect(listSaved('expenses')).toMatchObject([{ supplier: 'Maxbo', amount: 1_250_50 }]);
    expect(listSaved('attachments')).toHaveLength(1);
  });
});

describe('going back from the changed form', () => {
  beforeEach(goBack);

  test('asks in a dialog that is not a view controller on iOS', () => {
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength({ android: 1, ios: 0 }[Platform.OS]);
  });

  test('Keep editing keeps the values', async () => {
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Maxbo');
  });

  test('Discard closes the form', async () => {
    await pressButton('Discard');
    expect(screen.queryByLabelText('Supplier')).toBeNull();
  });
});

test.each([
  [500, [[{ y: 304 }]]],
  [100, []],
])(
  'when the keyboard leaves 300 points, an input at y = %i scrolls to %j',
  async (y, expectedCalls) => {
    const focusedInput = { measureLayout: (ancestor, onSuccess) => onSuccess(0, y, 358, 48) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.onLayout);
    await fireEventAsync(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
    expect(scrollView.instance.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
