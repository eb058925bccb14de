export const en = {
  explanation: {
    title: 'Tax calculation',
    taxedIncome: 'Rent that is taxed',
    deductedExpenses: 'Deducted costs',
    deductedDepreciation: 'Deducted depreciation',
    undeductedExpenses: '{{amount}} of costs gives no deduction',
    undeductedDepreciation: '{{amount}} of depreciation gives no deduction',
    taxFree: '{{income}} is tax-free',
    standard: '{{percent}} of {{income}} − {{allowance}}',
    standardCaption: 'Only the {{excess}} above the allowance counts.',
    shortLetting: 'Under 30 days',
    longLetting: '30 days or more',
    wholeHouse: 'The whole house',
    share: 'Your share is {{percent}}.',
    taxable: 'Taxable',
    loss: 'Deductible',
    totalTitle: 'In total for {{year}}',
    tax: 'Tax on the rent',
    taxOfProfit: '{{rate}} of {{amount}}',
    taxOfLoss: 'Costs exceed the rent by {{amount}}. That goes into your return as a deduction.',
    ratesUnconfirmed:
      'The tax rates for {{year}} are not confirmed, so the latest known ones are used.',
  },
  omissionReasons: {
    ownHomeHalf: 'You use at least half of your own home yourself.',
    withinOwnHomeLimit:
      'Long-term rent from your own home is tax-free if it stays within {{limit}} a year.',
    withinAllowance: 'It is within the allowance of {{limit}}.',
    noShare: 'Your share of the house is 0%.',
  },
  ceiling: {
    message:
      'Straight-line depreciation comes to {{straightLine}}, but the law allows at most {{ceiling}} for this year.',
    switch: 'Use declining balance from {{year}}',
    switchHint: 'Deducts {{amount}} now and the rest later.',
    keep: 'Keep straight line',
    keepHint: 'Deducts {{amount}}, which is more than the law allows.',
  },
  taxNotes: {
    maintenanceAfterTaxFreeYears:
      'You have used this house yourself within the last five years. That can reduce the deduction for maintenance (skatteloven § 7-10).',
    sharedCosts:
      'Only the let part of a cost for the whole home is deductible. Check that you have recorded that part alone.',
    shortAndLongLetting:
      'You let your own home both short-term and long-term. If that happened at the same time, other rules can apply.',
    lettingAsBusiness:
      'Many tenants or a lot of short-term letting can be taxed as a business. Ask Skatteetaten if you are unsure.',
  },
  filingChecks: {
    title: 'Check before filing',
    summary_zero: 'Nothing to look at',
    summary_one: '1 thing to look at',
    summary_other: '{{count}} things to look at',
    introduction:
      'Look these over before you file for {{year}}. None of them stops you from filing.',
    emptyTitle: 'Nothing to look at for {{year}}',
    emptyMessage:
      'No receipts are missing, no leases overlap or are unsigned, and no cost is above Skatteetaten’s limits.',
    showRows: 'Show the entries',
    expensesWithoutReceipt_one:
      '1 expense of {{amount}} has no receipt. Skatteetaten can ask to see it.',
    expensesWithoutReceipt_other:
      '{{count}} expenses, {{amount}} in all, have no receipt. Skatteetaten can ask to see them.',
    overlappingLeases:
      'These leases overlap, and the rent of each is counted. If a tenant moved out early, record the last day.',
    unsignedContracts_one:
      'This contract was never signed, so its rent is not counted. Mark it as signed if the tenant moved in.',
    unsignedContracts_other:
      'These contracts were never signed, so their rent is not counted. Mark them as signed if the tenants moved in.',
    repairsPaidByDeposit:
      'You kept {{amount}} of a deposit for damage, and you deduct maintenance or cleaning. If the repair is among those expenses, reduce it by what the deposit paid.',
    costsNeedDocumentation:
      'Maintenance and other costs come to {{amount}}. Skatteetaten wants documentation above {{limit}}.',
    commonCostsHigh:
      'Common costs come to {{amount}}. Skatteetaten queries amounts above {{limit}}. Joint debt does not belong here.',
    insuranceHigh: 'Insurance comes to {{amount}}. Skatteetaten queries amounts above {{limit}}.',
    depreciationRateHigh:
      'Straight line gives a depreciation rate of {{percent}}, and the return allows 20%. Declining balance stays within that.',
  },
};

