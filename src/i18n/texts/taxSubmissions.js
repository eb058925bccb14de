export const en = {
  submission: {
    title: 'Submission',
    listTitle: 'Past submissions',
    emptyList: 'None yet. Nothing is sent unless you submit it.',
    figuresTitle: 'Figures in this submission',
    receipt: 'Receipt: {{receiptRef}}',
    outdated: 'There are newer figures or a newer submission for this year.',
    openPreview: 'Show the current figures',
    undo: 'I have not filed this after all',
    undoTitle: 'Delete this filing from Leiebok?',
    undoMessage:
      'Leiebok forgets that these figures were filed. Your books stay as they are, and nothing changes at Skatteetaten.',
  },
  submissionStatuses: {
    sending: 'Sending',
    accepted: 'Accepted',
    rejected: 'Rejected',
    failed: 'Failed',
    filed_by_hand: 'Filed by you',
  },
  submissionMessages: {
    sending: 'Waiting for the tax portal to answer. You can leave this screen.',
    accepted: 'Sent {{time}}.',
    rejected: 'The tax portal says: {{reason}}',
    failed: '{{reason}} It is safe to try again: the return is not filed twice.',
    filed_by_hand: 'Marked as filed {{time}}.',
  },
  submissionFailures: {
    timeout: 'The tax portal did not answer in time.',
    portalError: 'The tax portal could not be reached.',
    interrupted: 'Sending was interrupted.',
  },
  correction: {
    message: 'Your books for {{year}} no longer match what you filed.',
    showChanges: 'See what changed',
    changesTitle: 'Changed since you filed',
    filedValue: 'Filed: {{value}}',
    houseDeleted:
      'This house is deleted from Leiebok. If its filed figures were right, do not correct them.',
    start: 'Prepare a correction',
  },
};

export const nb = {
  submission: {
    title: 'Innsending',
    listTitle: 'Tidligere innsendinger',
    emptyList: 'Ingen ennå. Ingenting sendes før du selv sender det inn.',
    figuresTitle: 'Tall i denne innsendingen',
    receipt: 'Kvittering: {{receiptRef}}',
    outdated: 'Det finnes nyere tall eller en nyere innsending for dette året.',
    openPreview: 'Vis dagens tall',
    undo: 'Jeg har ikke levert dette likevel',
    undoTitle: 'Slette leveringen fra Leiebok?',
    undoMessage:
      'Leiebok glemmer at disse tallene er levert. Regnskapet blir stående, og ingenting endres hos Skatteetaten.',
  },
  submissionStatuses: {
    sending: 'Sender',
    accepted: 'Mottatt',
    rejected: 'Avvist',
    failed: 'Mislyktes',
    filed_by_hand: 'Levert av deg',
  },
  submissionMessages: {
    sending: 'Venter på svar fra Skatteetaten. Du kan gå ut av denne siden.',
    accepted: 'Sendt {{time}}.',
    rejected: 'Skatteetaten svarer: {{reason}}',
    failed: '{{reason}} Du kan trygt prøve igjen: tallene blir ikke levert to ganger.',
    filed_by_hand: 'Merket som levert {{time}}.',
  },
  submissionFailures: {
    timeout: 'Skatteetaten svarte ikke i tide.',
    portalError: 'Leiebok fikk ikke kontakt med Skatteetaten.',
    interrupted: 'Sendingen ble avbrutt.',
  },
  correction: {
    message: 'Regnskapet for {{year}} stemmer ikke lenger med det du leverte.',
    showChanges: 'Se hva som er endret',
    changesTitle: 'Endret etter at du leverte',
    filedValue: 'Levert: {{value}}',
    houseDeleted:
      'Boligen er slettet fra Leiebok. Var de leverte tallene riktige, skal du ikke rette dem.',
    start: 'Gjør klar en rettelse',
  },
};
