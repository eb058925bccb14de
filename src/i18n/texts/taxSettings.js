export const en = {
  houseUses: {
    rental: 'I only let it out',
    own_home_half: 'My own home, and I use at least half',
    own_home_most: 'My own home, and I let more than half',
    own_holiday_home: 'A holiday home that I also use',
  },
  houseUseHints: {
    rental: 'The rent is taxed, and your costs are deducted.',
    own_home_half:
      'Such as a basement flat or a room, measured by rental value. Rent for 30 days or more is tax-free.',
    own_home_most:
      'Rent for 30 days or more is tax-free up to a yearly limit. Above it, all of it is taxed and your costs are deducted.',
    own_holiday_home: 'Most of the rent above a yearly allowance is taxed. Costs are not deducted.',
  },
  depreciationMethods: { straightLine: 'Straight line', decliningBalance: 'Declining balance' },
  depreciationMethodHints: {
    straightLine: 'The same amount in each year of an item’s lifetime.',
    decliningBalance: 'The tax law’s method: small items at once, and the rest at 20% a year.',
  },
  taxSettings: {
    title: 'For the tax return',
    use: 'How you use it',
    share: 'Your share (%)',
    shareHint: 'If you own it with others, still record all of the rent and costs.',
    addChange: 'Add a change from a year',
    change: 'Change',
    removeChange: 'Remove change',
    fromYear: 'From year',
    beforeYear: 'Before {{year}}',
    allYears: 'All years',
    fromYearOption: 'From {{year}}',
    questionTitle: 'From when does this apply?',
    questionMessage:
      'Earlier years keep the use and share they have now. Choose all years if those were a mistake.',
    depreciationMethod: 'Depreciation of furniture',
    decliningFromYear: 'Declining balance from',
  },
};

export const nb = {
  houseUses: {
    rental: 'Jeg leier den bare ut',
    own_home_half: 'Egen bolig, jeg bruker minst halvparten',
    own_home_most: 'Egen bolig, jeg leier ut over halvparten',
    own_holiday_home: 'Fritidsbolig som jeg også bruker selv',
  },
  houseUseHints: {
    rental: 'Leien er skattepliktig, og du får fradrag for kostnadene.',
    own_home_half:
      'For eksempel en sokkelleilighet eller hybel, regnet etter utleieverdi. Leie for 30 dager eller mer er skattefri.',
    own_home_most:
      'Leie for 30 dager eller mer er skattefri opp til en årlig grense. Over grensen er alt skattepliktig, og du får fradrag for kostnadene.',
    own_holiday_home:
      'Det meste av leien over et årlig fribeløp er skattepliktig. Du får ikke fradrag for kostnader.',
  },
  depreciationMethods: { straightLine: 'Lineær', decliningBalance: 'Saldoavskrivning' },
  depreciationMethodHints: {
    straightLine: 'Samme beløp hvert år i gjenstandens levetid.',
    decliningBalance: 'Skattelovens metode: små kjøp med en gang, og resten med 20 % i året.',
  },
  taxSettings: {
    title: 'Til skattemeldingen',
    use: 'Slik bruker du den',
    share: 'Din eierandel (%)',
    shareHint: 'Eier du sammen med andre, fører du likevel hele leien og alle kostnadene.',
    addChange: 'Legg til en endring fra et år',
    change: 'Endring',
    removeChange: 'Fjern endring',
    fromYear: 'Fra og med år',
    beforeYear: 'Før {{year}}',
    allYears: 'Alle år',
    fromYearOption: 'Fra og med {{year}}',
    questionTitle: 'Fra når gjelder dette?',
    questionMessage:
      'Tidligere år beholder bruken og eierandelen de har nå. Velg alle år hvis de var ført feil.',
    depreciationMethod: 'Avskrivning av innbo',
    decliningFromYear: 'Saldoavskrivning fra',
  },
};
