export const en = {
  backup: {
    title: 'Backup',
    subtitle: 'Save all records and receipts in one file',
    intro:
      'A backup is one ZIP file with everything in your books, including what is not synced yet. You can open the receipts on any computer, or restore the houses in Leiebok.',
    records: 'Records',
    files: 'Receipts and photos',
    leases: 'Lease PDFs',
    privacyNote:
      'The file has no password, and holds your tax ID and your tenants’ details. Keep it somewhere private.',
    save: 'Save backup',
    saveFirst: 'Save a backup first',
    fileName: 'Leiebok-backup-{{day}}.zip',
    doneTitle: 'The backup is ready',
    doneMessage: 'Check that {{name}} was saved, and keep a copy outside this device.',
    offlineNote:
      'The server could not be reached, so the latest changes from your other devices may be missing.',
    phases: {
      prepare: 'Preparing',
      download: 'Collecting files',
      verify: 'Checking files',
      records: 'Restoring records',
      upload: 'Restoring files',
    },
    progress: '{{doneCount}} of {{totalCount}}',
    keepOpen: 'Keep Leiebok open until this is finished.',
    stop: 'Stop',
    stay: 'Let it finish',
    leaveTitle: 'Stop before it is finished?',
    leaveMessage: 'It stops if you leave this screen.',
    pathLabels: {
      expense: 'Expenses',
      depreciation: 'Depreciation',
      contract: 'Contracts',
      receipt: 'Receipt',
      photo: 'Photo',
      scan: 'Scan',
      lease: 'Lease',
      signedLease: 'Signed lease',
    },
  },
  restore: {
    title: 'Restore',
    subtitle: 'Bring back houses from a backup',
    intro:
      'Choose a backup from Leiebok, then the houses to bring back. The houses you have now stay as they are.',
    chooseFile: 'Choose backup file',
    changeFile: 'Choose another file',
    savedBy: 'Backup saved by {{name}}',
    chooseHouses: 'Choose houses',
    recordCount_one: '1 record',
    recordCount_other: '{{count}} records',
    fileCount_one: '1 file',
    fileCount_other: '{{count}} files',
    statuses: {
      incomplete: 'Partly restored. It continues where it stopped.',
      restored: 'Already restored from this backup.',
      duplicate: 'You already have this house.',
    },
    noRoom: 'No room: maximum 4 houses.',
    duplicateWarning:
      'A house that you already have comes back as a copy. Its income and expenses count twice until you delete one of the two.',
    signingNote:
      'A signed contract comes back as signed on paper, with its documents, and one that was out for signing as cancelled. A filed year comes back as filed by you.',
    start_zero: 'Restore',
    start_one: 'Restore 1 house',
    start_other: 'Restore {{count}} houses',
    taxRateTitle: 'Which tax rate is right?',
    taxRateMessage:
      'The backup has {{backupRate}}, and your profile has {{currentRate}}. The rate applies to all your houses, in every year.',
    useBackupRate: 'Change to {{backupRate}}',
    keepCurrentRate: 'Keep {{currentRate}}',
    doneTitle_one: '1 house is restored',
    doneTitle_other: '{{count}} houses are restored',
    doneMessage: 'All the records and files are in your account.',
    incomplete: 'Partly restored',
    incompleteTitle: 'A restore is not finished',
    incompleteMessage:
      'Figures or files are still missing. Choose the backup from {{time}} again to finish.',
    resume: 'Continue restoring',
  },
  errors: {
    backupDownloadFailed:
      'No backup was saved, because “{{path}}” could not be fetched. Check your connection and try again.',
    backupSourceMissing:
      'No backup was saved, because “{{path}}” no longer exists. Remove the file from its record and try again.',
    backupSourceInvalid:
      'No backup was saved, because a record has a value that could not be restored ({{field}}). Correct it and try again.',
    backupNotZip: 'This is not a ZIP file. Choose the file that Backup in Settings saved.',
    backupBooksMissing: 'This ZIP file is not a Leiebok backup: it has no books.json.',
    backupAmbiguous: 'This ZIP file holds more than one backup. Zip each of them separately.',
    backupZipUnsupported:
      'This ZIP file has a password or an unusual compression. Unpack it, and zip it again with the standard settings.',
    backupCorrupt: 'The backup is damaged or was only partly copied. Try another copy.',
    backupFileCorrupt: 'The backup is damaged: “{{path}}” cannot be read. Try another copy.',
    backupFileMissing:
      'The backup is damaged: “{{path}}” is missing or has been changed. Try another copy.',
    backupRecordInvalid:
      'The backup is damaged: books.json has an invalid value at {{field}}. Try another copy.',
    backupFormatNewer: 'This backup is from a newer version of Leiebok. Update the app first.',
    backupTooLarge: 'This ZIP file unpacks to more than an account can hold (2 GB).',
    restoreQuotaExceeded:
      'The files need {{requiredMegabytes}} MB, and your account has {{freeMegabytes}} MB free. Choose fewer houses, or delete some files first.',
    restoreFinished: 'This house has already been restored on another device.',
  },
};

