export const LEASE_TEXTS_NB = {
  title: 'Leiekontrakt for bolig',
  fileName: 'Leiekontrakt',
  signedFileName: 'Signert-leiekontrakt',
  landlord: 'Utleier',
  tenant: 'Leier',
  parties: { heading: 'Partene' },
  home: {
    heading: 'Boligen',
    name: 'Bolig',
    address: 'Adresse',
    unitType: 'Boligtype',
    unitTypes: { apartment: 'Leilighet', house: 'Hus', room: 'Rom', cabin: 'Hytte' },
    formatDescription: (description) => `Beskrivelse av boligen:\n${description}`,
    handover:
      'Boligen leies ut til boligformål. Den skal være ryddet, rengjort og i vanlig god stand når leieren overtar den.',
    photos: 'Bildene i vedlegget viser boligens stand og er en del av kontrakten.',
  },
  term: {
    heading: 'Leietid',
    startDate: 'Første leiedag',
    endDate: 'Siste leiedag',
    noEndDate: 'Ingen sluttdato',
    openEnded: 'Leieforholdet er tidsubestemt og løper til en av partene sier det opp.',
    fixed:
      'Leieforholdet er tidsbestemt og opphører uten oppsigelse når leietiden er ute. Blir leieren boende i mer enn tre måneder etter dette uten at utleieren skriftlig har bedt leieren om å flytte, blir leieforholdet tidsubestemt (husleieloven §\u00a09-2).',
    landlordLivesInHouse:
      'Boligen er en lofts- eller sokkelbolig i en enebolig eller en bolig i en tomannsbolig, og utleieren bor i samme hus. Lovens minstetid er derfor ett år (husleieloven §\u00a09-3).',
    formatReason: (reason) =>
      `Utleieren oppgir denne grunnen til at leietiden er begrenset (husleieloven §\u00a09-3):\n${reason}`,
  },
  notice: {
    heading: 'Oppsigelse',
    canEndEarly: 'Hver av partene kan si opp kontrakten i leietiden.',
    cannotEndEarly:
      'Kontrakten kan ikke sies opp i den avtalte leietiden (husleieloven §\u00a09-2).',
    formatPeriod: (monthCount) =>
      `Oppsigelsesfristen er ${monthCount === 1 ? 'én måned' : `${monthCount} måneder`}, regnet fra utløpet av den kalendermåneden oppsigelsen blir mottatt.`,
    landlordNotice:
      'Utleierens oppsigelse skal være skriftlig. Med mindre loven gjør unntak, skal den være saklig begrunnet og opplyse om at leieren kan protestere skriftlig innen én måned, og om følgene av ikke å protestere (husleieloven §§\u00a09-5, 9-7 og 9-8).',
  },
  rent: {
    heading: 'Leie',
    monthlyRent: 'Leie per måned',
    dueDay: 'Forfall',
    formatDueDay: (dueDay) => `Den ${dueDay}. i hver måned`,
    account: 'Betales til konto',
    payment:
      'Leien betales for én kalendermåned om gangen og forfaller i måneden den gjelder for, men tidligst den dagen leieforholdet begynner. For en del av en måned beregnes leien etter antall dager. Ved for sen betaling kan utleieren kreve forsinkelsesrente.',
    noAccount: 'Utleieren oppgir kontonummeret skriftlig før første forfall.',
  },
  included: {
    heading: 'Hva leien dekker',
    items: {
      electricity: 'strøm',
      heating: 'oppvarming',
      internet: 'internett',
      tv: 'TV',
      furniture: 'møbler',
      appliances: 'hvitevarer',
      parking: 'parkering',
      storage: 'bod',
    },
    conjunction: 'og',
    base: 'Leien dekker bruken av boligen. Kommunale avgifter, felleskostnader og forsikring av bygningen betales av utleieren.',
    formatItems: (itemList) => `Leien dekker også ${itemList}.`,
    electricityExcluded: 'Strøm er ikke inkludert. Leieren betaler for sitt eget forbruk.',
  },
  indexRises: {
    heading: 'Regulering av leien',
    allowed:
      'Hver av partene kan kreve leien endret, men ikke med mer enn konsumprisindeksen har endret seg siden leien sist ble fastsatt. Endringen krever minst én måneds skriftlig varsel og kan tidligst gjelde fra ett år etter at forrige leiefastsetting trådte i kraft (husleieloven §\u00a04-2).',
    waived: 'Utleieren gir avkall på retten til å øke leien etter konsumprisindeksen.',
    marketRent:
      'Når leieforholdet har vart i minst to og et halvt år, kan hver av partene kreve leien tilpasset gjengs leie på vilkårene i husleieloven §\u00a04-3.',
  },
  deposit: {
    heading: 'Depositum',
    amount: 'Beløp',
    account: 'Depositumskonto',
    none: 'Det er ikke avtalt depositum.',
    purpose:
      'Depositumet er sikkerhet for skyldig leie, skader på boligen, utgifter ved fravikelse og andre krav etter kontrakten. Det betales før leieren overtar boligen, og kan etter loven ikke være større enn seks måneders leie.',
    types: {
      account:
        'Beløpet settes på en egen konto i leierens navn, og utleieren betaler for å opprette den. Ingen av partene kan disponere beløpet alene så lenge leieforholdet varer, men leieren kan kreve rentene utbetalt. Etter utflytting frigis beløpet etter reglene i husleieloven §\u00a03-5.',
      cash: 'Beløpet betales direkte til utleieren. Etter husleieloven §\u00a03-5 skal et depositum stå på en egen konto i leierens navn, opprettet for utleierens regning. Denne kontrakten begrenser ikke leierens rettigheter etter §§\u00a03-5 og 3-7.',
    },
  },
  upkeep: {
    heading: 'Vedlikehold',
    options: {
      statutory:
        'Leieren vedlikeholder dørlåser, kraner, toaletter, stikkontakter, brytere, varmtvannsbereder og løst inventar og utstyr i boligen. Utleieren står for alt annet vedlikehold, utbedrer tilfeldige skader og skifter ut egne gjenstander når det trengs (husleieloven §\u00a05-3).',
      landlord: 'Utleieren står for alt vedlikehold av boligen og av utstyret som følger med den.',
    },
    care: 'Leieren skal behandle boligen aktsomt, kontrollere røykvarslere og slokkeutstyr og skifte batterier. Skader som det haster å utbedre, skal meldes til utleieren straks. Andre skader skal meldes innen rimelig tid.',
  },
  use: {
    heading: 'Bruk av boligen',
    paragraphs: [
      'Leieren skal følge vanlige ordensregler. Framleie og forandringer i boligen krever utleierens samtykke, med mindre husleieloven gir leieren rett til det.',
      'Leieren skal gi utleieren adgang til nødvendig tilsyn og vedlikehold. Utleieren skal varsle i rimelig tid, unntatt når det haster å hindre skade og leieren ikke kan nås (husleieloven §\u00a05-6).',
    ],
  },
  breach: {
    heading: 'Mislighold',
    termination:
      'Ved vesentlig mislighold kan den andre parten heve kontrakten etter reglene i husleieloven.',
    evictionOpenEnded:
      'Leieren vedtar at tvangsfravikelse kan kreves hvis leien ikke blir betalt (tvangsfullbyrdelsesloven §\u00a013-2 tredje ledd bokstav a).',
    evictionFixed:
      'Leieren vedtar at tvangsfravikelse kan kreves hvis leien ikke blir betalt, eller når leietiden er løpt ut (tvangsfullbyrdelsesloven §\u00a013-2 tredje ledd bokstav a og b).',
  },
  movingOut: {
    heading: 'Utflytting',
    paragraphs: [
      'I tiden før utflytting skal leieren i rimelig utstrekning gi adgang til visning. Boligen leveres tilbake med alle nøkler, ryddet, rengjort og i samme stand som ved overtakelsen, bortsett fra vanlig slitasje og mangler som utleieren selv skal utbedre (husleieloven §§\u00a010-1 og 10-2).',
    ],
  },
  ownTerms: { heading: 'Særlige vilkår', introduction: 'Partene har i tillegg avtalt følgende:' },
  law: {
    heading: 'Lov og tvister',
    paragraphs: [
      'Husleieloven (lov 26. mars 1999 nr. 17) gjelder for leieforholdet. Et vilkår som stiller leieren dårligere enn loven tillater, gjelder ikke. Tvister som partene ikke løser selv, kan bringes inn for Husleietvistutvalget.',
    ],
  },
  signatures: {
    heading: 'Signaturer',
    formatAgreement: (home) =>
      `Partene har lest og godtar denne leiekontrakten for ${home}. De får hvert sitt eksemplar. Kontrakten signeres nedenfor eller med elektronisk ID. Ved elektronisk signering står signaturene på en egen side bakerst.`,
    dateLabel: 'Sted og dato',
  },
  signatureRecord: {
    title: 'Signaturbevis',
    introduction: 'Begge parter har signert de foregående sidene med elektronisk ID.',
    name: 'Navn i kontrakten',
    verifiedName: 'Navn bekreftet med e-ID',
    signedAt: 'Signert',
    timeZone: 'norsk tid',
    documentHeading: 'Det signerte dokumentet',
    orderId: 'Ordre hos e-ID-leverandøren',
    formatVerification: (sizeBytes) =>
      `De første ${sizeBytes} bytene i denne filen er dokumentet nøyaktig slik det ble signert, og har SHA-256-verdien ovenfor. Leiebok har lagt til denne siden etterpå.`,
  },
  appendix: {
    heading: 'Vedlegg: Bilder av boligen',
    formatCaption: (photoNumber, photoCount) => `Bilde ${photoNumber} av ${photoCount}`,
  },
};
