export const en = {
  contracts: {
    title: 'Contracts',
    add: 'Add contract',
    emptyTitle: 'No contracts yet',
    emptyMessage: 'Rent counts as income once its contract is signed.',
    noEndDate: 'no end date',
  },
  contractStatuses: {
    draft: 'Draft',
    sent: 'Sent',
    partially_signed: 'Partially signed',
    signed: 'Signed',
    cancelled: 'Cancelled',
    rejected: 'Rejected',
    expired: 'Expired',
  },
};

export const nb = {
  contracts: {
    title: 'Kontrakter',
    add: 'Ny kontrakt',
    emptyTitle: 'Ingen kontrakter ennå',
    emptyMessage: 'Leien regnes som inntekt når kontrakten er signert.',
    noEndDate: 'ingen sluttdato',
  },
  contractStatuses: {
    draft: 'Utkast',
    sent: 'Sendt',
    partially_signed: 'Delvis signert',
    signed: 'Signert',
    cancelled: 'Avbrutt',
    rejected: 'Avslått',
    expired: 'Utløpt',
  },
};
