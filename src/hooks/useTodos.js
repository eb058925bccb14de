import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSnoozed, listTodos } from '../../domain/tenancy/todos';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../utils/toast';
import { useAction } from './useAction';
import { useAsyncValue } from './useAsyncValue';
import { useBooks, useToday } from './useBooks';

/** Returns the `todos` that are not snoozed on this device, and the action `snooze.run(todo)`. */
export const useTodos = () => {
  const { t } = useTranslation();
  const { snoozes } = useServices();
  const { contracts, tenancyChanges, payments } = useBooks();
  const today = useToday();
  const { value: storedSnoozeDays } = useAsyncValue(snoozes.loadSnoozeDays);
  const [updatedSnoozeDays, setUpdatedSnoozeDays] = useState(null);
  const snoozeDays = updatedSnoozeDays ?? storedSnoozeDays ?? {};

  const allTodos = useMemo(
    () => listTodos({ contracts, tenancyChanges, payments }, today),
    [contracts, tenancyChanges, payments, today],
  );
  const snooze = useAction(async ({ contract }) => {
    setUpdatedSnoozeDays(await snoozes.saveSnoozeDay(contract.id, today));
    showToast(t('todos.snoozed'));
  });

  return { todos: allTodos.filter((todo) => !isSnoozed(todo, snoozeDays, today)), snooze };
};
