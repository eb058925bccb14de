import { addMonths, getMonth } from '../../domain/days.js';
import {
  buildBooks,
  buildContract,
  buildEndChange,
  buildOtherIncome,
  buildPayment,
} from '../support/books.js';
import { createLandlord, listRecords } from '../support/emulator.js';
import { TODAY } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { openHouse, saveForm } from './support/recordSteps.js';
import { changeEndDate, changeRent } from './support/tenancySteps.js';

const signInAtTenancy = async (app, contract, otherBooks) => {
  const landlord = await createLandlord(buildBooks({ contracts: [contract], ...otherBooks }));
  const path = `/houses/${landlord.houseId}/tenancy/${landlord.mapId(contract.id)}`;
  await app.signIn(landlord.email, path);
  return { ...landlord, path };
};

const listPaymentAmounts = async (landlord, kind) =>
  (await listRecords(landlord, 'payments'))
    .filter((payment) => payment.kind === kind)
    .map(({ amount }) => amount);

test('a tenant extends and then leaves early, and undoing that restores the extension', async ({
  app,
}) => {
  await signInAtTenancy(app, buildContract());
  await changeEndDate(app, 'Extend', '2027-12-31');
  await app.tapButton('End tenancy');
  await app.fillFields({ 'Date of notice': '2026-11-10' });
  await saveForm(app);
  await app.page.reload();
  await expect(app.getFigure('tenancy-period')).toHaveText('1 Jan 2026 – 28 Feb 2027');

  await app.getRow('Moving out').click();
  await app.tapButton('Undo change');
  await app.answerDialog('Delete');
  await expect(app.getFigure('tenancy-period')).toHaveText('1 Jan 2026 – 31 Dec 2027');
});

test('a change outside the tenancy gets a field error', async ({ app }) => {
  await signInAtTenancy(app, buildContract());
  await app.tapButton('Change rent');
  await app.fillFields({ 'New monthly rent': '11000', 'Applies from': '2027-01-01' });
  await app.tapButton('Save');
  await expect(app.getText('The date cannot be after the tenancy ends.')).toBeVisible();
  await app.goBack();
  await app.answerDialog('Discard');

  await app.tapButton('End tenancy');
  await app.fillFields({ 'Last day of rent': '2025-12-31' });
  await app.tapButton('Save');
  await expect(app.getText('The date cannot be before the tenancy starts.')).toBeVisible();
});

test('an index rise gives a notice letter and the new rent', async ({ app }) => {
  const contract = buildContract({
    startDate: '2025-03-01',
    endDate: null,
    monthlyRent: 12_000_00,
  });
  const landlord = await signInAtTenancy(app, contract);
  await app.tapButton('Index rise');
  await app.fillFields({
    'Index when the rent was last set': '100',
    'Latest index': '103,0',
    'Date of notice': '2026-01-20',
    'Applies from': '2026-03-01',
  });
  await expect(app.getText('Earliest lawful date: 1 March 2026.')).toBeVisible();
  await app.tapButton('Save and view letter');

  await expect(app.getByRole('region', 'PDF document')).toContainText(
    'Fra 1. mars 2026 er månedsleien 12 360 kr.',
  );
  expect((await app.downloadFile('Share')).name).toBe('Indeksregulering-2026-01-20.pdf');
  await app.goBack();
  await expect(app.getFigure('tenancy-rent')).toHaveText('12,360 kr');
  await expect
    .poll(() => listRecords(landlord, 'tenancyChanges'))
    .toMatchObject([{ monthlyRent: 12_360_00, indexRise: { oldIndex: 100, newIndex: 103 } }]);
});

test('a lease is extended with no end date', async ({ app }) => {
  const landlord = await signInAtTenancy(app, buildContract());
  await app.tapButton('Extend');
  await app.getByRole('switch', 'No end date').click();
  await saveForm(app);

  await expect(app.getFigure('tenancy-period')).toHaveText('1 Jan 2026 – no end date');
  await expect.poll(() => listRecords(landlord, 'tenancyChanges')).toMatchObject([{ date: null }]);
});

