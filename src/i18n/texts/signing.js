export const en = {
  signing: {
    sendTitle: 'Send for signing',
    sendExplanation:
      'The tenant gets a link at {{email}}, and you both sign with e-ID. Sending locks the contract and its photos.',
    send: 'Send to tenant',
    notSetUpTitle: 'e-ID is not set up',
    notSetUpMessage:
      'Nothing has been sent. Print the PDF, sign it together with the tenant, and then mark the contract as signed on paper.',
    setupFailed: 'Could not check whether e-ID is available',
    statusTitle: 'Signing status',
    signatures: 'Signatures',
    verifiedAs: 'Verified by e-ID as {{name}}',
    signAsLandlord: 'Sign as landlord',
    openFailed: 'Could not open e-ID',
    resendLink: 'Resend link',
    linkResent: 'A new link has been sent',
    linkSent: 'Link sent to {{email}} on {{sentAt}}. It is valid until {{expiresAt}}.',
    linkExpired: 'The tenant’s link has expired. Use Resend link to send a new one.',
    linkNotSent: 'The e-mail to {{email}} could not be sent. Use Resend link to try again.',
    signedCopyQueued:
      'The signed PDF has not been e-mailed to the tenant yet. Leiebok retries for three days, and you can also share it yourself.',
    cancelTitle: 'Cancel the signing?',
    cancelMessage:
      'The tenant is told, and the link stops working. You can then copy the contract to a new draft.',
    cancelConfirm: 'Cancel signing',
    cancelDismiss: 'Keep it open',
    cancelled: 'Signing cancelled',
    completed: 'Both parties have signed. The rent now counts as income.',
  },
  parties: { landlord: 'Landlord', tenant: 'Tenant' },
  signatureStates: {
    pending: 'Pending',
    signed: 'Signed',
    rejected: 'Declined',
    notSigned: 'Not signed',
  },
  errors: {
    signingNotSetUp: 'e-ID is not set up. Sign the contract on paper instead.',
    signingUnavailable: 'The e-ID service is not responding. Try again in a moment.',
    signedDocumentMismatch:
      'The e-ID service has another document than the one you sent. Cancel the signing and send a copy.',
    notAwaitingSignatures: 'The contract is not out for signing.',
    leaseTooLarge: 'The PDF is larger than 10 MB. Remove some photos, and send it again.',
    alreadySigned: 'Both parties have already signed.',
  },
};

export const nb = {
  signing: {
    sendTitle: 'Send til signering',
    sendExplanation:
      'Leietakeren får en lenke på {{email}}, og dere signerer begge med e-ID. Kontrakten og bildene låses når du sender.',
    send: 'Send til leietakeren',
    notSetUpTitle: 'e-ID er ikke satt opp',
    notSetUpMessage:
      'Ingenting er sendt. Skriv ut PDF-en, signer den sammen med leietakeren, og merk så kontrakten som signert på papir.',
    setupFailed: 'Fikk ikke sjekket om e-ID er tilgjengelig',
    statusTitle: 'Signeringsstatus',
    signatures: 'Signaturer',
    verifiedAs: 'Bekreftet med e-ID som {{name}}',
    signAsLandlord: 'Signer som utleier',
    openFailed: 'Kunne ikke åpne e-ID',
    resendLink: 'Send lenken på nytt',
    linkResent: 'En ny lenke er sendt',
    linkSent: 'Lenken ble sendt {{sentAt}} til {{email}}. Den gjelder til {{expiresAt}}.',
    linkExpired: 'Leietakerens lenke har utløpt. Send lenken på nytt.',
    linkNotSent: 'E-posten til {{email}} kunne ikke sendes. Prøv å sende lenken på nytt.',
    signedCopyQueued:
      'Den signerte PDF-en er ikke sendt til leietakeren ennå. Leiebok prøver på nytt i tre dager, og du kan også dele den selv.',
    cancelTitle: 'Avbryte signeringen?',
    cancelMessage:
      'Leietakeren får beskjed, og lenken slutter å virke. Etterpå kan du kopiere kontrakten til et nytt utkast.',
    cancelConfirm: 'Avbryt signeringen',
    cancelDismiss: 'Behold den',
    cancelled: 'Signeringen er avbrutt',
    completed: 'Begge har signert. Leien regnes nå som inntekt.',
  },
  parties: { landlord: 'Utleier', tenant: 'Leietaker' },
  signatureStates: {
    pending: 'Venter',
    signed: 'Signert',
    rejected: 'Avslått',
    notSigned: 'Ikke signert',
  },
  errors: {
    signingNotSetUp: 'e-ID er ikke satt opp. Signer kontrakten på papir i stedet.',
    signingUnavailable: 'e-ID-tjenesten svarer ikke. Prøv igjen om litt.',
    signedDocumentMismatch:
      'e-ID-tjenesten har et annet dokument enn det du sendte. Avbryt signeringen og send en kopi.',
    notAwaitingSignatures: 'Kontrakten er ikke ute til signering.',
    leaseTooLarge: 'PDF-en er større enn 10 MB. Fjern noen bilder, og send på nytt.',
    alreadySigned: 'Begge har allerede signert.',
  },
};
