export const PAGE_TEXTS_BY_LANGUAGE = {
  nb: {
    awaitingTenant: {
      title: 'Klar til signering',
      message: 'Les hele kontrakten før du signerer. Den er bindende når begge har signert.',
    },
    awaitingLandlord: {
      title: 'Du har signert',
      message: 'Du får den signerte kontrakten på e-post når begge har signert.',
    },
    signed: {
      title: 'Begge har signert',
      message: 'Last ned kontrakten og ta vare på den. Du får den også på e-post.',
    },
    rejected: {
      title: 'Du har avslått kontrakten',
      message: 'Den kan ikke lenger signeres. Ombestemmer du deg, kan du be utleieren om en ny.',
    },
    declineQuestion: {
      title: 'Avslå kontrakten?',
      message: 'Utleieren får beskjed, og kontrakten kan ikke signeres etterpå.',
    },
    linkEnded: {
      title: 'Lenken gjelder ikke lenger',
      message:
        'Den kan ha utløpt eller være erstattet av en ny, eller signeringen kan være avbrutt. Se etter en nyere e-post, eller spør utleieren.',
    },
    tenantReturn: {
      title: 'Du er ferdig med e-ID',
      message: 'Åpne lenken i e-posten igjen for å se status for kontrakten.',
    },
    landlordReturn: {
      title: 'Du er ferdig med e-ID',
      message: 'Gå tilbake for å se status for kontrakten.',
    },
    serverError: { title: 'Noe gikk galt', message: 'Last inn siden på nytt om litt.' },
    notUpToDate:
      'Vi fikk ikke hentet siste status. Har du nettopp signert, kan du laste inn siden på nytt om litt.',
    mainTerms: 'Hovedvilkår',
    noDeposit: 'Ingen',
    states: { pending: 'Ikke signert', signed: 'Signert', rejected: 'Avslått' },
    readPdf: 'Les kontrakten (PDF)',
    downloadSignedPdf: 'Last ned signert PDF',
    sign: 'Signer med e-ID',
    decline: 'Avslå',
    back: 'Tilbake til kontrakten',
    formatExpiry: (time) => `Lenken er personlig og gjelder til ${time}.`,
  },
  en: {
    awaitingTenant: {
      title: 'Ready for your signature',
      message: 'Read the whole lease before you sign. It is binding once both parties have signed.',
    },
    awaitingLandlord: {
      title: 'You have signed',
      message: 'You will get the signed lease by e-mail once both parties have signed.',
    },
    signed: {
      title: 'Signed by both parties',
      message: 'Download the lease and keep it safe. You also get it by e-mail.',
    },
    rejected: {
      title: 'You declined this lease',
      message:
        'It can no longer be signed. If you change your mind, ask the landlord for a new one.',
    },
    declineQuestion: {
      title: 'Decline this lease?',
      message: 'The landlord is told, and the lease cannot be signed afterwards.',
    },
    linkEnded: {
      title: 'This link is no longer valid',
      message:
        'It may have expired or been replaced, or the signing may have been cancelled. Look for a newer e-mail, or ask the landlord.',
    },
    tenantReturn: {
      title: 'You have left e-ID',
      message: 'Open the link in your e-mail again to see the status of the lease.',
    },
    landlordReturn: {
      title: 'You have left e-ID',
      message: 'Go back to see the status of the contract.',
    },
    serverError: { title: 'Something went wrong', message: 'Reload the page in a moment.' },
    notUpToDate:
      'We could not get the latest status. If you have just signed, reload the page in a moment.',
    mainTerms: 'Main terms',
    noDeposit: 'None',
    states: { pending: 'Not signed', signed: 'Signed', rejected: 'Declined' },
    readPdf: 'Read the lease (PDF)',
    downloadSignedPdf: 'Download the signed PDF',
    sign: 'Sign with e-ID',
    decline: 'Decline',
    back: 'Back to the lease',
    formatExpiry: (time) => `This link is personal and valid until ${time}.`,
  },
};