export const nb = {
  backup: {
    title: 'Sikkerhetskopi',
    subtitle: 'Lagre alle føringer og kvitteringer i én fil',
    intro:
      'En sikkerhetskopi er én ZIP-fil med hele regnskapet ditt, også det som ikke er synkronisert ennå. Du kan åpne kvitteringene på en hvilken som helst datamaskin, eller gjenopprette boligene i Leiebok.',
    records: 'Føringer',
    files: 'Kvitteringer og bilder',
    leases: 'Leiekontrakter som PDF',
    privacyNote:
      'Filen har ikke passord, og inneholder fødselsnummeret ditt og opplysninger om leietakerne. Oppbevar den trygt.',
    save: 'Lagre sikkerhetskopi',
    saveFirst: 'Ta sikkerhetskopi først',
    fileName: 'Leiebok-sikkerhetskopi-{{day}}.zip',
    doneTitle: 'Sikkerhetskopien er klar',
    doneMessage: 'Sjekk at {{name}} ble lagret, og ha en kopi et annet sted enn på denne enheten.',
    offlineNote:
      'Leiebok fikk ikke kontakt med serveren, så de siste endringene fra andre enheter kan mangle.',
    phases: {
      prepare: 'Gjør klar',
      download: 'Henter filer',
      verify: 'Kontrollerer filer',
      records: 'Gjenoppretter føringer',
      upload: 'Gjenoppretter filer',
    },
    progress: '{{doneCount}} av {{totalCount}}',
    keepOpen: 'La Leiebok være åpen til dette er ferdig.',
    stop: 'Stopp',
    stay: 'La det bli ferdig',
    leaveTitle: 'Stoppe før det er ferdig?',
    leaveMessage: 'Arbeidet stopper hvis du går ut av denne siden.',
    pathLabels: {
      expense: 'Utgifter',
      depreciation: 'Avskrivning',
      contract: 'Kontrakter',
      receipt: 'Kvittering',
      photo: 'Bilde',
      scan: 'Skannet kontrakt',
      lease: 'Leiekontrakt',
      signedLease: 'Signert leiekontrakt',
    },
  },
  restore: {
    title: 'Gjenopprett',
    subtitle: 'Hent tilbake boliger fra en sikkerhetskopi',
    intro:
      'Velg en sikkerhetskopi fra Leiebok, og deretter boligene du vil ha tilbake. Boligene du har nå, blir ikke endret.',
    chooseFile: 'Velg sikkerhetskopi',
    changeFile: 'Velg en annen fil',
    savedBy: 'Sikkerhetskopi lagret av {{name}}',
    chooseHouses: 'Velg boliger',
    recordCount_one: '1 føring',
    recordCount_other: '{{count}} føringer',
    fileCount_one: '1 fil',
    fileCount_other: '{{count}} filer',
    statuses: {
      incomplete: 'Delvis gjenopprettet. Fortsetter der det stoppet.',
      restored: 'Allerede gjenopprettet fra denne kopien.',
      duplicate: 'Du har allerede denne boligen.',
    },
    noRoom: 'Ikke plass: maks 4 boliger.',
    duplicateWarning:
      'En bolig du allerede har, kommer tilbake som en kopi. Inntektene og utgiftene telles dobbelt til du sletter en av de to.',
    signingNote:
      'En signert kontrakt kommer tilbake som signert på papir, med dokumentene sine, og en som var ute til signering, som avbrutt. Et innsendt år kommer tilbake som levert av deg selv.',
    start_zero: 'Gjenopprett',
    start_one: 'Gjenopprett 1 bolig',
    start_other: 'Gjenopprett {{count}} boliger',
    taxRateTitle: 'Hvilken skattesats er riktig?',
    taxRateMessage:
      'Sikkerhetskopien har {{backupRate}}, og profilen din har {{currentRate}}. Satsen gjelder alle boligene dine, i alle år.',
    useBackupRate: 'Bytt til {{backupRate}}',
    keepCurrentRate: 'Behold {{currentRate}}',
    doneTitle_one: '1 bolig er gjenopprettet',
    doneTitle_other: '{{count}} boliger er gjenopprettet',
    doneMessage: 'Alle føringene og filene ligger på kontoen din.',
    incomplete: 'Delvis gjenopprettet',
    incompleteTitle: 'Gjenopprettingen er ikke ferdig',
    incompleteMessage:
      'Det mangler fortsatt tall eller filer. Velg sikkerhetskopien fra {{time}} på nytt for å fullføre.',
    resume: 'Fortsett gjenopprettingen',
  },
  errors: {
    backupDownloadFailed:
      'Ingen sikkerhetskopi ble lagret, fordi «{{path}}» ikke kunne hentes. Sjekk forbindelsen og prøv igjen.',
    backupSourceMissing:
      'Ingen sikkerhetskopi ble lagret, fordi «{{path}}» ikke finnes lenger. Fjern filen fra føringen og prøv igjen.',
    backupSourceInvalid:
      'Ingen sikkerhetskopi ble lagret, fordi en føring har en verdi som ikke kan gjenopprettes ({{field}}). Rett den og prøv igjen.',
    backupNotZip:
      'Dette er ikke en ZIP-fil. Velg filen du lagret under Sikkerhetskopi i Innstillinger.',
    backupBooksMissing: 'ZIP-filen er ikke en sikkerhetskopi fra Leiebok: books.json mangler.',
    backupAmbiguous: 'ZIP-filen inneholder flere sikkerhetskopier. Pakk dem hver for seg.',
    backupZipUnsupported:
      'ZIP-filen har passord eller en uvanlig komprimering. Pakk den ut, og pakk den på nytt med vanlige innstillinger.',
    backupCorrupt: 'Sikkerhetskopien er skadet eller bare delvis kopiert. Prøv en annen kopi.',
    backupFileCorrupt: 'Sikkerhetskopien er skadet: «{{path}}» kan ikke leses. Prøv en annen kopi.',
    backupFileMissing:
      'Sikkerhetskopien er skadet: «{{path}}» mangler eller er endret. Prøv en annen kopi.',
    backupRecordInvalid:
      'Sikkerhetskopien er skadet: books.json har en ugyldig verdi i {{field}}. Prøv en annen kopi.',
    backupFormatNewer: 'Sikkerhetskopien er fra en nyere versjon av Leiebok. Oppdater appen først.',
    backupTooLarge: 'Utpakket er ZIP-filen større enn det en konto har plass til (2 GB).',
    restoreQuotaExceeded:
      'Filene trenger {{requiredMegabytes}} MB, og kontoen har {{freeMegabytes}} MB ledig. Velg færre boliger, eller slett noen filer først.',
    restoreFinished: 'Boligen er allerede gjenopprettet på en annen enhet.',
  },
};
