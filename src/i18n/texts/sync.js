export const en = {
  sync: {
    title: 'Sync status',
    loadingBooks: 'Loading your books',
    loadFailed: 'Your books could not be loaded',
    notSynced: 'Not synced',
    offline: 'Offline',
    unreachable: 'No contact with the server',
    syncing: 'Syncing',
    waiting_one: '1 change waiting',
    waiting_other: '{{count}} changes waiting',
    failed_one: '1 change needs your attention',
    failed_other: '{{count}} changes need your attention',
    waitingMessage:
      'Your changes are saved on this device, and are sent as soon as the server can be reached.',
    syncNow: 'Sync now',
    doneTitle: 'Everything is synced',
    doneMessage: 'The server has all the records and files from this device.',
    deletion: 'A deletion',
    change: 'A change',
    otherVersion: 'Other version: {{details}}',
    keepMine: 'Keep my version',
    move: 'Save in a house',
    moveTitle: 'Which house should it be saved in?',
    saveFile: 'Save the file',
    discardTitle: 'Discard this change?',
    discardMessage: 'It exists only on this device, and so do any files that wait with it.',
  },
  errors: {
    notSynced:
      'Some changes could not be synced. Resolve them under Sync status in Settings first.',
    changedElsewhere: 'It was changed on another device in the meantime.',
    deletedElsewhere: 'It was deleted on another device in the meantime.',
    corrupt:
      'A saved change on this device is damaged and cannot be read. Check your latest entries.',
  },
};

export const nb = {
  sync: {
    title: 'Synkronisering',
    loadingBooks: 'Henter regnskapet ditt',
    loadFailed: 'Regnskapet kunne ikke hentes',
    notSynced: 'Ikke synkronisert',
    offline: 'Frakoblet',
    unreachable: 'Ingen kontakt med serveren',
    syncing: 'Synkroniserer',
    waiting_one: '1 endring venter',
    waiting_other: '{{count}} endringer venter',
    failed_one: '1 endring må ses over',
    failed_other: '{{count}} endringer må ses over',
    waitingMessage: 'Endringene er lagret på denne enheten, og sendes så snart serveren kan nås.',
    syncNow: 'Synkroniser nå',
    doneTitle: 'Alt er synkronisert',
    doneMessage: 'Serveren har alle føringer og filer fra denne enheten.',
    deletion: 'En sletting',
    change: 'En endring',
    otherVersion: 'Den andre versjonen: {{details}}',
    keepMine: 'Behold min versjon',
    move: 'Lagre på en bolig',
    moveTitle: 'Hvilken bolig skal den lagres på?',
    saveFile: 'Lagre filen',
    discardTitle: 'Forkaste denne endringen?',
    discardMessage:
      'Den finnes bare på denne enheten, og det samme gjelder filer som venter sammen med den.',
  },
  errors: {
    notSynced:
      'Noen endringer kunne ikke synkroniseres. Se over dem under Synkronisering i Innstillinger først.',
    changedElsewhere: 'Den ble endret på en annen enhet i mellomtiden.',
    deletedElsewhere: 'Den ble slettet på en annen enhet i mellomtiden.',
    corrupt:
      'En lagret endring på denne enheten er skadet og kan ikke leses. Sjekk de siste føringene dine.',
  },
};
