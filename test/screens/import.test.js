import { fireEvent, screen } from '@testing-library/react-native';

import { loadFixture } from '../domain/import/importFiles.js';
import { buildBooks } from '../support/books.js';
import { listNativeTreeProblems } from '../support/phone/nativeTreeProblems.js';
import {
  advanceTime,
  createScreenAdapters,
  pressButton,
  renderApp,
} from '../support/phone/renderApp.js';

const STEP_DURATION_MS = 100;

// pressButton awaits the handler, which here waits for a timer.
const startStep = (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
};

const runStep = async (buttonName) => {
  startStep(buttonName);
  await advanceTime(STEP_DURATION_MS);
};

const openPreview = async () => {
  const { fileName, bytes } = loadFixture('own-sheet.csv');
  const file = { size: bytes.length, arrayBuffer: async () => bytes.buffer };
  const adapters = await renderApp('import', {
    ...createScreenAdapters({ books: buildBooks() }),
    filePicker: { pickFiles: async () => [{ name: fileName, file }] },
  });
  await runStep('Choose a file');
  return adapters;
};

test('the preview and the editor are valid native trees', async () => {
  await openPreview();
  expect(listNativeTreeProblems()).toEqual([]);
  await pressButton('Change all');
  expect(listNativeTreeProblems()).toEqual([]);
});

test('an unticked row is not imported', async () => {
  await openPreview();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Include line 4: Jernvare AS' }));
  await runStep('Import 2 rows');

  expect(screen.getByText('15 Apr 2026 – 2 May 2026')).toBeVisible();
});

test('saving shows its progress', async () => {
  await openPreview();
  startStep('Import 3 rows');

  expect(screen.getByRole('progressbar', { name: 'Checking the rows' })).toBeVisible();
});

test('a full disk is reported, and the preview stays', async () => {
  const { keyValueStore } = await openPreview();
  jest.spyOn(keyValueStore, 'setMany').mockRejectedValue(new Error('disk full'));
  await runStep('Import 3 rows');

  expect(screen.getByText(/could not use the storage on this device/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import 3 rows' })).toBeEnabled();
});