test('a double tap on Mark paid records one month, and Undo removes it', async ({ app }) => {
  const landlord = await signInAtTenancy(app, buildContract());
  await app.getButton('Mark paid').dblclick({ delay: 100 });
  await expect(app.getButton('Mark paid')).toBeEnabled();
  await expect(app.getFigure('rent-paid')).toHaveText('10,000 kr');
  await expect.poll(() => listPaymentAmounts(landlord, 'payment')).toEqual([10_000_00]);

  await app.tapButton('Undo');
  await expect.poll(() => listPaymentAmounts(landlord, 'payment')).toEqual([]);
});

test('rent that was undone can be marked as paid up to today', async ({ app }) => {
  const landlord = await signInAtTenancy(app, buildContract());
  await app.tapButton('Mark paid');
  await app.tapButton('Undo');
  await expect(app.getButton('Undo')).toBeHidden();
  await app.tapButton('Paid up to today');
  await app.answerDialog('Mark as paid');

  await expect(app.getFigure('rent-owed')).toHaveText('0 kr');
  await expect.poll(() => listPaymentAmounts(landlord, 'payment')).toHaveLength(12);
});

test('a reminder names what is left after a part payment', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInAtTenancy(app, buildContract({ endDate: '2026-01-31', terms: { language: 'en' } }));
  await app.tapButton('Add payment');
  await app.fillFields({ Amount: '4000' });
  await saveForm(app);
  await app.tapButton('Send reminder');
  await app.answerDialog('Share');

  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/6,000\skr of the rent for Storgata 1, 0155 Oslo is unpaid \(January 2026\)/);
});

test('a write-off is an expense that opens from Finances', async ({ app }) => {
  await signInAtTenancy(app, buildContract());
  await app.tapButton('Write off');
  await app.fillFields({ Amount: '7000', Date: '2026-12-31' });
  await saveForm(app);

  await app.page.goto('/finances/2026?kind=expense');
  await expect(app.getFigure('lines-total')).toHaveText('7,000 kr');
  await app.getRow('Ola Hansen').click();
  await expect(app.getField('Amount')).toHaveValue('7 000');
});

test('a payment of rent that was written off reduces the write-off', async ({ app }) => {
  const contract = buildContract({ endDate: '2026-01-31' });
  const payments = [buildPayment(contract, { kind: 'write_off', date: '2026-06-01' })];
  const landlord = await signInAtTenancy(app, contract, { payments });
  await app.tapButton('Add payment');
  await app.fillFields({ Amount: '4000' });
  await saveForm(app);

  await expect.poll(() => listPaymentAmounts(landlord, 'write_off')).toEqual([6_000_00]);
});

test('other income opens from Finances and can be edited', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildBooks({ otherIncomes: [buildOtherIncome()] }), '/finances/2026');
  await app.getRow('Electricity passed on').click();
  await app.fillFields({ Amount: '650' });
  await saveForm(app);
  await expect(app.getFigure('lines-total')).toHaveText('650 kr');
});

test.describe('a deposit of 36,000 with 12,360 of rent unpaid', () => {
  const contract = buildContract({ monthlyRent: 12_360_00, deposit: 36_000_00 });
  const otherBooks = {
    tenancyChanges: [buildEndChange(contract, { date: '2026-05-31' })],
    payments: [buildPayment(contract, { date: '2026-04-01', amount: 49_440_00 })],
  };

  const settleDeposit = async (app) => {
    await app.tapButton('Settle deposit');
    await app.fillFields({ 'Damage and cleaning': '2500', 'Describe the damage': 'Broken door' });
    await expect(app.getFigure('settlement-result')).toHaveText('21,140 kr');
    await saveForm(app, 'Save and view letter');
  };

  test('returns 21,140 after 2,500 of damage, and counts once when settled twice', async ({
    app,
  }) => {
    const landlord = await signInAtTenancy(app, contract, otherBooks);
    await settleDeposit(app);
    await app.goBack();
    await settleDeposit(app);
    await expect(app.getByRole('region', 'PDF document')).toContainText('21 140 kr');
    await app.goBack();

    await expect(app.getFigure('rent-paid')).toHaveText('61,800 kr');
    await expect.poll(() => listPaymentAmounts(landlord, 'from_deposit')).toEqual([12_360_00]);
    await expect(app.getRow('Deposit settled')).not.toContainText('Not synced');
    await app.page.goto('/finances?year=2026');
    await expect(app.getFigure('total-income')).toHaveText('61,800 kr');
  });

  test('counts once when two devices settle it', async ({ app, openOtherDevice }) => {
    const landlord = await signInAtTenancy(app, contract, otherBooks);
    await app.setServerReachable(false);
    await settleDeposit(app);
    const otherApp = await openOtherDevice();
    await otherApp.signIn(landlord.email, landlord.path);
    await settleDeposit(otherApp);
    await expect.poll(() => listPaymentAmounts(landlord, 'from_deposit')).toHaveLength(1);

    await app.setServerReachable(true);
    await app.page.goto(landlord.path);
    await expect(app.getRow('From the deposit')).not.toContainText('Not synced');
    expect(await listPaymentAmounts(landlord, 'from_deposit')).toEqual([12_360_00]);
  });

  test('leaves the rent owed again when the settlement is deleted', async ({ app }) => {
    await signInAtTenancy(app, contract, otherBooks);
    await settleDeposit(app);
    await app.goBack();
    await app.getRow('From the deposit').click();
    await app.tapButton('Delete settlement');
    await app.answerDialog('Delete');

    await expect(app.getFigure('rent-owed')).toHaveText('12,360 kr');
    await expect(app.getRow('Deposit settled')).toBeHidden();
  });
});

