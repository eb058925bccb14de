export const en = {
  tax: {
    title: 'Tax',
    noHousesTitle: 'No tax return yet',
    noHousesMessage: 'Add a house, and Leiebok prepares the figures for your tax return.',
    yearTitle: 'Tax return {{year}}',
    notFiled: 'Not filed',
    nothingToFile: 'Nothing to report',
    dueDate: 'Due {{day}}',
    filingTitle: 'File the return',
    documentsTitle: 'For your records',
    reminder: 'Your tax return for {{year}} is due {{day}}.',
    reminderOverdue:
      'Your tax return for {{year}} was due {{day}}. If you have filed it, say so on the tax sheet.',
    reminderAction: 'Get it ready',
    addTaxId: 'Add your tax ID',
    showIncome: 'Show the income',
    allTaxFree: 'None of the rent for {{year}} is taxable for you, so there is nothing to file.',
    omissionsTitle: 'Left out of the return',
    omission: '{{income}} of rent is not reported. {{reason}}',
    notesTitle: 'Not calculated by Leiebok',
    unfinishedTitle: '{{year}} is not over yet',
    unfinishedMessage:
      'The figures include rent that is not yet due, and lack costs that are still to come. You may have to file a correction.',
    unfinishedConfirm: 'Continue anyway',
  },
  formTypes: {
    rental_attachment: 'Rental income attachment',
    tax_return_income: 'Income section of the tax return',
  },
  formTypeHints: {
    rental_attachment: 'The rent, costs and depreciation of each house.',
    tax_return_income: 'Only the profit or loss of each house, and the total.',
  },
  sheetSections: {
    ordinary: 'Letting with costs deducted',
    standard: 'Letting with the standard allowance',
    result: 'Your share of the result',
    total: 'Your total',
  },
  submit: {
    title: 'Submit to tax portal',
    subtitle: 'Preview the figures and send them',
    formType: 'Form type',
    previewTitle: 'Preview',
    submit: 'Submit',
    submitCorrection: 'Submit correction',
    openTaxSheet: 'Open the tax sheet',
  },
  taxSheet: {
    title: 'Tax sheet',
    subtitle: 'Copy the figures to skatteetaten.no yourself',
    instructions:
      'Open your tax return for {{year}} at skatteetaten.no, add letting to each house, and copy in these figures.',
    figuresTitle: 'Figures for {{year}}',
    copy: 'Copy {{label}}',
    copied: 'Copied {{text}}',
    derived: 'Skatteetaten calculates this.',
    confirmSwitch: 'Switch and show the figures',
    markFiled: 'I have filed this myself',
  },
  errors: {
    taxIdMissing: 'Your profile has no tax ID, and the tax portal needs it.',
    nothingToReport:
      'This year has nothing to report. Add a signed contract, a stay or an expense, or choose another year.',
    restoreIncomplete: 'A house is only partly restored. Finish the restore before you file.',
    yearNotStarted: 'This year has not started yet. Choose an earlier one.',
    incomeNegative: 'A house has negative income this year. Correct it before you file.',
    payloadChanged:
      'Your books changed after these figures were shown, so nothing was filed. Look them over and try again.',
    submissionInProgress: 'Another submission for this year is being sent. Wait for its result.',
    portalUnavailable:
      'Leiebok is not connected to Skatteetaten, so nothing is sent from here. File with the tax sheet instead.',
    notFiledByHand: 'Only a filing that you marked yourself can be deleted.',
    copyFailed: 'The figure could not be copied. Type it in instead.',
  },
};

export const nb = {
  tax: {
    title: 'Skatt',
    noHousesTitle: 'Ingen skattemelding ennå',
    noHousesMessage: 'Legg til en bolig, så gjør Leiebok klar tallene til skattemeldingen.',
    yearTitle: 'Skattemelding {{year}}',
    notFiled: 'Ikke levert',
    nothingToFile: 'Ingenting å oppgi',
    dueDate: 'Frist {{day}}',
    filingTitle: 'Lever skattemeldingen',
    documentsTitle: 'Til arkivet ditt',
    reminder: 'Skattemeldingen for {{year}} har frist {{day}}.',
    reminderOverdue:
      'Skattemeldingen for {{year}} hadde frist {{day}}. Har du levert, kan du merke det på skattearket.',
    reminderAction: 'Gjør den klar',
    addTaxId: 'Legg inn fødselsnummer',
    showIncome: 'Vis inntektene',
    allTaxFree:
      'Ingenting av leien for {{year}} er skattepliktig for deg, så du har ikke noe å levere.',
    omissionsTitle: 'Ikke med i skattemeldingen',
    omission: '{{income}} i leie oppgis ikke. {{reason}}',
    notesTitle: 'Dette beregner ikke Leiebok',
    unfinishedTitle: '{{year}} er ikke over ennå',
    unfinishedMessage:
      'Tallene har med leie som ikke har forfalt, og mangler kostnader som kommer senere. Du kan måtte levere en rettelse.',
    unfinishedConfirm: 'Fortsett likevel',
  },
  formTypes: {
    rental_attachment: 'Vedlegg om utleie',
    tax_return_income: 'Inntektsdelen av skattemeldingen',
  },
  formTypeHints: {
    rental_attachment: 'Leie, kostnader og avskrivning for hver bolig.',
    tax_return_income: 'Bare overskudd eller underskudd for hver bolig, og summen.',
  },
  sheetSections: {
    ordinary: 'Utleie med fradrag for kostnader',
    standard: 'Utleie etter sjablongmetoden',
    result: 'Din andel av resultatet',
    total: 'Sum for deg',
  },
  submit: {
    title: 'Send til Skatteetaten',
    subtitle: 'Se over tallene og send dem inn',
    formType: 'Skjematype',
    previewTitle: 'Forhåndsvisning',
    submit: 'Send inn',
    submitCorrection: 'Send inn rettelse',
    openTaxSheet: 'Åpne skattearket',
  },
  taxSheet: {
    title: 'Skatteark',
    subtitle: 'Kopier tallene til skatteetaten.no selv',
    instructions:
      'Åpne skattemeldingen for {{year}} på skatteetaten.no, legg til utleie på hver bolig, og kopier inn disse tallene.',
    figuresTitle: 'Tall for {{year}}',
    copy: 'Kopier {{label}}',
    copied: 'Kopierte {{text}}',
    derived: 'Skatteetaten regner ut dette.',
    confirmSwitch: 'Bytt og vis tallene',
    markFiled: 'Jeg har levert dette selv',
  },
  errors: {
    taxIdMissing: 'Profilen din mangler fødselsnummer, og Skatteetaten trenger det.',
    nothingToReport:
      'Dette året har ingenting å oppgi. Legg til en signert kontrakt, et opphold eller en utgift, eller velg et annet år.',
    restoreIncomplete:
      'En bolig er bare delvis gjenopprettet. Fullfør gjenopprettingen før du leverer.',
    yearNotStarted: 'Dette året har ikke begynt ennå. Velg et tidligere år.',
    incomeNegative: 'En bolig har negativ inntekt dette året. Rett det før du leverer.',
    payloadChanged:
      'Regnskapet ble endret etter at tallene ble vist, så ingenting er levert. Se over dem og prøv igjen.',
    submissionInProgress: 'En annen innsending for dette året pågår. Vent på resultatet.',
    portalUnavailable:
      'Leiebok er ikke koblet til Skatteetaten, så ingenting sendes herfra. Lever med skattearket i stedet.',
    notFiledByHand: 'Du kan bare slette en levering du har merket selv.',
    copyFailed: 'Tallet kunne ikke kopieres. Skriv det inn i stedet.',
  },
};
