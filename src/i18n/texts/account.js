const LANGUAGE_NAMES = { nb: 'Norsk bokmål', en: 'English' };

export const en = {
  languages: LANGUAGE_NAMES,
  signIn: {
    title: 'Sign in',
    tagline:
      'Contracts, rent and receipts in one place, and the right figures for your tax return.',
    email: 'E-mail',
    emailHint: 'We send you a one-time code. New here? The same code creates your account.',
    sendCode: 'Send code',
    or: 'or',
    google: 'Continue with Google',
    codeTitle: 'Check your e-mail',
    codeSent: 'We sent a six-digit code to {{email}}. It is valid for 10 minutes.',
    code: 'Code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    changeEmail: 'Use another e-mail',
  },
  profile: {
    setupTitle: 'Set up your profile',
    setupIntro: 'Your name goes on your leases. You can change all of this later in Settings.',
    title: 'Profile',
    taxId: 'Tax ID',
    taxIdHint:
      'Your national identity number or D-number, 11 digits. You need it only to submit a tax return.',
    taxRate: 'Tax rate',
    taxRateField: 'Tax rate (%)',
    taxRateHint: '22% in most of Norway, 18.5% in Finnmark and Nord-Troms.',
    continue: 'Continue',
    notSet: 'Not set',
  },
  settings: {
    title: 'Settings',
    currency: 'Currency',
    currencyName: 'Norwegian kroner (NOK)',
    language: 'Language',
    data: 'Your data',
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out before everything is synced?',
    signOutMessage:
      'Some changes exist only on this device. They are sent the next time you sign in here.',
  },
  deleteAccount: {
    title: 'Delete account',
    warning:
      'This permanently deletes your profile, houses, contracts, records, receipts and sign-in, on every device.',
    advice:
      'The Tax Administration can ask for your receipts years after a return is filed, so save a backup first.',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'This cannot be undone.',
    confirm: 'Delete everything',
    done: 'Your account is deleted',
  },
  errors: {
    codeWrong: 'That code is not right. Check the latest e-mail.',
    codeExpired: 'That code has expired or has been used. Send a new code.',
    tooManyAttempts: 'Too many wrong codes. Send a new code.',
    signInRefused: 'The sign-in was refused. Try again, or use a code by e-mail.',
    useEmailSignIn: 'This address already has an account. Sign in with a code by e-mail.',
    emailNotVerified: 'Your e-mail address is not verified. Sign out, then sign in with a code.',
  },
};

export const nb = {
  languages: LANGUAGE_NAMES,
  signIn: {
    title: 'Logg inn',
    tagline: 'Kontrakter, leie og kvitteringer på ett sted, og riktige tall til skattemeldingen.',
    email: 'E-post',
    emailHint: 'Vi sender deg en engangskode. Er du ny, oppretter koden også kontoen din.',
    sendCode: 'Send kode',
    or: 'eller',
    google: 'Fortsett med Google',
    codeTitle: 'Sjekk e-posten din',
    codeSent: 'Vi har sendt en sekssifret kode til {{email}}. Den gjelder i 10 minutter.',
    code: 'Kode',
    resend: 'Send ny kode',
    resent: 'En ny kode er på vei',
    changeEmail: 'Bruk en annen e-post',
  },
  profile: {
    setupTitle: 'Opprett profilen din',
    setupIntro:
      'Navnet ditt står på leiekontraktene. Du kan endre alt dette senere i Innstillinger.',
    title: 'Profil',
    taxId: 'Fødselsnummer',
    taxIdHint:
      'Fødselsnummer eller D-nummer, 11 sifre. Du trenger det bare for å sende inn skattetall.',
    taxRate: 'Skattesats',
    taxRateField: 'Skattesats (%)',
    taxRateHint: '22 % i det meste av landet, 18,5 % i Finnmark og Nord-Troms.',
    continue: 'Fortsett',
    notSet: 'Ikke oppgitt',
  },
  settings: {
    title: 'Innstillinger',
    currency: 'Valuta',
    currencyName: 'Norske kroner (NOK)',
    language: 'Språk',
    data: 'Dataene dine',
    account: 'Konto',
    signOut: 'Logg ut',
    signOutTitle: 'Logge ut før alt er synkronisert?',
    signOutMessage:
      'Noen endringer finnes bare på denne enheten. De sendes neste gang du logger inn her.',
  },
  deleteAccount: {
    title: 'Slett konto',
    warning:
      'Dette sletter profilen, boligene, kontraktene, føringene, kvitteringene og innloggingen din for godt, på alle enheter.',
    advice:
      'Skatteetaten kan be om kvitteringer flere år etter at skattemeldingen er levert, så ta en sikkerhetskopi først.',
    confirmTitle: 'Slette kontoen for godt?',
    confirmMessage: 'Dette kan ikke angres.',
    confirm: 'Slett alt',
    done: 'Kontoen din er slettet',
  },
  errors: {
    codeWrong: 'Koden er feil. Sjekk den nyeste e-posten.',
    codeExpired: 'Koden er utløpt eller brukt. Send en ny kode.',
    tooManyAttempts: 'For mange feil forsøk. Send en ny kode.',
    signInRefused: 'Innloggingen ble avvist. Prøv igjen, eller bruk kode på e-post.',
    useEmailSignIn: 'Denne adressen har allerede en konto. Logg inn med kode på e-post.',
    emailNotVerified: 'E-postadressen din er ikke bekreftet. Logg ut, og logg inn med kode.',
  },
};
