import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { setI18n } from 'react-i18next';

import PdfView from '../../src/components/documents/PdfView.js';
import { createI18n } from '../../src/i18n/createI18n.js';
import { listFiles, resetFileSystem } from '../support/doubles/expoFileSystem.js';

const BYTES = Uint8Array.of(1, 2, 3);

const findViewer = () => screen.findByLabelText('PDF document');

const readViewedBytes = async () => new File((await findViewer()).props.source.uri).bytes();

beforeAll(() => setI18n(createI18n(['en'])));
beforeEach(resetFileSystem);

test('shows a spinner until the file is written', async () => {
  render(<PdfView bytes={BYTES} />);
  expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen();
  await findViewer();
  expect(screen.queryByLabelText(/^Loading/)).toBeNull();
});

test('gives the native viewer a file with the bytes', async () => {
  render(<PdfView bytes={BYTES} />);
  expect(await readViewedBytes()).toEqual(BYTES);
});

test('does not trust all certificates', async () => {
  render(<PdfView bytes={BYTES} />);
  expect(await findViewer()).toHaveProp('trustAllCerts', false);
});

test('replaces the file when the bytes change', async () => {
  render(<PdfView bytes={BYTES} />);
  await findViewer();
  screen.rerender(<PdfView bytes={Uint8Array.of(4)} />);
  expect(await readViewedBytes()).toEqual(Uint8Array.of(4));
  expect(listFiles(Paths.cache)).toHaveLength(1);
});

test('deletes the file on unmount', async () => {
  render(<PdfView bytes={BYTES} />);
  await findViewer();
  screen.unmount();
  await waitFor(() => expect(listFiles(Paths.cache)).toEqual([]));
});

test('reports a file that the native viewer cannot read', async () => {
  render(<PdfView bytes={BYTES} />);
  fireEvent(await findViewer(), 'error', new Error('Load pdf failed'));
  expect(screen.getByText(/damaged or needs a password/)).toBeOnTheScreen();
});

test('Retry opens the PDF after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  render(<PdfView bytes={BYTES} />);
  fireEvent.press(await screen.findByText('Retry'));
  expect(await readViewedBytes()).toEqual(BYTES);
});
