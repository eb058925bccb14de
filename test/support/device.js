// The app without its screens: the real services and Firebase adapters, on the emulators.
import { randomBytes } from 'node:crypto';

import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorAdapters } from '../../dev/app/emulatorAdapters.js';
import { PORTS } from '../../dev/environment.js';
import { startRuntime } from '../../src/startRuntime.js';
import { createId } from './books.js';
import { createMemoryDeviceAdapters } from './doubles/memoryDevice.js';
import { createCustomToken, waitUntil } from './emulator.js';
import { injectFaults } from './injectFaults.js';

const openDevices = [];

class Device {
  /** Replace this to make the server's responses get lost. */
  shouldLoseResponse = () => false;

  constructor(otherAdapters) {
    this.appName = createId();
    this.adapters = {
      ...createMemoryDeviceAdapters(),
      ...createEmulatorAdapters({
        ports: PORTS,
        persistence: inMemoryPersistence,
        appName: this.appName,
      }),
      ...otherAdapters,
    };
  }

  get services() {
    return this.runtime.services;
  }

  get books() {
    return this.runtime.store.getState().books;
  }

  /** `{ isLoaded, pendingCount, failedEntries, errorCode }` */
  get syncStatus() {
    return this.runtime.store.getState().sync;
  }

  launchApp() {
    this.controller = new AbortController();
    const faults = {
      signal: this.controller.signal,
      shouldLoseResponse: () => this.shouldLoseResponse(),
    };
    this.runtime = startRuntime(injectFaults(this.adapters, faults));
  }

  killApp() {
    this.controller.abort();
    this.runtime.stop();
  }

  async restartApp() {
    this.killApp();
    this.launchApp();
    await this.waitUntilLoaded();
  }

  async signIn({ userId }) {
    await this.adapters.auth.signInWithToken(await createCustomToken(userId));
    await this.waitUntilLoaded();
  }

  setOnline(isOnline) {
    this.adapters.connectivity.setOnline(isOnline);
  }

  waitUntilLoaded() {
    return waitUntil(() => this.syncStatus.isLoaded, { description: 'the books to load' });
  }

  waitUntilSynced() {
    return waitUntil(() => this.syncStatus.pendingCount === 0, { description: 'an empty outbox' });
  }

  /** The emulator can miss a write that races with a new listener, so this pulls instead. */
  pullUntil(isDone) {
    return waitUntil(() => this.services.sync.refresh().then(isDone), {
      description: String(isDone),
    });
  }

  /** Returns the failed entries, once there is one. */
  async waitForFailedEntries() {
    await waitUntil(() => this.syncStatus.failedEntries.length > 0, {
      description: 'a failed entry',
    });
    return this.syncStatus.failedEntries;
  }
}

/** Returns a device on which `user` is signed in. Call `closeDevices` in afterEach. */
export const openDevice = async (user, otherAdapters = {}) => {
  const device = new Device(otherAdapters);
  openDevices.push(device);
  await device.adapters.auth.signInWithToken(await createCustomToken(user.userId));
  device.launchApp();
  await device.waitUntilLoaded();
  return device;
};

export const closeDevices = async () => {
  for (const device of openDevices.splice(0)) {
    device.killApp();
    await deleteApp(getApp(device.appName));
  }
};

/** An unsaved receipt with random content, as the `added` edits of records.saveRecord take it. */
export const buildDraft = ({ sizeBytes = 1000, ...fields } = {}) => ({
  id: createId(),
  kind: 'receipt',
  name: 'receipt.pdf',
  mime: 'application/pdf',
  bytes: new Uint8Array(randomBytes(sizeBytes)),
  createdAt: '2026-03-01T12:00:00.000Z',
  ...fields,
});
