import { once } from 'node:events';
import { createServer } from 'node:http';

import { getOrigin, HOST } from '../../dev/settings.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { renderWithPdfMake } from '../../domain/documents/renderWithPdfMake.js';
import { computeSha256 } from '../../functions/common/hash.js';
import { createId } from './books.js';

const RETURN_URLS = {
  landlord: 'https://example.com/landlord-return',
  tenant: 'https://example.com/tenant-return',
};

/**
 * The tests that every adapter of the signing port must pass. `sign(url)` and `decline(url)` act as
 * a signer at the provider, and resolve to the URL that the signer is returned to.
 * `getPublicOrigin(localOrigin)` gives the origin at which the provider reaches this process.
 */
export const describeSigningAdapter = (
  name,
  { signing, sign, decline, getPublicOrigin = (localOrigin) => localOrigin },
) =>
  describe(`${name} as a signing adapter`, () => {
    const callbackPaths = [];
    const callbackServer = createServer((request, response) => {
      callbackPaths.push(request.url);
      response.setHeader('connection', 'close').end();
    });
    let callbackOrigin;
    let contract;
    let order;

    const getParties = async () => (await signing.getStatus(order.orderId)).parties;

    beforeAll(async () => {
      await once(callbackServer.listen(0, HOST), 'listening');
      callbackOrigin = await getPublicOrigin(getOrigin(callbackServer.address().port));
    });

    afterAll(() => once(callbackServer.close(), 'close'));

    beforeEach(async () => {
      const id = createId();
      const bytes = Buffer.from(await renderWithPdfMake({ title: id, language: 'nb', blocks: [] }));
      contract = {
        id,
        language: 'nb',
        document: { name: 'Leiekontrakt.pdf', bytes, sha256: computeSha256(bytes) },
        landlord: {
          name: 'Kari Nordmann',
          email: 'kari@example.com',
          returnUrl: RETURN_URLS.landlord,
        },
        tenant: { name: 'Ola Hansen', email: 'ola@example.com', returnUrl: RETURN_URLS.tenant },
        callbackUrl: `${callbackOrigin}/callback?contractId=${id}`,
      };
      order = await signing.createOrder(contract);
    });

    test("a new order has the document's hash and two pending parties", async () => {
      expect(await signing.getStatus(order.orderId)).toMatchObject({
        documentSha256: contract.document.sha256,
        parties: { landlord: { state: 'pending' }, tenant: { state: 'pending' } },
      });
    });

    test.each(['orderId', 'landlordUrl', 'tenantUrl'])(
      'a second order for the same contract has its own %s',
      async (field) => {
        expect((await signing.createOrder(contract))[field]).not.toBe(order[field]);
      },
    );

    test('getStatus rejects for an unknown order', async () => {
      await expect(signing.getStatus(createId())).rejects.toThrow();
    });

    describe.each([
      ['landlord', 'tenant'],
      ['tenant', 'landlord'],
    ])("the %s's URL", (party, otherParty) => {
      const getUrl = () => order[`${party}Url`];

      test('records a signature with its time and verified name', async () => {
        await sign(getUrl());
        expect((await getParties())[party]).toEqual({
          state: 'signed',
          signedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/),
          verifiedName: expect.stringMatching(/\S/),
        });
      });

      test('does not sign for the other party', async () => {
        await sign(getUrl());
        expect((await getParties())[otherParty].state).toBe('pending');
      });

      test('records a decline', async () => {
        await decline(getUrl());
        expect((await getParties())[party].state).toBe('rejected');
      });

      test('returns the signer to their returnUrl', async () => {
        expect(await sign(getUrl())).toContain(RETURN_URLS[party]);
      });

      test('causes a callback', async () => {
        await sign(getUrl());
        const path = await waitUntil(() => callbackPaths.find((url) => url.includes(contract.id)));
        expect(path).toContain(`/callback?contractId=${contract.id}`);
      });
    });

    if (signing.cancelOrder) {
      test('a cancelled order accepts no signature', async () => {
        await signing.cancelOrder(order.orderId);
        await sign(order.tenantUrl);
        expect((await getParties()).tenant.state).toBe('pending');
      });
    }
  });
