import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDeviceAdapters } from '../../../src/adapters/device/createDeviceAdapters.js';
import App from '../../../src/App.js';
import { startRuntime } from '../../../src/startRuntime.js';
import { createMemoryBackend } from '../doubles/memoryBackend.js';
import { createMemoryDeviceAdapters } from '../doubles/memoryDevice.js';
import { NOW, SCREEN_BOOKS } from './screenBooks.js';

let runtime;

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] }));

afterEach(() => runtime?.stop());

/** Storage, connectivity and the server are in memory. The pickers are the phone's own adapters. */
export const createScreenAdapters = (backendOptions) => ({
  ...createDeviceAdapters(),
  ...createMemoryDeviceAdapters(),
  ...createMemoryBackend({ books: SCREEN_BOOKS, ...backendOptions }),
  pdfRenderer: { renderPdf: async () => new TextEncoder().encode('%PDF-1.7') },
});

/** Launches the app through the link `leiebok://PATH`, under fake timers. Returns its adapters. */
export const renderApp = async (path, adapters = createScreenAdapters()) => {
  Linking.getInitialURL.mockResolvedValue(`leiebok://${path}`);
  runtime = startRuntime(adapters);
  await renderAsync(<App {...runtime} />);
  return adapters;
};

export const closeApp = async () => {
  await screen.unmountAsync();
  runtime.stop();
};

// fireEventAsync would await the handler, which may be waiting for a dialog or a timer.
export const pressButton = (name) =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });

export const fillField = (label, text) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
