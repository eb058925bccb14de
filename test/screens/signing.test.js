import { fireEventAsync, screen } from '@testing-library/react-native';

import { createId } from '../support/books.js';
import { USER } from '../support/doubles/memoryBackend.js';
import {
  createScreenAdapters,
  fillField,
  pressButton,
  renderApp,
} from '../support/phone/renderApp.js';
import { DRAFT_CONTRACT, HOUSE, SENT_CONTRACT } from '../support/phone/screenBooks.js';

const LANDLORD_URL = 'https://eid.example.com/landlord';

const queryWebView = () => screen.UNSAFE_queryByType('WebView');

const openLandlordSigning = async () => {
  const getSigningStatus = () => ({ landlordUrl: LANDLORD_URL, link: null });
  const adapters = createScreenAdapters({ callables: { getSigningStatus } });
  await renderApp(`contracts/${SENT_CONTRACT.id}/signing`, adapters);
  await pressButton('Sign as landlord');
  return adapters;
};

const storeLandlordSignature = ({ database }) => {
  const fields = {
    houseId: HOUSE.id,
    contractId: SENT_CONTRACT.id,
    party: 'landlord',
    state: 'signed',
    signedAt: '2027-03-15T11:00:00Z',
    verifiedName: 'Kari Nordmann',
  };
  return database.commitEntries(USER.id, [
    { collection: 'signatures', id: createId(), fields, baseRevision: 0 },
  ]);
};

test("the WebView loads the landlord's URL", async () => {
  await openLandlordSigning();
  expect(queryWebView()).toHaveProp('source', { uri: LANDLORD_URL });
});

test('a page load leaves the WebView open while the server has no signature', async () => {
  await openLandlordSigning();
  await fireEventAsync(queryWebView(), 'load');
  expect(queryWebView()).toBeOnTheScreen();
});

test('a page load returns to the status once the server has the signature', async () => {
  await storeLandlordSignature(await openLandlordSigning());
  await fireEventAsync(queryWebView(), 'load');
  expect(queryWebView()).toBeNull();
  expect(screen.getByText('15 Mar 2027 12:00')).toBeVisible();
});

test('a page that fails to load can be retried', async () => {
  await openLandlordSigning();
  await fireEventAsync(queryWebView(), 'error');
  await pressButton('Retry');
  expect(queryWebView()).toBeOnTheScreen();
});

test('Send passes the revision of an edit that it has just saved', async () => {
  const callables = { getSigningSetup: () => ({ isSetUp: true }), createSigningOrder: jest.fn() };
  await renderApp(
    `houses/${HOUSE.id}/contract/${DRAFT_CONTRACT.id}`,
    createScreenAdapters({ callables }),
  );
  await fillField('Monthly rent', '12 345');
  await pressButton('Send for signing');
  await pressButton('Send to tenant');
  expect(callables.createSigningOrder.mock.calls).toMatchObject([
    [{ contractId: DRAFT_CONTRACT.id, revision: 2 }],
  ]);
});

test('a PDF above 10 MB is refused with advice', async () => {
  await renderApp(`contracts/${DRAFT_CONTRACT.id}/signing`, {
    ...createScreenAdapters({ callables: { getSigningSetup: () => ({ isSetUp: true }) } }),
    pdfRenderer: { renderPdf: async () => new Uint8Array(10 * 1024 * 1024 + 1) },
  });
  await pressButton('Send to tenant');
  expect(screen.getByText(/larger than 10 MB. Remove some photos/)).toBeVisible();
});
