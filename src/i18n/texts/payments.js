export const en = {
  payments: {
    title: 'Payments',
    all: 'All {{count}} payments',
    due: 'Due',
    paid: 'Paid',
    markPaid: 'Mark paid',
    owed: 'Owed',
    writtenOff: 'Written off',
    credit: 'In credit',
    dueOn: '{{amount}} due {{day}}',
    nothingOwed: 'No rent is owed',
    untrackedNote:
      'Recording payments is optional, since tax follows the rent earned. Once you start, Houses shows when rent is late.',
    recorded: '{{amount}} marked as paid.',
    undo: 'Undo',
    allPaid: 'Paid up to today',
    allPaidTitle: 'Is all rent paid up to today?',
    allPaidMessage_one: '{{amount}} is marked as paid on its due date.',
    allPaidMessage_other:
      '{{count}} months, {{amount}} in all, are marked as paid on their due dates.',
    allPaidConfirm: 'Mark as paid',
    add: 'Add payment',
    writeOff: 'Write off',
    excessWriteOff:
      '{{amount}} of what you wrote off is no longer unpaid. Reduce the write-off, or you deduct too much.',
    sendReminder: 'Send reminder',
    reminderTitle: 'Reminder',
    reminderCopied: 'Copied. Paste it into a message.',
    kind: 'Type',
    paymentHint:
      'Any amount. It settles the oldest month first. The rent is already counted as income.',
    writeOffHint: 'For rent that is lost for good. It is deducted as a cost on its date.',
    writeOffNote:
      'You have written off {{amount}}. If this pays or removes some of that rent, the write-off is reduced to match.',
    owedHint: '{{name}} owes {{amount}}.',
    delete: 'Delete entry',
    deleteMessage: 'The rent that it settled is owed again.',
  },
  paymentKinds: { payment: 'Payment', from_deposit: 'From the deposit', write_off: 'Write-off' },
  monthStatuses: {
    settled: 'Settled',
    late: 'Late',
    notDue: 'Not due yet',
    notRecorded: 'Not recorded',
  },
  otherIncome: {
    title: 'Other income',
    examples: 'Such as electricity passed on, or parking',
    entryCount_one: '1 entry',
    entryCount_other: '{{count}} entries',
    emptyTitle: 'No other income yet',
    emptyMessage:
      'Add what tenants pay on top of the rent, such as electricity. The rent itself is already counted.',
    add: 'Add income',
    text: 'Description',
    delete: 'Delete income',
  },
  validation: {
    writeOffAboveOwed:
      'You can only write off rent that was owed on that date and is still unpaid.',
  },
};

export const nb = {
  payments: {
    title: 'Betalinger',
    all: 'Alle {{count}} betalinger',
    due: 'Leie',
    paid: 'Betalt',
    markPaid: 'Merk betalt',
    owed: 'Utestående',
    writtenOff: 'Tapsført',
    credit: 'Til gode',
    dueOn: '{{amount}}, forfall {{day}}',
    nothingOwed: 'Ingen utestående leie',
    untrackedNote:
      'Det er frivillig å føre betalinger, for skatten følger opptjent leie. Når du har begynt, ser du under Boliger om leien er forsinket.',
    recorded: '{{amount}} er merket som betalt.',
    undo: 'Angre',
    allPaid: 'Alt er betalt',
    allPaidTitle: 'Er all leie betalt frem til i dag?',
    allPaidMessage_one: '{{amount}} merkes som betalt på forfallsdagen.',
    allPaidMessage_other:
      '{{count}} måneder, til sammen {{amount}}, merkes som betalt på forfallsdagen.',
    allPaidConfirm: 'Merk som betalt',
    add: 'Ny betaling',
    writeOff: 'Tapsfør',
    excessWriteOff:
      '{{amount}} av det du har tapsført, står ikke lenger ubetalt. Reduser tapsføringen, ellers får du for stort fradrag.',
    sendReminder: 'Send påminnelse',
    reminderTitle: 'Påminnelse',
    reminderCopied: 'Kopiert. Lim den inn i en melding.',
    kind: 'Type',
    paymentHint:
      'Valgfritt beløp. Det dekker den eldste måneden først. Leien er allerede ført som inntekt.',
    writeOffHint: 'For leie som er endelig tapt. Den trekkes fra som kostnad på denne datoen.',
    writeOffNote:
      'Du har tapsført {{amount}}. Blir noe av den leien betalt eller borte med dette, reduseres tapsføringen tilsvarende.',
    owedHint: '{{name}} skylder {{amount}}.',
    delete: 'Slett føringen',
    deleteMessage: 'Leien den dekket, står igjen som ubetalt.',
  },
  paymentKinds: { payment: 'Betaling', from_deposit: 'Fra depositumet', write_off: 'Tapsføring' },
  monthStatuses: {
    settled: 'Gjort opp',
    late: 'Forsinket',
    notDue: 'Ikke forfalt',
    notRecorded: 'Ikke ført',
  },
  otherIncome: {
    title: 'Andre inntekter',
    examples: 'For eksempel viderefakturert strøm eller parkering',
    entryCount_one: '1 føring',
    entryCount_other: '{{count}} føringer',
    emptyTitle: 'Ingen andre inntekter ennå',
    emptyMessage:
      'Her fører du det leietakerne betaler i tillegg til leien, for eksempel strøm. Selve leien er allerede med.',
    add: 'Ny inntekt',
    text: 'Beskrivelse',
    delete: 'Slett inntekt',
  },
  validation: {
    writeOffAboveOwed:
      'Du kan bare tapsføre leie som var forfalt på denne datoen og fortsatt er ubetalt.',
  },
};
