import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

const TEXTS_BY_LANGUAGE = {
  nb: {
    subject: 'er koden din til Leiebok',
    instruction: 'Skriv inn denne koden i Leiebok for å logge inn:',
    lifetime: `Koden gjelder i ${CODE_LIFETIME_MINUTES} minutter. Ikke del den med noen.`,
    notRequested: 'Har du ikke bedt om en kode, kan du se bort fra denne e-posten.',
  },
  en: {
    subject: 'is your Leiebok code',
    instruction: 'Enter this code in Leiebok to sign in:',
    lifetime: `The code is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    notRequested: 'If you did not ask for a code, you can ignore this e-mail.',
  },
};

export const createSignInMail = ({ email, language }, code) => {
  const { subject, instruction, lifetime, notRequested } = TEXTS_BY_LANGUAGE[language];
  return {
    to: email,
    subject: `${code} ${subject}`,
    text: [instruction, code, lifetime, notRequested].join('\n\n'),
  };
};