export const nb = {
  explanation: {
    title: 'Skatteberegning',
    taxedIncome: 'Skattepliktig leie',
    deductedExpenses: 'Fradrag for kostnader',
    deductedDepreciation: 'Fradrag for avskrivning',
    undeductedExpenses: '{{amount}} i kostnader gir ikke fradrag',
    undeductedDepreciation: '{{amount}} i avskrivning gir ikke fradrag',
    taxFree: '{{income}} er skattefritt',
    standard: '{{percent}} av {{income}} − {{allowance}}',
    standardCaption: 'Bare det som er over fribeløpet, teller: {{excess}}.',
    shortLetting: 'Under 30 dager',
    longLetting: '30 dager eller mer',
    wholeHouse: 'Hele boligen',
    share: 'Din andel er {{percent}}.',
    taxable: 'Skattepliktig',
    loss: 'Til fradrag',
    totalTitle: 'Til sammen for {{year}}',
    tax: 'Skatt på leien',
    taxOfProfit: '{{rate}} av {{amount}}',
    taxOfLoss:
      'Kostnadene er {{amount}} høyere enn leien. Det føres som fradrag i skattemeldingen.',
    ratesUnconfirmed: 'Skattesatsene for {{year}} er ikke bekreftet, så de sist kjente er brukt.',
  },
  omissionReasons: {
    ownHomeHalf: 'Du bruker minst halvparten av egen bolig selv.',
    withinOwnHomeLimit:
      'Langtidsleie fra egen bolig er skattefri så lenge den ikke overstiger {{limit}} i året.',
    withinAllowance: 'Beløpet er innenfor fribeløpet på {{limit}}.',
    noShare: 'Eierandelen din er 0 %.',
  },
  ceiling: {
    message:
      'Lineær avskrivning gir {{straightLine}}, men loven tillater høyst {{ceiling}} dette året.',
    switch: 'Bruk saldoavskrivning fra {{year}}',
    switchHint: 'Gir {{amount}} i fradrag nå og resten senere.',
    keep: 'Behold lineær avskrivning',
    keepHint: 'Gir {{amount}} i fradrag, som er mer enn loven tillater.',
  },
  taxNotes: {
    maintenanceAfterTaxFreeYears:
      'Du har brukt boligen selv i løpet av de siste fem årene. Det kan redusere fradraget for vedlikehold (skatteloven § 7-10).',
    sharedCosts:
      'Av kostnader for hele boligen får du bare fradrag for den utleide delen. Sjekk at du bare har ført denne delen.',
    shortAndLongLetting:
      'Du har både korttids- og langtidsutleie i egen bolig. Har det skjedd samtidig, kan andre regler gjelde.',
    lettingAsBusiness:
      'Mange leietakere eller mye korttidsutleie kan bli skattlagt som næring. Spør Skatteetaten hvis du er usikker.',
  },
  filingChecks: {
    title: 'Sjekk før levering',
    summary_zero: 'Ingenting å se på',
    summary_one: '1 ting å se på',
    summary_other: '{{count}} ting å se på',
    introduction:
      'Se over dette før du leverer for {{year}}. Ingenting av det hindrer deg i å levere.',
    emptyTitle: 'Ingenting å se på for {{year}}',
    emptyMessage:
      'Ingen kvitteringer mangler, ingen kontrakter overlapper eller er usignert, og ingen kostnad er over Skatteetatens grenser.',
    showRows: 'Vis føringene',
    expensesWithoutReceipt_one:
      '1 utgift på {{amount}} mangler kvittering. Skatteetaten kan be om å få se den.',
    expensesWithoutReceipt_other:
      '{{count}} utgifter på til sammen {{amount}} mangler kvittering. Skatteetaten kan be om å få se dem.',
    overlappingLeases:
      'Disse kontraktene overlapper, og leien fra alle telles med. Har en leietaker flyttet før tiden, må du føre siste dag.',
    unsignedContracts_one:
      'Denne kontrakten ble aldri signert, så leien telles ikke med. Merk den som signert hvis leietakeren flyttet inn.',
    unsignedContracts_other:
      'Disse kontraktene ble aldri signert, så leien telles ikke med. Merk dem som signert hvis leietakerne flyttet inn.',
    repairsPaidByDeposit:
      'Du beholdt {{amount}} av et depositum for skader, og trekker fra vedlikehold eller renhold. Er reparasjonen blant de utgiftene, må du redusere den med det depositumet dekket.',
    costsNeedDocumentation:
      'Vedlikehold og andre kostnader er på {{amount}}. Skatteetaten vil ha dokumentasjon over {{limit}}.',
    commonCostsHigh:
      'Felleskostnadene er på {{amount}}. Skatteetaten spør om beløp over {{limit}}. Fellesgjeld skal ikke være med.',
    insuranceHigh: 'Forsikringen er på {{amount}}. Skatteetaten spør om beløp over {{limit}}.',
    depreciationRateHigh:
      'Lineær avskrivning gir en sats på {{percent}}, og skattemeldingen tillater 20 %. Saldoavskrivning holder seg innenfor.',
  },
};
