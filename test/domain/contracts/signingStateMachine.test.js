import {
  CONTRACT_STATUSES,
  getNextSigningStatus,
  isContractActionAllowed,
  listContractActions,
} from '../../../domain/contracts/signingStateMachine.js';

const PARTY_STATES = ['pending', 'signed', 'rejected'];
const STATE_COMBINATIONS = PARTY_STATES.flatMap((landlord) =>
  PARTY_STATES.map((tenant) => ({ landlord, tenant })),
);

test.each([
  ['sent', 'pending', 'pending', 'sent'],
  ['sent', 'signed', 'pending', 'partially_signed'],
  ['sent', 'pending', 'signed', 'partially_signed'],
  ['sent', 'signed', 'signed', 'signed'],
  ['sent', 'pending', 'rejected', 'rejected'],
  ['sent', 'rejected', 'pending', 'cancelled'],
  ['partially_signed', 'signed', 'signed', 'signed'],
  ['partially_signed', 'signed', 'rejected', 'rejected'],
  ['partially_signed', 'rejected', 'signed', 'cancelled'],
  ['partially_signed', 'pending', 'pending', 'partially_signed'],
])(
  '%s with the landlord %s and the tenant %s gives %s',
  (status, landlord, tenant, expectedStatus) => {
    expect(getNextSigningStatus(status, { landlord, tenant })).toBe(expectedStatus);
  },
);

test.each(['draft', 'signed', 'cancelled', 'rejected'])(
  'no callback changes a %s contract',
  (status) => {
    const nextStatuses = STATE_COMBINATIONS.map((states) => getNextSigningStatus(status, states));
    expect(nextStatuses).toEqual(Array(9).fill(status));
  },
);

test.each([
  ['edit', ['draft']],
  ['send', ['draft']],
  ['signOnPaper', ['draft']],
  ['sign', ['sent', 'partially_signed']],
  ['decline', ['sent', 'partially_signed']],
  ['resendLink', ['sent', 'partially_signed']],
  ['cancel', ['sent', 'partially_signed']],
  ['copyToDraft', ['cancelled', 'rejected']],
  ['delete', ['draft', 'cancelled', 'rejected']],
])('%s is allowed only in %j', (action, expectedStatuses) => {
  expect(CONTRACT_STATUSES.filter((status) => isContractActionAllowed({ status }, action))).toEqual(
    expectedStatuses,
  );
});

test('a paper signature can be undone', () => {
  expect(listContractActions({ status: 'signed', signingMethod: 'paper' })).toEqual([
    'undoPaperSigning',
  ]);
});

test('an e-ID signature is final', () => {
  expect(listContractActions({ status: 'signed', signingMethod: 'eid' })).toEqual([]);
});
