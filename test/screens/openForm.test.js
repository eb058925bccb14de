import { act, screen } from '@testing-library/react-native';

import { buildBooks, buildExpense } from '../support/books.js';
import { USER } from '../support/doubles/memoryBackend.js';
import {
  advanceTime,
  createScreenAdapters,
  fillField,
  pressButton,
  renderApp,
} from '../support/phone/renderApp.js';

describe('an open form whose record another device edits', () => {
  const expense = buildExpense({ amount: 100_00 });
  let adapters;

  const editOnOtherDevice = async (fields) => {
    const entry = {
      collection: 'expenses',
      id: expense.id,
      houseId: expense.houseId,
      baseRevision: 1,
      operationIds: ['other-device'],
      fields: { ...expense, ...fields },
      removedFields: [],
    };
    await adapters.database.commitEntries(USER.id, [entry]);
    // A reconnection pulls every collection.
    await act(async () => adapters.connectivity.setOnline(false));
    await act(async () => adapters.connectivity.setOnline(true));
    await advanceTime(100);
  };

  beforeEach(async () => {
    adapters = createScreenAdapters({ books: buildBooks({ expenses: [expense] }) });
    await renderApp(`expense/${expense.id}`, adapters);
    await fillField('Supplier', 'Maxbo');
    await editOnOtherDevice({ amount: 300_00 });
  });

  test('keeps what was typed', () => {
    expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Maxbo');
  });

  test('does not undo the other edit on save', async () => {
    await pressButton('Save');
    expect(adapters.database.listDocuments('expenses')).toMatchObject([
      { supplier: 'Maxbo', amount: 300_00, revision: 3 },
    ]);
  });
});
