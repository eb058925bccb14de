export const en = {
  terms: {
    title: 'More terms',
    summary:
      'Language, due day, notice and what the rent covers. The defaults follow the Tenancy Act.',
    language: 'Language of the lease',
    dueDay: 'Day of the month that rent is due',
    rentAccount: 'Account number for the rent',
    included: 'Included in the rent',
    hasIndexRises: 'Index rises',
    hasIndexRisesHint: 'The rent can follow the consumer price index, once a year.',
    shortTermReason: 'Reason for a short term',
    landlordLivesInHouse: 'I live in the same house',
    landlordLivesInHouseHint:
      'Only for a loft or basement flat in a detached house, or half of a two-family house. The minimum term is then one year.',
    canEndEarly: 'Can be ended early',
    canEndEarlyHint: 'Either party can give notice before the end date.',
    noticeMonths: 'Months of notice',
    upkeep: 'Upkeep',
    upkeepHint:
      'By law the tenant maintains locks, taps, switches and the like, and you do the rest.',
    homeDescription: 'Description of the home',
    ownTerms: 'Your own terms',
    ownTermsHint:
      'Such as pets, smoking or keys. A term cannot take away the tenant’s legal rights.',
    landlordAddress: 'Your address',
    landlordPhone: 'Your phone number',
  },
  leaseLanguages: { nb: 'Norwegian', en: 'English' },
  includedItems: {
    electricity: 'Electricity',
    heating: 'Heating',
    internet: 'Internet',
    tv: 'TV',
    furniture: 'Furniture',
    appliances: 'Appliances',
    parking: 'Parking',
    storage: 'Storage room',
  },
  upkeepOptions: { statutory: 'Shared as by law', landlord: 'All by the landlord' },
  contractNotes: {
    termNeedsReason_one:
      'A term under one year needs a reason in writing, such as moving in yourself. Without one, the law treats the lease as having no end date. You can still save.',
    termNeedsReason_other:
      'A term under {{count}} years needs a reason in writing, such as moving in yourself. Without one, the law treats the lease as having no end date. You can still save.',
    depositAboveCap: 'By law a deposit is at most six months’ rent, which is {{maxDeposit}}.',
    depositInCash:
      'By law a deposit belongs in a separate account in the tenant’s name. The tenant can ask for a cash deposit back at any time.',
  },
};

export const nb = {
  terms: {
    title: 'Flere vilkår',
    summary: 'Språk, forfall, oppsigelse og hva leien dekker. Standardvalgene følger husleieloven.',
    language: 'Språk i kontrakten',
    dueDay: 'Forfallsdag i måneden',
    rentAccount: 'Kontonummer for leien',
    included: 'Inkludert i leien',
    hasIndexRises: 'Indeksregulering',
    hasIndexRisesHint: 'Leien kan justeres etter konsumprisindeksen én gang i året.',
    shortTermReason: 'Grunn til kort leietid',
    landlordLivesInHouse: 'Jeg bor i samme hus',
    landlordLivesInHouseHint:
      'Gjelder bare lofts- eller sokkelbolig i enebolig, eller bolig i tomannsbolig. Minstetiden er da ett år.',
    canEndEarly: 'Kan sies opp i leietiden',
    canEndEarlyHint: 'Begge parter kan si opp avtalen før sluttdatoen.',
    noticeMonths: 'Oppsigelsestid i måneder',
    upkeep: 'Vedlikehold',
    upkeepHint:
      'Etter loven vedlikeholder leietakeren låser, kraner, brytere og lignende. Du tar resten.',
    homeDescription: 'Beskrivelse av boligen',
    ownTerms: 'Egne vilkår',
    ownTermsHint:
      'For eksempel dyrehold, røyking eller nøkler. Vilkårene kan ikke svekke leietakerens rettigheter etter loven.',
    landlordAddress: 'Adressen din',
    landlordPhone: 'Telefonnummeret ditt',
  },
  leaseLanguages: { nb: 'Norsk', en: 'Engelsk' },
  includedItems: {
    electricity: 'Strøm',
    heating: 'Oppvarming',
    internet: 'Internett',
    tv: 'TV',
    furniture: 'Møbler',
    appliances: 'Hvitevarer',
    parking: 'Parkering',
    storage: 'Bod',
  },
  upkeepOptions: { statutory: 'Delt etter loven', landlord: 'Utleier tar alt' },
  contractNotes: {
    termNeedsReason_one:
      'Leietid under ett år krever en skriftlig grunn, for eksempel at du skal bo der selv. Ellers regnes avtalen som tidsubestemt. Du kan lagre likevel.',
    termNeedsReason_other:
      'Leietid under {{count}} år krever en skriftlig grunn, for eksempel at du skal bo der selv. Ellers regnes avtalen som tidsubestemt. Du kan lagre likevel.',
    depositAboveCap:
      'Etter loven kan depositumet være høyst seks måneders leie, altså {{maxDeposit}}.',
    depositInCash:
      'Etter loven skal depositumet stå på en egen konto i leietakerens navn. Et kontant depositum kan leietakeren når som helst kreve tilbake.',
  },
};
