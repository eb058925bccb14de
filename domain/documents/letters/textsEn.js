export const LETTER_TEXTS_EN = {
  sender: 'From',
  recipient: 'To',
  date: 'Date',
  formatClosing: (name) => `Kind regards,\n${name}`,
  indexRise: {
    title: 'Notice of rent adjustment',
    fileName: 'Rent-adjustment',
    formatIntroduction: (rent, day) =>
      `From ${day}, the monthly rent is ${rent}. The adjustment follows the consumer price index of Statistics Norway (SSB).`,
    formatOldRent: (day) => `Monthly rent since ${day}`,
    oldIndex: 'Index when that rent was set',
    newIndex: 'Latest index',
    indexChange: 'Change in the index',
    formatNewRent: (day) => `Monthly rent from ${day}`,
    columns: ['Basis', 'Value'],
    law: 'This notice is given under Tenancy Act (husleieloven) §\u00a04-2. The rent may rise by no more than the index has risen since the rent was last set, no earlier than one year after that rent took effect, and with at least one month’s written notice.',
    action:
      'Please update your standing payment in time. The other terms of the lease stay as they are.',
  },
  settlement: {
    title: 'Deposit settlement',
    fileName: 'Deposit-settlement',
    formatIntroduction: (day) =>
      `This is the settlement of the deposit for the tenancy that began on ${day}.`,
    columns: ['Item', 'Amount'],
    deposit: 'Deposit',
    arrears: 'Unpaid rent',
    damage: 'Damage and cleaning',
    refund: 'Returned to the tenant',
    shortfall: 'Still owed by the tenant',
    formatDamageNote: (note) => `The deduction for damage and cleaning covers:\n${note}`,
    formatAccountNote: (account) =>
      `By signing, the parties ask the bank to pay out deposit account ${account} as set out above. Interest on the account goes to the tenant.`,
    dispute:
      'If you disagree with a deduction, please say so in writing. A dispute can be brought before the Rent Disputes Tribunal (Husleietvistutvalget).',
    signatureDate: 'Place and date',
    landlord: 'Landlord',
    tenant: 'Tenant',
  },
  reminder: {
    formatGreeting: (name) => `Hello ${name},`,
    formatClaim: ({ amount, home, period }) =>
      `By my records, ${amount} of the rent for ${home} is unpaid (${period}).`,
    formatRequest: (account) =>
      `Please pay${account ? ` to account ${account}` : ''} as soon as you can. If you have already paid, let me know.`,
  },
};
