import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnpaidMonths } from '../../domain/tenancy/ledger';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';
import { useFormat } from './useFormat';

// A save finishes between the two taps of a double tap, and the button then offers the next month.
const DOUBLE_TAP_TIMEOUT_MS = 600;

/** The shortcuts that record rent. `undo` deletes `lastPayments`, which the latest one recorded. */
export const useMarkPaid = ({ contract, books, ledger, today }) => {
  const { t } = useTranslation();
  const { tenancies } = useServices();
  const { confirm } = useDialog();
  const { formatMoney } = useFormat();
  const [lastPaymentIds, setLastPaymentIds] = useState([]);
  const lastPayments = books.payments.filter(({ id }) => lastPaymentIds.includes(id));

  const markMonthPaid = useAction(async (month) => {
    setLastPaymentIds(await tenancies.markMonthsPaid(contract, [{ ...month, date: today }]));
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  });

  const markAllPaid = useAction(async () => {
    const months = listUnpaidMonths(ledger)
      .filter(({ isDue }) => isDue)
      .map((month) => ({ ...month, date: month.dueDate }));
    const isConfirmed = await confirm({
      title: t('payments.allPaidTitle'),
      message: t('payments.allPaidMessage', {
        count: months.length,
        amount: formatMoney(ledger.owed),
      }),
      label: t('payments.allPaidConfirm'),
    });
    if (isConfirmed) setLastPaymentIds(await tenancies.markMonthsPaid(contract, months));
  });

  const undo = useAction(() => tenancies.deletePayments(lastPayments));

  return { markMonthPaid, markAllPaid, undo, lastPayments };
};