test('Houses lists what there is to do', async ({ app, signInWithBooks }) => {
  const startDate = `${getMonth(addMonths(TODAY, -1))}-01`;
  const buildLease = (tenantName, fields) =>
    buildContract({ tenantName, startDate, endDate: null, ...fields });
  const lateLease = buildLease('Ola Hansen');
  const contracts = [
    lateLease,
    buildLease('Anna Berg', { status: 'sent' }),
    buildLease('Per Dahl', { endDate: addMonths(TODAY, 2) }),
    buildLease('Liv Moe', { startDate: '2024-01-01' }),
  ];
  const payments = [buildPayment(lateLease, { date: startDate })];
  await signInWithBooks(buildBooks({ contracts, payments }));

  await expect(app.getRow('Late rent')).toContainText(/Ola Hansen.*10,000\skr/);
  await expect(app.getRow('Signature waiting')).toContainText('Anna Berg');
  await expect(app.getRow('Lease ends soon')).toContainText('Per Dahl');
  await expect(app.getRow('Index rise possible')).toContainText('Liv Moe');
});

test('a snoozed index rise stays hidden after a reload', async ({ app, signInWithBooks }) => {
  const contracts = ['Liv Moe', 'Per Dahl'].map((tenantName) =>
    buildContract({ tenantName, startDate: '2024-01-01', endDate: null }),
  );
  await signInWithBooks(buildBooks({ contracts }));
  await app.tapButton('Hide the index rise for Liv Moe for a year');
  await expect(app.getText('Hidden for a year')).toBeVisible();
  await app.page.reload();

  await expect(app.getRow('Index rise possible')).toHaveText([/Per Dahl/]);
});

test('a waiting signature opens the signing status', async ({ app, signInWithBooks }) => {
  await signInWithBooks(buildBooks({ contracts: [buildContract({ status: 'sent' })] }));
  await app.getRow('Signature waiting').click();
  await expect(app.getByRole('heading', 'Signing status')).toBeVisible();
});

test('a change, a payment and other income made offline sync later', async ({
  app,
  signInWithBooks,
}) => {
  const landlord = await signInWithBooks(buildBooks({ contracts: [buildContract()] }));
  await openHouse(app);
  await app.setOffline(true);
  await app.getRow('Ola Hansen').click();
  await changeRent(app, { monthlyRent: '11000', date: '2026-07-01' });
  await app.tapButton('Mark paid');
  await expect(app.getRow('New rent')).toContainText('Not synced');
  await expect(app.getRow(/Payment10,000/)).toContainText('Not synced');
  await app.goBack();
  await app.getRow('Other income').click();
  await app.tapButton('Add income');
  await app.fillFields({ Amount: '850', Description: 'Electricity' });
  await saveForm(app);
  await expect(app.getRow('Electricity')).toContainText('Not synced');

  await app.setOffline(false);
  await expect(app.getRow('Electricity')).not.toContainText('Not synced');
  expect(await listRecords(landlord, 'otherIncomes')).toMatchObject([{ amount: 850_00 }]);
  expect(await listPaymentAmounts(landlord, 'payment')).toEqual([10_000_00]);
  expect(await listRecords(landlord, 'tenancyChanges')).toMatchObject([
    { monthlyRent: 11_000_00, createdAt: expect.any(String) },
  ]);
});
