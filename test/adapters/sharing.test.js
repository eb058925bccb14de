import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../../src/adapters/device/sharing.js';
import {
  listFiles,
  resetFileSystem,
  truncateNextWrite,
} from '../support/doubles/expoFileSystem.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const LEASE_FILE = { name: 'Lease.pdf', mime: 'application/pdf', bytes: Uint8Array.of(1, 2, 3) };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  resetFileSystem();
  shareAsync.mockReset();
});

describe('shareFile', () => {
  test('opens the share sheet with the bytes and their MIME type', async () => {
    await sharing.shareFile(LEASE_FILE);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/Lease\.pdf$/), {
      mimeType: 'application/pdf',
      dialogTitle: 'Lease.pdf',
    });
    expect(await getSharedFile().bytes()).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('shares nothing when a full disk truncates the file', async () => {
    truncateNextWrite();
    await expect(sharing.shareFile(LEASE_FILE)).rejects.toThrow('size is 1, expected 3');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['keeps Norwegian letters', 'Årsoppgave-Bjørn.pdf', 'Årsoppgave-Bjørn.pdf'],
    ['replaces path separators', 'Lia 1/2: <A>.pdf', 'Lia-1-2-A-.pdf'],
    ['keeps the extension when truncated', `${'a'.repeat(200)}.pdf`, `${'a'.repeat(81)}.pdf`],
  ])('the file name %s', async (_, name, expectedName) => {
    await sharing.shareFile({ ...LEASE_FILE, name });
    expect(getSharedFile().name).toBe(expectedName);
  });

  test.each([
    [59, ['Lease.pdf', 'Next.pdf']],
    [61, ['Next.pdf']],
  ])('a second share after %i minutes leaves %j', async (minuteCount, expectedNames) => {
    await sharing.shareFile(LEASE_FILE);
    jest.advanceTimersByTime(minuteCount * 60_000);
    await sharing.shareFile({ ...LEASE_FILE, name: 'Next.pdf' });
    expect(listFiles(Paths.cache).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('shareStreamedFile', () => {
  test('shares the chunks in order as one file', async () => {
    await sharing.shareStreamedFile(LEASE_FILE, async (writeChunk) => {
      writeChunk(Uint8Array.of(7, 8));
      writeChunk(Uint8Array.of(9));
    });
    expect(await getSharedFile().bytes()).toEqual(Uint8Array.of(7, 8, 9));
  });

  test('discards a partly written file', async () => {
    const result = sharing.shareStreamedFile(LEASE_FILE, async (writeChunk) => {
      writeChunk(Uint8Array.of(7));
      throw new Error('Download failed');
    });
    await expect(result).rejects.toThrow('Download failed');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(listFiles(Paths.cache)).toEqual([]);
  });
});

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await expect(sharing.shareText('Husk leien')).resolves.toBe('shared');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Husk leien' });
});
