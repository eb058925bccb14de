// Each function takes `{ landlordName, tenantName, homeLabel }` and returns a subject and paragraphs.
export const MAIL_TEXTS_BY_LANGUAGE = {
  nb: {
    formatLink: ({ landlordName, tenantName, homeLabel, url, expiresAt }) => ({
      subject: `Leiekontrakt til signering: ${homeLabel}`,
      paragraphs: [
        `Hei, ${tenantName}`,
        `${landlordName} har sendt deg leiekontrakten for ${homeLabel}. Her kan du lese den og signere med e-ID. Du trenger ingen konto.`,
        url,
        `Lenken gjelder til ${expiresAt}, og erstatter tidligere lenker. Den er personlig, så ikke send den videre.`,
        'Har du spørsmål til utleieren, kan du svare på denne e-posten.',
      ],
    }),
    formatSignedCopy: ({ landlordName, tenantName, homeLabel }) => ({
      subject: `Signert leiekontrakt: ${homeLabel}`,
      paragraphs: [
        `Hei, ${tenantName}`,
        `Både du og ${landlordName} har signert leiekontrakten for ${homeLabel}. Den ligger vedlagt. Ta vare på den.`,
      ],
    }),
    formatCancellation: ({ landlordName, tenantName, homeLabel }) => ({
      subject: `Signeringen er avbrutt: ${homeLabel}`,
      paragraphs: [
        `Hei, ${tenantName}`,
        `${landlordName} har avbrutt signeringen av leiekontrakten for ${homeLabel}. Lenken du fikk, virker ikke lenger.`,
      ],
    }),
    formatTenantSigned: ({ tenantName, homeLabel }) => ({
      subject: `${tenantName} har signert`,
      paragraphs: [
        `${tenantName} har signert leiekontrakten for ${homeLabel}.`,
        'Åpne kontrakten i Leiebok for å se status, og for å signere hvis du ikke har gjort det.',
      ],
    }),
    formatTenantDeclined: ({ tenantName, homeLabel }) => ({
      subject: `${tenantName} vil ikke signere`,
      paragraphs: [
        `${tenantName} har avslått leiekontrakten for ${homeLabel}.`,
        'I Leiebok kan du kopiere den til et nytt utkast, endre vilkårene og sende den på nytt.',
      ],
    }),
  },
  en: {
    formatLink: ({ landlordName, tenantName, homeLabel, url, expiresAt }) => ({
      subject: `Lease to sign: ${homeLabel}`,
      paragraphs: [
        `Hello ${tenantName},`,
        `${landlordName} has sent you the lease for ${homeLabel}. You can read it and sign with e-ID here. You need no account.`,
        url,
        `The link is valid until ${expiresAt}, and replaces any earlier one. It is personal, so do not forward it.`,
        'To ask the landlord a question, reply to this e-mail.',
      ],
    }),
    formatSignedCopy: ({ landlordName, tenantName, homeLabel }) => ({
      subject: `Signed lease: ${homeLabel}`,
      paragraphs: [
        `Hello ${tenantName},`,
        `You and ${landlordName} have both signed the lease for ${homeLabel}. Your copy is attached. Keep it safe.`,
      ],
    }),
    formatCancellation: ({ landlordName, tenantName, homeLabel }) => ({
      subject: `Signing cancelled: ${homeLabel}`,
      paragraphs: [
        `Hello ${tenantName},`,
        `${landlordName} has cancelled the signing of the lease for ${homeLabel}. The link that you received no longer works.`,
      ],
    }),
    formatTenantSigned: ({ tenantName, homeLabel }) => ({
      subject: `${tenantName} has signed`,
      paragraphs: [
        `${tenantName} has signed the lease for ${homeLabel}.`,
        'Open the contract in Leiebok to see its status, and to sign if you have not yet done so.',
      ],
    }),
    formatTenantDeclined: ({ tenantName, homeLabel }) => ({
      subject: `${tenantName} declined to sign`,
      paragraphs: [
        `${tenantName} has declined the lease for ${homeLabel}.`,
        'In Leiebok you can copy it to a new draft, change the terms and send it again.',
      ],
    }),
  },
};
