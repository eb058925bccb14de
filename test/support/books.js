// Builders of valid records. Each takes the fields that differ from its defaults. Amounts are in
// øre, written with a separator before the øre: 10_000_00 is 10,000 kroner.
import { randomUUID } from 'node:crypto';

import { normalizeBooks } from '../../domain/collections.js';
import { createFileKey } from '../../domain/files.js';

export const createId = () => randomUUID();

/** The default house: buildBooks contains it, and every other builder refers to it. */
export const HOUSE_ID = '00000000-0000-4000-8000-000000000001';

const createRecordBuilder = (defaults) => (fields) => ({
  id: createId(),
  houseId: HOUSE_ID,
  ...defaults,
  ...fields,
});

export const buildProfile = (fields) => ({
  name: 'Kari Nordmann',
  taxId: '10915596784',
  taxRate: 0.22,
  ...fields,
});

/** Pass `id: createId()` for any house other than the default one. */
export const buildHouse = (fields) => ({
  id: HOUSE_ID,
  name: 'Storgata 1',
  address: 'Storgata 1, 0155 Oslo',
  unitType: 'apartment',
  ...fields,
});

export const buildContract = createRecordBuilder({
  tenantName: 'Ola Hansen',
  tenantEmail: 'ola@example.com',
  startDate: '2026-01-01',
  endDate: '2026-12-31',
  monthlyRent: 10_000_00,
  deposit: 30_000_00,
  depositType: 'cash',
  status: 'signed',
});

const buildUnpricedStay = createRecordBuilder({
  guestName: 'Anna Berg',
  startDate: '2026-07-01',
  endDate: '2026-07-08',
  deposit: 0,
});

/** The stay has a `totalPrice` unless `fields` has a `monthlyRent`. */
export const buildStay = (fields = {}) =>
  buildUnpricedStay('monthlyRent' in fields ? fields : { totalPrice: 7_000_00, ...fields });

export const buildExpense = createRecordBuilder({
  category: 'maintenance',
  supplier: 'Rørlegger AS',
  amount: 1_000_00,
  date: '2026-03-01',
});

export const buildRecurringRule = createRecordBuilder({
  template: { category: 'electricity', supplier: 'Strøm AS', amount: 500_00 },
  frequency: 'monthly',
  startDate: '2026-01-01',
});

export const buildDepreciationItem = createRecordBuilder({
  name: 'Sofa',
  cost: 30_000_00,
  purchaseDate: '2026-01-15',
  lifetimeYears: 10,
});

export const buildOtherIncome = createRecordBuilder({
  text: 'Electricity passed on',
  date: '2026-03-01',
  amount: 500_00,
});

const createContractRecordBuilder = (defaults) => (contract, fields) =>
  createRecordBuilder(defaults)({ houseId: contract.houseId, contractId: contract.id, ...fields });

export const buildRentChange = createContractRecordBuilder({
  kind: 'rent',
  date: '2026-07-01',
  monthlyRent: 11_000_00,
});

export const buildEndChange = createContractRecordBuilder({ kind: 'end', date: '2026-05-31' });

export const buildSettlement = createContractRecordBuilder({
  kind: 'settlement',
  date: '2026-06-10',
  arrears: 0,
  damage: 0,
});

export const buildPayment = createContractRecordBuilder({
  kind: 'payment',
  date: '2026-01-01',
  amount: 10_000_00,
});

/** A receipt for `owner`, an expense unless `fields` has another `ownerType`. */
export const buildAttachment = (owner, { id = createId(), ...fields } = {}) => ({
  id,
  houseId: owner.houseId,
  ownerType: 'expense',
  ownerId: owner.id,
  kind: 'receipt',
  name: 'receipt.jpg',
  fileKey: createFileKey(owner.houseId, id),
  mime: 'image/jpeg',
  sizeBytes: 1000,
  createdAt: '2026-03-01T12:00:00.000Z',
  ...fields,
});

export const buildBooks = (fields) =>
  normalizeBooks({ format: 1, profile: buildProfile(), houses: [buildHouse()], ...fields });
