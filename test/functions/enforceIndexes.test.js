import { AggregateField } from 'firebase-admin/firestore';

import { queryOwnedDocuments } from '../../functions/common/records.js';
import { db } from '../support/emulator.js';
import './support/inProcess.js';

const queryExpenses = () => queryOwnedDocuments(db, 'expenses', 'user');

test.each([
  ['an equality filter on an exempt field', () => queryExpenses().where('supplier', '==', 'Tryg')],
  ['a range without a composite index', () => queryExpenses().where('houseId', '>', '')],
  ['an order in the wrong direction', () => queryExpenses().orderBy('date', 'desc')],
  [
    'a sum without a composite index',
    () => queryExpenses().aggregate({ total: AggregateField.sum('amount') }),
  ],
])('%s is refused', (_, buildQuery) => {
  expect(buildQuery).toThrow('firestore.indexes.json has no index');
});
