export const LETTER_TEXTS_NB = {
  sender: 'Fra',
  recipient: 'Til',
  date: 'Dato',
  formatClosing: (name) => `Vennlig hilsen\n${name}`,
  indexRise: {
    title: 'Varsel om indeksregulering av leien',
    fileName: 'Indeksregulering',
    formatIntroduction: (rent, day) =>
      `Fra ${day} er månedsleien ${rent}. Reguleringen følger konsumprisindeksen fra Statistisk sentralbyrå (SSB).`,
    formatOldRent: (day) => `Månedsleie siden ${day}`,
    oldIndex: 'Indeks da denne leien ble fastsatt',
    newIndex: 'Siste indeks',
    indexChange: 'Endring i indeksen',
    formatNewRent: (day) => `Månedsleie fra ${day}`,
    columns: ['Grunnlag', 'Verdi'],
    law: 'Varselet gis etter husleieloven §\u00a04-2. Leien kan ikke økes mer enn indeksen har steget siden leien sist ble fastsatt. Økningen kan tidligst gjelde ett år etter at forrige leie trådte i kraft, og krever minst én måneds skriftlig varsel.',
    action:
      'Husk å endre det faste trekket i banken i tide. De øvrige vilkårene i leiekontrakten gjelder som før.',
  },
  settlement: {
    title: 'Oppgjør av depositum',
    fileName: 'Depositumsoppgjør',
    formatIntroduction: (day) =>
      `Dette er oppgjøret av depositumet for leieforholdet som startet ${day}.`,
    columns: ['Post', 'Beløp'],
    deposit: 'Depositum',
    arrears: 'Ubetalt leie',
    damage: 'Skader og rengjøring',
    refund: 'Tilbake til leieren',
    shortfall: 'Leieren skylder fortsatt',
    formatDamageNote: (note) => `Trekket for skader og rengjøring gjelder:\n${note}`,
    formatAccountNote: (account) =>
      `Ved å signere ber partene banken om å utbetale depositumskonto ${account} slik det står ovenfor. Rentene på kontoen tilfaller leieren.`,
    dispute:
      'Gi skriftlig beskjed hvis du er uenig i et trekk. En tvist kan bringes inn for Husleietvistutvalget.',
    signatureDate: 'Sted og dato',
    landlord: 'Utleier',
    tenant: 'Leier',
  },
  reminder: {
    formatGreeting: (name) => `Hei, ${name}!`,
    formatClaim: ({ amount, home, period }) =>
      `Etter det jeg kan se, mangler det ${amount} av leien for ${home} (${period}).`,
    formatRequest: (account) =>
      `Fint om du betaler${account ? ` til konto ${account}` : ''} så snart du kan. Si fra hvis du allerede har betalt.`,
  },
};
