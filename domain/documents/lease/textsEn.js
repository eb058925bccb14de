export const LEASE_TEXTS_EN = {
  title: 'Residential lease',
  fileName: 'Lease',
  signedFileName: 'Signed-lease',
  landlord: 'Landlord',
  tenant: 'Tenant',
  parties: { heading: 'The parties' },
  home: {
    heading: 'The home',
    name: 'Home',
    address: 'Address',
    unitType: 'Type of home',
    unitTypes: { apartment: 'Apartment', house: 'House', room: 'Room', cabin: 'Cabin' },
    formatDescription: (description) => `Description of the home:\n${description}`,
    handover:
      'The home is let as a residence. It must be tidy, clean and in ordinary good condition when the tenant takes it over.',
    photos: 'The photos in the appendix show the condition of the home and are part of this lease.',
  },
  term: {
    heading: 'Term',
    startDate: 'First day',
    endDate: 'Last day',
    noEndDate: 'No end date',
    openEnded: 'The tenancy has no fixed term and runs until either party ends it by notice.',
    fixed:
      'The tenancy is for a fixed term and ends without notice when the term is over. If the tenant stays for more than three months after that, and the landlord has not asked the tenant in writing to move out, the tenancy continues with no end date (Tenancy Act §\u00a09-2).',
    landlordLivesInHouse:
      'The home is a loft or basement flat in a detached house, or one of the homes in a two-family house, and the landlord lives in the same house. The minimum term by law is therefore one year (Tenancy Act §\u00a09-3).',
    formatReason: (reason) =>
      `The landlord gives this reason for limiting the term (Tenancy Act §\u00a09-3):\n${reason}`,
  },
  notice: {
    heading: 'Notice',
    canEndEarly: 'Either party may end this lease by notice during the term.',
    cannotEndEarly:
      'This lease cannot be ended by notice during the agreed term (Tenancy Act §\u00a09-2).',
    formatPeriod: (monthCount) =>
      `The notice period is ${monthCount === 1 ? 'one month' : `${monthCount} months`}, counted from the end of the calendar month in which the notice is received.`,
    landlordNotice:
      'Notice from the landlord must be in writing. Except where the Act says otherwise, it must give a valid reason, state that the tenant may object in writing within one month, and explain what follows if the tenant does not (Tenancy Act §§\u00a09-5, 9-7 and 9-8).',
  },
  rent: {
    heading: 'Rent',
    monthlyRent: 'Monthly rent',
    dueDay: 'Due',
    formatDueDay: (dueDay) => `On day ${dueDay} of each month`,
    account: 'Paid to account',
    payment:
      'Rent is paid for one calendar month at a time and is due in the month it covers, but not before the tenancy begins. Rent for part of a month is calculated by the day. The landlord may charge statutory interest on late payments.',
    noAccount: 'The landlord will give the account number in writing before the first rent is due.',
  },
  included: {
    heading: 'What the rent covers',
    items: {
      electricity: 'electricity',
      heating: 'heating',
      internet: 'internet',
      tv: 'TV',
      furniture: 'furniture',
      appliances: 'household appliances',
      parking: 'parking',
      storage: 'a storage room',
    },
    conjunction: 'and',
    base: 'The rent covers the use of the home. The landlord pays municipal fees, common costs and insurance of the building.',
    formatItems: (itemList) => `The rent also covers ${itemList}.`,
    electricityExcluded: 'Electricity is not included. The tenant pays for their own use.',
  },
  indexRises: {
    heading: 'Changes to the rent',
    allowed:
      'Either party may require the rent to be changed, but by no more than the consumer price index has changed since the rent was last set. A change needs at least one month’s written notice and can apply no earlier than one year after the previous rent took effect (Tenancy Act §\u00a04-2).',
    waived: 'The landlord waives the right to raise the rent by the consumer price index.',
    marketRent:
      'Once the tenancy has lasted at least two and a half years, either party may require the rent to be adjusted to the prevailing rent for similar homes, on the conditions in Tenancy Act §\u00a04-3.',
  },
  deposit: {
    heading: 'Deposit',
    amount: 'Amount',
    account: 'Deposit account',
    none: 'No deposit has been agreed.',
    purpose:
      'The deposit is security for unpaid rent, damage to the home, eviction costs and other claims under this lease. It is paid before the tenant takes over the home, and by law it cannot exceed six months’ rent.',
    types: {
      account:
        'The amount is held in a separate account in the tenant’s name, opened at the landlord’s expense. Neither party can use the money alone while the tenancy lasts, but the tenant may withdraw the interest. After the tenant moves out, it is released as set out in Tenancy Act §\u00a03-5.',
      cash: 'The amount is paid directly to the landlord. Tenancy Act §\u00a03-5 requires a deposit to be held in a separate account in the tenant’s name, opened at the landlord’s expense. This lease does not limit the tenant’s rights under §§\u00a03-5 and 3-7.',
    },
  },
  upkeep: {
    heading: 'Upkeep',
    options: {
      statutory:
        'The tenant maintains door locks, taps, toilets, sockets, switches, the water heater, and movable furnishings and equipment in the home. The landlord does all other upkeep, repairs accidental damage and replaces the landlord’s own items when needed (Tenancy Act §\u00a05-3).',
      landlord: 'The landlord does all upkeep of the home and of the equipment that comes with it.',
    },
    care: 'The tenant must treat the home with care, check smoke alarms and fire extinguishers, and change batteries. Damage that cannot wait must be reported to the landlord at once, and other damage within a reasonable time.',
  },
  use: {
    heading: 'Use of the home',
    paragraphs: [
      'The tenant must follow ordinary house rules. Subletting and alterations need the landlord’s consent, unless the Tenancy Act gives the tenant a right to them.',
      'The tenant must let the landlord in for necessary inspection and upkeep. The landlord must give reasonable warning, except when damage must be prevented urgently and the tenant cannot be reached (Tenancy Act §\u00a05-6).',
    ],
  },
  breach: {
    heading: 'Breach',
    termination:
      'If either party is in material breach, the other may terminate this lease as the Tenancy Act provides.',
    evictionOpenEnded:
      'The tenant accepts that eviction (tvangsfravikelse) may be demanded if the rent is not paid (Enforcement Act §\u00a013-2, third paragraph, letter a).',
    evictionFixed:
      'The tenant accepts that eviction (tvangsfravikelse) may be demanded if the rent is not paid, or when the term has expired (Enforcement Act §\u00a013-2, third paragraph, letters a and b).',
  },
  movingOut: {
    heading: 'Moving out',
    paragraphs: [
      'Before moving out, the tenant must allow a reasonable number of viewings. The home is returned with all keys, tidy, clean and in the same condition as when it was taken over, apart from normal wear and defects that the landlord must repair (Tenancy Act §§\u00a010-1 and 10-2).',
    ],
  },
  ownTerms: {
    heading: 'Additional terms',
    introduction: 'The parties have also agreed the following:',
  },
  law: {
    heading: 'Law and disputes',
    paragraphs: [
      'The Norwegian Tenancy Act (husleieloven, Act of 26 March 1999 no. 17) governs the tenancy. A term that leaves the tenant worse off than the Act allows does not apply. A dispute that the parties cannot settle may be brought before the Rent Disputes Tribunal (Husleietvistutvalget).',
    ],
  },
  signatures: {
    heading: 'Signatures',
    formatAgreement: (home) =>
      `The parties have read and accept this lease of ${home}. Each receives a copy. The lease is signed below or with electronic ID. Electronic signatures are recorded on a separate page at the end.`,
    dateLabel: 'Place and date',
  },
  signatureRecord: {
    title: 'Signature record',
    introduction: 'Both parties have signed the preceding pages with electronic ID.',
    name: 'Name in the lease',
    verifiedName: 'Name verified by e-ID',
    signedAt: 'Signed',
    timeZone: 'Norwegian time',
    documentHeading: 'The signed document',
    orderId: 'Order at the e-ID provider',
    formatVerification: (sizeBytes) =>
      `The first ${sizeBytes} bytes of this file are the document exactly as it was signed, and have the SHA-256 above. Leiebok added this page afterwards.`,
  },
  appendix: {
    heading: 'Appendix: Photos of the home',
    formatCaption: (photoNumber, photoCount) => `Photo ${photoNumber} of ${photoCount}`,
  },
};
